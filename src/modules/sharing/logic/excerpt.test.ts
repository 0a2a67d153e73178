import * as fc from 'fast-check';

import { getExcerpt } from './excerpt';

const LONG_SENTENCE = `Then ${'more and '.repeat(20)}more.`;

it('keeps a short text whole', () => {
  expect(getExcerpt('Fat that keeps sea animals warm', 'en')).toBe(
    'Fat that keeps sea animals warm'
  );
});

it.each([
  ['en', 'Penguins wear a snowsuit! It keeps water out.', ` ${LONG_SENTENCE}`],
  ['es', '¿Lo sabías? ¡Los pingüinos no vuelan!', ` ¿Y ${'más y '.repeat(30)}más?`],
  ['zh', '企鹅不会飞。它们是“游泳高手！”', `${'它们的羽毛很密，'.repeat(10)}所以不怕冷。`],
])('cuts %s text at the last sentence end that fits', (language, expected, remainder) => {
  expect(getExcerpt(expected + remainder, language)).toBe(expected);
});

it.each(['Dr. King', 'J. K. Rowling', 'a T. rex', '3.14', 'los EE. UU', '“Wow!” and'])(
  'finds no sentence end inside %s',
  (phrase) => {
    expect(getExcerpt(`Hello. Think of ${phrase} ${LONG_SENTENCE}`, 'en')).toBe('Hello.');
  }
);

it('joins paragraphs', () => {
  expect(getExcerpt('Ice is cold.\n\nFire is hot.', 'en')).toBe('Ice is cold. Fire is hot.');
});

it('keeps a first sentence that is somewhat too long', () => {
  expect(getExcerpt(`${LONG_SENTENCE} Next.`, 'en')).toBe(LONG_SENTENCE);
});

it('cuts a very long sentence between words, with an ellipsis', () => {
  expect(getExcerpt('penguins '.repeat(100), 'en')).toMatch(/^(penguins )+penguins…$/);
});

it('returns a well-formed text of bounded length for any input', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 600, size: 'max' });
  fc.assert(
    fc.property(anyText, fc.constantFrom('en', 'es', 'zh'), (text, language) => {
      const excerpt = getExcerpt(text, language);
      return excerpt.isWellFormed() && excerpt.length <= 341;
    }),
    { seed: 1 }
  );
});
