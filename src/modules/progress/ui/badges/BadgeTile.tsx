import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { RaisedPressable } from '@/components/RaisedPressable';
import { getButtonColors } from '@/components/button-variants';
import { colors, spacing } from '@/theme/tokens';

import type { BadgeStatus } from '../../data/badge.queries';
import { BadgeMedal } from '../BadgeMedal';

type Props = { status: BadgeStatus; style: ViewStyle; onPress: () => void };

/** Keeps two columns on the narrowest phone. The badge's sheet shows the name at full size. */
export const MAX_NAME_FONT_SCALE = 1.5;

export function BadgeTile({ status, style, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { badgeId, value, target, earnedAt } = status;
  const isEarned = earnedAt !== null;
  const name = t(`progress.badges.${badgeId}.name`);
  const label = isEarned
    ? t('progress.badge.earnedLabel', { name })
    : t('progress.badge.lockedLabel', { name, current: value, total: target });

  return (
    <RaisedPressable
      aria-label={label}
      onPress={onPress}
      colors={getButtonColors('plain', false)}
      style={style}
      faceStyle={styles.face}
    >
      <BadgeMedal badgeId={badgeId} size={88} isEarned={isEarned} />
      <AppText
        variant="caption"
        weight="extraBold"
        color={isEarned ? colors.text : colors.textSecondary}
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        isCentered
      >
        {name}
      </AppText>
      {!isEarned && (
        <View aria-hidden style={styles.bar}>
          <ProgressBar value={value} total={target} label={name} height={6} />
        </View>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs, borderWidth: 0 },
  bar: { width: 64 },
});
