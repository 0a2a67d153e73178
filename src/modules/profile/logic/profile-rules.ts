import type { AgeBracket } from '@/domain/enums';
import { countCharacters } from '@/domain/text';

export const MAX_NICKNAME_LENGTH = 20;

const WELCOME_WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const PRE_READER_SPEECH_RATE = 0.85;

export function normalizeNickname(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function isNicknameValid(input: string): boolean {
  return countCharacters(normalizeNickname(input)) <= MAX_NICKNAME_LENGTH;
}

export function getWelcomeEndsAt(createdAt: Date): Date {
  return new Date(createdAt.getTime() + WELCOME_WEEK_MS);
}

/** Ages 5 to 7 may not read yet: they get larger text, slower speech and automatic read-aloud. */
export function isPreReader(ageBracket: AgeBracket): boolean {
  return ageBracket === '5-7';
}

export function getSpeechRate(ageBracket: AgeBracket): number {
  return isPreReader(ageBracket) ? PRE_READER_SPEECH_RATE : 1;
}
