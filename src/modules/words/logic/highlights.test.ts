import * as fc from 'fast-check';

import { findParagraphs, sliceRange } from '@/domain/segmentation';

import { findHighlights, splitIntoSegments } from './highlights';

const toMeanings = (terms) => terms.map((term) => ({ term, meaning: `Meaning of ${term}` }));

function markHighlights(text, terms) {
  return findHighlights(text, toMeanings(terms)).reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text
  );
}

it.each([
  ['a capitalised word', ['órbita'], '[Órbita] es un camino.'],
  ['a word with combining accents', ['órbita'], 'La [o\u0301rbita] gira.'],
  ['a word whose term lacks the accent', ['orbita'], 'La [órbita] gira.'],
  ['the word with the same accents', ['papa'], 'Mi papá come [papa].'],
  ['a phrase', ['black hole'], 'A [Black Hole] is dark.'],
  ['a phrase with a possessive', ["Earth's crust"], 'The [Earth’s crust] moves.'],
  ['a word before a possessive', ['comet'], 'A [comet]’s tail glows.'],
  ['no part of a longer word', ['ant'], 'An elephant meets antlers and an [ant].'],
  ['no part of an accented word', ['ping'], 'El pingüino nada.'],
  ['no part of a contraction', ['can'], 'It can’t fly.'],
  ['no phrase across punctuation', ['black hole'], 'It is black. Hole after hole.'],
  ['the first occurrence only', ['orbit'], 'An [orbit] is an orbit.'],
  ['a repeated term once', ['orbit', 'Orbit'], 'An [orbit] is an orbit.'],
  ['the longer of overlapping terms', ['hole', 'black hole'], 'A [black hole] is no [hole].'],
  ['unspaced Chinese', ['脂肪'], '企鹅有厚厚的[脂肪]层。'],
  ['the longer Chinese term', ['火山', '火山口'], '[火山口]在[火山]顶上。'],
  ['a Latin word inside Chinese', ['dna'], '细胞里的[DNA]是密码。'],
  ['the right range after an emoji', ['orbit'], '🚀 An [orbit].'],
  ['nothing for a term without letters', ['', '.*'], 'Any text.'],
])('highlights %s', (_, terms, expected) => {
  expect(markHighlights(expected.replace(/[[\]]/g, ''), terms)).toBe(expected);
});

it('marks only the spoken word as spoken', () => {
  const text = 'Seals have blubber too.';

  const segments = splitIntoSegments({ start: 0, end: text.length }, [], { start: 6, end: 10 });

  const spokenSegments = segments.filter(({ isSpoken }) => isSpoken);
  expect(spokenSegments.map((segment) => sliceRange(text, segment))).toEqual(['have']);
});

it('splits any paragraph without losing text or cutting a highlight', () => {
  const piece = fc.constantFrom(
    'sun',
    'Sun',
    'sunny',
    'é',
    '火',
    '山',
    ' ',
    '. ',
    '\n',
    '🚀',
    '’s'
  );
  const textArbitrary = fc.array(piece, { maxLength: 20 }).map((pieces) => pieces.join(''));
  const terms = fc.subarray(['sun', 'sun sun', 'sunny', '火山', '山', 'e']);

  fc.assert(
    fc.property(textArbitrary, terms, fc.nat(40), fc.nat(8), (text, terms, start, length) => {
      const highlights = findHighlights(text, toMeanings(terms));
      const paragraphs = findParagraphs(text);

      const segments = paragraphs.flatMap((paragraph) =>
        splitIntoSegments(paragraph, highlights, { start, end: start + length })
      );

      const joinRanges = (ranges) => ranges.map((range) => sliceRange(text, range)).join('');
      expect(joinRanges(segments)).toBe(joinRanges(paragraphs));
      expect(segments.filter(({ highlight }) => highlight)).toMatchObject(
        highlights.map(({ start, end }) => ({ start, end }))
      );
    }),
    { seed: 1, numRuns: 300 }
  );
});
