import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Transaction } from '@/database/database';
import { useDatabase } from '@/database/hooks';
import { entitlements } from '@/database/schema/premium';
import { findProfile, useProfile } from '@/modules/profile/data/profile.queries';
import type { Entitlement } from '@/services/billing/billing-service';

export async function saveEntitlement(
  transaction: Transaction,
  entitlement: Entitlement,
  now: Date
): Promise<void> {
  await transaction.delete(entitlements);
  await transaction.insert(entitlements).values({ ...entitlement, checkedAt: now });
}

type EntitlementSource = () => Promise<Entitlement> | Entitlement;

/** Caches the result of a source. When the source rejects, the cache stays as it is. */
export function useCacheEntitlement(): UseMutationResult<void, Error, EntitlementSource> {
  const database = useDatabase();
  const profileId = useProfile().id;
  return useMutation({
    // Runs the updates in order, so that a slow check cannot overwrite a later purchase.
    scope: { id: 'entitlement' },
    meta: { showsOwnError: true },
    async mutationFn(loadEntitlement: EntitlementSource) {
      const entitlement = await loadEntitlement();
      await database.transact(async (transaction) => {
        // Reset all may have deleted the profile while the store was responding.
        if ((await findProfile(transaction))?.id === profileId) {
          await saveEntitlement(transaction, entitlement, new Date());
        }
      });
    },
  });
}
