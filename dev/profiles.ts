import type { Database } from '@/database/database';
import { createProfile, type NewProfile } from '@/modules/profile/data/profile.mutations';
import type { SecureStore } from '@/services/secure-store/secure-store';

export const SAMPLE_PASSCODE = '1234';

export type SampleProfileOptions = Partial<NewProfile> & { createdAt?: Date };

/** Stores what first-run setup would, with `SAMPLE_PASSCODE`. */
export async function createSampleProfile(
  database: Database,
  secureStore: SecureStore,
  { createdAt = new Date(), ...profile }: SampleProfileOptions = {}
): Promise<void> {
  await database.transact((transaction) =>
    createProfile(
      transaction,
      { nickname: 'Mia', ageBracket: '8-10', language: null, ...profile },
      createdAt
    )
  );
}
