import { getSelectedWord, toggleToken } from './word-selection';

const answer = {
  text: 'Seals swim. Blubber keeps them warm. They need blubber.',
  language: 'en',
  wordMeanings: [{ term: 'blubber', meaning: 'Fat.' }],
};

function selectWord(term) {
  const start = answer.text.indexOf(term);
  return getSelectedWord(answer, { start, end: start + term.length });
}

it('gives a tricky word its own term, its meaning and its sentence', () => {
  expect(selectWord('Blubber')).toMatchObject({
    term: 'blubber',
    meaning: 'Fat.',
    sentence: 'Blubber keeps them warm.',
  });
});

it('gives a later occurrence of a tricky word its meaning', () => {
  expect(selectWord('blubber')).toMatchObject({ meaning: 'Fat.', sentence: 'They need blubber.' });
});

it('gives any other word no meaning', () => {
  expect(selectWord('swim')).toEqual({ term: 'swim', language: 'en', sentence: 'Seals swim.' });
});

it.each([
  ['starts a selection', null, 3, [3, 4]],
  ['extends it forwards', [3, 4], 4, [3, 5]],
  ['extends it backwards', [3, 4], 2, [2, 4]],
  ['drops its first character', [3, 6], 3, [4, 6]],
  ['drops its last character', [3, 6], 5, [3, 5]],
  ['clears its only character', [3, 4], 3, null],
  ['starts again elsewhere', [3, 5], 8, [8, 9]],
])('a tapped character %s', (_, selection, index, expected) => {
  const toRange = (offsets) => offsets && { start: offsets[0], end: offsets[1] };

  expect(toggleToken(toRange(selection), toRange([index, index + 1]))).toEqual(toRange(expected));
});
