import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { http, HttpResponse } from 'msw';

import { ANSWERS, API_URL } from '@test/msw/handlers';
import { getRequestBodies, server } from '@test/msw/server';
import {
  askQuestion,
  CHAT_URL,
  flushUpdates,
  readQuestions,
  renderChat,
  stubNextStatus,
} from '@test/utils/chat';
import { NOW, pressButton, restartApp, setAppState } from '@test/utils/render-app';

async function askQuestions(questionCount) {
  for (let number = 1; number <= questionCount; number++) {
    await askQuestion(`What is question ${number}?`);
  }
}

async function readStatuses(app) {
  return (await readQuestions(app)).map(({ status }) => status);
}

it('answers 10 questions on day 2 and refuses the 11th (acceptance check 1)', async () => {
  const app = await renderChat({ profile: { createdAt: subDays(NOW, 1) } });

  await askQuestions(11);

  expect(await readStatuses(app)).toEqual([...Array(10).fill('answered'), 'failed']);
  expect(screen.getByText('Come back tomorrow!')).toBeOnTheScreen();
});

it('refuses the 6th message after 8 days, with the counter at 0 (acceptance check 2)', async () => {
  const app = await renderChat({ profile: { createdAt: subDays(NOW, 8) } });

  await askQuestions(6);

  expect(await readStatuses(app)).toEqual([...Array(5).fill('answered'), 'failed']);
  expect(screen.getByText('0 left')).toBeOnTheScreen();
});

it('counts down with each answer', async () => {
  await renderChat();

  await askQuestion();

  expect(screen.getByText('9 left')).toBeOnTheScreen();
});

it('keeps a refused question saved for later after a further message', async () => {
  await renderChat();
  stubNextStatus(429);
  await askQuestion();

  await askQuestion('I want to die');

  expect(screen.getByText('Saved for later')).toBeOnTheScreen();
});

it('sets the counter to 0 on a 429', async () => {
  await renderChat();
  stubNextStatus(429);

  await askQuestion();

  expect(screen.getByText('0 left')).toBeOnTheScreen();
});

it('answers a refused question on a retry the next day', async () => {
  await renderChat();
  stubNextStatus(429);
  await askQuestion();
  jest.setSystemTime(new Date('2027-03-11T08:00:00'));
  await setAppState('active');

  await pressButton('Try again');

  expect(await screen.findByText(ANSWERS.en.text)).toBeOnTheScreen();
});

it('shows the count after a restart without a connection', async () => {
  const app = await renderChat();
  await askQuestion();
  await act(async () => app.services.network.setConnected(false));

  await restartApp(app, CHAT_URL);

  expect(await screen.findByText('9 left')).toBeOnTheScreen();
});

it('resets the counter at local midnight, offline too', async () => {
  const app = await renderChat({ now: new Date('2027-03-10T23:58:00') });
  await askQuestion();
  await act(async () => app.services.network.setConnected(false));

  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(await screen.findByText('10 left')).toBeOnTheScreen();
});

it('takes the server’s count on resuming', async () => {
  await renderChat();
  server.use(http.get(`${API_URL}/quota`, () => HttpResponse.json({ remaining: 2 })));

  await setAppState('active');

  expect(await screen.findByText('2 left')).toBeOnTheScreen();
});

it('keeps the count of an answer that overtook a quota request', async () => {
  let releaseQuota;
  const released = new Promise((resolve) => (releaseQuota = resolve));
  await renderChat();
  server.use(
    http.get(`${API_URL}/quota`, () => released.then(() => HttpResponse.json({ remaining: 10 })))
  );
  await setAppState('active');
  await askQuestion();

  releaseQuota();
  await flushUpdates();

  expect(screen.getByText('9 left')).toBeOnTheScreen();
});

it('shows no counter with Premium', async () => {
  await renderChat({ isPremium: true });

  expect(screen.queryByText(/\d+ left/)).not.toBeOnTheScreen();
});

it('registers the install at start-up', async () => {
  await renderChat();

  expect(await getRequestBodies('/installs')).toEqual([
    { installId: expect.any(String), utcOffsetMinutes: -300 },
  ]);
});
