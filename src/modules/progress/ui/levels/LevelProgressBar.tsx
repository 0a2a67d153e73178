import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { colors, spacing } from '@/theme/tokens';

import { getLevelProgress } from '../../logic/levels';

type Props = { xp: number };

/** The level's name, its XP bar and the XP total, in white for a dark background. */
export function LevelProgressBar({ xp }: Props): ReactElement {
  const { t } = useTranslation();
  const { level, nextThreshold, fraction } = getLevelProgress(xp);

  return (
    <View style={styles.container}>
      <AppText variant="caption" weight="extraBold" color={colors.onPrimary} style={styles.name}>
        {t('progress.level.numberAndName', { level, name: t(`progress.levels.level${level}`) })}
      </AppText>
      <ProgressBar
        value={Math.floor(100 * fraction)}
        total={100}
        label={t('progress.level.progress')}
        trackColor={colors.shade}
      />
      <AppText variant="caption" weight="extraBold" color={colors.onPrimary}>
        {nextThreshold === null
          ? t('progress.xp', { amount: xp })
          : t('progress.xpOf', { current: xp, total: nextThreshold })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  name: { fontSize: 15, lineHeight: 20 },
});
