import type { Transaction } from '@/database/database';
import type { Language } from '@/domain/enums';

export const SAMPLE_HISTORY_DAY_COUNT = 40;

/** Adds `SAMPLE_HISTORY_DAY_COUNT` days of questions, words and progress that end at `now`. */
export async function insertSampleHistory(
  transaction: Transaction,
  language: Language,
  now: Date
): Promise<void> {}
