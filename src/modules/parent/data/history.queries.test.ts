import { addSeconds } from 'date-fns/addSeconds';

import { insertLookup } from '@test/factories/lookups';
import { insertExchange } from '@test/factories/messages';
import { createTestDatabase } from '@test/utils/test-database';

import { readHistoryPage } from './history.queries';
import { HISTORY_PAGE_SIZE } from '../logic/history-entry';
import { parseSearchTerms } from '../logic/search-terms';

const PENGUINS = 'Why don’t penguins freeze?';
const SPANISH = '¿Por qué el pingüino no vuela?';
const CHINESE = '火山为什么会喷发？';
const PERCENT = 'What is 50% of 8?';
const UNDERSCORE = 'What is snake_case?';

async function createDatabaseWith(exchanges) {
  const database = await createTestDatabase();
  await database.transact(async (transaction) => {
    for (const exchange of exchanges) {
      await insertExchange(transaction, exchange);
    }
  });
  return database;
}

async function readTexts(database, { input = '', flag }) {
  const request = { searchTerms: parseSearchTerms(input), flag };
  const entries = await database.read((reader) => readHistoryPage(reader, request));
  return entries.map(({ text }) => text);
}

describe('search', () => {
  let database;

  beforeAll(async () => {
    const otherTexts = [SPANISH, CHINESE, PERCENT, UNDERSCORE];
    database = await createDatabaseWith([
      { text: PENGUINS, answer: { text: 'They have blubber.' } },
      ...otherTexts.map((text) => ({ text, answer: { text: 'Yes.' } })),
    ]);
  });

  it.each([
    ['PENGUIN', PENGUINS],
    ['ｐｅｎｇｕｉｎｓ', PENGUINS],
    ["don't", PENGUINS],
    ['  freeze   why ', PENGUINS],
    ['blubber', PENGUINS],
    ['pinguino', SPANISH],
    ['¿por QUE?', SPANISH],
    ['火山', CHINESE],
    ['喷', CHINESE],
    ['火山，喷发？', CHINESE],
    ['%', PERCENT],
    ['５０％', PERCENT],
    ['_', UNDERSCORE],
  ])('finds only the matching question for %p', async (input, expected) => {
    expect(await readTexts(database, { input })).toEqual([expected]);
  });

  it.each(['p_nguins', 'pen%ins', 'pen*', 'penguins volcano', "'; DROP TABLE messages; --", '\\'])(
    'finds nothing for %p',
    async (input) => {
      expect(await readTexts(database, { input })).toEqual([]);
    }
  );

  it('accepts a pasted text of 5,000 words', async () => {
    const input = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(' ');

    expect(await readTexts(database, { input })).toEqual([]);
  });

  it('finds a question that has no signature', async () => {
    const unsignedDatabase = await createDatabaseWith([{ text: PENGUINS, searchSignature: null }]);

    expect(await readTexts(unsignedDatabase, { input: 'freeze' })).toEqual([PENGUINS]);
  });
});

it.each([
  ['support', ['support look-up', 'support question']],
  ['blocked', ['personalInfo question', 'unsuitable look-up', 'unsuitable question']],
  ['reported', ['reported question']],
])('filters by the flag %s', async (flag, expected) => {
  const database = await createDatabaseWith([
    { text: 'answered question' },
    { text: 'reported question', reportedAt: new Date(), reportReason: 'other' },
    ...['support', 'unsuitable', 'personalInfo'].map((blockReason) => ({
      text: `${blockReason} question`,
      blockReason,
    })),
  ]);
  await database.transact(async (transaction) => {
    for (const blockReason of [null, 'support', 'unsuitable']) {
      await insertLookup(transaction, { term: `${blockReason} look-up`, blockReason });
    }
  });

  expect((await readTexts(database, { flag })).sort()).toEqual(expected);
});

it('pages through questions and look-ups once each, newest first, when times are equal too', async () => {
  const pairCount = HISTORY_PAGE_SIZE + 5;
  const database = await createTestDatabase();
  await database.transact(async (transaction) => {
    for (let index = 0; index < pairCount; index++) {
      const createdAt = addSeconds(new Date('2027-03-10T15:00:00'), Math.floor(index / 4));
      await insertExchange(transaction, { createdAt });
      await insertLookup(transaction, { createdAt });
    }
  });

  const entries = [];
  for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
    const request = { searchTerms: [], cursor: entries.at(-1) };
    entries.push(...(await database.read((reader) => readHistoryPage(reader, request))));
  }

  const times = entries.map(({ createdAt }) => createdAt.getTime());
  expect(times).toEqual(times.toSorted((first, second) => second - first));
  expect(entries).toHaveLength(2 * pairCount);
  expect(new Set(entries.map(({ id }) => id)).size).toBe(2 * pairCount);
});
