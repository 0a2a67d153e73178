import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '@/domain/local-date';

export const DAYS_PER_WEEK = 7;
const QOTD_RELEASE_HOUR = 6;

/** Returns the date whose Question of the Day is current: yesterday's until 06:00. */
export function getQotdDate(now: Date): LocalDate {
  const today = toLocalDate(now);
  return now.getHours() < QOTD_RELEASE_HOUR ? addLocalDays(today, -1) : today;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(date)));
}

/** Returns the Monday of the last Monday-to-Sunday week that ended before `today`. */
export function getLastWeekStart(today: LocalDate): LocalDate {
  return addLocalDays(getWeekStart(today), -DAYS_PER_WEEK);
}
