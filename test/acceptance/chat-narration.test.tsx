import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';
import { AccessibilityInfo } from 'react-native';

import { getRedirectText } from '@/modules/safety/logic/redirect-text';
import { ANSWERS } from '@test/msw/handlers';
import {
  askQuestion,
  flushUpdates,
  getButton,
  renderChat,
  stubNextBlock,
  stubNextResponse,
  stubNextStatus,
  submitQuestion,
  submitWithDeferredReply,
} from '@test/utils/chat';
import { pressButton } from '@test/utils/render-app';

const PRE_READER = { profile: { ageBracket: '5-7' } };

function getUtterances({ services }) {
  return services.speech.speak.mock.calls.map(([{ text, language }]) => ({ text, language }));
}

it('reads a new answer aloud once, in its language, for ages 5–7', async () => {
  const app = await renderChat(PRE_READER);

  await askQuestion('¿Qué comen los pingüinos?');

  expect(getUtterances(app)).toEqual([{ text: ANSWERS.es.text, language: 'es' }]);
});

it('reads a redirect aloud', async () => {
  const app = await renderChat(PRE_READER);
  stubNextBlock('unsuitable');

  await askQuestion();

  expect(getUtterances(app)).toMatchObject([{ text: getRedirectText('unsuitable', 'en') }]);
});

it('reads "come back tomorrow" aloud', async () => {
  const app = await renderChat(PRE_READER);
  stubNextStatus(429);

  await askQuestion();

  expect(getUtterances(app)).toMatchObject([{ text: expect.stringMatching(/Come back tomorrow/) }]);
});

it('names the connection when a question fails offline', async () => {
  const app = await renderChat(PRE_READER);
  stubNextResponse(() => {
    app.services.network.setConnected(false);
    return HttpResponse.error();
  });

  await submitQuestion();
  await screen.findByText('Couldn’t send');

  expect(getUtterances(app)).toMatchObject([{ text: expect.stringMatching(/no internet/) }]);
});

it('does not read an earlier answer when a thread opens', async () => {
  const app = await renderChat({ ...PRE_READER, exchanges: [{}] });

  expect(getUtterances(app)).toEqual([]);
});

it('defers reading until the child is back on the chat screen', async () => {
  const app = await renderChat(PRE_READER);
  const releaseReply = await submitWithDeferredReply();
  await act(async () => router.push('/tutors'));
  await releaseReply();
  const utterancesWhileAway = getUtterances(app);

  await act(async () => router.back());
  await flushUpdates();

  expect(utterancesWhileAway).toEqual([]);
  expect(getUtterances(app)).toMatchObject([{ text: ANSWERS.en.text }]);
});

it('defers reading until "Need help?" is closed', async () => {
  const app = await renderChat(PRE_READER);
  const releaseReply = await submitWithDeferredReply();
  await pressButton('Need help?');
  await releaseReply();
  const utterancesWhileOpen = getUtterances(app);

  await pressButton('Done');
  await flushUpdates();

  expect(utterancesWhileOpen).toEqual([]);
  expect(getButton('Stop')).toBeOnTheScreen();
});

it('says aloud what to do after a failure', async () => {
  const app = await renderChat(PRE_READER);
  stubNextStatus(503);

  await askQuestion();

  expect(getUtterances(app)).toMatchObject([{ text: expect.stringMatching(/Tap the orange/) }]);
});

it('says aloud why the camera needs a grown-up', async () => {
  const app = await renderChat(PRE_READER);

  await pressButton('Take a photo');

  expect(getUtterances(app)).toMatchObject([{ text: expect.stringMatching(/need a grown-up/) }]);
});

it('announces a new answer to screen readers when automatic read-aloud is off', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const app = await renderChat();

  await askQuestion();

  expect(announce).toHaveBeenCalledWith(ANSWERS.en.text);
  expect(getUtterances(app)).toEqual([]);
});

it('reads a suggestion aloud without sending it', async () => {
  const app = await renderChat({ ...PRE_READER, exchanges: [{}] });

  await pressButton('Listen: What do penguins eat?');

  expect(getUtterances(app)).toEqual([{ text: 'What do penguins eat?', language: 'en' }]);
});
