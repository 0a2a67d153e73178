import { useEffect } from 'react';

import { FREE_ENTITLEMENT } from '@/services/billing/billing-service';
import { useServices } from '@/services/services';
import { useAppStateListener } from '@/state/app-state';

import { useCacheEntitlement } from './entitlement.mutations';
import { useEntitlementQuery, useIsPremium } from './entitlement.queries';

/** Updates the cached entitlement at launch, on resuming, at its expiry and on a store event. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { mutate: cacheEntitlement } = useCacheEntitlement();
  const { data: entitlement = FREE_ENTITLEMENT } = useEntitlementQuery();
  const isExpired = !useIsPremium() && entitlement.isPremium;

  // `isExpired` repeats the check, because the store has usually renewed by then.
  useEffect(() => {
    cacheEntitlement(() => billing.getEntitlement());
  }, [billing, cacheEntitlement, isExpired]);

  useEffect(
    () => billing.onChange((changedEntitlement) => cacheEntitlement(() => changedEntitlement)),
    [billing, cacheEntitlement]
  );

  useAppStateListener('active', () => cacheEntitlement(() => billing.getEntitlement()));
}
