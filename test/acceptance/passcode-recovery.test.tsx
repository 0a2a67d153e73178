import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createParentLock } from '@/modules/passcode/data/parent-lock';
import { SAMPLE_PASSCODE, SAMPLE_RECOVERY_PHRASE } from '@dev/profiles';
import { enterPasscode, enterWrongPasscodes } from '@test/utils/passcode';
import { pressButton, renderApp, restartApp, setAppState, user } from '@test/utils/render-app';

async function submitPhrase(phrase) {
  await pressButton('Forgot?');
  await user.paste(screen.getByLabelText('Recovery phrase'), phrase);
  await pressButton('Continue');
}

it('sets a new passcode during a lockout, and opens the requested screen', async () => {
  await renderApp({ url: '/parent/upgrade' });
  await enterWrongPasscodes(5);

  await submitPhrase(SAMPLE_RECOVERY_PHRASE);
  await enterPasscode('2468');
  await enterPasscode('2468');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('accepts the new passcode at once after a restart', async () => {
  const app = await renderApp({ url: '/parent' });
  await enterWrongPasscodes(5);
  await submitPhrase(SAMPLE_RECOVERY_PHRASE);
  await enterPasscode('2468');
  await enterPasscode('2468');

  await restartApp(app, '/parent');
  await enterPasscode('2468');

  expect(await screen.findByRole('heading', { name: 'Parent area' })).toBeOnTheScreen();
});

it.each([
  [
    'Spanish',
    'ábaco abdomen abeja abierto abogado abono aborto abrazo abrir abuelo niño árbol',
    '1. ABACO, 2. Abdomen,abeja  abierto\nabogado abono aborto abrazo abrir abuelo nino arbol.',
  ],
  ['Chinese', '的 一 是 在 不 了 有 和 人 这 中 大', '的一是在，不了有和，人这中大。'],
])('accepts a %s phrase as people type it in the English app', async (_, phrase, input) => {
  await renderApp({
    url: '/parent',
    arrange: ({ services }) => createParentLock(services.secureStore, SAMPLE_PASSCODE, phrase),
  });

  await submitPhrase(input);

  expect(await screen.findByText('New passcode')).toBeOnTheScreen();
});

it.each([
  ['legal winner thank', 'That’s 3 words. The phrase has 12.'],
  [
    SAMPLE_RECOVERY_PHRASE.replace('sausage', 'sosage'),
    'Word 6 isn’t a recovery word. Check its spelling.',
  ],
  [
    SAMPLE_RECOVERY_PHRASE.replace('year wave', 'wave year'),
    'That isn’t the phrase for this device. Check each word and their order.',
  ],
])('names the cause of the mismatch for %j and keeps the input', async (input, expected) => {
  await renderApp({ url: '/parent' });

  await submitPhrase(input);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery phrase')).toHaveDisplayValue(input);
});

it('says what to do when the phrase is lost too', async () => {
  await renderApp({ url: '/parent' });

  await pressButton('Forgot?');

  expect(screen.getByText(/Delete Askolotl and install it again/)).toBeOnTheScreen();
});

it('closes the new-passcode step on backgrounding', async () => {
  await renderApp({ url: '/parent' });
  await submitPhrase(SAMPLE_RECOVERY_PHRASE);
  await screen.findByText('New passcode');

  await setAppState('background');

  expect(await screen.findByText('Grown-ups only')).toBeOnTheScreen();
});

it("returns to the keypad on Android's back action", async () => {
  await renderApp({ url: '/parent' });
  await screen.findByText('Grown-ups only');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Forgot?');
  platform.restore();

  await act(async () => addListener.mock.lastCall[1]());

  expect(await screen.findByText('Grown-ups only')).toBeOnTheScreen();
});
