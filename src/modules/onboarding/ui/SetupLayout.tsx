import { getRandomBytes } from 'expo-crypto';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAppLanguage } from '@/i18n/i18n';
import {
  createPhraseEntropy,
  createRecoveryPhrase,
} from '@/modules/passcode/logic/recovery-phrase';

import { SetupContext } from '../data/setup-context';
import { useOrphanedDataCleanup } from '../data/setup.mutations';
import { createSetupDraft, type SetupDraft } from '../logic/setup-draft';

/** Holds the draft above the steps, so that going back loses no input. */
export function SetupLayout(): ReactElement {
  const [draft, setDraft] = useState(() => createSetupDraft(Math.random));
  const [entropy] = useState(() => createPhraseEntropy(getRandomBytes));
  const phrase = createRecoveryPhrase(entropy, useAppLanguage());
  useOrphanedDataCleanup();

  function updateDraft(changes: Partial<SetupDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  return (
    <SetupContext value={{ draft, updateDraft, phrase }}>
      <Stack screenOptions={{ headerShown: false }} />
    </SetupContext>
  );
}
