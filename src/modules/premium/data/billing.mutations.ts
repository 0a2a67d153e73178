import {
  useMutation,
  useMutationState,
  useQueryClient,
  type MutationState,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Plan, PurchaseResult } from '@/services/billing/billing-service';
import { useServices } from '@/services/services';

import { useCacheEntitlement } from './entitlement.mutations';

type BillingAction = { type: 'purchase'; plan: Plan } | { type: 'restore' } | { type: 'manage' };

export type BillingOutcome = PurchaseResult | 'nothingToRestore' | 'unreachable';

export interface BillingActions {
  runAction: (action: BillingAction) => void;
  pendingAction: BillingAction['type'] | null;
  /** The outcome of the latest action, when it has one to report. */
  outcome: BillingOutcome | null;
}

const MUTATION_KEY = ['billingAction'];

/**
 * The store's dialog can background the app, which locks the parent area and unmounts the caller.
 * The state therefore comes from the mutation cache, and is still there after the gate.
 */
export function useBillingActions(): BillingActions {
  const { billing } = useServices();
  const cache = useCacheEntitlement();
  const mutationCache = useQueryClient().getMutationCache();
  const refreshEntitlement = (): Promise<void> =>
    cache.mutateAsync(() => billing.getEntitlement()).catch(() => undefined);

  async function executeAction(action: BillingAction): Promise<BillingOutcome | null> {
    switch (action.type) {
      case 'purchase': {
        const result = await billing.purchase(action.plan);
        if (result === 'success') {
          await refreshEntitlement();
        }
        return result;
      }
      case 'restore': {
        const entitlement = await billing.restore();
        await cache.mutateAsync(() => entitlement);
        return entitlement.isPremium ? 'success' : 'nothingToRestore';
      }
      case 'manage':
        await billing.openSubscriptionSettings();
        await refreshEntitlement();
        return null;
    }
  }

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: executeAction,
    meta: { showsOwnError: true },
  });
  const latest = useMutationState<MutationState<BillingOutcome | null, Error, BillingAction>>({
    filters: { mutationKey: MUTATION_KEY },
  }).at(-1);

  // An outcome is reported once. One that arrives after unmounting waits for the next mount.
  useEffect(
    () => () =>
      mutationCache
        .findAll({ mutationKey: MUTATION_KEY })
        .filter(({ state }) => state.status !== 'pending')
        .forEach((mutation) => mutationCache.remove(mutation)),
    [mutationCache]
  );

  return {
    runAction: mutate,
    pendingAction: (latest?.status === 'pending' && latest.variables?.type) || null,
    outcome: latest?.status === 'error' ? 'unreachable' : (latest?.data ?? null),
  };
}
