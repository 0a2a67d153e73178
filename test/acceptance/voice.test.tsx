import { screen, waitFor } from '@testing-library/react-native';

import { ANSWERS } from '@test/msw/handlers';
import { getRequestBodies, getRequests } from '@test/msw/server';
import { enterQuestion } from '@test/utils/chat';
import { enterPasscode } from '@test/utils/passcode';
import { pressButton, renderApp, setAppState, user } from '@test/utils/render-app';

/** Opens the listening sheet from Home. `recognition` holds the fake recognizer's properties. */
async function startListening({ recognition = {}, ...options } = {}) {
  const app = await renderApp(options);
  Object.assign(app.services.recognition, recognition);
  await pressButton('Ask with your voice');
  return app;
}

async function sendTranscript() {
  await screen.findByText('Lolo heard:');
  await pressButton('Send');
}

const getSpokenTexts = ({ services }) => services.speech.speak.mock.calls.map(([{ text }]) => text);

describe('listening', () => {
  it('shows the transcript while the child speaks', async () => {
    await startListening();

    expect(await screen.findByText('Why is')).toBeOnTheScreen();
  });

  it('sends the transcript as the question', async () => {
    await startListening();

    await sendTranscript();

    await screen.findByText(ANSWERS.en.text);
    expect(await getRequestBodies('/ask')).toMatchObject([{ text: 'Why is the sky blue?' }]);
  });

  it('sends the transcript without text that was typed earlier, and keeps that text', async () => {
    await renderApp();
    await pressButton('Ask Lolo anything');
    await screen.findByLabelText('Your question');
    enterQuestion('asdf');
    await pressButton('Back');
    await pressButton('Ask with your voice');

    await screen.findByText('Lolo heard:');
    await user.press(screen.getAllByRole('button', { name: 'Send' }).at(-1));

    await screen.findByText(ANSWERS.en.text);
    expect(await getRequestBodies('/ask')).toMatchObject([{ text: 'Why is the sky blue?' }]);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('asdf');
  });

  it('listens again in the language that the child picks', async () => {
    await startListening();

    await user.press(await screen.findByRole('radio', { name: '简体中文' }));

    expect(await screen.findByText('天空为什么是蓝色的？')).toBeOnTheScreen();
  });

  it('applies the keyword filter to a transcript', async () => {
    await startListening({ recognition: { words: { en: ['how do I make a bomb'] } } });

    await sendTranscript();

    expect(await screen.findByText('Question hidden')).toBeOnTheScreen();
    expect(getRequests('/ask')).toEqual([]);
  });

  it('disables Send for a transcript over 300 characters', async () => {
    await startListening({ recognition: { words: { en: ['why '.repeat(80)] } } });

    await screen.findByText('That’s a long one! Try a shorter question.');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('stops recording when the app goes to the background', async () => {
    const app = await renderApp();
    const listen = jest.spyOn(app.services.recognition, 'listen');
    await pressButton('Ask with your voice');
    await screen.findByText('Why is');

    await setAppState('background');

    expect(listen.mock.lastCall[0].signal.aborted).toBe(true);
  });

  it('says when it heard nothing', async () => {
    await startListening({ recognition: { words: { en: [] } } });

    expect(await screen.findByText('Lolo didn’t hear anything')).toBeOnTheScreen();
  });

  it('leaves typing when the device cannot recognise speech by itself', async () => {
    await startListening({ recognition: { availability: 'unsupported' } });
    await screen.findByText('Voice isn’t available here');

    await pressButton('Type instead');

    expect(screen.getByLabelText('Your question')).toBeEnabled();
  });

  it('downloads a missing language only after the passcode', async () => {
    const { services } = await startListening({ recognition: { availability: 'modelMissing' } });
    await pressButton('Ask a grown-up');
    expect(services.recognition.availability).toBe('modelMissing');

    await enterPasscode();

    await waitFor(() => expect(services.recognition.availability).toBe('available'));
  });
});

describe('microphone permission', () => {
  it('is requested only after the passcode', async () => {
    const { services } = await startListening({ recognition: { permission: 'undetermined' } });
    await pressButton('Ask a grown-up');
    expect(services.recognition.permission).toBe('undetermined');

    await enterPasscode();

    expect(await screen.findByText('Lolo is listening…')).toBeOnTheScreen();
  });

  it('links to the system settings, behind the passcode, once denied', async () => {
    const { services } = await startListening({ recognition: { permission: 'denied' } });
    await pressButton('Open settings');
    expect(services.linking.openSystemSettings).not.toHaveBeenCalled();

    await enterPasscode();

    await waitFor(() => expect(services.linking.openSystemSettings).toHaveBeenCalled());
  });
});

describe('read-aloud', () => {
  async function askAsPreReader() {
    const app = await startListening({ profile: { ageBracket: '5-7' } });
    await sendTranscript();
    await screen.findByRole('button', { name: 'Stop' });
    return app;
  }

  it('takes a child who cannot read from Home to a spoken answer', async () => {
    const app = await askAsPreReader();

    expect(getSpokenTexts(app)).toEqual([ANSWERS.en.text]);
  });

  it('speaks a follow-up suggestion', async () => {
    const app = await askAsPreReader();

    await pressButton('Listen: What do penguins eat?');

    expect(getSpokenTexts(app).at(-1)).toBe('What do penguins eat?');
  });

  it('is slower for ages 5 to 7', async () => {
    const { services } = await askAsPreReader();

    expect(services.speech.speak.mock.lastCall[0].rate).toBeLessThan(1);
  });

  it.each([
    ['leaving', () => pressButton('Back')],
    ['backgrounding', () => setAppState('background')],
    ['listening', () => pressButton('Speak your question')],
  ])('stops on %s', async (_, interrupt) => {
    const { services } = await askAsPreReader();
    services.speech.stop.mockClear();

    await interrupt();

    await waitFor(() => expect(services.speech.stop).toHaveBeenCalled());
  });

  it('says so when the device has no voice for the language', async () => {
    const { services } = await startListening({ profile: { ageBracket: '5-7' } });
    services.speech.speak.mockResolvedValue('noVoice');

    await sendTranscript();

    expect(await screen.findByText(/has no voice for that language/)).toBeOnTheScreen();
  });
});
