import { readXp } from '@test/utils/progress';
import { createTestDatabase } from '@test/utils/test-database';

import { recordActivity } from './record-activity';
import { readStreak } from './streak.queries';

async function sendMessagesAt(times) {
  const database = await createTestDatabase();
  for (const time of times) {
    await database.transact((transaction) =>
      recordActivity(transaction, { type: 'messageSent' }, new Date(time))
    );
  }
  return database;
}

// Jest runs in America/New_York. The streak is read on the date of the last message.
it.each([
  ['two messages on one day', ['2027-03-08T00:01', '2027-03-08T23:59'], 1],
  ['two minutes across midnight', ['2027-03-08T23:59', '2027-03-09T00:01'], 2],
  ['a missed day', ['2027-03-07T12:00', '2027-03-08T23:59', '2027-03-10T00:01'], 1],
  ['a 23-hour day', ['2027-03-13T23:30', '2027-03-14T12:00', '2027-03-15T00:10'], 3],
  ['a 25-hour day', ['2027-11-06T00:10', '2027-11-07T23:50', '2027-11-08T23:50'], 3],
  ['a date that travel repeats', ['2027-03-08T12:00', '2027-03-09T01:00', '2027-03-08T20:00'], 2],
  [
    'a clock set back, then corrected',
    ['2027-03-08T12:00', '2027-03-09T12:00', '2026-01-01T12:00', '2027-03-10T12:00'],
    3,
  ],
  [
    'a clock set forward, then corrected',
    ['2027-03-08T12:00', '2030-01-01T12:00', '2027-03-09T12:00', '2027-03-10T12:00'],
    3,
  ],
  [
    'the dates that a clock set forward had visited',
    ['03-08', '03-12', '03-09', '03-10', '03-11', '03-12', '03-13'].map(
      (day) => `2027-${day}T12:00`
    ),
    6,
  ],
])('counts the streak through %s', async (_, times, expected) => {
  const database = await sendMessagesAt(times);
  const today = times.at(-1).slice(0, 10);

  expect(await database.read((reader) => readStreak(reader, today))).toBe(expected);
});

it('pays a date once when the clock returns to it', async () => {
  const database = await sendMessagesAt([
    '2027-03-01T12:00',
    '2027-03-09T12:00',
    '2027-03-01T13:00',
  ]);

  expect(await readXp(database)).toBe(10);
});
