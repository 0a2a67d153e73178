import type { BlockReason, Language, Mode, ReportReason } from '@/domain/enums';
import type { LocalDate } from '@/domain/local-date';

import type { Flag } from './flags';

export const HISTORY_PAGE_SIZE = 30;

export interface HistoryCriteria {
  /** The result of `parseSearchTerms`. */
  searchTerms: string[];
  flag?: Flag;
}

export interface HistoryAnswer {
  text: string;
  language: Language;
  pictureUrl?: string | null;
  pictureCredit?: string | null;
}

/** A question, a word look-up or a reported Question of the Day. */
export interface HistoryEntry {
  id: string;
  origin: Mode | 'lookup' | 'qotd';
  text: string;
  language: Language;
  createdAt: Date;
  localDate: LocalDate;
  answer: HistoryAnswer | null;
  blockReason: BlockReason | null;
  reportReason?: ReportReason | null;
  imageUri?: string | null;
  threadDeletedAt?: Date | null;
}

export type HistoryCursor = Pick<HistoryEntry, 'createdAt' | 'id'>;

/** The order of the history's SQL: by `createdAt`, then by `id`, both descending. */
export function compareNewestFirst(first: HistoryCursor, second: HistoryCursor): number {
  return second.createdAt.getTime() - first.createdAt.getTime() || (second.id > first.id ? 1 : -1);
}
