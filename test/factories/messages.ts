import { randomUUID } from 'expo-crypto';

import { messages, threads } from '@/database/schema/chat';
import { toLocalDate } from '@/domain/local-date';
import { createSearchColumns } from '@/domain/search';

import { ANSWERS } from '../msw/handlers';

/** Inserts a thread and returns its row. `overrides` holds column values. */
export async function insertThread(transaction, overrides = {}) {
  const now = new Date();
  return transaction
    .insert(threads)
    .values({
      id: randomUUID(),
      mode: 'ask',
      title: 'Why don’t penguins freeze?',
      createdAt: now,
      updatedAt: now,
      ...overrides,
    })
    .returning()
    .get();
}

/**
 * Inserts a question and, if it is answered, its answer; returns `{ question, answer }`.
 *
 * The overrides are the question's column values, and `answer` holds the answer's. A `blockReason`
 * makes the status `blocked`. Without `threadId` it also inserts a thread.
 */
export async function insertExchange(transaction, { answer: answerOverrides, ...overrides } = {}) {
  const {
    text = 'Why don’t penguins freeze?',
    language = 'en',
    topicTag = 'animals',
    createdAt = new Date(),
    status = overrides.blockReason ? 'blocked' : 'answered',
  } = overrides;
  const isAnswered = status === 'answered';
  const threadValues = { title: isAnswered ? text : '', createdAt, updatedAt: createdAt };
  const answerValues = { ...ANSWERS[language], ...answerOverrides };
  const sharedValues = {
    threadId: overrides.threadId ?? (await insertThread(transaction, threadValues)).id,
    status,
    language,
    topicTag: isAnswered ? topicTag : null,
    localDate: overrides.localDate ?? toLocalDate(createdAt),
    createdAt,
  };

  const question = await insertMessage(transaction, {
    ...sharedValues,
    role: 'child',
    text,
    ...createSearchColumns(isAnswered ? `${text} ${answerValues.text}` : text),
    ...overrides,
  });
  if (!isAnswered) {
    return { question, answer: null };
  }
  const answer = await insertMessage(transaction, {
    ...sharedValues,
    role: 'assistant',
    questionId: question.id,
    trickyWords: answerValues.wordMeanings.map(({ term }) => term),
    ...answerValues,
  });
  return { question, answer };
}

function insertMessage(transaction, values) {
  return transaction
    .insert(messages)
    .values({ id: randomUUID(), ...values })
    .returning()
    .get();
}
