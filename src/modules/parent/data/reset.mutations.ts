import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/database/hooks';
import { deleteParentLock } from '@/modules/passcode/data/parent-lock';
import { ENTITLEMENT_QUERY_KEY } from '@/modules/premium/data/entitlement.queries';
import { PROFILE_QUERY_KEY } from '@/modules/profile/data/profile.queries';
import { useServices } from '@/services/services';
import { resetSessionStores } from '@/state/session-store';
import { showToast } from '@/state/toast';

/** The root layout renders nothing without these queries. Erasing has already refreshed them. */
const ROOT_QUERY_KEYS: unknown[] = [PROFILE_QUERY_KEY, ENTITLEMENT_QUERY_KEY];

/** Erases the device's data, which returns the app to first-run setup. */
export function useResetAll(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { images, secureStore } = useServices();

  return useMutation({
    async mutationFn() {
      // First, so that a crash never leaves a profile whose passcode is gone.
      await database.erase();
      const results = await Promise.allSettled([deleteParentLock(secureStore), images.deleteAll()]);
      clearCaches(queryClient);
      resetSessionStores();
      // The dialog has closed with the profile, so it cannot show this failure.
      if (results.some(({ status }) => status === 'rejected')) {
        showToast(t('parent.reset.incomplete'));
      }
    },
    meta: { showsOwnError: true },
  });
}

function clearCaches(queryClient: QueryClient): void {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !ROOT_QUERY_KEYS.includes(queryKey[1]),
  });
  queryClient.getMutationCache().clear();
}
