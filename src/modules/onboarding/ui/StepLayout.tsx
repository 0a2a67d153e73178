import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { StepHeader } from '@/components/ScreenHeader';
import { layout } from '@/components/layout';
import { Mascot, type MascotPose } from '@/components/mascot/Mascot';
import { useHeightVariant } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import { colors, spacing } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

import type { SetupStep } from '../logic/setup-draft';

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

interface StepStyle {
  mascotSize: number;
  titleVariant: TextVariant;
  textVariant: TextVariant;
  isCentered: boolean;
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
  const hasLargeText = useHasLargeText();
  const { mascotSize, titleVariant, textVariant, isCentered } = useHeightVariant<StepStyle>({
    compact: { mascotSize: 56, titleVariant: 'heading', textVariant: 'caption', isCentered: false },
    regular: { mascotSize: 108, titleVariant: 'title', textVariant: 'body', isCentered: false },
    tall: { mascotSize: 200, titleVariant: 'display', textVariant: 'answer', isCentered: true },
  });
  return (
    <Screen header={<SetupHeader step={step} />} footer={footer}>
      <View style={[layout.stack, isCentered && styles.centeredContent]}>
        <View style={isCentered ? styles.centeredTitle : layout.row}>
          {pose && !hasLargeText && <Mascot pose={pose} size={mascotSize} />}
          <AppText
            role="heading"
            variant={titleVariant}
            weight="black"
            isCentered={isCentered}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <AppText variant={textVariant} color={colors.textSecondary} isCentered={isCentered}>
          {description}
        </AppText>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centeredContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  centeredTitle: { alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
});
