import * as iap from 'expo-iap';

import { createDeviceBilling } from './device-billing';
import { PRODUCT_IDS } from './store-products';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));
jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const EXPIRY = new Date('2027-04-10T00:00:00Z');
const PAID_PURCHASE = { productId: PRODUCT_IDS.monthly, purchaseState: 'purchased' };
const APPLE_PURCHASE = { ...PAID_PURCHASE, expirationDateIOS: EXPIRY.getTime() };
const GOOGLE_PURCHASE = { ...PAID_PURCHASE, isAcknowledgedAndroid: true };
const APPLE_PRODUCT = {
  id: PRODUCT_IDS.monthly,
  type: 'subs',
  displayPrice: '4,99 €',
  price: 4.99,
};
const GOOGLE_PRODUCT = {
  id: PRODUCT_IDS.monthly,
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  price: 0,
  subscriptionOffers: [
    createGoogleOffer({ displayPrice: 'Free', price: 0, offerTokenAndroid: 'trial' }, 2),
    createGoogleOffer({ displayPrice: '$99.00', price: 99, offerTokenAndroid: 'base' }, 1),
  ],
};

function createGoogleOffer(fields, phaseCount) {
  return { ...fields, pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) } };
}

function createEmitter(addListenerMock) {
  const listeners = new Set();
  addListenerMock.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return { listeners, emit: (event) => [...listeners].forEach((listener) => listener(event)) };
}

const flushPromises = () => new Promise(setImmediate);

let billing;
let updates;
let errors;

beforeEach(() => {
  jest.resetAllMocks();
  updates = createEmitter(iap.purchaseUpdatedListener);
  errors = createEmitter(iap.purchaseErrorListener);
  iap.fetchProducts.mockResolvedValue([APPLE_PRODUCT]);
  iap.finishTransaction.mockResolvedValue();
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue([]);
  billing = createDeviceBilling();
});

/** Starts a purchase, and calls `respond` while the store's dialog is open. */
async function purchaseWith(respond) {
  const resultPromise = billing.purchase('monthly');
  await flushPromises();
  respond();
  return resultPromise;
}

describe('getEntitlement', () => {
  it.each([
    ['no purchase', [], false, null],
    ['an App Store subscription', [APPLE_PURCHASE], true, EXPIRY],
    ['a Google Play subscription', [GOOGLE_PURCHASE], true, null],
    ['an unpaid purchase', [{ ...GOOGLE_PURCHASE, purchaseState: 'pending' }], false, null],
    ['another product', [{ ...APPLE_PURCHASE, productId: 'other' }], false, null],
  ])('maps %s', async (_, purchases, isPremium, expiresAt) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);

    expect(await billing.getEntitlement()).toEqual({ isPremium, expiresAt });
  });

  it('extends the expiry by the billing grace period', async () => {
    const gracePeriodExpirationDate = EXPIRY.getTime() + 1000;
    iap.getAvailablePurchases.mockResolvedValue([
      { ...APPLE_PURCHASE, renewalInfoIOS: { gracePeriodExpirationDate } },
    ]);

    expect((await billing.getEntitlement()).expiresAt.getTime()).toBe(gracePeriodExpirationDate);
  });

  it('acknowledges only an unacknowledged Google Play purchase', async () => {
    const purchase = { ...GOOGLE_PURCHASE, isAcknowledgedAndroid: false };
    iap.getAvailablePurchases.mockResolvedValue([GOOGLE_PURCHASE, purchase]);

    await billing.getEntitlement();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });

  it('grants Premium when the acknowledgement fails', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      { ...GOOGLE_PURCHASE, isAcknowledgedAndroid: false },
    ]);
    iap.finishTransaction.mockRejectedValue(new Error('service-error'));

    expect((await billing.getEntitlement()).isPremium).toBe(true);
  });

  it('rejects when the connection fails', async () => {
    iap.initConnection.mockRejectedValue(new Error('init-connection'));

    await expect(billing.getEntitlement()).rejects.toThrow('init-connection');
  });
});

