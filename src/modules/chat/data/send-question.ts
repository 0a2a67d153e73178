import { ApiError } from '@/api/client';
import type { Message } from '@/database/schema/chat';
import type { Language } from '@/domain/enums';
import { checkKeywords } from '@/modules/safety/logic/keyword-filter';

import { fetchReply, type ChatDependencies, type Reply } from './ask-request';
import { transactWithImages } from './image-transaction';
import { findMessage } from './message.queries';
import { requeueQuestion, saveQuestion } from './question.mutations';
import { saveFailure, saveReply } from './reply.mutations';
import { getUnsavedReply, setNewReply, setUnsavedReply } from './request-store';
import { cleanQuestionText, type Draft } from '../logic/question';
import type { ThreadReference } from '../logic/thread';

const QUOTA_EXCEEDED_STATUS = 429;

export interface Submission extends ThreadReference, Draft {
  language?: Language;
  appLanguage: Language;
}

/** The path of a question. `onSaved` runs once the question can no longer be lost. */
export async function sendQuestion(
  dependencies: ChatDependencies,
  { photoBase64, ...submission }: Submission,
  onSaved?: () => void
): Promise<void> {
  const text = cleanQuestionText(submission.text);
  const keywords = checkKeywords(text);
  const blockReason = keywords.verdict === 'allow' ? null : keywords.reason;

  const question = await transactWithImages(dependencies, async (transaction, saveImage) => {
    const imageUri = photoBase64 && !blockReason ? await saveImage(photoBase64) : null;
    return saveQuestion(transaction, { ...submission, text, imageUri, blockReason }, new Date());
  });
  onSaved?.();

  if (!blockReason) {
    await answerQuestion(dependencies, question);
  }
  setNewReply(question.threadId, question.id);
}

/** Sends a failed question again. Only the child's tap calls it, since an answer costs quota. */
export async function retryQuestion(
  dependencies: ChatDependencies,
  reference: ThreadReference,
  questionId: string
): Promise<void> {
  const { database } = dependencies;
  const question = await database.read((reader) => findMessage(reader, questionId));
  if (question?.status !== 'failed' && question?.status !== 'sending') {
    return;
  }
  await database.transact((transaction) =>
    requeueQuestion(transaction, reference, questionId, new Date())
  );
  await answerQuestion(dependencies, question);
  setNewReply(question.threadId, questionId);
}

async function answerQuestion(dependencies: ChatDependencies, question: Message): Promise<void> {
  const requestedAt = new Date();
  let reply = getUnsavedReply(question.id);
  try {
    reply ??= await fetchReply(dependencies, question, requestedAt);
    await commitReply(dependencies, question, reply);
    setUnsavedReply(question.id, undefined);
  } catch (error) {
    // With a reply, it was the save that failed: the retry saves it without a second charge.
    setUnsavedReply(question.id, reply);
    const isQuotaExceeded = error instanceof ApiError && error.status === QUOTA_EXCEEDED_STATUS;
    await dependencies.database.transact((transaction) =>
      saveFailure(transaction, question.id, isQuotaExceeded ? 0 : null, requestedAt)
    );
  }
}

async function commitReply(
  dependencies: ChatDependencies,
  question: Message,
  reply: Reply
): Promise<void> {
  // The file goes first: a failure after the commit would leave a rejected photo on the device.
  if (reply.status === 'blocked' && question.imageUri) {
    await dependencies.images.delete(question.imageUri);
  }
  await transactWithImages(dependencies, (transaction, saveImage) =>
    saveReply(transaction, saveImage, question.id, reply, new Date())
  );
}
