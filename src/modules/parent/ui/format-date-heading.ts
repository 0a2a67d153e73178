import type { Language } from '@/domain/enums';
import { parseLocalDate, type LocalDate } from '@/domain/local-date';
import { formatDate } from '@/i18n/format-date';

/** Starts with a capital, since Spanish names of days and months are lowercase. */
export function formatDateHeading(
  date: LocalDate,
  style: 'date' | 'fullDay' | 'month',
  language: Language
): string {
  const text = formatDate(parseLocalDate(date), style, language);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
