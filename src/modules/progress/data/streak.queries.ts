import type { UseQueryResult } from '@tanstack/react-query';
import { desc, lte } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { activeDays } from '@/database/schema/progress';
import { addLocalDays, type LocalDate } from '@/domain/local-date';
import { useToday } from '@/state/clock';

import { getCurrentStreak, type ActiveDay } from '../logic/streak';

/**
 * Westward travel can leave the latest day one date ahead of `today`. Later dates come from a
 * clock change, and are ignored so that they neither freeze the streak nor break it.
 */
export async function findLatestActiveDay(
  reader: Reader,
  today: LocalDate
): Promise<ActiveDay | undefined> {
  return reader
    .select()
    .from(activeDays)
    .where(lte(activeDays.date, addLocalDays(today, 1)))
    .orderBy(desc(activeDays.date))
    .limit(1)
    .get();
}

/** Returns 0 for a lapsed streak, unlike `Profile.streakCount`, which changes only on a message. */
export async function readStreak(reader: Reader, today: LocalDate): Promise<number> {
  return getCurrentStreak(await findLatestActiveDay(reader, today), today);
}

export function useStreak(): UseQueryResult<number> {
  const today = useToday();
  return useDatabaseQuery(['streak', today], (reader) => readStreak(reader, today));
}
