import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { desc, eq, sql } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabase } from '@/database/hooks';
import { words } from '@/database/schema/words';
import { LANGUAGES } from '@/domain/enums';

import { buildQuiz, type QuizItem, type QuizWord } from '../logic/quiz';

const SAMPLE_SIZE_PER_LANGUAGE = 40;

/** Returns a bounded random sample of each language's words, the most recently missed included. */
export async function readQuizWords(reader: Reader): Promise<QuizWord[]> {
  const samples = await Promise.all(
    LANGUAGES.map((language) =>
      reader
        .select()
        .from(words)
        .where(eq(words.language, language))
        .orderBy(desc(words.lastMissedAt), sql`random()`)
        .limit(SAMPLE_SIZE_PER_LANGUAGE)
    )
  );
  return samples.flat();
}

/** Not a database query, because a commit must not reshuffle a round in progress. */
export function useQuizItems(quizId: string): UseQueryResult<QuizItem[] | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['quizItems', quizId],
    queryFn: async () => buildQuiz(await database.read(readQuizWords), Math.random),
    gcTime: 0,
  });
}
