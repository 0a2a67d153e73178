import type { Word } from '@/database/schema/words';
import { normalizeText } from '@/domain/text';

import { findTermRanges } from './highlights';
import { cleanTerm } from './term-key';

export const QUIZ_ITEM_COUNT = 5;
export const QUIZ_OPTION_COUNT = 4;

const GOOD_SCORE = 3;
const TERM_MASK = '…';

export type QuizWord = Omit<Word, 'sourceMessageId' | 'addedAt'>;

export interface QuizItem {
  word: QuizWord;
  /** The meaning of `word`, without its term. */
  clue: string;
  /** Holds `word` and the wrong options, shuffled. */
  options: QuizWord[];
}

export interface QuizAnswer {
  word: QuizWord;
  chosenWordId: string;
}

/** Returns a number in [0, 1), as `Math.random` does. */
type RandomSource = () => number;

export function getMissingWordCount(distinctTermCount: number): number {
  return Math.max(0, QUIZ_OPTION_COUNT - distinctTermCount);
}

export function isCorrect({ word, chosenWordId }: QuizAnswer): boolean {
  return word.id === chosenWordId;
}

export function getScore(answers: readonly QuizAnswer[]): number {
  return answers.filter(isCorrect).length;
}

export function isPerfectScore(score: number): boolean {
  return score === QUIZ_ITEM_COUNT;
}

export function getRating(score: number): 'perfect' | 'good' | 'practice' {
  if (isPerfectScore(score)) {
    return 'perfect';
  }
  return score >= GOOD_SCORE ? 'good' : 'practice';
}

/** Returns each word that was missed at least once. */
export function getMissedWords(answers: readonly QuizAnswer[]): QuizWord[] {
  const misses = answers.filter((answer) => !isCorrect(answer));
  return [...new Map(misses.map(({ word }) => [word.id, word])).values()];
}

/**
 * Returns the items of a quiz, the most recently missed words first. With too few words for
 * every item, it starts again from the first. Returns null when fewer than two words have enough
 * wrong options, since a word never comes twice in a row.
 */
export function buildQuiz(words: readonly QuizWord[], random: RandomSource): QuizItem[] | null {
  const getMissTime = (word: QuizWord): number => word.lastMissedAt?.getTime() ?? 0;
  const candidates = shuffle(words, random).sort((a, b) => getMissTime(b) - getMissTime(a));

  const items: QuizItem[] = [];
  for (const word of candidates) {
    const wrongOptions = selectWrongOptions(word, shuffle(words, random));
    if (wrongOptions.length === QUIZ_OPTION_COUNT - 1) {
      items.push({ word, clue: getClue(word), options: [word, ...wrongOptions] });
    }
    if (items.length === QUIZ_ITEM_COUNT) {
      break;
    }
  }
  if (items.length < 2) {
    return null;
  }
  return Array.from({ length: QUIZ_ITEM_COUNT }, () => items)
    .flat()
    .slice(0, QUIZ_ITEM_COUNT)
    .map((item) => ({ ...item, options: shuffle(item.options, random) }));
}

/** Takes words of the same language first, and none that could also be right. */
function selectWrongOptions(word: QuizWord, candidates: readonly QuizWord[]): QuizWord[] {
  const sameLanguageFirst = [
    ...candidates.filter(({ language }) => language === word.language),
    ...candidates.filter(({ language }) => language !== word.language),
  ];
  const wrongOptions: QuizWord[] = [];
  for (const candidate of sameLanguageFirst) {
    const isTermShown = [word, ...wrongOptions].some(
      ({ termKey }) => termKey === candidate.termKey
    );
    if (!isTermShown && !hasSameMeaning(word, candidate)) {
      wrongOptions.push(candidate);
    }
    if (wrongOptions.length === QUIZ_OPTION_COUNT - 1) {
      break;
    }
  }
  return wrongOptions;
}

function hasSameMeaning(first: QuizWord, second: QuizWord): boolean {
  const getKey = (text: string): string => normalizeText(cleanTerm(text));
  return (
    getKey(first.meaning) === getKey(second.meaning) ||
    getKey(getClue(first)) === getKey(getClue(second))
  );
}

/** A meaning such as "An orbit is a path" would give its answer away. */
function getClue({ term, meaning }: QuizWord): string {
  return findTermRanges(meaning, term).reduceRight(
    (clue, { start, end }) => clue.slice(0, start) + TERM_MASK + clue.slice(end),
    meaning
  );
}

function shuffle<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}
