import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';

import { dailyUsage, messages } from '@/database/schema/chat';
import { clearContextTokens } from '@/modules/chat/data/thread.mutations';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { createSampleProfile } from '@dev/profiles';
import { ANSWERS } from '@test/msw/handlers';
import { getRequests } from '@test/msw/server';
import {
  askQuestion,
  CHAT_URL,
  flushUpdates,
  getButton,
  QUESTION,
  readQuestions,
  readThread,
  readXp,
  renderChat,
  stubNextResponse,
  stubNextStatus,
  submitQuestion,
  submitWithDeferredReply,
  waitForReply,
} from '@test/utils/chat';
import { failNextStatement } from '@test/utils/database-faults';
import { pressButton, restartApp } from '@test/utils/render-app';

describe('a failed request', () => {
  it.each([
    ['a network error', () => HttpResponse.error()],
    ['a 503', () => HttpResponse.json({ detail: 'stub' }, { status: 503 })],
    ['a truncated body', () => new HttpResponse('{"status": "answ')],
    ['a captive portal’s page', () => HttpResponse.html('<h1>Sign in</h1>')],
  ])('keeps the question and the quota after %s', async (_, createResponse) => {
    const app = await renderChat();
    stubNextResponse(createResponse);

    await askQuestion();

    expect(await readQuestions(app)).toMatchObject([{ text: QUESTION, status: 'failed' }]);
    expect(screen.getByText('Couldn’t send')).toBeOnTheScreen();
    expect(screen.getByText('10 left')).toBeOnTheScreen();
  });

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

  it('makes a new request on a retry after a body that was not a reply', async () => {
    await renderChat();
    stubNextResponse(() => HttpResponse.json({ portal: 'login' }));
    await askQuestion();

    await pressButton('Try again');

    expect(await screen.findByText(ANSWERS.en.text)).toBeOnTheScreen();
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

describe('a failed SQLite write', () => {
  it('keeps the typed text and makes no request', async () => {
    const app = await renderChat();
    failNextStatement(app, 'insert into "messages"');

    await submitQuestion();

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
    expect(getRequests('/ask')).toEqual([]);
  });

  it('rolls back the answer together with its XP and title', async () => {
    const app = await renderChat();
    const releaseReply = await submitWithDeferredReply();
    const previousXp = await readXp(app);
    failNextStatement(app, 'update "profiles"');

    await releaseReply();

    expect(screen.queryByText(ANSWERS.en.text)).not.toBeOnTheScreen();
    expect(await readXp(app)).toBe(previousXp);
    expect(await readThread(app)).toMatchObject({ title: '', contextToken: null });
  });

  it('saves the received answer on a retry, without spending a second message', async () => {
    const app = await renderChat();
    const releaseReply = await submitWithDeferredReply();
    failNextStatement(app, 'insert into "messages"');
    await releaseReply();

    await pressButton('Try again');

    expect(await screen.findByText(ANSWERS.en.text)).toBeOnTheScreen();
    expect(getRequests('/ask')).toHaveLength(1);
  });

  it('offers a retry even when the failure itself cannot be saved', async () => {
    const app = await renderChat();
    stubNextStatus(503);
    failNextStatement(app, 'update "messages"');

    await askQuestion();

    expect(getButton('Try again')).toBeEnabled();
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
