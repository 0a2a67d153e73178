import { randomUUID } from 'expo-crypto';

import type { Transaction } from '@/database/database';
import { profiles, type Profile } from '@/database/schema/profile';

import { getWelcomeEndsAt, isPreReader } from '../logic/profile-rules';

export type NewProfile = Pick<Profile, 'nickname' | 'ageBracket' | 'language'>;
export type ProfileChanges = Partial<
  Omit<Profile, 'id' | 'installId' | 'createdAt' | 'welcomeEndsAt'>
>;

export async function createProfile(
  transaction: Transaction,
  newProfile: NewProfile,
  now: Date
): Promise<Profile> {
  return transaction
    .insert(profiles)
    .values({
      ...newProfile,
      id: randomUUID(),
      installId: randomUUID(),
      autoReadAloud: isPreReader(newProfile.ageBracket),
      createdAt: now,
      welcomeEndsAt: getWelcomeEndsAt(now),
    })
    .returning()
    .get();
}

export async function updateProfile(
  transaction: Transaction,
  changes: ProfileChanges
): Promise<void> {
  await transaction.update(profiles).set(changes);
}
