import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientPanel } from '@/components/GradientPanel';
import { Pill } from '@/components/Pill';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { useHasLargeText } from '@/components/use-is-narrow';
import { XP_VALUES } from '@/modules/progress/logic/xp';
import { colors, gradients, radii, spacing } from '@/theme/tokens';

import { ADVENTURE_STEP_COUNT } from '../../logic/adventure';

export function AdventureFinale(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  return (
    <GradientPanel gradient={gradients.adventure} style={styles.panel}>
      <View style={isStacked ? layout.stack : layout.row}>
        <Mascot pose="celebrating" size={96} />
        <View style={[styles.summary, !isStacked && layout.fill]}>
          <AppText role="heading" variant="heading" color={colors.onPrimary}>
            {t('chat.adventure.finished')}
          </AppText>
          <AppText variant="caption" color={colors.onPrimary}>
            {t('chat.adventure.finishedMessage', { total: ADVENTURE_STEP_COUNT })}
          </AppText>
          <Pill tint="reward" label={t('common.xpGain', { amount: XP_VALUES.adventure })} />
        </View>
      </View>
      <Button
        variant="violet"
        label={t('chat.adventure.next')}
        onPress={() => router.dismissTo('/adventures')}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  summary: { alignItems: 'flex-start', gap: spacing.xs },
});
