import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Transaction } from '@/database/database';
import { messages, type Message, type Thread } from '@/database/schema/chat';
import type { BlockReason, Language } from '@/domain/enums';
import { toLocalDate } from '@/domain/local-date';
import { createSearchColumns } from '@/domain/search';
import { recordActivity } from '@/modules/progress/data/record-activity';

import { findLatestQuestion } from './message.queries';
import { insertDeletedThread, upsertThread } from './thread.mutations';
import { detectLanguage } from '../logic/detect-language';
import type { ThreadReference } from '../logic/thread';

export interface NewQuestion extends ThreadReference {
  text: string;
  /** Set when it is known, as for speech and suggestions; otherwise it is detected. */
  language?: Language;
  appLanguage: Language;
  imageUri: string | null;
  /** The keyword filter's reason, if it matched. */
  blockReason: BlockReason | null;
}

export async function saveQuestion(
  transaction: Transaction,
  question: NewQuestion,
  now: Date
): Promise<Message> {
  return insertQuestion(transaction, await upsertThread(transaction, question, now), question, now);
}

/** Saves a `support` message for the parent's history, in a thread that needs no free slot. */
export async function saveSupportMessage(
  transaction: Transaction,
  { mode, text, appLanguage }: Pick<NewQuestion, 'mode' | 'text' | 'appLanguage'>,
  now: Date
): Promise<void> {
  const thread = await insertDeletedThread(transaction, mode, now);
  const content = { text, appLanguage, imageUri: null, blockReason: 'support' } as const;
  await insertQuestion(transaction, thread, content, now);
}

async function insertQuestion(
  transaction: Transaction,
  thread: Thread,
  { text, language, appLanguage, imageUri, blockReason }: Omit<NewQuestion, keyof ThreadReference>,
  now: Date
): Promise<Message> {
  const threadLanguage = (await findLatestQuestion(transaction, thread.id))?.language;
  const question = await transaction
    .insert(messages)
    .values({
      id: randomUUID(),
      threadId: thread.id,
      role: 'child',
      status: blockReason ? 'blocked' : 'sending',
      blockReason,
      text,
      ...createSearchColumns(text),
      language: language ?? detectLanguage(text) ?? threadLanguage ?? appLanguage,
      imageUri,
      localDate: toLocalDate(now),
      createdAt: thread.updatedAt,
    })
    .returning()
    .get();
  await recordActivity(transaction, { type: 'messageSent' }, now);
  return question;
}

/** Marks a failed question as sending, and moves it to the end of its thread and to today. */
export async function requeueQuestion(
  transaction: Transaction,
  reference: ThreadReference,
  questionId: string,
  now: Date
): Promise<void> {
  const thread = await upsertThread(transaction, reference, now);
  await updateQuestion(transaction, questionId, {
    status: 'sending',
    localDate: toLocalDate(now),
    createdAt: thread.updatedAt,
  });
  await recordActivity(transaction, { type: 'messageSent' }, now);
}

export async function updateQuestion(
  transaction: Transaction,
  questionId: string,
  changes: Partial<Message>
): Promise<void> {
  await transaction.update(messages).set(changes).where(eq(messages.id, questionId));
}

/** At start-up, a question that is still sending belongs to a process that was ended. */
export async function failInterruptedQuestions(transaction: Transaction): Promise<void> {
  await transaction
    .update(messages)
    .set({ status: 'failed' })
    .where(and(eq(messages.role, 'child'), eq(messages.status, 'sending')));
}