describe('getOffers', () => {
  it("returns the App Store's localised price", async () => {
    expect(await billing.getOffers()).toEqual([
      { plan: 'monthly', displayPrice: '4,99 €', price: 4.99 },
    ]);
  });

  it("returns Google Play's renewal price and not a trial's", async () => {
    iap.fetchProducts.mockResolvedValue([GOOGLE_PRODUCT]);

    expect(await billing.getOffers()).toEqual([
      { plan: 'monthly', displayPrice: '$99.00', price: 99 },
    ]);
  });

  it('omits a product that Google Play lists without an offer', async () => {
    iap.fetchProducts.mockResolvedValue([
      GOOGLE_PRODUCT,
      { ...GOOGLE_PRODUCT, id: PRODUCT_IDS.yearly, subscriptionOffers: [] },
    ]);

    expect(await billing.getOffers()).toHaveLength(1);
  });

  it('rejects when the store returns no product', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    await expect(billing.getOffers()).rejects.toThrow(PRODUCT_IDS.monthly);
  });
});

describe('purchase', () => {
  it('requests the Google Play offer whose price it shows', async () => {
    iap.fetchProducts.mockResolvedValue([GOOGLE_PRODUCT]);

    await purchaseWith(() => updates.emit(GOOGLE_PURCHASE));

    const sku = PRODUCT_IDS.monthly;
    const google = { skus: [sku], subscriptionOffers: [{ sku, offerToken: 'base' }] };
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku }, google },
    });
  });

  it.each([
    ['purchased', 'success'],
    ['pending', 'pending'],
  ])('maps the state %s to %s', async (purchaseState, expected) => {
    const purchase = { ...GOOGLE_PURCHASE, purchaseState };

    expect(await purchaseWith(() => updates.emit(purchase))).toBe(expected);
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'success'],
    ['network-error', 'error'],
    [undefined, 'error'],
  ])('maps the error code %s to %s', async (code, expected) => {
    expect(await purchaseWith(() => errors.emit({ code }))).toBe(expected);
  });

  it('maps a rejection without an event', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    expect(await billing.purchase('monthly')).toBe('cancelled');
  });

  it('succeeds on a returned transaction without an event', async () => {
    iap.requestPurchase.mockResolvedValue(APPLE_PURCHASE);

    expect(await billing.purchase('monthly')).toBe('success');
  });

  it('removes its listeners afterwards', async () => {
    const listenerCount = updates.listeners.size + errors.listeners.size;

    await purchaseWith(() => updates.emit(APPLE_PURCHASE));

    expect(updates.listeners.size + errors.listeners.size).toBe(listenerCount);
  });
});

describe('a purchase event', () => {
  it('finishes the transaction', async () => {
    updates.emit(APPLE_PURCHASE);
    await flushPromises();

    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: APPLE_PURCHASE,
      isConsumable: false,
    });
  });

  it('leaves a pending purchase unfinished', async () => {
    updates.emit({ ...GOOGLE_PURCHASE, purchaseState: 'pending' });
    await flushPromises();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('notifies listeners of the new entitlement', async () => {
    const listener = jest.fn();
    billing.onChange(listener);
    iap.getAvailablePurchases.mockResolvedValue([APPLE_PURCHASE]);

    updates.emit(APPLE_PURCHASE);
    await flushPromises();

    expect(listener).toHaveBeenCalledWith({ isPremium: true, expiresAt: EXPIRY });
  });
});

it('queries the purchases after restoring', async () => {
  iap.restorePurchases.mockImplementation(async () => {
    iap.getAvailablePurchases.mockResolvedValue([APPLE_PURCHASE]);
  });

  expect((await billing.restore()).isPremium).toBe(true);
});

it("opens the store's page for the owned subscription", async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    { ...GOOGLE_PURCHASE, productId: PRODUCT_IDS.yearly },
  ]);

  await billing.openSubscriptionSettings();

  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    packageNameAndroid: 'com.example.app',
    skuAndroid: PRODUCT_IDS.yearly,
  });
});
