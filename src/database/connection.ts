export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite on a device, sql.js in tests. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
}

/** Runs `callback` between BEGIN and COMMIT, and rolls back if it throws. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors (a full disk), and ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
