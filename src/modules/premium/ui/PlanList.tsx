import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { colors, sizes, spacing, tints } from '@/theme/tokens';

import { formatFeatureValue, PLAN_FEATURES } from './plan-features';

/** The content of `PlanTable` in one column. */
export function PlanList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('premium.comparison.title')}
      </AppText>
      <View role="list">
        {PLAN_FEATURES.map(({ id, free, premium }) => (
          <View key={id} accessible role="listitem" style={styles.item}>
            <AppText variant="caption" weight="black">
              {t(`premium.comparison.features.${id}`)}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('premium.comparison.freeValue', { value: formatFeatureValue(free, t) })}
            </AppText>
            <AppText variant="caption" color={tints.amber.text}>
              {t('premium.comparison.premiumValue', { value: formatFeatureValue(premium, t) })}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
});
