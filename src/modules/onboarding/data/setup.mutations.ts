import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDatabase } from '@/database/hooks';
import { getDeviceLanguage, useAppLanguage } from '@/i18n/i18n';
import { normalizeNickname } from '@/modules/profile/logic/profile-rules';
import { useServices } from '@/services/services';

import { completeSetup, deleteOrphanedData } from './complete-setup';
import { useSetup } from './setup-context';

export function useCompleteSetup(): UseMutationResult<void, Error, void> {
  const database = useDatabase();
  const { secureStore } = useServices();
  const { draft, phrase } = useSetup();
  const language = useAppLanguage();
  return useMutation({
    meta: { showsOwnError: true },
    // The mutation's function references the passcode and the phrase.
    gcTime: 0,
    async mutationFn() {
      const { nickname, ageBracket, passcode } = draft;
      if (ageBracket === null || passcode === null) {
        throw new Error('draft.ageBracket and draft.passcode must not be null');
      }
      const profile = {
        nickname: normalizeNickname(nickname),
        ageBracket,
        language: language === getDeviceLanguage() ? null : language,
      };
      const result = { profile, passcode, recoveryPhrase: phrase.join(' ') };
      await completeSetup(database, secureStore, result, new Date());
    },
  });
}

/** A failure is not shown: it blocks nothing, and setup overwrites the lock. */
export function useOrphanedDataCleanup(): void {
  const database = useDatabase();
  const services = useServices();
  const { mutate } = useMutation({
    meta: { showsOwnError: true },
    mutationFn: () => deleteOrphanedData(database, services),
  });
  useEffect(() => mutate(), [mutate]);
}
