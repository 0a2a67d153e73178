import type { Message } from '@/database/schema/chat';

/** A child's message, and its answer once it has one. */
export interface Exchange {
  question: Message;
  answer: Message | null;
}

/** Returns null for an answer that the child reported. */
export function getVisibleAnswer({ question, answer }: Exchange): Message | null {
  return question.reportedAt ? null : answer;
}

/** True when the last of several paragraphs is a question, as in a tutor's or adventure's step. */
export function hasClosingQuestion(answerText: string): boolean {
  return /\n\n.*[?？]$/.test(answerText);
}
