import { screen } from '@testing-library/react-native';

import { enterPasscode } from './passcode';
import { renderApp, user } from './render-app';

/** Opens `url` and passes the gate. `seed` writes rows first; the other options are `renderApp`'s. */
export async function renderParentArea(
  url,
  { seed = async (_transaction) => {}, ...options } = {}
) {
  const app = await renderApp({
    url,
    arrange: ({ database }) => database.transact(seed),
    ...options,
  });
  await enterPasscode();
  return app;
}

/** Presses a row or a card, whose name continues after `label` with a value or a description. */
export async function pressRow(label) {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${label}`) }));
}
