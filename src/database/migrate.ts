import { runInTransaction, type SqlConnection } from './connection';
import bundle from './migrations/migrations';

export const MIGRATION_SCRIPTS: readonly string[] = Object.values(bundle.migrations);

/** Applies each script that `PRAGMA user_version` has not counted yet, in its own transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  scripts: readonly string[]
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > scripts.length) {
    throw new Error(`user_version ${appliedCount} is newer than this app's ${scripts.length}`);
  }
  for (const [offset, script] of scripts.slice(appliedCount).entries()) {
    await runInTransaction(connection, async () => {
      await connection.execute(script);
      await connection.execute(`PRAGMA user_version = ${appliedCount + offset + 1}`);
    });
  }
}
