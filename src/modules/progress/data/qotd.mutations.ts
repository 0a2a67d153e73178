import type { UseMutationResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';

import type { Transaction } from '@/database/database';
import { useDatabaseMutation } from '@/database/hooks';
import { qotds, type Qotd } from '@/database/schema/progress';
import type { LocalDate } from '@/domain/local-date';
import { insertReport, type ReportTarget } from '@/modules/reports/data/report.mutations';

import { recordActivity } from './record-activity';
import { isXpAwarded } from './xp.queries';

export async function clearQotdCache(transaction: Transaction): Promise<void> {
  await transaction.delete(qotds);
}

/** Replaces the cached question. The XP ledger outlives the cache, so it supplies `answered`. */
export async function saveQotd(
  transaction: Transaction,
  qotd: Omit<Qotd, 'answered'>
): Promise<void> {
  const answered = await isXpAwarded(transaction, 'qotd', qotd.date);
  await clearQotdCache(transaction);
  await transaction.insert(qotds).values({ ...qotd, answered });
}

export async function answerQotd(
  transaction: Transaction,
  date: LocalDate,
  now: Date
): Promise<void> {
  await transaction.update(qotds).set({ answered: true }).where(eq(qotds.date, date));
  await recordActivity(transaction, { type: 'qotdAnswered', date }, now);
}

export function useAnswerQotd(): UseMutationResult<void, Error, LocalDate> {
  return useDatabaseMutation((transaction, date) => answerQotd(transaction, date, new Date()));
}

export function getQotdReportTarget({ question, answer, language }: Qotd): ReportTarget {
  const report = { origin: 'qotd', text: question, answer, language } as const;
  return {
    mode: 'qotd',
    language,
    saveReport: (transaction, reportReason) =>
      insertReport(transaction, { ...report, reportReason }, new Date()),
  };
}
