import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { ProgressBar } from '@/components/ProgressBar';
import { RaisedPressable } from '@/components/RaisedPressable';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { Thread } from '@/database/schema/chat';
import { ADVENTURE_STEP_COUNT } from '@/modules/chat/logic/adventure';
import { modeAppearances } from '@/theme/appearances';
import { colors, gradients, radii, spacing } from '@/theme/tokens';

type Props = { thread: Thread; onPress: () => void };

const CARD_COLORS = { fill: colors.accent, edge: colors.accentEdge };

export function ResumeCard({ thread, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const step = thread.adventureStep;
  const progressLabel = t('adventures.resume', { step, stepCount: ADVENTURE_STEP_COUNT });
  return (
    <RaisedPressable
      aria-label={`${thread.title}. ${progressLabel}`}
      onPress={onPress}
      colors={CARD_COLORS}
      radius={radii.card}
      faceStyle={[layout.row, styles.face]}
    >
      <LinearGradient
        colors={gradients.adventure}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {!hasLargeText && <Illustration source={modeAppearances.adventure.illustration} size={60} />}
      <View aria-hidden style={layout.fill}>
        <AppText variant="caption" color={colors.onPrimary}>
          {progressLabel}
        </AppText>
        <AppText variant="heading" weight="black" color={colors.onPrimary} numberOfLines={2}>
          {thread.title}
        </AppText>
        <ProgressBar
          value={step}
          total={ADVENTURE_STEP_COUNT}
          label={progressLabel}
          trackColor={colors.shade}
          style={styles.progress}
        />
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { overflow: 'hidden', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  progress: { marginTop: spacing.xs + 2 },
});
