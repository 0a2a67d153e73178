import { addMonths } from 'date-fns/addMonths';

import { parseLocalDate, toLocalDate, type LocalDate } from '@/domain/local-date';

/** Returns the first day of the month that contains `date`. */
export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}
