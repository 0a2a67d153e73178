import { entropyToMnemonic } from '@scure/bip39';
import { wordlist as englishWords } from '@scure/bip39/wordlists/english.js';
import { wordlist as chineseWords } from '@scure/bip39/wordlists/simplified-chinese.js';
import { wordlist as spanishWords } from '@scure/bip39/wordlists/spanish.js';

import { LANGUAGES, type Language } from '@/domain/enums';
import { normalizeText } from '@/domain/text';

export const PHRASE_WORD_COUNT = 12;

const PHRASE_ENTROPY_BYTE_COUNT = 16;

const WORDLISTS: Record<Language, string[]> = {
  en: englishWords,
  es: spanishWords,
  zh: chineseWords,
};

/** BIP-39 words that a children's app should not show. */
const UNSUITABLE_WORDS = new Set(
  `abuse addict alcohol assault bomb bullet casino cigar gun pistol rifle tobacco weapon
  aborto abuso adicto amante bomba cadáver coger desnudo droga ebrio fumar fusil licor matar morir
  muerte orgía puñal sexo tabaco trauma tumor
  死 杀 毒 尸 枪 炸 亡 奴 操 凶 丧`.split(/\s+/)
);

export type PhraseError =
  | { type: 'wordCount'; wordCount: number }
  | { type: 'unknownWord'; position: number }
  | { type: 'mismatch' };

/** Returns the BIP-39 words of `entropy`, with accents composed for display. */
export function createRecoveryPhrase(entropy: Uint8Array, language: Language): string[] {
  return entropyToMnemonic(entropy, WORDLISTS[language]).normalize('NFC').split(' ');
}

/** Returns random entropy whose phrase has no unsuitable word in any language. */
export function createPhraseEntropy(getRandomBytes: (byteCount: number) => Uint8Array): Uint8Array {
  const entropy = getRandomBytes(PHRASE_ENTROPY_BYTE_COUNT);
  const words = LANGUAGES.flatMap((language) => createRecoveryPhrase(entropy, language));
  return words.some((word) => UNSUITABLE_WORDS.has(word))
    ? createPhraseEntropy(getRandomBytes)
    : entropy;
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
