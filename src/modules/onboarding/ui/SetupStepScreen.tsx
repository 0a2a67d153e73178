import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AgeStep } from './AgeStep';
import { ConfirmationStep } from './ConfirmationStep';
import { MicrophoneStep } from './MicrophoneStep';
import { NicknameStep } from './NicknameStep';
import { PasscodeStep } from './PasscodeStep';
import { PhraseStep } from './PhraseStep';
import { useSetup } from '../data/setup-context';
import { isStepReachable, SETUP_STEPS, type SetupStep } from '../logic/setup-draft';

const STEP_COMPONENTS: Record<SetupStep, ComponentType> = {
  nickname: NicknameStep,
  age: AgeStep,
  passcode: PasscodeStep,
  phrase: PhraseStep,
  confirmation: ConfirmationStep,
  microphone: MicrophoneStep,
};

/** Renders the route's step. A link that would skip a step opens the welcome screen. */
export function SetupStepScreen(): ReactElement {
  const parameters = useLocalSearchParams();
  const { draft, phrase } = useSetup();
  const step = SETUP_STEPS.find((name) => name === parameters.step);
  if (!step || !isStepReachable(step, draft, phrase)) {
    return <Redirect href="/setup" />;
  }
  const Step = STEP_COMPONENTS[step];
  return <Step />;
}
