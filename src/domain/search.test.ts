import * as fc from 'fast-check';

import { createSearchColumns, getSignatureBits } from './search';

function mayContain(text, term) {
  const { searchSignature } = createSearchColumns(text);
  return getSignatureBits(term).every(
    ({ index, mask }) => searchSignature.charCodeAt(index) & mask
  );
}

it('never rules out a part of the text', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 200 });
  fc.assert(
    fc.property(anyText, fc.nat(50), fc.nat(20), (text, start, length) =>
      mayContain(text, createSearchColumns(text).searchText.slice(start, start + length))
    ),
    { seed: 1 }
  );
});

it.each([
  ['Why don’t penguins freeze?', 'volcano'],
  ['企鹅为什么不怕冷？', '火山'],
])('rules out a term that %s lacks', (text, term) => {
  expect(mayContain(text, term)).toBe(false);
});

it('uses one byte for each character, since SQL indexes the signature as a blob', () => {
  const { searchSignature } = createSearchColumns('¿Pingüinos? 企鹅 🐧');

  expect(Buffer.byteLength(searchSignature)).toBe(searchSignature.length);
});

it('keeps the hash that stored signatures were computed with', () => {
  expect(getSignatureBits('a')).toEqual([
    { index: 412, mask: 16 },
    { index: 235, mask: 2 },
  ]);
});
