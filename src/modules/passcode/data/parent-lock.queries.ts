import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/services';
import { useAppStateListener } from '@/state/app-state';

import { loadAttemptState } from './parent-lock';
import type { AttemptState } from '../logic/lockout';

export const ATTEMPT_STATE_QUERY_KEY = ['attemptState'];

/** Reads secure storage on each mount and on resuming, when the clock may have changed. */
export function useAttemptStateQuery(): UseQueryResult<AttemptState | null> {
  const { secureStore } = useServices();
  const query = useQuery({
    queryKey: ATTEMPT_STATE_QUERY_KEY,
    queryFn: () => loadAttemptState(secureStore, new Date()),
    staleTime: 0,
    gcTime: 0,
  });
  useAppStateListener('active', () => void query.refetch());
  return query;
}
