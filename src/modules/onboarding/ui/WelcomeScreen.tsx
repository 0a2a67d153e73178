import locked from '@iconify-icons/fluent-emoji-flat/locked';
import peopleHugging from '@iconify-icons/fluent-emoji-flat/people-hugging';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { layout } from '@/components/layout';
import { useIsCompact } from '@/components/use-is-compact';
import { useAppLanguage } from '@/i18n/i18n';
import { colors, spacing } from '@/theme/tokens';

import { FeatureRow } from './FeatureRow';
import { WelcomeHero } from './WelcomeHero';
import { openSetupStep, useSetup } from '../data/setup-context';

const FEATURES = [
  { id: 'safety', illustration: shield, tint: 'blue' },
  { id: 'privacy', illustration: locked, tint: 'amber' },
  { id: 'accuracy', illustration: peopleHugging, tint: 'pink' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const language = useAppLanguage();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const { updateDraft } = useSetup();

  function startSetup(): void {
    updateDraft({ hasSeenNotice: true });
    openSetupStep('nickname');
  }

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <WelcomeHero />
      <View style={[layout.column, isCompact ? styles.compactFeatures : styles.features]}>
        {FEATURES.map(({ id, ...appearance }) => (
          <FeatureRow
            key={id}
            {...appearance}
            title={t(`onboarding.welcome.${id}.title`)}
            description={t(`onboarding.welcome.${id}.description`)}
          />
        ))}
      </View>
      {/* It scrolls with the content, so that the AI notice is seen before the button. */}
      <View style={[layout.column, styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <LanguageSwitch value={language} onChange={(value) => void i18n.changeLanguage(value)} />
        <Button label={t('onboarding.welcome.start')} onPress={startSetup} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  features: { gap: spacing.lg, paddingVertical: spacing.xl },
  compactFeatures: { gap: spacing.sm, paddingVertical: spacing.md },
  footer: { gap: spacing.sm },
});
