import type { Language } from '@/domain/enums';
import { parseLocalDate, type LocalDate } from '@/domain/local-date';

const DATE_STYLES = {
  /** Mon */
  weekday: { weekday: 'short' },
  /** Jan 10 */
  day: { month: 'short', day: 'numeric' },
  /** Sunday, January 10 */
  fullDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 10, 2027 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** January 2027 */
  month: { year: 'numeric', month: 'long' },
  /** 9:41 AM */
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(
  date: Date,
  style: keyof typeof DATE_STYLES,
  language: Language
): string {
  return new Intl.DateTimeFormat(language, DATE_STYLES[style]).format(date);
}

/** Starts with a capital, since Spanish names of days and months are lowercase. */
export function formatDateHeading(
  date: LocalDate,
  style: 'date' | 'fullDay' | 'month',
  language: Language
): string {
  const text = formatDate(parseLocalDate(date), style, language);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
