import * as fc from 'fast-check';

import { buildQuiz } from './quiz';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createWord(term, overrides = {}) {
  const { language = 'en' } = overrides;
  const meaning = `Definition number${term}.`;
  return {
    id: `${language}:${term}`,
    term,
    termKey: term,
    language,
    meaning,
    lastMissedAt: null,
    ...overrides,
  };
}

const createWords = (terms, overrides) => Array.from(terms, (term) => createWord(term, overrides));
const getAskedTerms = (items) => items.map(({ word }) => word.term);

const randomSource = fc
  .infiniteStream(fc.noBias(fc.nat(999)))
  .map((stream) => () => stream.next().value / 1000);

// Few terms and meanings, so that both collide often.
const collidingWords = fc.uniqueArray(
  fc
    .record({
      term: fc.constantFrom(...'abcdefg'),
      language: fc.constantFrom('en', 'es'),
      meaning: fc.constantFrom('One.', 'one', 'Two.', 'Three.', 'Four.', 'Five.'),
    })
    .map(({ term, ...overrides }) => createWord(term, overrides)),
  { selector: ({ id }) => id, minLength: 4, maxLength: 10 }
);

function assertForEveryQuiz(words, assertItems) {
  fc.assert(
    fc.property(words, randomSource, (savedWords, random) => {
      const items = buildQuiz(savedWords, random);
      fc.pre(items !== null);
      assertItems(items);
    }),
    PROPERTY_OPTIONS
  );
}

it('has 5 items of 4 different terms', () => {
  assertForEveryQuiz(collidingWords, (items) => {
    const termCounts = items.map(({ options }) => new Set(options.map(({ term }) => term)).size);
    expect(termCounts).toEqual([4, 4, 4, 4, 4]);
  });
});

it('has exactly one right option in each item', () => {
  const getMeaningKey = ({ meaning }) => meaning.toLowerCase().replace('.', '');

  assertForEveryQuiz(collidingWords, (items) => {
    for (const { word, options } of items) {
      const rightOptions = options.filter(
        (option) => option.term === word.term || getMeaningKey(option) === getMeaningKey(word)
      );
      expect(rightOptions).toEqual([word]);
    }
  });
});

it('never asks a word twice in a row', () => {
  assertForEveryQuiz(collidingWords, (items) => {
    items.slice(1).forEach(({ word }, index) => expect(word).not.toBe(items[index].word));
  });
});

it('asks each of 4 saved words and repeats one', () => {
  assertForEveryQuiz(fc.constant(createWords('abcd')), (items) => {
    expect(new Set(getAskedTerms(items)).size).toBe(4);
  });
});

it('repeats none of 5 saved words', () => {
  assertForEveryQuiz(fc.constant(createWords('abcde')), (items) => {
    expect(new Set(getAskedTerms(items)).size).toBe(5);
  });
});

it('takes options from the same language first', () => {
  const words = [...createWords('abcd'), ...createWords('wx', { language: 'es' })];

  assertForEveryQuiz(fc.constant(words), (items) => {
    for (const { word, options } of items) {
      const sameLanguageOptions = options.filter(({ language }) => language === word.language);
      expect(sameLanguageOptions).toHaveLength(word.language === 'en' ? 4 : 2);
    }
  });
});

it('asks the most recently missed words first', () => {
  const words = [
    ...createWords('abcdef'),
    createWord('older', { lastMissedAt: new Date(1000) }),
    createWord('newer', { lastMissedAt: new Date(2000) }),
  ];

  assertForEveryQuiz(fc.constant(words), (items) => {
    expect(getAskedTerms(items).slice(0, 2)).toEqual(['newer', 'older']);
  });
});

it('puts the right option at every index', () => {
  const indexes = fc
    .sample(randomSource, { seed: 1, numRuns: 20 })
    .flatMap((random) => buildQuiz(createWords('abcd'), random))
    .map(({ word, options }) => options.indexOf(word));

  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

it('hides the term in its clue', () => {
  const orbit = createWord('orbit', { meaning: 'An orbit is a path.' });

  const [item] = buildQuiz([orbit, ...createWords('bcd')], () => 0);

  expect(item.clue).toBe('An … is a path.');
});

it.each([
  ['3 words', createWords('abc')],
  ['4 words with one meaning', createWords('abcd', { meaning: 'The same.' })],
  ['3 terms in 2 languages', [...createWords('abc'), createWord('a', { language: 'es' })]],
])('builds no quiz from %s', (_, words) => {
  expect(buildQuiz(words, () => 0)).toBeNull();
});
