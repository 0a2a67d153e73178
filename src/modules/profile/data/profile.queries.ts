import type { UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { profiles, type Profile } from '@/database/schema/profile';
import { createRequiredContext } from '@/state/required-context';

export const PROFILE_QUERY_KEY = 'profile';

/** `useProfile` works on every screen after first-run setup. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');

/** Resolves to null before first-run setup and after Reset all. */
export async function findProfile(reader: Reader): Promise<Profile | null> {
  return (await reader.select().from(profiles).get()) ?? null;
}

export async function getProfile(reader: Reader): Promise<Profile> {
  const profile = await findProfile(reader);
  if (!profile) {
    throw new Error('The profiles table is empty');
  }
  return profile;
}

export function useProfileQuery(): UseQueryResult<Profile | null> {
  return useDatabaseQuery([PROFILE_QUERY_KEY], findProfile);
}
