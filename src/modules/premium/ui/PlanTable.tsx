import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { colors, radii, spacing, tints } from '@/theme/tokens';

import { formatFeatureValue, PLAN_FEATURES, type FeatureValue } from './plan-features';

const FREE_COLUMN_WIDTH = 52;
const PREMIUM_COLUMN_WIDTH = 80;

export function PlanTable(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.premiumBand} />
      <View style={styles.row}>
        <AppText role="heading" variant="label" style={layout.fill}>
          {t('premium.comparison.title')}
        </AppText>
        <View aria-hidden style={styles.freeCell}>
          <CellText text={t('premium.comparison.free')} color={colors.textSecondary} />
        </View>
        <View aria-hidden style={styles.premiumCell}>
          <CellText text={t('premium.name')} color={tints.amber.text} />
        </View>
      </View>
      <View role="list">
        {PLAN_FEATURES.map(({ id, illustration, free, premium }) => {
          const feature = t(`premium.comparison.features.${id}`);
          const label = t('premium.comparison.rowLabel', {
            feature,
            free: formatFeatureValue(free, t),
            premium: formatFeatureValue(premium, t),
          });
          return (
            <View key={id} accessible role="listitem" aria-label={label} style={styles.row}>
              <Illustration source={illustration} size={24} />
              <AppText variant="caption" style={styles.feature}>
                {feature}
              </AppText>
              <View style={styles.freeCell}>
                <CellValue value={free} color={colors.textSecondary} />
              </View>
              <View style={styles.premiumCell}>
                <CellValue value={premium} color={tints.amber.text} />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

function CellValue({ value, color }: { value: FeatureValue; color: string }): ReactElement {
  const { t } = useTranslation();
  return value === 'included' || value === 'notIncluded' ? (
    <Icon icon={value === 'included' ? Check : Minus} size={20} color={color} />
  ) : (
    <CellText text={formatFeatureValue(value, t)} color={color} />
  );
}

function CellText({ text, color }: { text: string; color: string }): ReactElement {
  return (
    <AppText variant="caption" weight="black" color={color} isCentered maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingLeft: spacing.md },
  premiumBand: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    width: PREMIUM_COLUMN_WIDTH,
    borderRadius: radii.tile,
    backgroundColor: tints.amber.fill,
  },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 40, paddingVertical: spacing.xs },
  feature: { flex: 1, marginLeft: spacing.sm },
  freeCell: { width: FREE_COLUMN_WIDTH, alignItems: 'center' },
  premiumCell: { width: PREMIUM_COLUMN_WIDTH, alignItems: 'center' },
});
