import { randomUUID } from 'expo-crypto';

import { getProfile } from '@/modules/profile/data/profile.queries';
import { recordActivity } from '@/modules/progress/data/record-activity';
import { isPerfectScore } from '@/modules/words/logic/quiz';

import { insertExchange, insertThread } from '../factories/messages';

/** Writes what one answered question writes, with its rewards. */
export async function recordQuestion(transaction, now, { mode = 'ask', ...overrides } = {}) {
  const thread = await insertThread(transaction, { mode });
  const { question } = await insertExchange(transaction, {
    threadId: thread.id,
    createdAt: now,
    ...overrides,
  });
  await recordActivity(transaction, { type: 'messageSent' }, now);
  await recordActivity(transaction, { type: 'questionAnswered', messageId: question.id }, now);
  return question;
}

export function recordWord(transaction, now, termKey = randomUUID()) {
  return recordActivity(transaction, { type: 'wordAdded', language: 'en', termKey }, now);
}

export function recordQuiz(transaction, now, score) {
  const quiz = { quizId: randomUUID(), score, isPerfect: isPerfectScore(score) };
  return recordActivity(transaction, { type: 'quizFinished', ...quiz }, now);
}

export function recordAdventure(transaction, now, threadId = randomUUID()) {
  return recordActivity(transaction, { type: 'adventureFinished', threadId }, now);
}

export async function readXp(database) {
  return (await database.read(getProfile)).xp;
}
