import { badgeAwards } from '@/database/schema/progress';
import { words } from '@/database/schema/words';
import { insertExchange, insertThread } from '@test/factories/messages';
import { createTestDatabase } from '@test/utils/test-database';

import { readMonthlyReport } from './report.queries';

// March 2027 has a change to daylight saving time.
const BOUNDARY_TIMES = {
  before: new Date('2027-02-28T23:59:59'),
  first: new Date('2027-03-01T00:00:00'),
  last: new Date('2027-03-31T23:59:59'),
  after: new Date('2027-04-01T00:00:00'),
};

async function readMarchReport(seed) {
  const database = await createTestDatabase();
  await database.transact(seed);
  return database.read((reader) => readMonthlyReport(reader, '2027-03-01'));
}

function insertWord(transaction, term, addedAt) {
  return transaction
    .insert(words)
    .values({ id: term, term, termKey: term, language: 'en', meaning: 'A word.', addedAt });
}

it('covers the local month exactly', async () => {
  const report = await readMarchReport(async (transaction) => {
    for (const [name, time] of Object.entries(BOUNDARY_TIMES)) {
      await insertExchange(transaction, { createdAt: time });
      await insertWord(transaction, name, time);
      await transaction.insert(badgeAwards).values({ badgeId: name, earnedAt: time });
    }
  });

  expect(report).toMatchObject({
    questionCount: 2,
    activeDayCount: 2,
    topics: [{ topicTag: 'animals', questionCount: 2 }],
    words: [{ term: 'last' }, { term: 'first' }],
    badgeIds: ['first', 'last'],
  });
});

it('counts every word but lists only 16', async () => {
  const report = await readMarchReport(async (transaction) => {
    for (let index = 0; index < 20; index++) {
      await insertWord(transaction, `word${index}`, BOUNDARY_TIMES.first);
    }
  });

  expect([report.wordCount, report.words.length]).toEqual([20, 16]);
});

describe('highlights', () => {
  it('quotes the first question on a topic', async () => {
    const report = await readMarchReport(async (transaction) => {
      await insertExchange(transaction, { text: 'Why?', createdAt: BOUNDARY_TIMES.last });
      await insertExchange(transaction, {
        text: 'Do cats dream?',
        createdAt: BOUNDARY_TIMES.first,
      });
    });

    expect(report.highlights).toMatchObject([{ text: 'Do cats dream?' }]);
  });

  it.each([
    ['a question about feelings', 'ask', { topicTag: 'feelings' }],
    ['a question about the body', 'ask', { topicTag: 'body' }],
    ['a blocked question', 'ask', { blockReason: 'unsuitable' }],
    ['a reported question', 'ask', { reportedAt: BOUNDARY_TIMES.last }],
    ['a photo without text', 'ask', { text: '' }],
    ['an attempt in a lesson', 'math', { text: '7' }],
  ])('never quotes %s', async (_, mode, overrides) => {
    const report = await readMarchReport(async (transaction) => {
      const { id: threadId } = await insertThread(transaction, { mode });
      await insertExchange(transaction, {
        threadId,
        createdAt: BOUNDARY_TIMES.first,
        ...overrides,
      });
    });

    expect(report.highlights).toEqual([]);
  });
});
