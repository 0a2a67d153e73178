import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';

import {
  PLANS,
  type BillingService,
  type Entitlement,
  type Plan,
  type PlanOffer,
  type PurchaseResult,
} from './billing-service';
import {
  findBaseOffer,
  isPaidPremiumPurchase,
  isPurchasable,
  PRODUCT_IDS,
  toEntitlement,
  toPlanOffer,
} from './store-products';

const RESULTS_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseResult>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'success',
};

// Every operation starts with `initConnection`, which reconnects after Google Play disconnects.
// The library's `verifyPurchaseWithProvider` contacts a hosted service and is never called.
export function createDeviceBilling(): BillingService {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function processPurchase(purchase: Purchase): Promise<void> {
    if (isPaidPremiumPurchase(purchase)) {
      await finishPurchase(purchase);
      const entitlement = await getEntitlement();
      listeners.forEach((listener) => listener(entitlement));
    }
  }

  // Also receives renewals and approvals. After a failure, the next foreground check recovers.
  purchaseUpdatedListener((purchase) => void processPurchase(purchase).catch(() => undefined));

  return {
    getEntitlement,
    getOffers,
    purchase: (plan) => purchasePlan(plan).catch(getErrorResult),
    async restore() {
      await initConnection();
      await restorePurchases();
      return getEntitlement();
    },
    async openSubscriptionSettings() {
      const [purchase] = await getPaidPurchases();
      await deepLinkToSubscriptions({
        packageNameAndroid: Constants.expoConfig?.android?.package,
        skuAndroid: purchase?.productId ?? PRODUCT_IDS.monthly,
      });
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Never rejects: iOS delivers an unfinished purchase again, and `getEntitlement` retries on Android. */
async function finishPurchase(purchase: Purchase): Promise<void> {
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function getPaidPurchases(): Promise<Purchase[]> {
  await initConnection();
  return (await getAvailablePurchases()).filter(isPaidPremiumPurchase);
}

async function getEntitlement(): Promise<Entitlement> {
  const purchases = await getPaidPurchases();
  // Google refunds a purchase that stays unacknowledged for 3 days, such as one that was
  // approved while the app was closed.
  const unacknowledgedPurchases = purchases.filter(
    (purchase) => 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false
  );
  await Promise.all(unacknowledgedPurchases.map(finishPurchase));
  return toEntitlement(purchases);
}

async function fetchSubscriptions(skus: string[]): Promise<ProductSubscription[]> {
  await initConnection();
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs').filter(isPurchasable);
}

async function getOffers(): Promise<PlanOffer[]> {
  const skus = Object.values(PRODUCT_IDS);
  const products = await fetchSubscriptions(skus);
  const offers = PLANS.flatMap((plan) =>
    products.filter(({ id }) => id === PRODUCT_IDS[plan]).map((item) => toPlanOffer(plan, item))
  );
  if (offers.length === 0) {
    throw new Error(`The store returned no subscription for skus ${skus.join(', ')}`);
  }
  return offers;
}

function getErrorResult(error: { code?: ErrorCode }): PurchaseResult {
  return (error.code && RESULTS_BY_ERROR_CODE[error.code]) ?? 'error';
}

async function purchasePlan(plan: Plan): Promise<PurchaseResult> {
  const sku = PRODUCT_IDS[plan];
  const [product] = await fetchSubscriptions([sku]);
  const offerToken = product && findBaseOffer(product)?.offerTokenAndroid;
  const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };

  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise<PurchaseResult>((resolve, reject) => {
      function resolveFromPurchase(purchase: Purchase | null): void {
        if (purchase?.productId === sku) {
          resolve(purchase.purchaseState === 'purchased' ? 'success' : 'pending');
        }
      }

      subscriptions.push(
        purchaseUpdatedListener(resolveFromPurchase),
        purchaseErrorListener(reject)
      );
      // The outcome is an event, but iOS emits none for a transaction that it delivered before.
      requestPurchase({ type: 'subs', request: { apple: { sku }, google } }).then(
        (result) => [result].flat().forEach(resolveFromPurchase),
        reject
      );
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
