import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { runInTransaction, type SqlConnection } from './connection';
import { applyMigrations, MIGRATION_SCRIPTS } from './migrate';

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | '$count'>;
export type Transaction = Reader & Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete'>;

/** Callbacks run one at a time, so calling the database from inside one deadlocks. */
export interface Database {
  read<Result>(callback: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits every write of `callback` or none. Resolves once the screens show the change. */
  transact<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Deletes every row of every table, and leaves no deleted text in the file. */
  erase(): Promise<void>;
}

const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

/** Opens and migrates on first use. After a failure, the next use tries again. */
export function createDatabase(
  openConnection: () => Promise<SqlConnection>,
  onCommit: () => Promise<void>
): Database {
  let connection: SqlConnection | undefined;
  let isMigrated = false;
  let queue: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.execute(CONNECTION_PRAGMAS);
      await applyMigrations(connection, MIGRATION_SCRIPTS);
      isMigrated = true;
    }
    return connection;
  }

  // Without the queue, a concurrent statement would join the connection's open transaction.
  function enqueue<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = queue.then(getConnection).then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  const orm = drizzle(
    async (statement, parameters, method) => {
      const rows = await (await getConnection()).query(statement, parameters);
      // drizzle expects one row, or undefined, for `get`; its type omits undefined.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' }
  );

  return {
    read: (callback) => enqueue(() => callback(orm)),
    async transact(callback) {
      const result = await enqueue((open) => runInTransaction(open, () => callback(orm)));
      await onCommit();
      return result;
    },
    async erase() {
      await enqueue(eraseTables);
      await onCommit();
    },
  };
}

async function eraseTables(connection: SqlConnection): Promise<void> {
  const tableRows = await connection.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    []
  );
  await runInTransaction(connection, async () => {
    await connection.execute('PRAGMA defer_foreign_keys = ON');
    for (const [tableName] of tableRows) {
      await connection.execute(`DELETE FROM "${String(tableName)}"`);
    }
  });
  await connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
