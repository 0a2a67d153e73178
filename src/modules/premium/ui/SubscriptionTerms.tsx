import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useServices } from '@/services/services';
import { colors, spacing } from '@/theme/tokens';

import { getThreadLimit, WELCOME_DAILY_MESSAGE_LIMIT } from '../logic/plan-limits';

type Props = {
  /** Links that precede the legal links. */
  children?: ReactNode;
};

/** App Store review requires this link beside a subscription offer. */
const APPLE_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function SubscriptionTerms({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { mutate: openUrl } = useMutation({ mutationFn: (url: string) => linking.openUrl(url) });
  const paragraphs = [
    t('premium.terms'),
    t('premium.downgrade', { limit: getThreadLimit(false) }),
    t('premium.comparison.welcomeWeek', { limit: WELCOME_DAILY_MESSAGE_LIMIT }),
  ];
  return (
    <View style={styles.container}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="caption" weight="regular" color={colors.textSecondary}>
          {paragraph}
        </AppText>
      ))}
      <View style={styles.links}>
        {children}
        <Button
          variant="plain"
          size="small"
          label={t('premium.privacy')}
          onPress={() => router.navigate('/parent/guide?article=privacy')}
        />
        {Platform.OS === 'ios' && (
          <Button
            variant="plain"
            size="small"
            label={t('premium.termsOfUse')}
            onPress={() => openUrl(APPLE_EULA_URL)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
