import { inArray } from 'drizzle-orm';

import type { Transaction } from '@/database/database';
import { quizResults, words } from '@/database/schema/words';
import { recordActivity } from '@/modules/progress/data/record-activity';

import { getMissedWords, getScore, isPerfectScore, type QuizAnswer } from '../logic/quiz';

/** Saves the result, the missed words and the rewards. Does nothing for a saved `quizId`. */
export async function finishQuiz(
  transaction: Transaction,
  quizId: string,
  answers: readonly QuizAnswer[],
  now: Date
): Promise<void> {
  const score = getScore(answers);
  const insertedRows = await transaction
    .insert(quizResults)
    .values({ id: quizId, score, takenAt: now })
    .onConflictDoNothing()
    .returning({ id: quizResults.id });
  if (insertedRows.length === 0) {
    return;
  }

  const askedIds = answers.map(({ word }) => word.id);
  const missedIds = getMissedWords(answers).map(({ id }) => id);
  await transaction.update(words).set({ lastMissedAt: null }).where(inArray(words.id, askedIds));
  await transaction.update(words).set({ lastMissedAt: now }).where(inArray(words.id, missedIds));
  await recordActivity(
    transaction,
    { type: 'quizFinished', quizId, score, isPerfect: isPerfectScore(score) },
    now
  );
}
