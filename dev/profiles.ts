import type { Database } from '@/database/database';
import { completeSetup } from '@/modules/onboarding/data/complete-setup';
import type { NewProfile } from '@/modules/profile/data/profile.mutations';
import type { SecureStore } from '@/services/secure-store/secure-store';

export const SAMPLE_PASSCODE = '1234';
/** A published BIP-39 test vector. */
export const SAMPLE_RECOVERY_PHRASE =
  'legal winner thank year wave sausage worth useful legal winner thank yellow';

export type SampleProfileOptions = Partial<NewProfile> & { createdAt?: Date };

/** Stores what first-run setup would, with `SAMPLE_PASSCODE` and `SAMPLE_RECOVERY_PHRASE`. */
export function createSampleProfile(
  database: Database,
  secureStore: SecureStore,
  { createdAt = new Date(), ...profile }: SampleProfileOptions = {}
): Promise<void> {
  return completeSetup(
    database,
    secureStore,
    {
      profile: { nickname: 'Mia', ageBracket: '8-10', language: null, ...profile },
      passcode: SAMPLE_PASSCODE,
      recoveryPhrase: SAMPLE_RECOVERY_PHRASE,
    },
    createdAt
  );
}
