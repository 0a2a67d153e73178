import type { WordMeaning } from '@/domain/enums';
import { doRangesOverlap, findTokens, sliceRange, type TextRange } from '@/domain/segmentation';
import { normalizeText } from '@/domain/text';

import { cleanTerm, getTermKey } from './term-key';

export type Highlight = TextRange & WordMeaning;

/** A run of a paragraph with one style. */
export interface Segment extends TextRange {
  highlight?: Highlight;
  isSpoken: boolean;
}

/**
 * Returns the occurrences of `term` in `text` that are whole tokens of one paragraph. Accents are
 * ignored only when no occurrence has the accents of `term`.
 */
export function findTermRanges(text: string, term: string): TextRange[] {
  const tokens = findTokens(text);
  const termTokenCount = findTokens(term).length;
  const candidates = tokens.flatMap((token, index) => {
    const lastToken = termTokenCount > 0 ? tokens[index + termTokenCount - 1] : undefined;
    return lastToken ? [{ start: token.start, end: lastToken.end }] : [];
  });

  const termKey = getTermKey(term);
  const getRangeKey = (range: TextRange): string => getTermKey(sliceRange(text, range));
  const unaccentedKey = normalizeText(termKey);
  const matches = candidates
    .filter((range) => !sliceRange(text, range).includes('\n'))
    .filter((range) => normalizeText(getRangeKey(range)) === unaccentedKey);
  const exactMatches = matches.filter((range) => getRangeKey(range) === termKey);
  return exactMatches.length > 0 ? exactMatches : matches;
}

/** Returns the first occurrence of each tricky word, in text order. Longer terms win overlaps. */
export function findHighlights(text: string, wordMeanings: readonly WordMeaning[]): Highlight[] {
  const uniqueMeanings = new Map(wordMeanings.map((entry) => [getTermKey(entry.term), entry]));
  const longestFirst = [...uniqueMeanings.values()].sort((a, b) => b.term.length - a.term.length);

  const highlights: Highlight[] = [];
  for (const { term, meaning } of longestFirst) {
    const range = findTermRanges(text, term).find((candidate) =>
      highlights.every((highlight) => !doRangesOverlap(candidate, highlight))
    );
    if (range) {
      highlights.push({ ...range, term: cleanTerm(term), meaning });
    }
  }
  return highlights.sort((a, b) => a.start - b.start);
}

/** Splits `paragraph` at each highlight and at `spokenRange`. A highlight is never split. */
export function splitIntoSegments(
  paragraph: TextRange,
  highlights: readonly Highlight[],
  spokenRange: TextRange | null
): Segment[] {
  const isInside = (offset: number, range: TextRange): boolean =>
    range.start < offset && offset < range.end;
  const cutOffsets = [...highlights, ...(spokenRange ? [spokenRange] : [])]
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => isInside(offset, paragraph))
    .filter((offset) => !highlights.some((highlight) => isInside(offset, highlight)));
  const startOffsets = [...new Set([paragraph.start, ...cutOffsets])].sort((a, b) => a - b);

  return startOffsets.map((start, index) => {
    const range = { start, end: startOffsets[index + 1] ?? paragraph.end };
    return {
      ...range,
      highlight: highlights.find((highlight) => doRangesOverlap(range, highlight)),
      isSpoken: spokenRange !== null && doRangesOverlap(range, spokenRange),
    };
  });
}
