import { words } from '@/database/schema/words';
import { insertExchange } from '@test/factories/messages';
import { recordQuestion, recordWord } from '@test/utils/progress';
import { createTestDatabase } from '@test/utils/test-database';

import { readRecap } from './recap.queries';

// Last week is 2027-03-08 to 2027-03-14, and its Sunday has 23 hours in America/New_York.
const TODAY = '2027-03-17';
const BOUNDARY_TIMES = [
  '2027-03-07T23:59',
  '2027-03-08T00:00',
  '2027-03-14T23:59',
  '2027-03-15T00:00',
].map((time) => new Date(time));

async function readRecapAfter(write, createdAt = new Date('2027-01-01T12:00')) {
  const database = await createTestDatabase({ createdAt });
  await database.transact(write);
  return database.read((reader) => readRecap(reader, TODAY));
}

it('counts questions, XP and the streak from Monday 00:00 to Sunday 23:59', async () => {
  const { summary } = await readRecapAfter(async (transaction) => {
    for (const time of BOUNDARY_TIMES) {
      await recordQuestion(transaction, time);
    }
  });

  expect(summary).toMatchObject({ questionCount: 2, xp: 20, streakCount: 2 });
});

it('counts words from Monday 00:00 to Sunday 23:59', async () => {
  const { summary } = await readRecapAfter(async (transaction) => {
    for (const [index, time] of BOUNDARY_TIMES.entries()) {
      const term = `word${index}`;
      await transaction
        .insert(words)
        .values({ id: term, term, termKey: term, language: 'en', meaning: '', addedAt: time });
      await recordWord(transaction, time, term);
    }
  });

  expect(summary.wordCount).toBe(2);
});

it('leaves out a blocked question', async () => {
  const createdAt = new Date('2027-03-09T12:00');

  const { summary } = await readRecapAfter(async (transaction) => {
    await recordQuestion(transaction, createdAt);
    await insertExchange(transaction, { blockReason: 'unsuitable', createdAt });
  });

  expect(summary.questionCount).toBe(1);
});

it('names the most asked topic other than "other"', async () => {
  const { summary } = await readRecapAfter(async (transaction) => {
    for (const topicTag of ['other', 'other', 'other', 'space', 'space', 'animals']) {
      await recordQuestion(transaction, new Date('2027-03-09T12:00'), { topicTag });
    }
  });

  expect(summary.topTopic).toBe('space');
});

it.each([
  ['first', '2027-03-15T00:00'],
  ['quiet', '2027-03-14T23:59'],
])('is a %s recap of this week for an inactive profile created at %s', async (kind, createdAt) => {
  const recap = await readRecapAfter(async () => {}, new Date(createdAt));

  expect(recap).toMatchObject({ kind, summary: { week: { start: '2027-03-15' }, xp: 0 } });
});
