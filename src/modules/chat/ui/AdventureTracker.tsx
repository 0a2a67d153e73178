import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { modeAppearances } from '@/theme/appearances';
import { colors, radii, spacing } from '@/theme/tokens';

import { ADVENTURE_STEP_COUNT } from '../logic/adventure';

type Props = { answeredStepCount: number };

const STEPS = Array.from({ length: ADVENTURE_STEP_COUNT }, (_, index) => index + 1);

export function AdventureTracker({ answeredStepCount }: Props): ReactElement {
  const { t } = useTranslation();
  const currentStep = Math.max(1, answeredStepCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('chat.adventure.step', { step: currentStep, total: ADVENTURE_STEP_COUNT })}
      aria-valuemin={0}
      aria-valuemax={ADVENTURE_STEP_COUNT}
      aria-valuenow={answeredStepCount}
      style={[layout.column, styles.tracker]}
    >
      {STEPS.map((step) => (
        <Fragment key={step}>
          {step > 1 && <View style={[styles.line, step <= currentStep && styles.reached]} />}
          <StepMarker step={step} currentStep={currentStep} />
        </Fragment>
      ))}
    </View>
  );
}

function StepMarker({ step, currentStep }: { step: number; currentStep: number }): ReactElement {
  const isLastStep = step === ADVENTURE_STEP_COUNT;
  if (step === currentStep) {
    return (
      <View style={[styles.marker, styles.current]}>
        <Illustration
          source={isLastStep ? trophy : modeAppearances.adventure.illustration}
          size={26}
        />
      </View>
    );
  }
  if (isLastStep) {
    return <Illustration source={trophy} size={34} />;
  }
  return (
    <View style={[styles.marker, step < currentStep && styles.reached]}>
      {step < currentStep ? (
        <Icon icon={Check} size={18} color={colors.onPrimary} />
      ) : (
        <AppText variant="label" color={colors.textSecondary} maxFontSizeMultiplier={1.2}>
          {step}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tracker: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  line: { flex: 1, height: 6, backgroundColor: colors.border },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
  current: {
    width: 46,
    height: 46,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
});
