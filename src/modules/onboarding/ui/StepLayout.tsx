import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { StepHeader } from '@/components/ScreenHeader';
import { layout } from '@/components/layout';
import { Mascot, type MascotPose } from '@/components/mascot/Mascot';
import { useIsCompact } from '@/components/use-is-compact';
import { colors } from '@/theme/tokens';

import type { SetupStep } from '../logic/setup-draft';

import { useHasLargeText } from '@/components/use-is-narrow';

// The phrase and its confirmation count as one step.
const STEP_NUMBERS: Record<SetupStep, number> = {
  nickname: 1,
  age: 2,
  passcode: 3,
  phrase: 4,
  confirmation: 4,
  microphone: 5,
};

export function SetupHeader({ step }: { step: SetupStep }): ReactElement {
  return <StepHeader step={STEP_NUMBERS[step]} stepCount={STEP_NUMBERS.microphone} />;
}

type Props = {
  step: SetupStep;
  /** Without a pose, the step has no mascot. */
  pose?: MascotPose;
  title: string;
  description: string;
  footer: ReactNode;
  children: ReactNode;
};

export function StepLayout({
  step,
  pose,
  title,
  description,
  footer,
  children,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  return (
    <Screen header={<SetupHeader step={step} />} footer={footer}>
      <View style={layout.row}>
        {pose && !hasLargeText && <Mascot pose={pose} size={isCompact ? 56 : 108} />}
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          weight="black"
          style={layout.fill}
        >
          {title}
        </AppText>
      </View>
      <AppText variant={isCompact ? 'caption' : 'body'} color={colors.textSecondary}>
        {description}
      </AppText>
      {children}
    </Screen>
  );
}
