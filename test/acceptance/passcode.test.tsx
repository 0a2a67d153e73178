import { screen } from '@testing-library/react-native';

import { enterPasscode } from '@test/utils/passcode';
import { renderApp } from '@test/utils/render-app';

it('opens the linked parent screen after the correct passcode', async () => {
  await renderApp({ url: '/parent/passcode' });

  await enterPasscode();

  expect(await screen.findByText('New passcode')).toBeOnTheScreen();
});
