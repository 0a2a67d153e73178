import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { asc, eq } from 'drizzle-orm';
import { http, HttpResponse } from 'msw';

import { messages, threads } from '@/database/schema/chat';

import { pressButton, renderApp } from './render-app';
import { insertExchange, insertThread } from '../factories/messages';
import { API_URL, createAskResponse } from '../msw/handlers';
import { getRequests, server } from '../msw/server';

export const THREAD_ID = 'thread-1';
export const CHAT_URL = `/chat?threadId=${THREAD_ID}`;
export const QUESTION = 'Why don’t penguins freeze?';

/**
 * Opens the thread `THREAD_ID`. With `exchanges` (overrides for `insertExchange`, oldest first) the
 * thread exists, with the column values of `thread`. The other options are those of `renderApp`.
 */
export async function renderChat({ mode = 'ask', thread, exchanges, arrange, ...options } = {}) {
  async function insertRows(transaction) {
    await insertThread(transaction, { id: THREAD_ID, mode, ...thread });
    for (const [index, exchange] of exchanges.entries()) {
      const createdAt = new Date(Date.now() - (exchanges.length - index) * 1000);
      await insertExchange(transaction, { threadId: THREAD_ID, createdAt, ...exchange });
    }
  }

  const app = await renderApp({
    url: `${CHAT_URL}&mode=${mode}`,
    async arrange(runtime) {
      if (exchanges) {
        await runtime.database.transact(insertRows);
      }
      await arrange?.(runtime);
    },
    ...options,
  });
  await screen.findByLabelText('Your question');
  await flushUpdates();
  return app;
}

/** Lets pending queries and renders finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

export const getButton = (name) => screen.getByRole('button', { name });

export function enterQuestion(text) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
}

export async function submitQuestion(text = QUESTION) {
  enterQuestion(text);
  await pressButton('Send');
}

/** Waits until the composer is empty and the thread has no request in flight. */
export async function waitForReply() {
  await waitFor(() => expect(getButton('Speak your question')).toBeEnabled());
  await flushUpdates();
}

export async function askQuestion(text = QUESTION) {
  await submitQuestion(text);
  await waitForReply();
}

export async function reportAnswer() {
  await pressButton('Report this answer');
  await pressButton('It upset or scared me');
  await flushUpdates();
}

/** Replaces the next `/ask` response; later requests reach the default handler. */
export function stubNextResponse(createResponse) {
  server.use(http.post(`${API_URL}/ask`, createResponse, { once: true }));
}

export function stubNextReply(overrides) {
  stubNextResponse(() => HttpResponse.json(createAskResponse(overrides)));
}

export function stubNextBlock(blockReason, overrides = {}) {
  const emptyFields = { text: '', suggestions: [], wordMeanings: [], contextToken: null };
  stubNextReply({ status: 'blocked', blockReason, remaining: 10, ...emptyFields, ...overrides });
}

export function stubNextStatus(status) {
  stubNextResponse(() => HttpResponse.json({ detail: 'stub' }, { status }));
}

/** Submits `text` and holds its response. Returns the function that releases the response. */
export async function submitWithDeferredReply(text = QUESTION, overrides = {}) {
  const requestCount = getRequests('/ask').length;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  stubNextResponse(async () => {
    await released;
    return HttpResponse.json(createAskResponse(overrides));
  });
  await submitQuestion(text);
  await waitFor(() => expect(getRequests('/ask')).toHaveLength(requestCount + 1));
  await flushUpdates();
  return async () => {
    release();
    await flushUpdates();
  };
}

export function readQuestions({ database }) {
  return database.read((reader) =>
    reader
      .select()
      .from(messages)
      .where(eq(messages.role, 'child'))
      .orderBy(asc(messages.createdAt))
  );
}

export function readThread({ database }) {
  return database.read((reader) =>
    reader.select().from(threads).where(eq(threads.id, THREAD_ID)).get()
  );
}
