import { addLocalDays, toLocalDate, type LocalDate } from '@/domain/local-date';

export interface ActiveDay {
  date: LocalDate;
  streakCount: number;
  lastMessageAt: Date;
}

/** Returns false if a whole day has passed between `day` and `today`. */
export function isStreakUnbroken(day: ActiveDay, today: LocalDate): boolean {
  const yesterday = addLocalDays(today, -1);
  // Eastward travel can skip a date, so the last message's date in the current zone counts too.
  return day.date >= yesterday || toLocalDate(day.lastMessageAt) >= yesterday;
}
