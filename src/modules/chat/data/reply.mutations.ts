import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Transaction } from '@/database/database';
import { messages, threads, type Message, type Thread } from '@/database/schema/chat';
import { createSearchColumns } from '@/domain/search';
import { getProfile } from '@/modules/profile/data/profile.queries';
import { recordActivity } from '@/modules/progress/data/record-activity';

import type { Reply } from './ask-request';
import type { SaveImage } from './image-transaction';
import { findMessage } from './message.queries';
import { updateQuestion } from './question.mutations';
import { saveRemainingMessages } from './quota.mutations';
import { findThread } from './thread.queries';
import { ADVENTURE_STEP_COUNT, isAdventureInProgress } from '../logic/adventure';
import { getNextTimestamp } from '../logic/thread';

const JPEG_DATA_URL_PREFIX = 'data:image/jpeg;base64,';

/** Saves an answer or a block with all that follows from it. After Reset all it writes nothing. */
export async function saveReply(
  transaction: Transaction,
  saveImage: SaveImage,
  questionId: string,
  reply: Reply,
  now: Date
): Promise<void> {
  const question = await findMessage(transaction, questionId);
  const thread = question && (await findThread(transaction, question.threadId));
  if (!question || !thread) {
    return;
  }

  await saveRemainingMessages(transaction, reply.remaining, reply.requestedAt);
  if (reply.status === 'blocked') {
    await updateQuestion(transaction, questionId, {
      status: 'blocked',
      blockReason: reply.blockReason ?? 'unsuitable',
      language: reply.language,
      imageUri: null,
    });
    return;
  }
  await insertAnswer(transaction, question, reply, await savePicture(saveImage, reply), now);
  await updateThread(transaction, thread, question, reply);
  await recordActivity(transaction, { type: 'questionAnswered', messageId: questionId }, now);
  await advanceAdventure(transaction, thread, question, now);
}

/** `remaining` is null when the failure says nothing of the quota. */
export async function saveFailure(
  transaction: Transaction,
  questionId: string,
  remaining: number | null,
  requestedAt: Date
): Promise<void> {
  if (await findMessage(transaction, questionId)) {
    await updateQuestion(transaction, questionId, { status: 'failed' });
    await saveRemainingMessages(transaction, remaining, requestedAt);
  }
}

/** Accepts only the screened bytes, never an address. A failure costs the picture, not the answer. */
async function savePicture(saveImage: SaveImage, { pictureUrl }: Reply): Promise<string | null> {
  if (!pictureUrl?.startsWith(JPEG_DATA_URL_PREFIX)) {
    return null;
  }
  return saveImage(pictureUrl.slice(JPEG_DATA_URL_PREFIX.length)).catch(() => null);
}

async function insertAnswer(
  transaction: Transaction,
  question: Message,
  reply: Reply,
  pictureFileName: string | null,
  now: Date
): Promise<void> {
  const { text, language, topicTag, trickyWords, wordMeanings, suggestions } = reply;
  await updateQuestion(transaction, question.id, {
    status: 'answered',
    language,
    topicTag,
    ...createSearchColumns(`${question.text} ${text}`),
  });
  await transaction.insert(messages).values({
    id: randomUUID(),
    threadId: question.threadId,
    questionId: question.id,
    role: 'assistant',
    status: 'answered',
    text,
    language,
    topicTag,
    trickyWords,
    wordMeanings,
    suggestions,
    pictureUrl: pictureFileName,
    pictureCredit: pictureFileName && reply.pictureCredit,
    localDate: question.localDate,
    createdAt: getNextTimestamp(question.createdAt, now),
  });
}

async function updateThread(
  transaction: Transaction,
  thread: Thread,
  question: Message,
  reply: Reply
): Promise<void> {
  // An age change or a deletion during the request cleared the token, and it stays cleared.
  const { ageBracket } = await getProfile(transaction);
  const isTokenCurrent = ageBracket === reply.ageBracket && thread.deletedAt === null;
  await transaction
    .update(threads)
    .set({
      title: thread.title || question.text,
      contextToken: isTokenCurrent ? reply.contextToken : null,
    })
    .where(eq(threads.id, thread.id));
}

async function advanceAdventure(
  transaction: Transaction,
  thread: Thread,
  question: Message,
  now: Date
): Promise<void> {
  if (!isAdventureInProgress(thread)) {
    return;
  }
  const adventureStep = thread.adventureStep + 1;
  await transaction
    .update(threads)
    .set({ adventureStep, adventureTopic: thread.adventureTopic || question.text })
    .where(eq(threads.id, thread.id));
  if (adventureStep === ADVENTURE_STEP_COUNT) {
    await recordActivity(transaction, { type: 'adventureFinished', threadId: thread.id }, now);
  }
}
