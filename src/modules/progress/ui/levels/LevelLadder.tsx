import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientPanel } from '@/components/GradientPanel';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { colors, radii, spacing, type Gradient } from '@/theme/tokens';

import { LevelMedal } from './LevelMedal';
import { LevelProgressBar } from './LevelProgressBar';
import { LevelRow } from './LevelRow';
import { getLevelProgress, LEVELS } from '../../logic/levels';

const SUMMARY_GRADIENT: Gradient = [colors.primary, colors.primaryEdge];

export function LevelLadder(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { xp } = useProfile();
  const { level: currentLevel, nextThreshold } = getLevelProgress(xp);

  return (
    <>
      <GradientPanel gradient={SUMMARY_GRADIENT} style={[layout.row, styles.summary]}>
        {!hasLargeText && <LevelMedal level={currentLevel} size={64} />}
        <View style={layout.fill}>
          <LevelProgressBar xp={xp} />
        </View>
      </GradientPanel>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {nextThreshold === null
          ? t('progress.level.highest')
          : t('progress.level.remaining', { amount: nextThreshold - xp, level: currentLevel + 1 })}
      </AppText>
      <View role="list">
        {LEVELS.map((level) => (
          <LevelRow key={level} level={level} currentLevel={currentLevel} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, borderRadius: radii.card },
});
