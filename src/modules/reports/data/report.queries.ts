import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';

import { useDatabaseQuery } from '@/database/hooks';
import { reportedAnswers } from '@/database/schema/reports';

export function useIsAnswerReported(answer: string): UseQueryResult<boolean> {
  return useDatabaseQuery(
    ['isAnswerReported', answer],
    async (reader) => (await reader.$count(reportedAnswers, eq(reportedAnswers.answer, answer))) > 0
  );
}
