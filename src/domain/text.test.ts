import { countCharacters, normalizeText } from './text';

it.each([
  ['case', 'PeNGuin', 'penguin'],
  ['accents', 'Pingüino árbol', 'pinguino arbol'],
  ['full-width forms', 'ＲＥＳＥＴ１２', 'reset12'],
  ['whitespace', ' blue\u3000 whale\n', 'blue whale'],
  ['zero-width characters', '企\u200b鹅', '企鹅'],
])('normalizeText folds %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it('counts an emoji as one character', () => {
  expect(countCharacters('a🐧')).toBe(2);
});
