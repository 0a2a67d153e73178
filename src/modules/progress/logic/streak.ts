import { addLocalDays, toLocalDate, type LocalDate } from '@/domain/local-date';

export interface ActiveDay {
  date: LocalDate;
  streakCount: number;
  lastMessageAt: Date;
}

/** Returns the length of the streak that ends on `latestDay`, or 0 if a day was missed since. */
export function getCurrentStreak(latestDay: ActiveDay | undefined, today: LocalDate): number {
  if (!latestDay) {
    return 0;
  }
  const yesterday = addLocalDays(today, -1);
  // Eastward travel can skip a date, so the last message's date in the current zone counts too.
  const isUnbroken =
    latestDay.date >= yesterday || toLocalDate(latestDay.lastMessageAt) >= yesterday;
  return isUnbroken ? latestDay.streakCount : 0;
}
