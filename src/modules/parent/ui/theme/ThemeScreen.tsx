import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { layout } from '@/components/layout';
import { useDatabaseMutation } from '@/database/hooks';
import { useActiveThemeId, useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { ThemeSwatches } from '@/modules/premium/ui/ThemeSwatches';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { bubbleThemes, colors } from '@/theme/tokens';

import { ThemePreview } from './ThemePreview';

export function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  const activeThemeId = useActiveThemeId();
  const isPremium = useIsPremium();
  const { mutate: saveChanges } = useDatabaseMutation(updateProfile);
  return (
    <Screen header={<ScreenHeader title={t('parent.theme.title')} />}>
      <ThemePreview themeId={activeThemeId} />
      <Card style={layout.stack}>
        <View style={[layout.wrappingRow, styles.heading]}>
          <AppText role="heading" variant="label">
            {t('parent.theme.choose')}
          </AppText>
          <AppText variant="caption" weight="extraBold" color={bubbleThemes[activeThemeId].fill}>
            {t(`premium.themes.${activeThemeId}`)}
          </AppText>
        </View>
        <ThemeSwatches value={activeThemeId} onChange={(themeId) => saveChanges({ themeId })} />
        <AppText variant="caption" weight="regular" color={colors.textSecondary}>
          {t(isPremium ? 'parent.theme.premiumHint' : 'parent.theme.freeHint')}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
