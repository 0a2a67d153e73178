import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { renderApp, restartApp, setAppState, user } from '@test/utils/render-app';

function failFirstOpen({ services }) {
  jest.spyOn(services.connection, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
}

it('opens first-run setup on a fresh install, whatever the link', async () => {
  const app = await renderApp({ profile: null, url: '/words' });

  expect(app.getPathname()).toBe('/setup');
});

it('opens Home for an unknown link', async () => {
  await renderApp({ url: '/unknown' });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it("uses the parent's language over the device's", async () => {
  await renderApp({ profile: { language: 'es' } });

  expect(await screen.findByRole('tab', { name: 'Inicio' })).toBeOnTheScreen();
});

it("follows a change of the device's language on resuming", async () => {
  await renderApp();

  await getLocales.withImplementation(
    () => [{ languageCode: 'es', regionCode: 'MX' }],
    () => setAppState('active')
  );

  expect(await screen.findByRole('tab', { name: 'Inicio' })).toBeOnTheScreen();
});

it('shows an error screen when the database cannot open', async () => {
  await renderApp({ profile: null, arrange: failFirstOpen });

  expect(screen.getByText('Askolotl can’t open its data')).toBeOnTheScreen();
});

it('keeps the profile through a failed open', async () => {
  const app = await renderApp();
  failFirstOpen(app);
  await restartApp(app);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
