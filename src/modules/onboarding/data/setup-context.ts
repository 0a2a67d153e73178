import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { createRequiredContext } from '@/state/required-context';

import type { SetupDraft, SetupStep } from '../logic/setup-draft';

interface Setup {
  draft: SetupDraft;
  updateDraft: (changes: Partial<SetupDraft>) => void;
  /** The recovery phrase, in the app's language. */
  phrase: string[];
}

export const [SetupContext, useSetup] = createRequiredContext<Setup>('SetupContext');

export function openSetupStep(step: SetupStep): void {
  Keyboard.dismiss();
  // A singular route keeps a double tap from stacking the step twice.
  router.push(`/setup/${step}`, { dangerouslySingular: true });
}
