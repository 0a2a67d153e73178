import { insertExchange, insertThread } from '@test/factories/messages';
import { createTestDatabase } from '@test/utils/test-database';

import { readExchanges } from './message.queries';

const THREAD_ID = 'thread-1';

/** Question `n` has the text "n" and is created `n` seconds after the epoch. */
async function createDatabaseWithExchanges(exchangeCount) {
  const database = await createTestDatabase();
  await database.transact(async (transaction) => {
    await insertThread(transaction, { id: THREAD_ID });
    for (let number = 1; number <= exchangeCount; number++) {
      const createdAt = new Date(number * 1000);
      await insertExchange(transaction, { threadId: THREAD_ID, text: `${number}`, createdAt });
    }
  });
  return database;
}

async function readPageBounds(database, range) {
  const { exchanges, hasOlderExchanges } = await database.read((reader) =>
    readExchanges(reader, THREAD_ID, { openedAt: new Date(), pageCount: 1, ...range })
  );
  return {
    first: exchanges[0].question.text,
    last: exchanges.at(-1).question.text,
    hasOlderExchanges,
  };
}

it('reads only the newest page of a 2,000-message thread', async () => {
  const database = await createDatabaseWithExchanges(1000);

  expect(await readPageBounds(database)).toEqual({
    first: '981',
    last: '1000',
    hasOlderExchanges: true,
  });
});

it('reaches the first exchange on the last page', async () => {
  const database = await createDatabaseWithExchanges(40);

  expect(await readPageBounds(database, { pageCount: 2 })).toEqual({
    first: '1',
    last: '40',
    hasOlderExchanges: false,
  });
});

it('adds exchanges newer than openedAt without dropping loaded ones', async () => {
  const database = await createDatabaseWithExchanges(35);

  expect(await readPageBounds(database, { openedAt: new Date(30_000) })).toMatchObject({
    first: '11',
    last: '35',
  });
});
