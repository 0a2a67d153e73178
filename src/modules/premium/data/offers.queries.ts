import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PlanOffer } from '@/services/billing/billing-service';
import { useIsConnected } from '@/services/network/use-is-connected';
import { useServices } from '@/services/services';

/** Fetches on each mount and on reconnecting, because prices follow the store account. */
export function useOffersQuery(): UseQueryResult<PlanOffer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    enabled: useIsConnected(),
    staleTime: 0,
    gcTime: 0,
  });
}
