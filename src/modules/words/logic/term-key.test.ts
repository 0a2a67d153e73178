import { cleanTerm, getTermKey } from './term-key';

it.each([
  ['case', 'Orbit', 'orbit'],
  ['full-width forms', 'ＯＲＢＩＴ', 'orbit'],
  ['combining accents', 'papa\u0301', 'papá'],
  ['spaces', ' black \u3000hole ', 'black hole'],
  ['apostrophes', 'o’clock', "o'clock"],
  ['surrounding punctuation', '¿volcán?', 'volcán'],
  ['zero-width characters', 'or\u200bbit', 'orbit'],
])('folds %s', (_, typed, clean) => {
  expect(getTermKey(typed)).toBe(getTermKey(clean));
});

it.each([
  ['papa', 'papá'],
  ['cana', 'caña'],
])('keeps %s and %s apart', (first, second) => {
  expect(getTermKey(first)).not.toBe(getTermKey(second));
});

it('keeps the capitals of a term for display', () => {
  expect(cleanTerm(' “Milky Way”. ')).toBe('Milky Way');
});
