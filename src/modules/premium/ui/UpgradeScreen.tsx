import type { ReactElement } from 'react';

import { OffersScreen } from './OffersScreen';
import { SubscriptionScreen } from './SubscriptionScreen';
import { useBillingActions } from '../data/billing.mutations';
import { useIsPremium } from '../data/entitlement.queries';

export function UpgradeScreen(): ReactElement {
  const actions = useBillingActions();
  return useIsPremium() ? <SubscriptionScreen {...actions} /> : <OffersScreen {...actions} />;
}
