import { createDatabase } from '@/database/database';
import { createFakeSecureStore } from '@dev/fakes/fake-stores';
import { createSampleProfile } from '@dev/profiles';

import { openMemoryConnection } from './memory-connection';

/** Returns a migrated database that holds a profile, for tests without screens. */
export async function createTestDatabase(profileOptions = {}) {
  const database = createDatabase(openMemoryConnection, async () => {});
  await createSampleProfile(database, createFakeSecureStore({}), profileOptions);
  return database;
}
