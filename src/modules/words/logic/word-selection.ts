import type { Language, WordMeaning } from '@/domain/enums';
import { doRangesOverlap, findSentences, sliceRange, type TextRange } from '@/domain/segmentation';

import { findHighlights } from './highlights';
import { cleanTerm, getTermKey } from './term-key';

export interface AnswerContent {
  text: string;
  language: Language;
  wordMeanings: readonly WordMeaning[];
}

export interface WordSelection extends AnswerContent {
  /** The selected range of `text`. Null asks the child to pick a word. */
  range: TextRange | null;
}

export interface SelectedWord {
  term: string;
  language: Language;
  /** The sentence that holds `term`; empty for a typed word. */
  sentence: string;
  /** Present for a tricky word, whose meaning arrives with its answer. */
  meaning?: string;
}

export function getSelectedWord(answer: AnswerContent, range: TextRange): SelectedWord {
  const { text, language, wordMeanings } = answer;
  const term = cleanTerm(sliceRange(text, range));
  const trickyWord = findHighlights(text, wordMeanings).find(
    (highlight) => getTermKey(sliceRange(text, highlight)) === getTermKey(term)
  );
  const sentence = findSentences(text)
    .filter((sentenceRange) => doRangesOverlap(sentenceRange, range))
    .map((sentenceRange) => sliceRange(text, sentenceRange))
    .join(' ');
  return { term: trickyWord?.term ?? term, language, sentence, meaning: trickyWord?.meaning };
}

/**
 * Returns the selection after a tap on the Han character `token`: a neighbour extends it, a
 * character at either end leaves it, and any other starts a new one.
 */
export function toggleToken(selection: TextRange | null, token: TextRange): TextRange | null {
  if (!selection) {
    return token;
  }
  const { start, end } = selection;
  if (token.start === start && token.end === end) {
    return null;
  }
  if (token.start === end || token.end === start) {
    return { start: Math.min(start, token.start), end: Math.max(end, token.end) };
  }
  if (token.start === start) {
    return { start: token.end, end };
  }
  return token.end === end ? { start, end: token.start } : token;
}
