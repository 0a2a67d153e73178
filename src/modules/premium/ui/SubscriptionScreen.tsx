import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { goBack } from '@/components/navigation';
import { useAnnouncement } from '@/components/use-announcement';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { colors } from '@/theme/tokens';

import { BillingNotice } from './BillingNotice';
import { PlanComparison } from './PlanComparison';
import { PremiumHero } from './PremiumHero';
import { SubscriptionTerms } from './SubscriptionTerms';
import type { BillingActions } from '../data/billing.mutations';
import { useEntitlementQuery } from '../data/entitlement.queries';

/** Upgrade for a subscriber. */
export function SubscriptionScreen({
  runAction,
  pendingAction,
  outcome,
}: BillingActions): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const expiresAt = useEntitlementQuery().data?.expiresAt;
  // The entitlement arrives before the action that obtained it settles.
  const isNew =
    outcome === 'success' || pendingAction === 'purchase' || pendingAction === 'restore';
  const title = t(`premium.subscribed.${isNew ? 'purchasedTitle' : 'title'}`);
  useAnnouncement(title);

  return (
    <Screen
      header={<ScreenHeader title={t('premium.name')} />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <PremiumHero title={title} message={t('premium.subscribed.message')}>
        {expiresAt && (
          <AppText variant="caption" weight="extraBold" color={colors.onPrimary}>
            {t('premium.subscribed.periodEnd', {
              date: formatDate(expiresAt, 'date', language),
            })}
          </AppText>
        )}
      </PremiumHero>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('premium.manage')}
        isBusy={pendingAction === 'manage'}
        onPress={() => runAction({ type: 'manage' })}
      />
      {outcome === 'unreachable' && <BillingNotice type={outcome} />}
      <PlanComparison />
      <SubscriptionTerms />
    </Screen>
  );
}
