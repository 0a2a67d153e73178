import { eq } from 'drizzle-orm';

import type { Transaction } from '@/database/database';
import { activeDays } from '@/database/schema/progress';
import { toLocalDate } from '@/domain/local-date';
import { updateProfile } from '@/modules/profile/data/profile.mutations';

import { incrementCounters } from './counter.mutations';
import { findStreakEnd } from './streak.queries';
import { awardXp } from './xp.mutations';
import { XP_VALUES } from '../logic/xp';

/** Counts the local date of `now` towards the streak, once. */
export async function recordActiveDay(transaction: Transaction, now: Date): Promise<void> {
  const date = toLocalDate(now);
  const streakEnd = await findStreakEnd(transaction, date);
  if (streakEnd && streakEnd.date >= date) {
    await transaction
      .update(activeDays)
      .set({ lastMessageAt: now })
      .where(eq(activeDays.date, date));
    return;
  }

  const streakCount = (streakEnd?.streakCount ?? 0) + 1;
  // The date already has a row if a clock set forward visited it.
  await transaction
    .insert(activeDays)
    .values({ date, streakCount, lastMessageAt: now })
    .onConflictDoUpdate({ target: activeDays.date, set: { streakCount, lastMessageAt: now } });
  await updateProfile(transaction, { streakCount, lastActiveDate: date });

  const award = { source: 'streak', causeId: date, amount: XP_VALUES.streak } as const;
  const isFirstAward = await awardXp(transaction, award, now);
  if (isFirstAward) {
    await incrementCounters(transaction, ['activeDays']);
  }
}
