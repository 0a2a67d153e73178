import { screen } from '@testing-library/react-native';

import { ANSWERS } from '@test/msw/handlers';
import { getRequests } from '@test/msw/server';
import {
  askQuestion,
  getButton,
  QUESTION,
  readQuestions,
  readThread,
  renderChat,
  stubNextStatus,
  submitQuestion,
  submitWithDeferredReply,
  waitForReply,
} from '@test/utils/chat';
import { failNextStatement } from '@test/utils/database-faults';
import { readXp } from '@test/utils/progress';
import { pressButton } from '@test/utils/render-app';

describe('a failed SQLite write', () => {
  it('keeps the typed text and makes no request', async () => {
    const app = await renderChat();
    failNextStatement(app, 'insert into "messages"');

    await submitQuestion();

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
    expect(getRequests('/ask')).toEqual([]);
  });

  it('lets the kept text be sent again, once', async () => {
    const app = await renderChat();
    failNextStatement(app, 'insert into "messages"');
    await submitQuestion();
    await screen.findByRole('alert');

    await pressButton('Send');
    await waitForReply();

    expect(await readQuestions(app)).toMatchObject([{ text: QUESTION, status: 'answered' }]);
  });

  it('rolls back the answer together with its XP and title', async () => {
    const app = await renderChat();
    const releaseReply = await submitWithDeferredReply();
    const previousXp = await readXp(app.database);
    failNextStatement(app, 'update "profiles"');

    await releaseReply();

    expect(screen.queryByText(ANSWERS.en.text)).not.toBeOnTheScreen();
    expect(await readXp(app.database)).toBe(previousXp);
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

  it('leaves the question failed when its retry cannot be saved', async () => {
    const app = await renderChat({ exchanges: [{ status: 'failed' }] });
    failNextStatement(app, 'update "messages"');

    await pressButton('Try again');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Please try again/);
    expect(await readQuestions(app)).toMatchObject([{ status: 'failed' }]);
    expect(getRequests('/ask')).toEqual([]);
  });
});
