import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createParentLock,
  verifyPasscode,
  verifyRecoveryPhrase,
} from '@/modules/passcode/data/parent-lock';
import { findProfile } from '@/modules/profile/data/profile.queries';
import { SAMPLE_PASSCODE, SAMPLE_RECOVERY_PHRASE } from '@dev/profiles';
import { enterPasscode } from '@test/utils/passcode';
import { NOW, pressButton, renderApp, restartApp, user } from '@test/utils/render-app';

const ENGLISH_LABELS = {
  start: 'I’m a grown-up. Let’s start',
  continue: 'Continue',
  phraseCopied: 'I wrote them down',
  wordField: /^Word \d+$/,
  finish: 'Finish setup',
};
const CHINESE_LABELS = {
  start: '我是家长，开始设置',
  continue: '继续',
  phraseCopied: '我已经抄好了',
  wordField: /^第 \d+ 个字$/,
  finish: '完成设置',
};

const renderSetup = (options) => renderApp({ profile: null, ...options });
const pressSystemBack = () => act(async () => router.back());
const findHomeTab = () => screen.findByRole('tab', { name: /^(Home|首页)$/ });

function readPhrase() {
  return screen.getAllByRole('listitem').map((item) => item.props['aria-label'].split(' ')[1]);
}

/** Goes from the nickname step to the phrase step, and returns the phrase. */
async function advanceFromNickname(labels = ENGLISH_LABELS) {
  await pressButton(labels.continue);
  await user.press(screen.getByRole('radio', { name: /8–10/ }));
  await pressButton(labels.continue);
  await enterPasscode();
  await enterPasscode();
  return readPhrase();
}

async function advanceToPhrase(labels = ENGLISH_LABELS) {
  await pressButton(labels.start);
  return advanceFromNickname(labels);
}

async function confirmWords(phrase, labels = ENGLISH_LABELS) {
  await pressButton(labels.phraseCopied);
  for (const field of screen.getAllByLabelText(labels.wordField)) {
    const [position] = field.props['aria-label'].match(/\d+/);
    await user.paste(field, phrase[position - 1]);
  }
  await pressButton(labels.continue);
}

async function completeSetup(labels = ENGLISH_LABELS) {
  const phrase = await advanceToPhrase(labels);
  await confirmWords(phrase, labels);
  await pressButton(labels.finish);
  await findHomeTab();
  return phrase;
}

it('shows the AI-accuracy notice first', async () => {
  await renderSetup();

  expect(screen.getByText(/Answers come from AI and can be wrong/)).toBeOnTheScreen();
});

it('stores the profile and opens Home while offline', async () => {
  const { database } = await renderSetup({ isConnected: false });
  await pressButton(ENGLISH_LABELS.start);
  await user.paste(screen.getByLabelText('Nickname (optional)'), '  Ana  María ');

  await confirmWords(await advanceFromNickname());
  await pressButton('Finish setup');

  expect(await screen.findByText('Hi, Ana María!')).toBeOnTheScreen();
  expect(await database.read(findProfile)).toMatchObject({ ageBracket: '8-10', language: null });
});

it('stores the chosen passcode and the displayed phrase', async () => {
  const { services } = await renderSetup();

  const phrase = await completeSetup();

  expect(await verifyPasscode(services.secureStore, SAMPLE_PASSCODE, NOW)).toBe(true);
  expect(await verifyRecoveryPhrase(services.secureStore, phrase.join(' '))).toBe(true);
});

it("uses and stores a language that differs from the device's", async () => {
  const { database } = await renderSetup();
  await user.press(screen.getByRole('radio', { name: '简体中文' }));

  const phrase = await completeSetup(CHINESE_LABELS);

  expect(phrase.join('')).toMatch(/^\p{Script=Han}{12}$/u);
  expect((await database.read(findProfile)).language).toBe('zh');
});

