import { entropyToMnemonic } from '@scure/bip39';
import { wordlist as englishWords } from '@scure/bip39/wordlists/english.js';
import { wordlist as chineseWords } from '@scure/bip39/wordlists/simplified-chinese.js';
import { wordlist as spanishWords } from '@scure/bip39/wordlists/spanish.js';

import type { Language } from '@/domain/enums';
import { normalizeText } from '@/domain/text';

export const PHRASE_WORD_COUNT = 12;
export const PHRASE_ENTROPY_BYTE_COUNT = 16;

const WORDLISTS: Record<Language, string[]> = {
  en: englishWords,
  es: spanishWords,
  zh: chineseWords,
};

export type PhraseError =
  | { type: 'wordCount'; wordCount: number }
  | { type: 'unknownWord'; position: number }
  | { type: 'mismatch' };

/** Returns the BIP-39 words of `entropy`, with accents composed for display. */
export function createRecoveryPhrase(entropy: Uint8Array, language: Language): string[] {
  return entropyToMnemonic(entropy, WORDLISTS[language]).normalize('NFC').split(' ');
}

/** Returns the normalised words of `text`. Digits and punctuation separate; a Han character is a word. */
export function parsePhraseWords(text: string): string[] {
  // Normalisation would turn the ordinal indicator of "1.º" into a letter.
  const normalizedText = normalizeText(text.replace(/[ºª]/g, ' '));
  return normalizedText.replace(/[\u4e00-\u9fff]/g, ' $& ').match(/\p{L}+/gu) ?? [];
}

export function isSameWord(input: string, expectedWord: string): boolean {
  return parsePhraseWords(input).join(' ') === normalizeText(expectedWord);
}

/** Returns the most specific cause for which the parsed `words` did not match the stored hash. */
export function diagnosePhrase(words: string[]): PhraseError {
  if (words.length !== PHRASE_WORD_COUNT) {
    return { type: 'wordCount', wordCount: words.length };
  }
  const knownWords = new Set(parsePhraseWords(Object.values(WORDLISTS).flat().join(' ')));
  const unknownIndex = words.findIndex((word) => !knownWords.has(word));
  return unknownIndex === -1
    ? { type: 'mismatch' }
    : { type: 'unknownWord', position: unknownIndex + 1 };
}
