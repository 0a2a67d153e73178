import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './connection';

export async function openDeviceConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('askolotl.db');
  return {
    execute: (script) => database.execAsync(script),
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement, finalizeAsync rejects too and would mask the first error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
