import { useQuery } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';

import { requireData, useApi, type ApiClient } from '@/api/client';
import type { Database, Reader } from '@/database/database';
import { useDatabase, useDatabaseQuery } from '@/database/hooks';
import type { Profile } from '@/database/schema/profile';
import { qotds, type Qotd } from '@/database/schema/progress';
import type { LocalDate } from '@/domain/local-date';
import { useAppLanguage } from '@/i18n/i18n';
import { findProfile, useProfile } from '@/modules/profile/data/profile.queries';
import { useIsConnected } from '@/services/network/use-is-connected';
import { useAppStateListener } from '@/state/app-state';
import { useClock } from '@/state/clock';

import { saveQotd } from './qotd.mutations';
import { getQotdDate } from '../logic/calendar';

export type QotdState =
  | { status: 'ready'; qotd: Qotd }
  | { status: 'loading' | 'offline' }
  | { status: 'error'; retry: () => void };

type QotdRequest = Pick<Qotd, 'date' | 'language'> & Pick<Profile, 'installId' | 'ageBracket'>;

export async function findQotd(reader: Reader, date: LocalDate): Promise<Qotd | null> {
  return (await reader.select().from(qotds).where(eq(qotds.date, date)).get()) ?? null;
}

async function downloadQotd(
  api: ApiClient,
  database: Database,
  request: QotdRequest
): Promise<null> {
  const { installId, ...query } = request;
  const { question, answer } = requireData(
    await api.GET('/qotd', { params: { query, header: { 'X-Install-Id': installId } } })
  );
  await database.transact(async (transaction) => {
    // Reset all or a change of age bracket during the request makes the response obsolete.
    const profile = await findProfile(transaction);
    if (profile?.installId === installId && profile.ageBracket === query.ageBracket) {
      await saveQotd(transaction, { date: query.date, language: query.language, question, answer });
    }
  });
  return null;
}

/**
 * Returns the current Question of the Day from the cache, and downloads it when the cache lacks
 * it. After a change of language, the cached one stays until its replacement arrives.
 */
export function useQotd(): QotdState {
  const api = useApi();
  const database = useDatabase();
  const isConnected = useIsConnected();
  const appLanguage = useAppLanguage();
  const { installId, ageBracket, language: profileLanguage } = useProfile();
  const date = useClock(getQotdDate);
  const request = { date, language: profileLanguage ?? appLanguage, installId, ageBracket };

  const cache = useDatabaseQuery(['qotd', date], (reader) => findQotd(reader, date));
  const shouldDownload =
    isConnected && cache.isSuccess && cache.data?.language !== request.language;
  const download = useQuery({
    queryKey: ['qotdDownload', request],
    queryFn: () => downloadQotd(api, database, request),
    enabled: shouldDownload,
    // SQLite is the cache, so the download runs each time that it becomes enabled.
    staleTime: 0,
    // The first request after reconnecting often fails.
    retry: 1,
  });
  useAppStateListener('active', () => {
    if (shouldDownload && download.isError) {
      void download.refetch({ cancelRefetch: false });
    }
  });

  if (cache.data) {
    return { status: 'ready', qotd: cache.data };
  }
  if (cache.isSuccess && !isConnected) {
    return { status: 'offline' };
  }
  const failedQuery = [cache, download].find((query) => query.isError && !query.isFetching);
  return failedQuery
    ? { status: 'error', retry: () => void failedQuery.refetch() }
    : { status: 'loading' };
}
