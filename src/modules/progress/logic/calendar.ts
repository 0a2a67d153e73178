import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '@/domain/local-date';

export const DAYS_PER_WEEK = 7;
const QOTD_RELEASE_HOUR = 6;

/** Monday to Sunday, both included. */
export interface Week {
  start: LocalDate;
  end: LocalDate;
}

/** Returns the date whose Question of the Day is current: yesterday's until 06:00. */
export function getQotdDate(now: Date): LocalDate {
  const today = toLocalDate(now);
  return now.getHours() < QOTD_RELEASE_HOUR ? addLocalDays(today, -1) : today;
}

export function getWeek(date: LocalDate): Week {
  const start = toLocalDate(startOfISOWeek(parseLocalDate(date)));
  return { start, end: addLocalDays(start, DAYS_PER_WEEK - 1) };
}

/** Returns the last week that ended before `today`. */
export function getLastWeek(today: LocalDate): Week {
  return getWeek(addLocalDays(today, -DAYS_PER_WEEK));
}
