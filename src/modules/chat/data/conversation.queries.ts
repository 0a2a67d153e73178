import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '@/database/database';
import { DATABASE_QUERY_KEY, useDatabase } from '@/database/hooks';
import type { Thread } from '@/database/schema/chat';

import {
  countAnswers,
  readExchanges,
  type ExchangePage,
  type ExchangeRange,
} from './message.queries';
import { findThread, readThreadIds } from './thread.queries';

/** Everything that the chat screen reads. */
export interface Conversation extends ExchangePage {
  /** Null before the first message. */
  thread: Thread | null;
  /** Every thread that is not deleted, by last use. */
  threadIds: string[];
  answerCount: number;
}

export async function readConversation(
  reader: Reader,
  threadId: string,
  range: ExchangeRange
): Promise<Conversation> {
  return {
    thread: (await findThread(reader, threadId)) ?? null,
    threadIds: await readThreadIds(reader),
    answerCount: await countAnswers(reader, threadId),
    ...(await readExchanges(reader, threadId, range)),
  };
}

export function useConversationQuery(
  threadId: string,
  range: ExchangeRange
): UseQueryResult<Conversation> {
  const database = useDatabase();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'conversation', threadId, range],
    queryFn: () => database.read((reader) => readConversation(reader, threadId, range)),
    placeholderData: keepPreviousData,
    // `range.openedAt` differs on each visit, so a cached result is never used again.
    gcTime: 0,
  });
}
