import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { RaisedPressable } from '@/components/RaisedPressable';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { Plan, PlanOffer } from '@/services/billing/billing-service';
import { colors, radii, spacing, tints } from '@/theme/tokens';

import { getYearlySavingPercent } from '../logic/offers';

type Props = {
  offers: PlanOffer[];
  value: Plan | undefined;
  isDisabled: boolean;
  onChange: (plan: Plan) => void;
};

const SELECTED_COLORS = { fill: tints.green.fill, edge: colors.decorative };
const UNSELECTED_COLORS = { fill: colors.surface, edge: colors.border };

export function PlanPicker({ offers, value, isDisabled, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const savingPercent = getYearlySavingPercent(offers);
  return (
    <View role="radiogroup" style={styles.group}>
      {offers.map(({ plan, displayPrice }) => (
        <RaisedPressable
          key={plan}
          role="radio"
          aria-checked={plan === value}
          disabled={isDisabled}
          onPress={() => onChange(plan)}
          colors={plan === value ? SELECTED_COLORS : UNSELECTED_COLORS}
          radius={radii.card}
          faceStyle={[styles.face, hasLargeText && styles.wrappingFace]}
        >
          <Icon
            icon={plan === value ? CircleCheck : Circle}
            size={24}
            color={plan === value ? colors.primary : colors.inactive}
          />
          <View style={[layout.fill, styles.name]}>
            <AppText variant="label">{t(`premium.plans.${plan}.name`)}</AppText>
            {plan === 'yearly' && savingPercent !== null && (
              <Pill tint="reward" label={t('premium.saving', { percent: savingPercent })} />
            )}
          </View>
          <View style={hasLargeText ? styles.lowerPrice : styles.price}>
            <AppText variant="heading">{displayPrice}</AppText>
            <AppText variant="footnote" color={colors.textSecondary}>
              {t(`premium.plans.${plan}.period`)}
            </AppText>
          </View>
        </RaisedPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  wrappingFace: { flexWrap: 'wrap' },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { alignItems: 'flex-end', maxWidth: '50%' },
  lowerPrice: { width: '100%' },
});
