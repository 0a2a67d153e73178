import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { useHeightVariant } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import { useAppLanguage } from '@/i18n/i18n';
import { spacing, tints } from '@/theme/tokens';

import type { AdventurePreset } from '../logic/presets';

type Props = { preset: AdventurePreset; isDisabled: boolean; onPress: () => void };

export function PresetCard({ preset, isDisabled, onPress }: Props): ReactElement {
  const language = useAppLanguage();
  const illustrationSize = useHeightVariant({ compact: 48, regular: 64, tall: 128 });
  const hasLargeText = useHasLargeText();
  const tint = isDisabled ? 'gray' : preset.tint;
  return (
    <PressableCard
      tint={tint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, hasLargeText && styles.fullWidthCard]}
      faceStyle={styles.face}
    >
      <View style={isDisabled && styles.disabledIllustration}>
        <Illustration source={preset.illustration} size={illustrationSize} />
      </View>
      <AppText variant="label" color={tints[tint].text} isCentered>
        {preset.title[language]}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCard: { flexBasis: '100%' },
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  disabledIllustration: { opacity: 0.45 },
});
