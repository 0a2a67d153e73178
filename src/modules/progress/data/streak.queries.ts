import type { UseQueryResult } from '@tanstack/react-query';
import { desc, lte } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { activeDays } from '@/database/schema/progress';
import { addLocalDays, type LocalDate } from '@/domain/local-date';
import { useToday } from '@/state/clock';

import { isStreakUnbroken, type ActiveDay } from '../logic/streak';

/** Yesterday, today and tomorrow: westward travel can leave an active day one date ahead. */
const CANDIDATE_DAY_COUNT = 3;

/**
 * Returns the last day of the longest streak that is unbroken on `today`. A day that was recorded
 * under a clock set forward has a shorter one, so it neither freezes the streak nor breaks it.
 */
export async function findStreakEnd(
  reader: Reader,
  today: LocalDate
): Promise<ActiveDay | undefined> {
  const days = await reader
    .select()
    .from(activeDays)
    .where(lte(activeDays.date, addLocalDays(today, 1)))
    .orderBy(desc(activeDays.date))
    .limit(CANDIDATE_DAY_COUNT);
  return days
    .filter((day) => isStreakUnbroken(day, today))
    .sort((first, second) => second.streakCount - first.streakCount)[0];
}

/** Returns 0 for a lapsed streak, unlike `Profile.streakCount`, which changes only on a message. */
export async function readStreak(reader: Reader, today: LocalDate): Promise<number> {
  return (await findStreakEnd(reader, today))?.streakCount ?? 0;
}

export function useStreak(): UseQueryResult<number> {
  const today = useToday();
  return useDatabaseQuery(['streak', today], (reader) => readStreak(reader, today));
}
