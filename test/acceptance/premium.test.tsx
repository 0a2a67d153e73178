import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { insertThread } from '@test/factories/messages';
import { enterPasscode } from '@test/utils/passcode';
import { pressButton, renderApp, setAppState, user } from '@test/utils/render-app';

const findButton = (name) => screen.findByRole('button', { name });

async function renderUpgrade({ billing = {}, ...options } = {}) {
  const app = await renderApp({
    url: '/parent/upgrade',
    arrange: ({ services }) => Object.assign(services.billing, billing),
    ...options,
  });
  await enterPasscode();
  return app;
}

async function subscribe() {
  await screen.findByRole('radio', { name: /Monthly/ });
  await pressButton('Subscribe');
}

describe('at the thread limit', () => {
  async function pressNewChatWithThreeThreads() {
    const app = await renderApp({
      arrange: ({ database }) =>
        database.transact(async (transaction) => {
          for (const title of ['Penguins', 'Volcanoes', 'Gravity']) {
            await insertThread(transaction, { title });
          }
        }),
    });
    await pressButton('New chat');
    await screen.findByText('Your chat list is full. Ask a grown-up for more room.');
    return app;
  }

  it('New chat opens Upgrade behind the gate (acceptance check 3)', async () => {
    await pressNewChatWithThreeThreads();
    expect(screen.queryByText('Subscribe', { includeHiddenElements: true })).toBeNull();

    await enterPasscode();

    expect(await findButton('Subscribe')).toBeOnTheScreen();
  });

  it('"Delete a chat instead" opens the thread list', async () => {
    const app = await pressNewChatWithThreeThreads();

    await pressButton('Delete a chat instead');

    expect(app.getPathname()).toBe('/chats');
    expect(screen.queryByText('Grown-ups only', { includeHiddenElements: true })).toBeNull();
  });

  it('Back from Upgrade returns to the child, not to the dashboard', async () => {
    const app = await pressNewChatWithThreeThreads();
    await enterPasscode();

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });
});

describe('Upgrade', () => {
  it('compares the plans', async () => {
    await renderUpgrade();

    expect(screen.getByLabelText('Messages a day. Free: 5. Premium: No limit.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chats. Free: 3. Premium: 15.')).toBeOnTheScreen();
  });

  it("states the selected plan's store price and renewal", async () => {
    await renderUpgrade();

    await user.press(await screen.findByRole('radio', { name: /Yearly/ }));

    expect(screen.getByText('$39.99 a year. Renews until you cancel.')).toBeOnTheScreen();
  });

  it('purchases the selected plan', async () => {
    await renderUpgrade();
    await user.press(await screen.findByRole('radio', { name: /Yearly/ }));

    await pressButton('Subscribe');

    expect(await screen.findByText('Welcome to Premium!')).toBeOnTheScreen();
    expect(screen.getByText('Renews or ends on Mar 10, 2028')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Purchase canceled'],
    ['pending', 'Waiting for approval'],
    ['error', 'The purchase didn’t go through'],
  ])('stays on the free plan after the result %s', async (nextPurchaseResult, expected) => {
    await renderUpgrade({ billing: { nextPurchaseResult } });

    await subscribe();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(await findButton('Subscribe')).toBeEnabled();
  });

  it('activates Premium when a pending purchase is approved', async () => {
    const { services } = await renderUpgrade({ billing: { nextPurchaseResult: 'pending' } });
    await subscribe();
    await screen.findByText('Waiting for approval');

    await act(async () => services.billing.setPremium(true));

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  it('starts one purchase on a double tap', async () => {
    const { services } = await renderUpgrade({ billing: { latencyMs: 2000 } });
    const purchase = jest.spyOn(services.billing, 'purchase');

    await subscribe();
    await pressButton('Subscribe');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('completes a purchase during which the app is backgrounded', async () => {
    await renderUpgrade({ billing: { latencyMs: 2000 } });
    await subscribe();

    await setAppState('background');
    await act(() => jest.advanceTimersByTimeAsync(2000));
    await setAppState('active');
    await enterPasscode();

    expect(await screen.findByText('Welcome to Premium!')).toBeOnTheScreen();
  });

  it('does not repeat a notice when it is opened again', async () => {
    await renderUpgrade({ billing: { nextPurchaseResult: 'cancelled' } });
    await subscribe();
    await screen.findByText('Purchase canceled');
    await pressButton('Back');

    await act(async () => router.navigate('/parent/upgrade'));
    await enterPasscode();

    await findButton('Subscribe');
    expect(screen.queryByText('Purchase canceled')).toBeNull();
  });

  it('restores a subscription', async () => {
    const { services } = await renderUpgrade();
    services.billing.entitlement = { isPremium: true, expiresAt: null };

    await pressButton('Restore purchases');

    expect(await screen.findByText('Welcome to Premium!')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderUpgrade();

    await pressButton('Restore purchases');

    expect(await screen.findByText('No subscription found')).toBeOnTheScreen();
  });

  it('says when a restore cannot reach the store', async () => {
    const { services } = await renderUpgrade();
    await screen.findByRole('radio', { name: /Monthly/ });
    services.billing.isReachable = false;

    await pressButton('Restore purchases');

    expect(await screen.findByText('Can’t reach the store')).toBeOnTheScreen();
  });

  it('disables Subscribe while the prices load', async () => {
    await renderUpgrade({ billing: { latencyMs: 10_000 } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(await findButton('Subscribe')).toBeDisabled();
  });

  it('loads the prices on a retry after the store was unreachable', async () => {
    const { services } = await renderUpgrade({ billing: { isReachable: false } });
    await screen.findByText('Can’t reach the store');
    services.billing.isReachable = true;

    await pressButton('Try again');

    expect(await screen.findByText('$4.99')).toBeOnTheScreen();
  });

  it('loads the prices once the device is back online', async () => {
    const { services } = await renderUpgrade({ isConnected: false });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await act(async () => services.network.setConnected(true));

    expect(await screen.findByText('$4.99')).toBeOnTheScreen();
  });

  it('offers a subscriber Manage and not Subscribe', async () => {
    const { services } = await renderUpgrade({ isPremium: true });
    const openSettings = jest.spyOn(services.billing, 'openSubscriptionSettings');
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

    await pressButton('Manage subscription');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the legal links', () => {
  it("opens Apple's standard licence agreement on iOS", async () => {
    const { services } = await renderUpgrade();

    await pressButton('Terms of Use');

    expect(services.linking.openUrl).toHaveBeenCalledWith(
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/'
    );
  });

  it('says when the terms cannot be opened', async () => {
    const { services } = await renderUpgrade();
    services.linking.openUrl.mockRejectedValue(new Error('Unable to open URL'));

    await pressButton('Terms of Use');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That didn’t work/);
  });

  it("omits Apple's terms on Android", async () => {
    await renderApp({ url: '/parent/upgrade' });
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await enterPasscode();
    await findButton('Privacy');
    platform.restore();

    expect(screen.queryByRole('button', { name: 'Terms of Use' })).toBeNull();
  });

  it('opens the privacy article', async () => {
    await renderUpgrade();

    await pressButton('Privacy');

    expect(await screen.findByText('Kept for 14 days')).toBeOnTheScreen();
  });
});
