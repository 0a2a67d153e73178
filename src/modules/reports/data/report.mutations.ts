import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useApi } from '@/api/client';
import type { components } from '@/api/schema.generated';
import type { Transaction } from '@/database/database';
import { useDatabase } from '@/database/hooks';
import { reportedAnswers, type ReportedAnswer } from '@/database/schema/reports';
import type { Language, ReportReason } from '@/domain/enums';
import { normalizeText } from '@/domain/text';
import { useProfile } from '@/modules/profile/data/profile.queries';

export interface ReportTarget {
  mode: components['schemas']['ReportRequest']['mode'];
  language: Language;
  /** Hides the answer from the child and marks it for the parent. */
  saveReport: (transaction: Transaction, reason: ReportReason) => Promise<void>;
}

export type NewReport = Omit<ReportedAnswer, 'id' | 'searchText' | 'createdAt'>;

/** Does nothing when `report.answer` is already reported. */
export async function insertReport(
  transaction: Transaction,
  report: NewReport,
  now: Date
): Promise<void> {
  const searchText = normalizeText(`${report.text} ${report.answer}`);
  await transaction
    .insert(reportedAnswers)
    .values({ ...report, id: randomUUID(), searchText, createdAt: now })
    .onConflictDoNothing();
}

/** Saves a report, then tells the server the reason and no text. The caller shows a failure. */
export function useReportAnswer({
  mode,
  language,
  saveReport,
}: ReportTarget): UseMutationResult<void, Error, ReportReason> {
  const api = useApi();
  const database = useDatabase();
  const { installId, ageBracket } = useProfile();

  return useMutation({
    async mutationFn(reason) {
      await database.transact((transaction) => saveReport(transaction, reason));
      // Offline, the report still reaches the parent; the server only misses a log line.
      const body = { installId, ageBracket, mode, reason, language };
      api.POST('/reports', { body }).catch(() => undefined);
    },
    meta: { showsOwnError: true },
  });
}
