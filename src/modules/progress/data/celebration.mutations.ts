import type { UseMutationResult } from '@tanstack/react-query';
import { lte } from 'drizzle-orm';

import { useDatabaseMutation } from '@/database/hooks';
import { pendingCelebrations } from '@/database/schema/progress';

/** Deletes the pending celebrations up to and including the given id. */
export function useDismissCelebration(): UseMutationResult<void, Error, number> {
  return useDatabaseMutation(async (transaction, lastId) => {
    await transaction.delete(pendingCelebrations).where(lte(pendingCelebrations.id, lastId));
  });
}
