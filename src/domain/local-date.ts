import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. Sorts chronologically. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight of `date`. `new Date(date)` would return UTC midnight. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Adds calendar days, so 23- and 25-hour days count as one. */
export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getUtcOffsetMinutes(instant: Date): number {
  return -instant.getTimezoneOffset();
}
