import { threads } from '@/database/schema/chat';
import { qotds } from '@/database/schema/progress';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { getProfile } from '@/modules/profile/data/profile.queries';
import { insertThread } from '@test/factories/messages';
import { createTestDatabase } from '@test/utils/test-database';

import { changeAgeBracket } from './settings.mutations';

async function changeAgeWithCachedContent(ageBracket) {
  const database = await createTestDatabase({ ageBracket: '8-10' });
  return database.transact(async (transaction) => {
    await insertThread(transaction, { contextToken: 'token' });
    await transaction
      .insert(qotds)
      .values({ date: '2027-03-10', language: 'en', question: 'Why?', answer: 'Because.' });
    await changeAgeBracket(transaction, ageBracket);
    const { contextToken } = await transaction.select().from(threads).get();
    return { contextToken, qotdCount: await transaction.$count(qotds) };
  });
}

it('clears context tokens and the cached Question of the Day', async () => {
  expect(await changeAgeWithCachedContent('5-7')).toEqual({ contextToken: null, qotdCount: 0 });
});

it('clears nothing when the bracket is the same', async () => {
  expect(await changeAgeWithCachedContent('8-10')).toEqual({ contextToken: 'token', qotdCount: 1 });
});

it.each([
  { from: '8-10', to: '5-7', autoReadAloud: false, expected: true },
  { from: '5-7', to: '8-10', autoReadAloud: true, expected: false },
  { from: '8-10', to: '11-13', autoReadAloud: true, expected: true },
  { from: '5-7', to: '5-7', autoReadAloud: false, expected: false },
])(
  'takes autoReadAloud from $autoReadAloud to $expected when $from becomes $to',
  async ({ from, to, autoReadAloud, expected }) => {
    const database = await createTestDatabase({ ageBracket: from });
    await database.transact((transaction) => updateProfile(transaction, { autoReadAloud }));

    await database.transact((transaction) => changeAgeBracket(transaction, to));

    expect((await database.read(getProfile)).autoReadAloud).toBe(expected);
  }
);
