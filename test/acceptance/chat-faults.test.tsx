import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';

import { dailyUsage, messages } from '@/database/schema/chat';
import { clearContextTokens } from '@/modules/chat/data/thread.mutations';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { createSampleProfile } from '@dev/profiles';
import { ANSWERS, createAskResponse } from '@test/msw/handlers';
import { getRequests } from '@test/msw/server';
import {
  askQuestion,
  CHAT_URL,
  flushUpdates,
  QUESTION,
  readQuestions,
  readThread,
  renderChat,
  stubNextReply,
  stubNextResponse,
  stubNextStatus,
  submitWithDeferredReply,
  waitForReply,
} from '@test/utils/chat';
import { pressButton, restartApp } from '@test/utils/render-app';

describe.each([
  ['a connection that closes before the response', () => HttpResponse.error()],
  ['a 503', () => HttpResponse.json({ detail: 'stub' }, { status: 503 })],
  ['a truncated body', () => new HttpResponse('{"status": "answ')],
  ['an empty body', () => new HttpResponse(null)],
  ['a captive portal’s page', () => HttpResponse.html('<h1>Sign in</h1>')],
  ['an answer with missing fields', () => HttpResponse.json({ status: 'answered' })],
  ['an answer with empty text', () => HttpResponse.json(createAskResponse({ text: '' }))],
  ['an unknown language', () => HttpResponse.json({ ...createAskResponse(), language: 'fr' })],
])('after %s', (_, createResponse) => {
  it('the question is kept as failed, and the quota is unchanged', async () => {
    const app = await renderChat();
    stubNextResponse(createResponse);

    await askQuestion();

    expect(await readQuestions(app)).toMatchObject([{ text: QUESTION, status: 'failed' }]);
    expect(screen.getByText('Couldn’t send')).toBeOnTheScreen();
    expect(screen.getByText('10 left')).toBeOnTheScreen();
  });

  it('a retry gets the answer', async () => {
    await renderChat();
    stubNextResponse(createResponse);
    await askQuestion();

    await pressButton('Try again');

    expect(await screen.findByText(ANSWERS.en.text)).toBeOnTheScreen();
  });
});

describe('a request without a response', () => {
  // Node's `AbortSignal.timeout` ignores fake timers. Expo's calls `setTimeout`, as this one does.
  beforeEach(() => {
    jest.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), timeoutMs);
      return controller.signal;
    });
  });
  afterEach(() => AbortSignal.timeout.mockRestore());

  it('outlasts the server’s 45-second deadline', async () => {
    await renderChat();
    await submitWithDeferredReply();

    await act(() => jest.advanceTimersByTimeAsync(46_000));

    expect(screen.getByText('Lolo is thinking…')).toBeOnTheScreen();
  });

  it('fails after 50 seconds, and offers a retry', async () => {
    const app = await renderChat();
    await submitWithDeferredReply();

    await act(() => jest.advanceTimersByTimeAsync(50_000));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(await readQuestions(app)).toMatchObject([{ text: QUESTION, status: 'failed' }]);
  });
});

describe('a value from a newer server', () => {
  it('files an answer with an unknown topicTag under "other"', async () => {
    const app = await renderChat();
    stubNextReply({ topicTag: 'cooking' });

    await askQuestion();

    expect(await readQuestions(app)).toMatchObject([{ status: 'answered', topicTag: 'other' }]);
  });

  it('redirects a question with an unknown blockReason', async () => {
    await renderChat();
    stubNextReply({ status: 'blocked', text: '', blockReason: 'spam' });

    await askQuestion();

    expect(screen.getByText('Question hidden')).toBeOnTheScreen();
  });
});

describe('a failed question', () => {
  it('is never retried automatically', async () => {
    const app = await renderChat();
    stubNextStatus(503);
    await askQuestion();

    await act(async () => app.services.network.setConnected(false));
    await act(async () => app.services.network.setConnected(true));
    await act(() => jest.advanceTimersByTimeAsync(120_000));

    expect(getRequests('/ask')).toHaveLength(1);
  });

  it('is answered on a retry, without a second copy', async () => {
    const app = await renderChat({ exchanges: [{ status: 'failed' }] });

    await pressButton('Try again');
    await waitForReply();

    expect(await readQuestions(app)).toMatchObject([{ status: 'answered' }]);
  });

  it('moves to the end of the thread on a retry', async () => {
    const app = await renderChat({
      exchanges: [{ text: 'First?', status: 'failed' }, { text: 'Second?' }],
    });

    await pressButton('Try again');
    await waitForReply();

    expect(await readQuestions(app)).toMatchObject([{ text: 'Second?' }, { text: 'First?' }]);
  });
});

describe('during a request', () => {
  it('saves the answer after the child has left the screen', async () => {
    const app = await renderChat();
    const releaseReply = await submitWithDeferredReply();
    await act(async () => router.replace('/chats'));

    await releaseReply();

    expect(await readQuestions(app)).toMatchObject([{ status: 'answered' }]);
  });

  it('marks the question as failed when the app is ended', async () => {
    const app = await renderChat();
    await submitWithDeferredReply();

    const restartedApp = await restartApp(app, CHAT_URL);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(await readQuestions(restartedApp)).toMatchObject([{ status: 'failed' }]);
  });

  it('writes no row and no file after Reset all', async () => {
    const { database, services } = await renderChat({ isPremium: true });
    const pictureUrl = 'data:image/jpeg;base64,cGljdHVyZQ==';
    const releaseReply = await submitWithDeferredReply(QUESTION, { pictureUrl });
    await act(() => database.erase());
    await act(() => createSampleProfile(database, services.secureStore));
    await flushUpdates();

    await releaseReply();

    expect(await database.read((reader) => reader.$count(messages))).toBe(0);
    expect(await database.read((reader) => reader.select().from(dailyUsage))).not.toContainEqual(
      expect.objectContaining({ messagesUsed: 1 })
    );
    expect(services.imageFiles).toEqual({});
  });

  it('does not restore a context token that an age change cleared', async () => {
    const app = await renderChat({ exchanges: [{}], thread: { contextToken: 'previous-token' } });
    const releaseReply = await submitWithDeferredReply();
    await act(() =>
      app.database.transact(async (transaction) => {
        await updateProfile(transaction, { ageBracket: '5-7' });
        await clearContextTokens(transaction);
      })
    );

    await releaseReply();

    expect((await readQuestions(app))[1]).toMatchObject({ status: 'answered' });
    expect(await readThread(app)).toMatchObject({ contextToken: null });
  });
});

it('keeps messages in order when the clock is set back', async () => {
  const app = await renderChat();
  await askQuestion('What is first?');

  jest.setSystemTime(new Date('2027-03-10T09:00:00'));
  await askQuestion('What is second?');

  expect(await readQuestions(app)).toMatchObject([
    { text: 'What is first?' },
    { text: 'What is second?' },
  ]);
});
