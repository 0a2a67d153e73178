import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { readDashboard } from '@/modules/parent/data/dashboard.queries';
import { findWord } from '@/modules/words/data/word.queries';
import { MEANINGS, saveWords } from '@test/factories/words';
import { API_URL, QOTD } from '@test/msw/handlers';
import { getRequestBodies, getRequests, server } from '@test/msw/server';
import { renderChat } from '@test/utils/chat';
import { enterPasscode } from '@test/utils/passcode';
import { pressButton, renderApp, restartApp, user } from '@test/utils/render-app';

const REASON = 'I think it’s not true';

/** Presses the topmost report button: a meaning's sheet lies over a chat answer. */
async function openReportForm() {
  await user.press(screen.getAllByRole('button', { name: 'Report this answer' }).at(-1));
}

async function reportAnswer() {
  await openReportForm();
  await pressButton(REASON);
  await screen.findByText('Answer hidden');
}

async function showQotdAnswer(options) {
  const app = await renderApp({ url: '/qotd', ...options });
  await pressButton('Show the answer');
  await screen.findByText(QOTD.answer);
  return app;
}

async function showMeaning(options) {
  const app = await renderChat({ exchanges: [{}], ...options });
  await pressButton('blubber');
  await screen.findByText(MEANINGS.blubber);
  return app;
}

describe.each([
  ['qotd', showQotdAnswer, QOTD.answer, 'Question of the Day'],
  ['lookup', showMeaning, MEANINGS.blubber, 'Word look-up'],
])('a report in mode %s', (mode, showAnswer, answer, originLabel) => {
  it('hides the answer, even when the server is unreachable', async () => {
    server.use(http.post(`${API_URL}/reports`, () => HttpResponse.error()));
    await showAnswer();

    await reportAnswer();

    expect(screen.queryByText(answer)).not.toBeOnTheScreen();
  });

  it('sends the reason and no text', async () => {
    await showAnswer();

    await reportAnswer();

    await waitFor(() => expect(getRequests('/reports')).toHaveLength(1));
    expect(await getRequestBodies('/reports')).toEqual([
      {
        mode,
        reason: 'incorrect',
        language: 'en',
        ageBracket: '8-10',
        installId: expect.any(String),
      },
    ]);
  });

  it('appears with its answer under Reported in the parent’s history', async () => {
    const app = await showAnswer();
    await reportAnswer();

    await restartApp(app, '/parent/history');
    await enterPasscode();
    await user.press(await screen.findByRole('radio', { name: 'Reported' }));

    expect(await screen.findByText('Reported as wrong')).toBeOnTheScreen();
    expect(screen.getByText(originLabel)).toBeOnTheScreen();
    expect(screen.getByText(answer)).toBeOnTheScreen();
  });

  it('is counted on the parent’s dashboard', async () => {
    const { database } = await showAnswer();

    await reportAnswer();

    const { flagCounts } = await database.read((reader) => readDashboard(reader, '2027-03-10'));
    expect(flagCounts.reported).toBe(1);
  });

  it('keeps the answer when it is cancelled', async () => {
    await showAnswer();
    await openReportForm();

    await pressButton('Cancel');

    expect(await screen.findByText(answer)).toBeOnTheScreen();
  });
});

it('neither shows nor reads a reported Question of the Day after a restart', async () => {
  const app = await showQotdAnswer({ profile: { ageBracket: '5-7' } });
  await reportAnswer();
  app.services.speech.speak.mockClear();

  await restartApp(app, '/qotd');

  expect(await screen.findByText('Answer hidden')).toBeOnTheScreen();
  expect(app.services.speech.speak).not.toHaveBeenCalled();
});

it('deletes a saved word whose meaning is reported', async () => {
  const { database } = await showMeaning({ arrange: (app) => saveWords(app.database, 1) });

  await reportAnswer();

  expect(await database.read((reader) => findWord(reader, 'blubber', 'en'))).toBeNull();
});

it('shows a failed save in the form', async () => {
  const { database } = await showQotdAnswer();
  await openReportForm();
  jest.spyOn(database, 'transact').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton(REASON);

  expect(await screen.findByRole('alert')).toHaveTextContent(/That didn’t work/);
});
