import { eq } from 'drizzle-orm';

import type { Transaction } from '@/database/database';
import { activeDays } from '@/database/schema/progress';
import { toLocalDate } from '@/domain/local-date';
import { updateProfile } from '@/modules/profile/data/profile.mutations';

import { incrementCounters } from './counter.mutations';
import { findLatestActiveDay } from './streak.queries';
import { awardXp } from './xp.mutations';
import { getCurrentStreak } from '../logic/streak';
import { XP_VALUES } from '../logic/xp';

/** Counts the local date of `now` towards the streak, once. */
export async function recordActiveDay(transaction: Transaction, now: Date): Promise<void> {
  const date = toLocalDate(now);
  const latestDay = await findLatestActiveDay(transaction, date);
  if (latestDay && latestDay.date >= date) {
    await transaction
      .update(activeDays)
      .set({ lastMessageAt: now })
      .where(eq(activeDays.date, date));
    return;
  }

  const streakCount = getCurrentStreak(latestDay, date) + 1;
  await transaction.insert(activeDays).values({ date, streakCount, lastMessageAt: now });
  await updateProfile(transaction, { streakCount, lastActiveDate: date });
  await awardXp(transaction, { source: 'streak', causeId: date, amount: XP_VALUES.streak }, now);
  await incrementCounters(transaction, ['activeDays']);
}