it('keeps a nickname over 20 characters and disables Continue', async () => {
  await renderSetup();
  await pressButton(ENGLISH_LABELS.start);

  await user.paste(screen.getByLabelText('Nickname (optional)'), 'a'.repeat(21));

  expect(screen.getByText('That’s 21 characters. Use 20 or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname (optional)')).toHaveDisplayValue('a'.repeat(21));
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('requires an age bracket', async () => {
  await renderSetup();
  await pressButton(ENGLISH_LABELS.start);

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('accepts confirmation words as people type them', async () => {
  await renderSetup();
  const phrase = await advanceToPhrase();

  await confirmWords(phrase.map((word, index) => ` ${index + 1}. ${word.toUpperCase()}, `));

  expect(screen.getByRole('button', { name: 'Finish setup' })).toBeOnTheScreen();
});

it('marks each wrong confirmation word', async () => {
  await renderSetup();
  const phrase = await advanceToPhrase();

  await confirmWords([...phrase.slice(0, 4), ...Array(8).fill('axolotl')]);

  expect(screen.getAllByText(/^That isn’t word \d+/)).toHaveLength(2);
});

it('keeps every input through the system back action', async () => {
  await renderSetup();
  await pressButton(ENGLISH_LABELS.start);
  await user.paste(screen.getByLabelText('Nickname (optional)'), 'Leo');
  const phrase = await advanceFromNickname();

  for (let stepCount = 0; stepCount < 4; stepCount++) {
    await pressSystemBack();
  }
  await pressButton(ENGLISH_LABELS.start);
  await pressButton('Continue');
  expect(screen.getByText('How old is Leo?')).toBeOnTheScreen();
  await pressButton('Continue');
  await pressButton('Keep the passcode I chose');

  expect(readPhrase()).toEqual(phrase);
});

it('requests the microphone permission when the parent chooses to', async () => {
  const { services } = await renderSetup();
  services.recognition.permission = 'undetermined';
  await confirmWords(await advanceToPhrase());

  await pressButton('Set up microphone');

  expect(await screen.findByText('The microphone is on')).toBeOnTheScreen();
});

it('states the free limits before it finishes', async () => {
  await renderSetup();

  await confirmWords(await advanceToPhrase());

  expect(screen.getByText(/^10 free messages a day for 7 days, then 5/)).toBeOnTheScreen();
});

it('completes without requesting the microphone permission', async () => {
  const { services } = await renderSetup();
  services.recognition.permission = 'undetermined';

  await completeSetup();

  expect(services.recognition.permission).toBe('undetermined');
});

it.each(['phrase', 'microphone', 'unknown'])('opens the welcome for /setup/%s', async (step) => {
  await renderSetup({ url: `/setup/${step}` });

  expect(await screen.findByRole('button', { name: ENGLISH_LABELS.start })).toBeOnTheScreen();
});

it('does not show the phrase again after setup', async () => {
  const app = await renderSetup();
  await completeSetup();

  await act(async () => router.push('/setup/phrase'));

  expect(app.getPathname()).toBe('/');
});

it('stores nothing when it is interrupted at the last step', async () => {
  const app = await renderSetup();
  await confirmWords(await advanceToPhrase());

  const { getPathname } = await restartApp(app);

  expect(getPathname()).toBe('/setup');
  expect(app.services.secureValues).toEqual({});
});

it('creates no profile when secure storage fails, and succeeds on a retry', async () => {
  const { database, services } = await renderSetup();
  jest.spyOn(services.secureStore, 'setItem').mockRejectedValueOnce(new Error('keystore'));
  await confirmWords(await advanceToPhrase());

  await pressButton('Finish setup');
  await screen.findByText(/Setup couldn’t be saved/);
  expect(await database.read(findProfile)).toBeNull();

  await pressButton('Finish setup');
  expect(await findHomeTab()).toBeOnTheScreen();
});

it('deletes the lock and the images that have no profile', async () => {
  const { services } = await renderSetup({
    async arrange({ services: { secureStore, images } }) {
      await createParentLock(secureStore, SAMPLE_PASSCODE, SAMPLE_RECOVERY_PHRASE);
      await images.save('cGhvdG8=');
    },
  });

  await waitFor(() => expect({ ...services.secureValues, ...services.imageFiles }).toEqual({}));
});
