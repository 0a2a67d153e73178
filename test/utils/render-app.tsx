import { act, configure, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AppProviders } from '@/shell/AppProviders';
import { createRuntime } from '@/shell/runtime';
import { resetSessionStores } from '@/state/session-store';
import { createSampleProfile } from '@dev/profiles';

import '../msw/server';
import { createTestServices } from './test-services';

/** A Wednesday, in local time. Every test starts here unless it passes `now`. */
export const NOW = new Date('2027-03-10T15:00:00');

export const user = userEvent.setup();

// Timers are fake, so this bounds the number of polls and not the wall-clock time.
configure({ asyncUtilTimeout: 3000 });

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Moves the app to `background` or `active`. */
export async function setAppState(status) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

async function launchApp(runtime, url) {
  const wrapper = ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>;
  const { getPathname } = renderRouter('src/app', { initialUrl: url, wrapper });
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return { ...runtime, getPathname };
}

/**
 * Starts the whole app on its real routes and real SQL, with msw for the server.
 *
 * `profile` holds the options of `createSampleProfile`, or null for a fresh install.
 * `arrange` receives the runtime (`database`, `services`) before the first render.
 */
export async function renderApp({
  url = '/',
  now = NOW,
  profile = {},
  isPremium = false,
  isConnected = true,
  arrange = async (_runtime) => {},
} = {}) {
  jest.useFakeTimers({ now });
  const services = await createTestServices();
  services.billing.setPremium(isPremium);
  services.network.setConnected(isConnected);
  const runtime = createRuntime(services);
  if (profile) {
    await createSampleProfile(runtime.database, services.secureStore, profile);
  }
  await arrange(runtime);
  return launchApp(runtime, url);
}

/** Ends the app's process and starts a new one on the same device. */
export async function restartApp({ services }, url = '/') {
  screen.unmount();
  resetSessionStores();
  return launchApp(createRuntime(services), url);
}
