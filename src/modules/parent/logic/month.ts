import { addMonths } from 'date-fns/addMonths';

import type { Language } from '@/domain/enums';
import { parseLocalDate, toLocalDate, type LocalDate } from '@/domain/local-date';
import { formatDate } from '@/i18n/format-date';

/** A half-open range of local dates. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** Returns the first day of the month that contains `date`. */
export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Formats the month as a title: Spanish month names are otherwise lowercase. */
export function formatMonth(date: LocalDate, language: Language): string {
  const text = formatDate(parseLocalDate(date), 'month', language);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
