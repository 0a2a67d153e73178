import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { useIsCompact } from '@/components/use-is-compact';
import { useAppLanguage } from '@/i18n/i18n';
import { spacing, tints } from '@/theme/tokens';

import type { AdventurePreset } from '../logic/presets';

type Props = { preset: AdventurePreset; isDisabled: boolean; onPress: () => void };

export function PresetCard({ preset, isDisabled, onPress }: Props): ReactElement {
  const language = useAppLanguage();
  const isCompact = useIsCompact();
  const tint = isDisabled ? 'gray' : preset.tint;
  return (
    <PressableCard
      tint={tint}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.card}
      faceStyle={styles.face}
    >
      <View style={isDisabled && styles.disabledIllustration}>
        <Illustration source={preset.illustration} size={isCompact ? 48 : 64} />
      </View>
      <AppText variant="label" color={tints[tint].text} isCentered maxFontSizeMultiplier={1.4}>
        {preset.title[language]}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  disabledIllustration: { opacity: 0.45 },
});
