import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { useHasLargeText } from '@/components/use-is-narrow';
import { PLANS, type Plan } from '@/services/billing/billing-service';
import { useIsConnected } from '@/services/network/use-is-connected';
import { colors, sizes, spacing } from '@/theme/tokens';

import { BillingNotice } from './BillingNotice';
import { PlanComparison } from './PlanComparison';
import { PlanPicker } from './PlanPicker';
import { PremiumHero } from './PremiumHero';
import { SubscriptionTerms } from './SubscriptionTerms';
import type { BillingActions } from '../data/billing.mutations';
import { useOffersQuery } from '../data/offers.queries';

/** Upgrade for a parent on the free plan. */
export function OffersScreen({ runAction, pendingAction, outcome }: BillingActions): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isConnected = useIsConnected();
  const { data: offers, isError, refetch } = useOffersQuery();
  // The smaller commitment is the default.
  const [plan, setPlan] = useState<Plan>('monthly');
  const offer = isConnected
    ? (offers?.find((item) => item.plan === plan) ?? offers?.[0])
    : undefined;
  const isBusy = pendingAction !== null;

  function renderOffers(): ReactElement {
    if (!isConnected) {
      return <BillingNotice type="offline" />;
    }
    if (offers) {
      return (
        <PlanPicker offers={offers} value={offer?.plan} isDisabled={isBusy} onChange={setPlan} />
      );
    }
    return isError ? (
      <BillingNotice type="unreachable">
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          onPress={() => void refetch()}
        />
      </BillingNotice>
    ) : (
      <Skeleton rowCount={PLANS.length} rowHeight={63} />
    );
  }

  const restoreButton = (
    <Button
      variant="secondary"
      size="small"
      label={t('premium.restoreShort')}
      accessibilityLabel={t('premium.restore')}
      isDisabled={!isConnected || (isBusy && pendingAction !== 'restore')}
      isBusy={pendingAction === 'restore'}
      onPress={() => runAction({ type: 'restore' })}
    />
  );

  const notice = outcome && <BillingNotice type={outcome} />;
  const renewal = offer && (
    <AppText variant="caption" color={colors.textSecondary} isCentered>
      {t(`premium.plans.${offer.plan}.renewal`, { price: offer.displayPrice })}
    </AppText>
  );
  const subscribeButton = (
    <Button
      label={t('premium.subscribe')}
      isDisabled={!offer || (isBusy && pendingAction !== 'purchase')}
      isBusy={pendingAction === 'purchase'}
      onPress={() => offer && runAction({ type: 'purchase', plan: offer.plan })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('premium.name')}>{!hasLargeText && restoreButton}</ScreenHeader>
      }
      footer={
        !hasLargeText && (
          <>
            <View style={styles.divider} />
            {notice}
            {renewal}
            {subscribeButton}
          </>
        )
      }
    >
      <PremiumHero title={t('premium.hero.title')} message={t('premium.hero.message')} />
      {renderOffers()}
      {/* With large text, a fixed footer would leave no height for the content. */}
      {hasLargeText && (
        <>
          {renewal}
          {notice}
          {subscribeButton}
          {restoreButton}
        </>
      )}
      <PlanComparison />
      <SubscriptionTerms>
        <Button
          variant="plain"
          size="small"
          label={t('premium.manage')}
          isDisabled={isBusy}
          onPress={() => runAction({ type: 'manage' })}
        />
      </SubscriptionTerms>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Separates the renewal line from the terms that scroll behind the footer.
  divider: {
    height: sizes.border,
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.border,
  },
});
