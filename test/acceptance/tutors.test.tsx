import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { insertThread } from '@test/factories/messages';
import { API_URL, createAskResponse } from '@test/msw/handlers';
import { getRequestBodies, getRequests, server } from '@test/msw/server';
import { submitQuestion } from '@test/utils/chat';
import { pressButton, renderApp } from '@test/utils/render-app';

beforeEach(() => {
  let stepCount = 0;
  server.use(
    http.post(`${API_URL}/ask`, () => {
      stepCount += 1;
      const step = { text: `This is step ${stepCount}.`, contextToken: `token-${stepCount}` };
      return HttpResponse.json(createAskResponse(step));
    })
  );
});

async function startMathLesson() {
  await renderApp({ url: '/tutors' });
  await pressButton('Math');
  await pressButton('Help me multiply');
  await screen.findByText('This is step 1.');
}

async function sendAttempt(text) {
  await screen.findByLabelText('Your question');
  await submitQuestion(text);
}

it.each([
  ['Math', 'math'],
  ['Reading', 'reading'],
  ['Science', 'science'],
  ['History', 'history'],
])('sends a question to the %s tutor in its mode', async (subject, mode) => {
  await renderApp({ url: '/tutors' });
  await pressButton(subject);

  await sendAttempt('Where do I start?');

  await screen.findByText('This is step 1.');
  expect(await getRequestBodies('/ask')).toMatchObject([{ mode }]);
});

it('offers starters for the child’s age', async () => {
  await renderApp({ url: '/tutors', profile: { ageBracket: '5-7' } });

  await pressButton('Math');

  expect(await screen.findByRole('button', { name: 'Help me add' })).toBeOnTheScreen();
});

it('sends the newest context token with each attempt', async () => {
  await startMathLesson();

  await sendAttempt('11');
  await screen.findByText('This is step 2.');
  await sendAttempt('12');
  await screen.findByText('This is step 3.');

  const bodies = await getRequestBodies('/ask');
  expect(bodies.map(({ contextToken }) => contextToken)).toEqual([null, 'token-1', 'token-2']);
});

it('sends no earlier message with an attempt', async () => {
  await startMathLesson();

  await sendAttempt('12');

  await screen.findByText('This is step 2.');
  const [, attemptBody] = await getRequestBodies('/ask');
  expect(attemptBody.text).toBe('12');
  expect(JSON.stringify(attemptBody)).not.toMatch(/multiply|This is step/);
});

it('starts another subject without the context of the first', async () => {
  await startMathLesson();
  await pressButton('Back');
  await pressButton('Science');

  await sendAttempt('Where do I start?');

  await screen.findByText('This is step 2.');
  const [, scienceBody] = await getRequestBodies('/ask');
  expect(scienceBody).toMatchObject({ mode: 'science', contextToken: null });
});

it('opens the passcode gate at the thread limit', async () => {
  const arrange = ({ database }) =>
    database.transact((transaction) => Promise.all([1, 2, 3].map(() => insertThread(transaction))));
  await renderApp({ url: '/tutors', arrange });

  await pressButton('Math');

  expect(await screen.findByText('Grown-ups only')).toBeOnTheScreen();
  expect(getRequests('/ask')).toHaveLength(0);
});

it('says that it is offline', async () => {
  await renderApp({ url: '/tutors', isConnected: false });

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});
