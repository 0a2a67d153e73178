import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Transaction } from '@/database/database';
import { threads, type Thread } from '@/database/schema/chat';
import type { Mode } from '@/domain/enums';

import { findThread, readThreadIds, readThreadLimit } from './thread.queries';
import {
  getNextTimestamp,
  isThreadWritable,
  ThreadLimitError,
  type ThreadReference,
} from '../logic/thread';

/**
 * Creates the thread or marks it as used, and returns it. Throws `ThreadLimitError` when the plan
 * has no slot for it.
 */
export async function upsertThread(
  transaction: Transaction,
  { threadId, mode }: ThreadReference,
  now: Date
): Promise<Thread> {
  const threadLimit = await readThreadLimit(transaction, now);
  if (!isThreadWritable(threadId, await readThreadIds(transaction), threadLimit)) {
    throw new ThreadLimitError(threadId, threadLimit);
  }
  const updatedAt = getNextTimestamp((await findThread(transaction, threadId))?.updatedAt, now);
  return transaction
    .insert(threads)
    .values({ id: threadId, mode, createdAt: now, updatedAt })
    .onConflictDoUpdate({ target: threads.id, set: { updatedAt } })
    .returning()
    .get();
}

export async function insertDeletedThread(
  transaction: Transaction,
  mode: Mode,
  now: Date
): Promise<Thread> {
  return transaction
    .insert(threads)
    .values({ id: randomUUID(), mode, createdAt: now, updatedAt: now, deletedAt: now })
    .returning()
    .get();
}

/** Hides the thread from the child and frees its slot. Its messages stay in the parent's history. */
export async function deleteThread(
  transaction: Transaction,
  threadId: string,
  now: Date
): Promise<void> {
  await transaction
    .update(threads)
    .set({ deletedAt: now, contextToken: null })
    .where(eq(threads.id, threadId));
}

export async function clearContextTokens(transaction: Transaction): Promise<void> {
  await transaction.update(threads).set({ contextToken: null });
}
