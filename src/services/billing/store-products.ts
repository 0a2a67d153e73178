import type { ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';

import { FREE_ENTITLEMENT, type Entitlement, type Plan, type PlanOffer } from './billing-service';

/** The subscriptions' product ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'askolotl.premium.monthly',
  yearly: 'askolotl.premium.yearly',
};

/** Excludes a pending purchase, which Google Play lists before it is paid. */
export function isPaidPremiumPurchase({ productId, purchaseState }: Purchase): boolean {
  return purchaseState === 'purchased' && Object.values(PRODUCT_IDS).includes(productId);
}

/** Returns null on Android, which reports no expiry to the device. */
function getExpiryTimestamp(purchase: Purchase): number | null {
  if (!('expirationDateIOS' in purchase) || !purchase.expirationDateIOS) {
    return null;
  }
  const gracePeriodEnd = purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
  return Math.max(purchase.expirationDateIOS, gracePeriodEnd);
}

export function toEntitlement(paidPurchases: Purchase[]): Entitlement {
  if (paidPurchases.length === 0) {
    return FREE_ENTITLEMENT;
  }
  const timestamps = paidPurchases.map(getExpiryTimestamp).filter((value) => value !== null);
  return {
    isPremium: true,
    expiresAt: timestamps.length > 0 ? new Date(Math.max(...timestamps)) : null,
  };
}

/** Returns the Google Play offer with no trial or discount phase, whose price is the renewal price. */
export function findBaseOffer(product: ProductSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1
  );
}

/** Google Play also lists a product that is unknown or has no offer for this account. */
export function isPurchasable(product: ProductSubscription): boolean {
  return product.platform !== 'android' || findBaseOffer(product) !== undefined;
}

export function toPlanOffer(plan: Plan, product: ProductSubscription): PlanOffer {
  const { displayPrice, price = null } = findBaseOffer(product) ?? product;
  return { plan, displayPrice, price };
}
