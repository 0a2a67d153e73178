import type { Database } from '@/database/database';
import { createParentLock, deleteParentLock } from '@/modules/passcode/data/parent-lock';
import { createProfile, type NewProfile } from '@/modules/profile/data/profile.mutations';
import { findProfile } from '@/modules/profile/data/profile.queries';
import type { SecureStore } from '@/services/secure-store/secure-store';
import type { Services } from '@/services/services';

export interface SetupResult {
  profile: NewProfile;
  passcode: string;
  recoveryPhrase: string;
}

// Both functions use secure storage inside a database callback. The database's queue then keeps
// the deletion from running between the two writes.

/** Stores the lock before the profile, so that a crash never leaves a profile without a passcode. */
export function completeSetup(
  database: Database,
  secureStore: SecureStore,
  { profile, passcode, recoveryPhrase }: SetupResult,
  now: Date
): Promise<void> {
  return database.transact(async (transaction) => {
    if (!(await findProfile(transaction))) {
      await createParentLock(secureStore, passcode, recoveryPhrase);
      await createProfile(transaction, profile, now);
    }
  });
}

/** Deletes what can outlive a profile: iOS keychain values, and files of an interrupted Reset all. */
export function deleteOrphanedData(
  database: Database,
  { secureStore, images }: Pick<Services, 'secureStore' | 'images'>
): Promise<void> {
  return database.read(async (reader) => {
    if (!(await findProfile(reader))) {
      await Promise.all([deleteParentLock(secureStore), images.deleteAll()]);
    }
  });
}
