import { and, asc, desc, eq, getTableColumns, gte, isNull, lte, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Reader } from '@/database/database';
import { messages, type Message } from '@/database/schema/chat';

import type { Exchange } from '../logic/exchange';

const EXCHANGE_PAGE_SIZE = 20;

export interface ExchangeRange {
  /** Pages are counted back from here, so that a new message pushes no loaded one out. */
  openedAt: Date;
  pageCount: number;
}

export interface ExchangePage {
  /** Oldest first. */
  exchanges: Exchange[];
  hasOlderExchanges: boolean;
}

const answers = alias(messages, 'answers');

function matchRole(threadId: string, role: Message['role']): SQL | undefined {
  return and(eq(messages.threadId, threadId), eq(messages.role, role));
}

export async function findMessage(reader: Reader, messageId: string): Promise<Message | undefined> {
  return reader.select().from(messages).where(eq(messages.id, messageId)).get();
}

export async function findLatestQuestion(
  reader: Reader,
  threadId: string
): Promise<Message | undefined> {
  return reader
    .select()
    .from(messages)
    .where(matchRole(threadId, 'child'))
    .orderBy(desc(messages.createdAt))
    .limit(1)
    .get();
}

export async function findLatestVisibleAnswer(
  reader: Reader,
  threadId: string
): Promise<Message | undefined> {
  return reader
    .select(getTableColumns(answers))
    .from(messages)
    .innerJoin(answers, eq(answers.questionId, messages.id))
    .where(and(matchRole(threadId, 'child'), isNull(messages.reportedAt)))
    .orderBy(desc(messages.createdAt))
    .limit(1)
    .get();
}

export async function countAnswers(reader: Reader, threadId: string): Promise<number> {
  return reader.$count(messages, matchRole(threadId, 'assistant'));
}

export async function readExchanges(
  reader: Reader,
  threadId: string,
  { openedAt, pageCount }: ExchangeRange
): Promise<ExchangePage> {
  const [oldestIncluded, newestExcluded] = await reader
    .select({ createdAt: messages.createdAt })
    .from(messages)
    .where(and(matchRole(threadId, 'child'), lte(messages.createdAt, openedAt)))
    .orderBy(desc(messages.createdAt))
    .limit(2)
    .offset(pageCount * EXCHANGE_PAGE_SIZE - 1);

  const exchanges = await reader
    .select({ question: messages, answer: answers })
    .from(messages)
    .leftJoin(answers, eq(answers.questionId, messages.id))
    .where(
      and(
        matchRole(threadId, 'child'),
        oldestIncluded && gte(messages.createdAt, oldestIncluded.createdAt)
      )
    )
    .orderBy(asc(messages.createdAt));
  return { exchanges, hasOlderExchanges: newestExcluded !== undefined };
}
