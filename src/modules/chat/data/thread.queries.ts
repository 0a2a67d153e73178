import type { UseQueryResult } from '@tanstack/react-query';
import { desc, eq, isNull } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { threads, type Message, type Thread } from '@/database/schema/chat';
import { readIsPremium } from '@/modules/premium/data/entitlement.queries';
import { getThreadLimit } from '@/modules/premium/logic/plan-limits';

import { findLatestQuestion, findLatestVisibleAnswer } from './message.queries';

export interface ThreadSummary {
  thread: Thread;
  latestStatus: Message['status'] | null;
  /** The latest answer that the child has not reported; never a question's text. */
  previewText: string | null;
}

export async function findThread(reader: Reader, threadId: string): Promise<Thread | undefined> {
  return reader.select().from(threads).where(eq(threads.id, threadId)).get();
}

/** Returns the threads that are not deleted, by last use. */
export async function readThreads(reader: Reader): Promise<Thread[]> {
  return reader
    .select()
    .from(threads)
    .where(isNull(threads.deletedAt))
    .orderBy(desc(threads.updatedAt));
}

export async function readThreadIds(reader: Reader): Promise<string[]> {
  return (await readThreads(reader)).map(({ id }) => id);
}

export async function readThreadLimit(reader: Reader, now: Date): Promise<number> {
  return getThreadLimit(await readIsPremium(reader, now));
}

export async function readThreadSummaries(reader: Reader): Promise<ThreadSummary[]> {
  const summaries: ThreadSummary[] = [];
  for (const thread of await readThreads(reader)) {
    const question = await findLatestQuestion(reader, thread.id);
    const answer = await findLatestVisibleAnswer(reader, thread.id);
    summaries.push({
      thread,
      latestStatus: question?.status ?? null,
      previewText: answer?.text ?? null,
    });
  }
  return summaries;
}

export function useThreadSummariesQuery(): UseQueryResult<ThreadSummary[]> {
  return useDatabaseQuery(['threadSummaries'], readThreadSummaries);
}
