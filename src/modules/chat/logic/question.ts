import type { Message } from '@/database/schema/chat';
import { countCharacters } from '@/domain/text';

export const MAX_QUESTION_LENGTH = 300;

export interface Draft {
  text: string;
  /** Not yet screened, so it is never displayed. */
  photoBase64: string | null;
}

/** Collapses whitespace and control characters. Text with nothing visible becomes empty. */
export function cleanQuestionText(text: string): string {
  const cleanedText = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return /^[\s\p{Cf}]*$/u.test(cleanedText) ? '' : cleanedText;
}

export function getQuestionLength(text: string): number {
  return countCharacters(cleanQuestionText(text));
}

export function isDraftEmpty({ text, photoBase64 }: Draft): boolean {
  return getQuestionLength(text) === 0 && photoBase64 === null;
}

export function isDraftSendable(draft: Draft): boolean {
  return !isDraftEmpty(draft) && getQuestionLength(draft.text) <= MAX_QUESTION_LENGTH;
}

/** The child never sees a hidden question's text again; the parent sees it whole. */
export function isQuestionHidden({ blockReason }: Pick<Message, 'blockReason'>): boolean {
  return blockReason === 'unsuitable' || blockReason === 'personalInfo';
}
