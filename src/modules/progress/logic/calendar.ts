import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '@/domain/local-date';

const DAYS_PER_WEEK = 7;
const QOTD_RELEASE_HOUR = 6;

/** `start` and `end` are both included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** Returns the date whose Question of the Day is current: yesterday's until 06:00. */
export function getQotdDate(now: Date): LocalDate {
  const today = toLocalDate(now);
  return now.getHours() < QOTD_RELEASE_HOUR ? addLocalDays(today, -1) : today;
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  return eachDayOfInterval({ start: parseLocalDate(start), end: parseLocalDate(end) }).map(
    toLocalDate
  );
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeek(date: LocalDate): DateRange {
  const start = toLocalDate(startOfISOWeek(parseLocalDate(date)));
  return { start, end: addLocalDays(start, DAYS_PER_WEEK - 1) };
}

/** Returns the last week that ended before `today`. */
export function getLastWeek(today: LocalDate): DateRange {
  return getWeek(addLocalDays(today, -DAYS_PER_WEEK));
}
