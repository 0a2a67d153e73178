import { findParagraphs, findSentences, findTokens, sliceRange } from './segmentation';

const getSlices = (findRanges, text) => findRanges(text).map((range) => sliceRange(text, range));

it.each([
  ['They don’t wear built-in coats.', ['They', 'don’t', 'wear', 'built-in', 'coats']],
  ['The Earth’s crust', ['The', 'Earth', 'crust']],
  ['¿Y el pingüino?', ['Y', 'el', 'pingüino']],
  ['DNA是密码。', ['DNA', '是', '密', '码']],
])('finds the tokens of %s', (text, expected) => {
  expect(getSlices(findTokens, text)).toEqual(expected);
});

it.each([
  ['It is cold! Why? Ask me.', ['It is cold!', 'Why?', 'Ask me.']],
  ['A T. rex was 3.5 m tall. Wow', ['A T. rex was 3.5 m tall.', 'Wow']],
  ['Dr. King met J. K. Smith. Why?', ['Dr. King met J. K. Smith.', 'Why?']],
  ['She said “go.” We went.', ['She said “go.”', 'We went.']],
  ['Hace frío. ¿Por qué?', ['Hace frío.', '¿Por qué?']],
  ['很冷！为什么？\n\n想一想', ['很冷！', '为什么？', '想一想']],
])('finds the sentences of %j', (text, expected) => {
  expect(getSlices(findSentences, text)).toEqual(expected);
});

it('finds paragraphs without blank lines', () => {
  expect(getSlices(findParagraphs, 'One. Two. \n\n Three.\n')).toEqual(['One. Two.', 'Three.']);
});
