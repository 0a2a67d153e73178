import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { layout } from '@/components/layout';
import { useDatabaseMutation } from '@/database/hooks';
import { useActiveThemeId, useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { ThemeSwatches } from '@/modules/premium/ui/ThemeSwatches';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { colors } from '@/theme/tokens';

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
        <AppText role="heading" variant="label">
          {t('parent.theme.choose')}
        </AppText>
        <ThemeSwatches value={activeThemeId} onChange={(themeId) => saveChanges({ themeId })} />
        <AppText variant="caption" weight="regular" color={colors.textSecondary}>
          {t(isPremium ? 'parent.theme.premiumHint' : 'parent.theme.freeHint')}
        </AppText>
      </Card>
    </Screen>
  );
}
