import type { Transaction } from '@/database/database';
import { messages, threads } from '@/database/schema/chat';
import { quizResults } from '@/database/schema/words';
import type { Language, Mode } from '@/domain/enums';
import { toLocalDate } from '@/domain/local-date';
import { createSearchColumns } from '@/domain/search';
import { recordActivity } from '@/modules/progress/data/record-activity';
import { addWord } from '@/modules/words/data/word.mutations';
import { isPerfectScore } from '@/modules/words/logic/quiz';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import {
  ADVENTURE_TOPIC,
  BLOCKED_QUESTIONS,
  type SampleBlockReason,
  type SampleExchange,
} from './content';

export interface WriteContext {
  transaction: Transaction;
  language: Language;
  now: Date;
}

type NewMessage = typeof messages.$inferInsert;

export async function insertThread(
  { transaction, language, now }: WriteContext,
  mode: Mode,
  title: string
): Promise<string> {
  const id = randomUUID();
  const adventureTopic = mode === 'adventure' ? ADVENTURE_TOPIC[language] : null;
  await transaction
    .insert(threads)
    .values({ id, mode, title, adventureTopic, createdAt: now, updatedAt: now });
  return id;
}

export async function updateThread(
  { transaction, now }: WriteContext,
  threadId: string,
  changes: Partial<typeof threads.$inferInsert> = {}
): Promise<void> {
  await transaction
    .update(threads)
    .set({ updatedAt: now, ...changes })
    .where(eq(threads.id, threadId));
}

function createQuestion(
  { language, now }: WriteContext,
  threadId: string,
  text: string
): NewMessage {
  return {
    id: randomUUID(),
    threadId,
    role: 'child',
    status: 'answered',
    text,
    language,
    ...createSearchColumns(text),
    localDate: toLocalDate(now),
    createdAt: now,
  };
}

export async function insertExchange(
  context: WriteContext,
  threadId: string,
  { question, answer, topicTag, wordMeanings = [], suggestions = [] }: SampleExchange,
  questionOverrides: Partial<NewMessage> = {}
): Promise<void> {
  const { transaction, now } = context;
  const questionRow = {
    ...createQuestion(context, threadId, question),
    topicTag,
    ...createSearchColumns(`${question} ${answer}`),
    ...questionOverrides,
  };
  const answerRow: NewMessage = {
    ...createQuestion(context, threadId, answer),
    role: 'assistant',
    questionId: questionRow.id,
    searchText: '',
    searchSignature: null,
    topicTag,
    wordMeanings,
    trickyWords: wordMeanings.map(({ term }) => term),
    suggestions,
  };
  await transaction.insert(messages).values([questionRow, answerRow]);
  await updateThread(context, threadId);
  await recordActivity(transaction, { type: 'questionAnswered', messageId: questionRow.id }, now);
}

export async function insertBlockedQuestion(
  context: WriteContext,
  threadId: string,
  blockReason: SampleBlockReason
): Promise<void> {
  const text = BLOCKED_QUESTIONS[blockReason][context.language];
  await context.transaction
    .insert(messages)
    .values({ ...createQuestion(context, threadId, text), status: 'blocked', blockReason });
}

/** Saves the first tricky word of `exchange`. */
export async function insertWord(
  { transaction, language, now }: WriteContext,
  exchange: SampleExchange
): Promise<void> {
  const wordMeaning = exchange.wordMeanings?.[0];
  if (wordMeaning) {
    await addWord(transaction, { ...wordMeaning, language, sourceMessageId: null }, now);
  }
}

export async function insertQuizResult(
  { transaction, now }: WriteContext,
  score: number
): Promise<void> {
  const quizId = randomUUID();
  await transaction.insert(quizResults).values({ id: quizId, score, takenAt: now });
  await recordActivity(
    transaction,
    { type: 'quizFinished', quizId, score, isPerfect: isPerfectScore(score) },
    now
  );
}
