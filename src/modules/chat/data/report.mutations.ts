import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/api/client';
import { useDatabase } from '@/database/hooks';
import type { Message } from '@/database/schema/chat';
import type { Mode, ReportReason } from '@/domain/enums';
import { useProfile } from '@/modules/profile/data/profile.queries';

import { updateQuestion } from './question.mutations';

interface Report {
  question: Message;
  mode: Mode;
  reason: ReportReason;
}

/** Hides the answer and marks it for the parent, then tells the server the reason and no text. */
export function useReportMutation(): UseMutationResult<void, Error, Report> {
  const api = useApi();
  const database = useDatabase();
  const { installId, ageBracket } = useProfile();
  return useMutation({
    async mutationFn({ question, mode, reason }: Report) {
      await database.transact((transaction) =>
        updateQuestion(transaction, question.id, { reportedAt: new Date(), reportReason: reason })
      );
      // Offline, the report still reaches the parent; the server only misses a log line.
      const body = { installId, ageBracket, mode, reason, language: question.language };
      await api.POST('/reports', { body }).catch(() => undefined);
    },
  });
}
