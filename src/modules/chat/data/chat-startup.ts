import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/client';
import { useDatabase } from '@/database/hooks';
import { getUtcOffsetMinutes } from '@/domain/local-date';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { useIsConnected } from '@/services/network/use-is-connected';
import { useServices } from '@/services/services';
import { useAppStateListener } from '@/state/app-state';
import { useToday } from '@/state/clock';

import { recoverCameraDraft } from './camera-draft';
import { navigateToThread } from './open-chat';
import { failInterruptedQuestions } from './question.mutations';
import { syncQuota } from './quota.mutations';

const QUOTA_QUERY_KEY = 'quota';

export function useChatStartup(): void {
  useInterruptionRecovery();
  useInstallRegistration();
  useQuotaSync();
}

function useInterruptionRecovery(): void {
  const database = useDatabase();
  const { camera } = useServices();
  const { mutate: recover } = useMutation({
    async mutationFn() {
      await database.transact(failInterruptedQuestions);
      const reference = await recoverCameraDraft(database, camera);
      if (reference) {
        navigateToThread(reference);
      }
    },
  });
  useEffect(() => recover(), [recover]);
}

/** A failure needs no handling: the first `/ask` registers an unknown install. */
function useInstallRegistration(): void {
  const api = useApi();
  const { installId } = useProfile();
  useQuery({
    queryKey: ['install', installId],
    enabled: useIsConnected(),
    async queryFn() {
      const body = { installId, utcOffsetMinutes: getUtcOffsetMinutes(new Date()) };
      await api.POST('/installs', { body });
      return installId;
    },
  });
}

/** Runs at start-up, at midnight, on reconnecting and on resuming. A failure keeps the local count. */
function useQuotaSync(): void {
  const api = useApi();
  const database = useDatabase();
  const profile = useProfile();
  const isConnected = useIsConnected();
  const isPremium = useIsPremium();
  const { isEnabled, refetch } = useQuery({
    queryKey: [QUOTA_QUERY_KEY, profile.id, useToday()],
    queryFn: () => syncQuota(database, api, profile),
    enabled: isConnected && !isPremium,
    staleTime: 0,
  });
  useAppStateListener('active', () => {
    if (isEnabled) {
      void refetch();
    }
  });
}
