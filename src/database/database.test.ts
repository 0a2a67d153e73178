import { openMemoryConnection } from '@test/utils/memory-connection';

import { createDatabase } from './database';
import { applyMigrations, MIGRATION_SCRIPTS } from './migrate';
import { dailyUsage, threads } from './schema/chat';
import { reportedAnswers } from './schema/reports';

const usageRow = { date: '2027-01-10', messagesUsed: 1 };
const createEmptyDatabase = (open = openMemoryConnection) => createDatabase(open, async () => {});
const countUsageRows = (database) => database.read((reader) => reader.$count(dailyUsage));

async function insertThenFail(transaction) {
  await transaction.insert(dailyUsage).values(usageRow);
  throw new Error('write failed');
}

it('rolls back a transaction whose callback throws', async () => {
  const database = createEmptyDatabase();

  await expect(database.transact(insertThenFail)).rejects.toThrow('write failed');

  expect(await countUsageRows(database)).toBe(0);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const database = createEmptyDatabase();

  const [, read] = await Promise.allSettled([
    database.transact(insertThenFail),
    countUsageRows(database),
  ]);

  expect(read.value).toBe(0);
});

it('opens the connection again after a failed open', async () => {
  const open = jest.fn(openMemoryConnection).mockRejectedValueOnce(new Error('locked'));
  const database = createEmptyDatabase(open);

  await expect(countUsageRows(database)).rejects.toThrow('locked');

  expect(await countUsageRows(database)).toBe(0);
});

it('leaves no erased text in the file', async () => {
  const connection = await openMemoryConnection();
  const database = createEmptyDatabase(async () => connection);
  const now = new Date();
  await database.transact((transaction) =>
    transaction
      .insert(threads)
      .values({ id: '1', mode: 'ask', title: 'Penguins', createdAt: now, updatedAt: now })
  );

  await database.erase();

  expect(connection.exportFile().includes('Penguins')).toBe(false);
});

it('keeps the rows of a file that the first migration created', async () => {
  const connection = await openMemoryConnection();
  await applyMigrations(connection, MIGRATION_SCRIPTS.slice(0, 1));
  await connection.execute(
    "INSERT INTO daily_usage (date, messages_used) VALUES ('2027-01-10', 1)"
  );

  const database = createEmptyDatabase(async () => connection);

  expect(await countUsageRows(database)).toBe(1);
  expect(await database.read((reader) => reader.$count(reportedAnswers))).toBe(0);
});

describe('applyMigrations', () => {
  const firstScript = "CREATE TABLE notes (body); INSERT INTO notes VALUES ('kept');";

  it('applies only the scripts that are new', async () => {
    const connection = await openMemoryConnection();
    await applyMigrations(connection, [firstScript]);

    await applyMigrations(connection, [firstScript, "INSERT INTO notes VALUES ('added')"]);

    expect(await connection.query('SELECT body FROM notes', [])).toEqual([['kept'], ['added']]);
  });

  it('keeps the data when a script fails halfway', async () => {
    const connection = await openMemoryConnection();

    const migration = applyMigrations(connection, [firstScript, 'DELETE FROM notes; INVALID;']);

    await expect(migration).rejects.toThrow('syntax error');
    expect(await connection.query('SELECT body FROM notes', [])).toEqual([['kept']]);
  });

  it('refuses a file that a newer release wrote', async () => {
    const connection = await openMemoryConnection();
    await applyMigrations(connection, [firstScript]);

    await expect(applyMigrations(connection, [])).rejects.toThrow('user_version 1 is newer');
  });
});
