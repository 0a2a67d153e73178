import { act, screen } from '@testing-library/react-native';

import { SAMPLE_PASSCODE } from '@dev/profiles';

import { user } from './render-app';

/** Presses `digits` on the keypad, and waits until the app has processed them. */
export async function enterPasscode(digits = SAMPLE_PASSCODE) {
  for (const digit of digits) {
    await user.press(await screen.findByRole('button', { name: digit }));
  }
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function enterWrongPasscodes(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterPasscode('0000');
  }
}
