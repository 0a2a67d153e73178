import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '@/api/client';
import { createDatabase, type Database } from '@/database/database';
import { DATABASE_QUERY_KEY } from '@/database/hooks';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { showToast } from '@/state/toast';

declare module '@tanstack/react-query' {
  interface Register {
    /** A mutation that shows its own failure sets `showsOwnError`; the others get a toast. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

/** The objects that live as long as the app's process. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  database: Database;
  queryClient: QueryClient;
}

// With the default timer, a transaction would resolve before the screens have its rows, and state
// that changes after it would be rendered with the old rows.
notifyManager.setScheduler(queueMicrotask);

export function createRuntime(services: Services): Runtime {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would pause SQLite reads while offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(_error, _variables, _result, mutation) {
        if (!mutation.meta?.showsOwnError) {
          showToast(i18n.t('common.saveFailed'));
        }
      },
    }),
  });
  const database = createDatabase(services.openConnection, () =>
    queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] })
  );
  return { services, api: createApiClient(services.apiUrl), database, queryClient };
}
