import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { GradientPanel } from '@/components/GradientPanel';
import { Mascot } from '@/components/mascot/Mascot';
import { useIsCompact } from '@/components/use-is-compact';
import { colors, gradients, spacing } from '@/theme/tokens';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const isFocused = useIsFocused();
  return (
    <GradientPanel
      gradient={gradients.welcome}
      style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Mascot size={Math.round(height * (isCompact ? 0.16 : 0.26))} />
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color={colors.onPrimary}
        language="en"
        maxFontSizeMultiplier={1.4}
      >
        {t('common.appName')}
      </AppText>
      <AppText
        variant={isCompact ? 'caption' : 'label'}
        weight="extraBold"
        color={colors.onPrimary}
        isCentered
      >
        {t('onboarding.welcome.tagline')}
      </AppText>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
  },
});
