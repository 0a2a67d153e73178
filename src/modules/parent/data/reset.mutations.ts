import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/database/hooks';
import { deleteParentLock } from '@/modules/passcode/data/parent-lock';
import { PROFILE_QUERY_KEY } from '@/modules/profile/data/profile.queries';
import { useServices } from '@/services/services';
import { resetSessionStores } from '@/state/session-store';
import { showToast } from '@/state/toast';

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
  // The root layout observes the profile query, and would miss the next profile without it.
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] !== PROFILE_QUERY_KEY });
  queryClient.getMutationCache().clear();
}
