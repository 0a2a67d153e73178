import { messages, threads } from '@/database/schema/chat';
import { pendingCelebrations } from '@/database/schema/progress';
import { words } from '@/database/schema/words';
import { readStreak } from '@/modules/progress/data/streak.queries';
import { createTestDatabase } from '@test/utils/test-database';
import { isNull, max } from 'drizzle-orm';

import { insertSampleHistory } from './sample-history';

const NOW = new Date('2027-03-10T00:05:00');

async function readSampleHistory(language, read) {
  const database = await createTestDatabase();
  await database.transact((transaction) => insertSampleHistory(transaction, language, NOW));
  return database.read(read);
}

it.each(['en', 'es', 'zh'])('saves a word from each of the 11 topics in %s', async (language) => {
  expect(await readSampleHistory(language, (reader) => reader.$count(words))).toBe(11);
});

it('stays within the free thread limit', async () => {
  const countThreads = (reader) => reader.$count(threads, isNull(threads.deletedAt));

  expect(await readSampleHistory('en', countThreads)).toBe(3);
});

it('ends with a 6-day streak, even just after midnight', async () => {
  expect(await readSampleHistory('en', (reader) => readStreak(reader, '2027-03-10'))).toBe(6);
});

it('dates no message in the future', async () => {
  const { latest } = await readSampleHistory('en', (reader) =>
    reader
      .select({ latest: max(messages.createdAt) })
      .from(messages)
      .get()
  );

  expect(latest.getTime()).toBeLessThanOrEqual(NOW.getTime());
});

it('leaves no celebration pending', async () => {
  expect(await readSampleHistory('en', (reader) => reader.$count(pendingCelebrations))).toBe(0);
});
