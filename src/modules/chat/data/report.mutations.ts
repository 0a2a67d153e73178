import type { Message } from '@/database/schema/chat';
import type { Mode } from '@/domain/enums';
import type { ReportTarget } from '@/modules/reports/data/report.mutations';

import { updateQuestion } from './question.mutations';

export function getReportTarget(question: Message, mode: Mode): ReportTarget {
  return {
    mode,
    language: question.language,
    saveReport: (transaction, reportReason) =>
      updateQuestion(transaction, question.id, { reportedAt: new Date(), reportReason }),
  };
}
