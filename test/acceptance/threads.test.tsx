import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { insertExchange, insertThread } from '@test/factories/messages';
import { getRequests } from '@test/msw/server';
import {
  askQuestion,
  flushUpdates,
  QUESTION,
  readQuestions,
  readThread,
  renderChat,
  submitQuestion,
} from '@test/utils/chat';
import { NOW, pressButton, renderApp, user } from '@test/utils/render-app';

/** "Topic 1" was used today, "Topic 2" yesterday, and so on. */
function insertThreads({ database }, threadCount, exchange = {}) {
  return database.transact(async (transaction) => {
    for (let number = threadCount; number >= 1; number--) {
      const updatedAt = subDays(NOW, number - 1);
      const id = `topic-${number}`;
      await insertThread(transaction, { id, title: `Topic ${number}`, updatedAt });
      await insertExchange(transaction, { threadId: id, createdAt: updatedAt, ...exchange });
    }
  });
}

async function renderThreads(threadCount, { exchange, ...options } = {}) {
  const arrange = (runtime) => insertThreads(runtime, threadCount, exchange);
  const app = await renderApp({ url: '/chats', arrange, ...options });
  await flushUpdates();
  return app;
}

const getTitles = () => screen.getAllByText(/^Topic \d+$/).map(({ props }) => props.children);

async function openThread(title) {
  await user.press(screen.getByText(title));
  await flushUpdates();
}

async function deleteThread(title) {
  await pressButton(`Delete chat: ${title}`);
  await pressButton('Delete');
  await flushUpdates();
}

describe('the list', () => {
  it('invites a first chat when it is empty', async () => {
    const app = await renderThreads(0);
    expect(screen.getByText('No chats yet')).toBeOnTheScreen();

    await pressButton('New chat');

    await waitFor(() => expect(app.getPathname()).toBe('/chat'));
  });

  it('shows each thread’s mode and day', async () => {
    await renderThreads(3);

    for (const day of ['Today', 'Yesterday', 'Mar 8']) {
      expect(screen.getByText(`Questions · ${day}`)).toBeOnTheScreen();
    }
  });

  it('previews the latest answer', async () => {
    await renderThreads(1, { exchange: { answer: { text: 'They huddle.' } } });

    expect(screen.getByText('They huddle.')).toBeOnTheScreen();
  });

  it('never previews a reported answer', async () => {
    await renderThreads(1, { exchange: { reportedAt: NOW, answer: { text: 'They huddle.' } } });

    expect(screen.queryByText('They huddle.')).not.toBeOnTheScreen();
  });

  it('shows that a question failed', async () => {
    await renderThreads(1, { exchange: { status: 'failed' } });

    expect(screen.getByText('Couldn’t send')).toBeOnTheScreen();
  });

  it('moves a thread to the top when it is used', async () => {
    await renderThreads(3);
    await openThread('Topic 3');

    await askQuestion();
    await pressButton('Back');

    expect(getTitles()).toEqual(['Topic 3', 'Topic 1', 'Topic 2']);
  });

  it.each([
    [false, '2 of 3 chats'],
    [true, '2 of 15 chats'],
  ])('shows the slots used when isPremium is %s', async (isPremium, expectedLabel) => {
    await renderThreads(2, { isPremium });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('asks first, and says that a grown-up can still see the questions', async () => {
    await renderThreads(1);

    await pressButton('Delete chat: Topic 1');

    expect(screen.getByText(/Your grown-up can still see what you asked/)).toBeOnTheScreen();
  });

  it('keeps the thread when the child declines', async () => {
    await renderThreads(1);

    await pressButton('Delete chat: Topic 1');
    await pressButton('Keep it');

    expect(getTitles()).toEqual(['Topic 1']);
  });

  it('frees the slot', async () => {
    await renderThreads(3);

    await deleteThread('Topic 2');

    expect(getTitles()).toEqual(['Topic 1', 'Topic 3']);
    expect(screen.getByText('2 of 3 chats')).toBeOnTheScreen();
  });

  it('keeps the questions for the parent', async () => {
    const app = await renderThreads(1);

    await deleteThread('Topic 1');

    expect(await readQuestions(app)).toHaveLength(1);
  });

  it('makes a link to the thread open the list', async () => {
    const app = await renderApp({
      url: '/chat?threadId=deleted',
      arrange: ({ database }) =>
        database.transact((transaction) =>
          insertThread(transaction, { id: 'deleted', deletedAt: NOW })
        ),
    });

    await waitFor(() => expect(app.getPathname()).toBe('/chats'));
  });
});

describe('the thread limit', () => {
  it('opens the passcode gate for a fourth thread on the free plan', async () => {
    await renderThreads(3);

    await pressButton('New chat');

    expect(await screen.findByText(/Your chat list is full/)).toBeOnTheScreen();
  });

  it('offers the helplines at the passcode gate', async () => {
    await renderThreads(3);
    await pressButton('New chat');
    await screen.findByText(/Your chat list is full/);

    await pressButton('Need help?');

    expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  it('allows a fourth thread with Premium', async () => {
    await renderThreads(3, { isPremium: true });

    await pressButton('New chat');

    expect(await screen.findByText('What do you wonder?')).toBeOnTheScreen();
  });

  it('holds in the transaction when a link skips the check', async () => {
    const app = await renderChat({ arrange: (runtime) => insertThreads(runtime, 3) });

    await submitQuestion();

    expect(await screen.findByText(/Your chat list is full/)).toBeOnTheScreen();
    expect(await readThread(app)).toBeUndefined();
    expect(getRequests('/ask')).toEqual([]);
  });

  it('opens one chat for a double tap on New chat', async () => {
    const app = await renderThreads(1);
    const button = screen.getByRole('button', { name: 'New chat' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByLabelText('Your question');
    await pressButton('Back');

    expect(app.getPathname()).toBe('/chats');
  });
});

it('continues the latest ask thread from Home, even at the limit', async () => {
  await renderThreads(3, { url: '/' });

  await pressButton('Ask Lolo anything');

  expect(await screen.findByRole('heading', { name: 'Topic 1' })).toBeOnTheScreen();
});

describe('after a downgrade', () => {
  it('keeps every thread and marks the extras as read-only', async () => {
    const { services } = await renderThreads(5, { isPremium: true });

    await act(async () => services.billing.setPremium(false));

    await waitFor(() => expect(screen.getAllByText(/^Read only/)).toHaveLength(2));
    expect(getTitles()).toHaveLength(5);
  });

  it('says how many threads to delete for a new one', async () => {
    await renderThreads(5);

    expect(screen.getByText(/To start a new one, delete 3\./)).toBeOnTheScreen();
  });

  it('opens an extra thread without a composer', async () => {
    await renderThreads(4);

    await openThread('Topic 4');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your question')).not.toBeOnTheScreen();
  });

  it('makes an extra thread writable once a slot is free', async () => {
    await renderThreads(4);
    await deleteThread('Topic 1');

    await openThread('Topic 4');

    expect(screen.getByLabelText('Your question')).toBeOnTheScreen();
  });
});
