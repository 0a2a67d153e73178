import { normalizeText } from '@/domain/text';

/** The same in every language. */
export const RESET_WORD = 'RESET';

/** Ignores case and full-width forms, and the spaces and punctuation that keyboards add. */
export function isResetConfirmed(input: string): boolean {
  return normalizeText(input).replace(/[\s\p{P}]/gu, '') === normalizeText(RESET_WORD);
}
