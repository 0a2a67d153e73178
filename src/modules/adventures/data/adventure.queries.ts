import type { UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import type { Thread } from '@/database/schema/chat';
import { readThreads } from '@/modules/chat/data/thread.queries';
import { isAdventureInProgress } from '@/modules/chat/logic/adventure';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { getThreadLimit } from '@/modules/premium/logic/plan-limits';

export interface AdventureOverview {
  /** The most recently used writable adventure that has begun and not ended. */
  resumableThread: Thread | undefined;
  isAtThreadLimit: boolean;
}

export async function readAdventureOverview(
  reader: Reader,
  threadLimit: number
): Promise<AdventureOverview> {
  const threads = await readThreads(reader);
  return {
    resumableThread: threads
      .slice(0, threadLimit)
      .find((thread) => isAdventureInProgress(thread) && thread.adventureStep > 0),
    isAtThreadLimit: threads.length >= threadLimit,
  };
}

export function useAdventureOverview(): UseQueryResult<AdventureOverview> {
  const threadLimit = getThreadLimit(useIsPremium());
  return useDatabaseQuery(['adventureOverview', threadLimit], (reader) =>
    readAdventureOverview(reader, threadLimit)
  );
}
