import { requireData, type ApiClient } from '@/api/client';
import type { Database, Transaction } from '@/database/database';
import { dailyUsage } from '@/database/schema/chat';
import type { Profile } from '@/database/schema/profile';
import { getUtcOffsetMinutes, toLocalDate } from '@/domain/local-date';
import { getDailyMessageLimit } from '@/modules/premium/logic/plan-limits';
import { findProfile, getProfile } from '@/modules/profile/data/profile.queries';

import { readMessagesUsed } from './quota.queries';

/** Mirrors the `remaining` that the server gave to a request made at `requestedAt`. */
export async function saveRemainingMessages(
  transaction: Transaction,
  remaining: number | null,
  requestedAt: Date
): Promise<void> {
  if (remaining === null) {
    return;
  }
  const { welcomeEndsAt } = await getProfile(transaction);
  const messagesUsed = Math.max(0, getDailyMessageLimit(welcomeEndsAt, requestedAt) - remaining);
  await transaction
    .insert(dailyUsage)
    .values({ date: toLocalDate(requestedAt), messagesUsed })
    .onConflictDoUpdate({ target: dailyUsage.date, set: { messagesUsed } });
}

/** Fetches the free plan's count from the server, mirrors it and returns it. */
export async function syncQuota(
  database: Database,
  api: ApiClient,
  profile: Profile
): Promise<number | null> {
  const now = new Date();
  const today = toLocalDate(now);
  const previousCount = await database.read((reader) => readMessagesUsed(reader, today));
  const { remaining } = requireData(
    await api.GET('/quota', {
      params: {
        header: { 'X-Install-Id': profile.installId },
        query: {
          premium: false,
          utcOffsetMinutes: getUtcOffsetMinutes(now),
          welcomeEndsAt: profile.welcomeEndsAt.toISOString(),
        },
      },
    })
  );
  await database.transact(async (transaction) => {
    const isSameProfile = (await findProfile(transaction))?.id === profile.id;
    // An answer that was saved during the request carries the newer count.
    if (isSameProfile && (await readMessagesUsed(transaction, today)) === previousCount) {
      await saveRemainingMessages(transaction, remaining, now);
    }
  });
  return remaining;
}
