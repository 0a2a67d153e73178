import { CHARACTER_VARIANTS } from './character-variants';
import { getKey, hashWord } from './terms';

export interface Word {
  text: string;
  hash: number;
  /** The key under which a matcher indexes the phrases that can start with this word. */
  key: number;
}

export const UNMATCHABLE_WORD: Word = { text: '_', hash: -1, key: -1 };

const LETTERS_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'i',
  '*': '',
};

const SPACED_LETTERS = /(?<![a-z0-9])[a-z0-9](?:[ ._*-][a-z0-9](?![a-z0-9])){2,}/g;
const STRETCHED_LETTER = /([a-z])\1{2,}/g;
const POSSIBLE_DISGUISE =
  /[a-z][\d@$]|[\d@$][a-z]|[a-z][!*]+[a-z]|([a-z])\1\1|aa|ii|uu|\b\w[ .*-]\w[ .*-]\w\b|_|[^ -~]\.[^ -~]/;
const PUNCTUATION = /[.,;:!?。¿¡\n][\s.,;:!?。¿¡]*/g;
const WORD = /[a-z0-9]+|[\u3400-\u9fff]|\./g;

/** Removes differences of case, width, accents and script, and invisible characters. */
export function foldCharacters(text: string): string {
  return (
    text
      .replace(/['’‘`´＇｀ʼ]|\p{Cf}/gu, '')
      .normalize('NFKD')
      .toLowerCase()
      // Only the tilde separates this expletive from "cono" (cone).
      .replace(/(?<=co\p{M}?n)\u0303(?=o|azo)/gu, 'y')
      .replace(/\p{M}/gu, '')
      .replace(/[^ -~]/g, (character) => CHARACTER_VARIANTS.get(character) ?? character)
  );
}

/**
 * Returns the words of each possible reading of `foldedText`. Text with no disguised letters has
 * one reading. A "." word stands for punctuation and for both ends of the text.
 */
export function getWordLists(foldedText: string, respellings: Map<string, string>): Word[][] {
  if (!POSSIBLE_DISGUISE.test(foldedText)) return [splitWords(foldedText, respellings)];
  const readings = joinSpacedLetters(foldedText)
    .map(replaceSymbols)
    .flatMap(shortenStretchedLetters);
  return [...new Set(readings)].map((reading) => splitWords(reading, respellings));
}

function joinSpacedLetters(text: string): string[] {
  const joinLetters = (letters: string) => letters.replace(/[ ._*-]/g, '');
  const readings = [
    text,
    text.replace(SPACED_LETTERS, joinLetters).replace(/(?<=[^ -~])\.(?=[^ -~])/g, ''),
    // The first letter can be a word of its own, as in "a b o m b".
    text.replace(SPACED_LETTERS, (letters) => `${letters[0]} ${joinLetters(letters.slice(1))}`),
  ];
  return [...new Set(readings)];
}

function replaceSymbols(text: string): string {
  return text.replace(/[a-z0-9@$]+(?:(?:!|\*+)[a-z][a-z0-9@$]*)?/g, (word) => {
    const isQuantity = /^\$?\d+[a-z]{0,2}$/.test(word);
    const isJoinedSentence = /[a-z]{3}!/.test(word);
    if (isQuantity || isJoinedSentence) return word;
    return word.replace(/[^a-z]/g, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol);
  });
}

/** A stretched letter can stand for one letter ("diiie") or for two ("killll"). */
function shortenStretchedLetters(text: string): string[] {
  const shortenedText = text.replace(/([aiu])\1+/g, '$1');
  return [
    shortenedText.replace(STRETCHED_LETTER, '$1'),
    shortenedText.replace(STRETCHED_LETTER, '$1$1'),
  ];
}

function splitWords(text: string, respellings: Map<string, string>): Word[] {
  const words: Word[] = [];
  for (const token of `.${text}.`.replace(PUNCTUATION, '.').match(WORD) ?? []) {
    for (const word of respellings.get(token)?.split(' ') ?? [token]) {
      words.push({ text: word, hash: hashWord(word), key: getKey(word) });
    }
  }
  return words;
}
