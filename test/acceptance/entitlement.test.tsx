import { act, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { entitlements } from '@/database/schema/premium';
import { saveEntitlement } from '@/modules/premium/data/entitlement.mutations';
import * as entitlementQueries from '@/modules/premium/data/entitlement.queries';
import { FREE_ENTITLEMENT } from '@/services/billing/billing-service';
import { NOW, renderApp, setAppState } from '@test/utils/render-app';

const PREMIUM_ENTITLEMENT = { isPremium: true, expiresAt: addMinutes(NOW, 5) };

const findPremiumQuota = () => screen.findByText('Unlimited');
const findFreeQuota = () => screen.findByText('10 left today');
const advanceMinutes = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

function renderWithCachedPremium(billing) {
  return renderApp({
    async arrange({ database, services }) {
      await database.transact((transaction) =>
        saveEntitlement(transaction, PREMIUM_ENTITLEMENT, NOW)
      );
      Object.assign(services.billing, { entitlement: PREMIUM_ENTITLEMENT }, billing);
    },
  });
}

/** Makes the next store check wait. Returns the function that resolves it. */
function deferNextCheck(billing) {
  let resolveCheck;
  const checkPromise = new Promise((resolve) => (resolveCheck = resolve));
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(checkPromise);
  return (entitlement) =>
    act(async () => {
      resolveCheck(entitlement);
      await jest.advanceTimersByTimeAsync(1000);
    });
}

it('never renders a subscriber as free at launch', async () => {
  const useIsPremium = jest.spyOn(entitlementQueries, 'useIsPremium');

  await renderWithCachedPremium({ isReachable: false });
  await findPremiumQuota();

  expect(new Set(useIsPremium.mock.results.map(({ value }) => value))).toEqual(new Set([true]));
  useIsPremium.mockRestore();
});

it('keeps the cached entitlement, without an error, when the store is unreachable', async () => {
  await renderWithCachedPremium({ isReachable: false });

  await setAppState('active');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await findPremiumQuota()).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('rechecks the store on resuming', async () => {
  const { services } = await renderWithCachedPremium();
  await findPremiumQuota();
  services.billing.entitlement = FREE_ENTITLEMENT;

  await setAppState('active');

  expect(await findFreeQuota()).toBeOnTheScreen();
});

it("follows the store's change event", async () => {
  const { services } = await renderApp();
  await findFreeQuota();

  await act(async () => services.billing.setPremium(true));

  expect(await findPremiumQuota()).toBeOnTheScreen();
});

it('lapses at the expiry while the app is open', async () => {
  await renderWithCachedPremium({ isReachable: false });
  await findPremiumQuota();

  await advanceMinutes(5);

  expect(await findFreeQuota()).toBeOnTheScreen();
});

it('continues past the expiry when the store has renewed', async () => {
  const { services } = await renderWithCachedPremium();
  await findPremiumQuota();
  services.billing.entitlement = { isPremium: true, expiresAt: addMinutes(NOW, 60) };

  await advanceMinutes(5);

  expect(await findPremiumQuota()).toBeOnTheScreen();
});

it('does not let a slow check overwrite a later purchase', async () => {
  const { services } = await renderApp();
  await findFreeQuota();
  const resolveCheck = deferNextCheck(services.billing);
  await setAppState('active');

  await act(async () => services.billing.setPremium(true));
  await resolveCheck(FREE_ENTITLEMENT);

  expect(await findPremiumQuota()).toBeOnTheScreen();
});

it('writes nothing when the store responds after Reset all', async () => {
  const { services, database, getPathname } = await renderApp();
  await findFreeQuota();
  const resolveCheck = deferNextCheck(services.billing);
  await setAppState('active');
  await act(() => database.erase());
  await waitFor(() => expect(getPathname()).toBe('/setup'));

  await resolveCheck(PREMIUM_ENTITLEMENT);

  expect(await database.read((reader) => reader.$count(entitlements))).toBe(0);
});
