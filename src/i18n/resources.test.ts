import { resources } from './resources';

function flattenEntries(value, path = '') {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) => flattenEntries(child, `${path}.${key}`));
}

function getPlaceholdersByKey(language) {
  const entries = flattenEntries(resources[language].translation)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]);
  return Object.fromEntries(entries);
}

const getSingularKeys = (language) =>
  flattenEntries(resources[language].translation)
    .map(([key]) => key)
    .filter((key) => key.endsWith('_one'))
    .sort();

it.each(['es', 'zh'])('%s has the keys and placeholders of English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it('Spanish has every singular form of English', () => {
  expect(getSingularKeys('es')).toEqual(getSingularKeys('en'));
});
