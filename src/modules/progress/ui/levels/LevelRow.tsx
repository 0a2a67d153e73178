import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { MascotHead } from '@/components/mascot/Mascot';
import { useHasLargeText } from '@/components/use-is-narrow';
import { colors, radii, sizes, spacing, tints } from '@/theme/tokens';

import { LevelMedal } from './LevelMedal';
import { getLevelThreshold, MAX_LEVEL, type Level } from '../../logic/levels';

type Props = { level: Level; currentLevel: Level };

const MEDAL_SIZE = 44;
const CONNECTOR_WIDTH = 6;
const MEDAL_VARIANTS = { reached: 'primary', current: 'reward', locked: 'gray' } as const;
const MARKERS = {
  reached: <Icon icon={CircleCheck} color={colors.primary} />,
  current: <MascotHead size={52} />,
  locked: <Icon icon={Lock} size={18} />,
};

function getLevelStatus(level: Level, currentLevel: Level): keyof typeof MARKERS {
  if (level === currentLevel) {
    return 'current';
  }
  return level < currentLevel ? 'reached' : 'locked';
}

export function LevelRow({ level, currentLevel }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const status = getLevelStatus(level, currentLevel);
  const name = t(`progress.levels.level${level}`);
  const threshold = t('progress.xp', { amount: getLevelThreshold(level) });
  const statusText = t(`progress.level.${status}`);
  const isCurrent = status === 'current';

  return (
    <View
      accessible
      role="listitem"
      aria-label={[t('progress.level.numberAndName', { level, name }), threshold, statusText].join(
        ', '
      )}
    >
      <View
        style={[
          layout.row,
          styles.row,
          hasLargeText && styles.wrappedRow,
          isCurrent && styles.currentRow,
        ]}
      >
        <LevelMedal level={level} size={MEDAL_SIZE} variant={MEDAL_VARIANTS[status]} />
        {hasLargeText && MARKERS[status]}
        <View style={hasLargeText ? styles.fullWidth : layout.fill}>
          <AppText variant="label" color={status === 'locked' ? colors.textSecondary : colors.text}>
            {name}
          </AppText>
          <AppText variant="caption" color={isCurrent ? tints.amber.text : colors.textSecondary}>
            {isCurrent ? statusText : threshold}
          </AppText>
        </View>
        {!hasLargeText && MARKERS[status]}
      </View>
      {level < MAX_LEVEL && (
        <View style={[styles.connector, status === 'reached' && styles.reachedConnector]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  fullWidth: { width: '100%' },
  currentRow: { borderColor: colors.reward, backgroundColor: tints.amber.fill },
  connector: {
    width: CONNECTOR_WIDTH,
    height: spacing.md,
    marginLeft: sizes.border + spacing.md + (MEDAL_SIZE - CONNECTOR_WIDTH) / 2,
    backgroundColor: colors.border,
  },
  reachedConnector: { backgroundColor: colors.decorative },
});
