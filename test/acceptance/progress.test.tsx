import { act, screen, waitFor } from '@testing-library/react-native';
import { delay, http, HttpResponse } from 'msw';

import { qotds } from '@/database/schema/progress';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { clearQotdCache } from '@/modules/progress/data/qotd.mutations';
import { API_URL, QOTD } from '@test/msw/handlers';
import { getRequests, server } from '@test/msw/server';
import { readXp } from '@test/utils/progress';
import { pressButton, renderApp, restartApp, setAppState } from '@test/utils/render-app';

const QOTD_URL = `${API_URL}/qotd`;

const getRequestedValues = (name) =>
  getRequests('/qotd').map((request) => new URL(request.url).searchParams.get(name));

async function revealAnswer() {
  await pressButton('Show the answer');
  await screen.findByText(QOTD.answer);
}

async function renderAfterFailedDownload() {
  server.use(http.get(QOTD_URL, () => new HttpResponse(null, { status: 503 })));
  await renderApp({ url: '/qotd' });
  await screen.findByRole('button', { name: 'Try again' });
  server.use(http.get(QOTD_URL, () => HttpResponse.json(QOTD)));
}

it('acceptance check 12: answering the Question of the Day adds 15 XP and ticks its task', async () => {
  await renderApp();
  await pressButton(/Why do cats purr/);

  await revealAnswer();
  await pressButton('Done');

  expect(await screen.findByText('15 / 50 XP')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Answer the daily question' })).toBeChecked();
});

it('hides the answer until the child reveals it', async () => {
  await renderApp({ url: '/qotd' });

  await screen.findByRole('heading', { name: QOTD.question });

  expect(screen.queryByText(QOTD.answer)).not.toBeOnTheScreen();
});

describe('read-aloud', () => {
  const getSpokenTexts = ({ services }) =>
    services.speech.speak.mock.calls.map(([{ text }]) => text);

  it('reads the question, then the answer, when the switch is on', async () => {
    const app = await renderApp({ profile: { ageBracket: '5-7' } });
    await pressButton(/Why do cats purr/);
    await waitFor(() => expect(getSpokenTexts(app)).toEqual([QOTD.question]));

    await revealAnswer();

    await waitFor(() => expect(getSpokenTexts(app)).toEqual([QOTD.question, QOTD.answer]));
  });

  it('is not cut off by the navigation that opens the screen', async () => {
    await renderApp({ profile: { ageBracket: '5-7' } });

    await pressButton(/Why do cats purr/);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it.each([
    ['going back', () => pressButton('Back')],
    ['backgrounding', () => setAppState('background')],
  ])('stops on %s', async (_, leaveScreen) => {
    const { services } = await renderApp({ profile: { ageBracket: '5-7' } });
    await pressButton(/Why do cats purr/);
    await screen.findByRole('button', { name: 'Stop' });
    services.speech.stop.mockClear();

    await leaveScreen();

    expect(services.speech.stop).toHaveBeenCalled();
  });

  it('stays silent when the switch is off', async () => {
    const app = await renderApp({ url: '/qotd' });

    await revealAnswer();
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(getSpokenTexts(app)).toEqual([]);
  });
});

describe('the cache', () => {
  it('downloads once a day, across restarts', async () => {
    const app = await renderApp();
    await screen.findByText(QOTD.question);

    await restartApp(app, '/qotd');
    await revealAnswer();

    expect(getRequestedValues('date')).toEqual(['2027-03-10']);
  });

  it("keeps yesterday's question until 06:00", async () => {
    await renderApp({ now: new Date('2027-03-10T05:59:00') });
    await screen.findByText(QOTD.question);
    expect(getRequestedValues('date')).toEqual(['2027-03-09']);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await waitFor(() => expect(getRequestedValues('date')).toEqual(['2027-03-09', '2027-03-10']));
  });

  it('works offline once downloaded', async () => {
    const app = await renderApp();
    await screen.findByText(QOTD.question);
    await act(async () => app.services.network.setConnected(false));

    await restartApp(app, '/qotd');
    await revealAnswer();

    expect(await readXp(app.database)).toBe(15);
  });

  it.each([
    ['language', 'es', ['en', 'es']],
    ['ageBracket', '11-13', ['8-10', '11-13']],
  ])('downloads again after a change of %s, already answered', async (field, value, expected) => {
    const app = await renderApp({ url: '/qotd' });
    await revealAnswer();
    server.use(http.get(QOTD_URL, () => HttpResponse.json({ ...QOTD, answer: 'A new answer.' })));

    await act(() =>
      app.database.transact(async (transaction) => {
        await updateProfile(transaction, { [field]: value });
        if (field === 'ageBracket') {
          await clearQotdCache(transaction);
        }
      })
    );

    expect(await screen.findByText('A new answer.')).toBeOnTheScreen();
    expect(getRequestedValues(field)).toEqual(expected);
    expect(await readXp(app.database)).toBe(15);
  });

  it('saves nothing when Reset all happens during the download', async () => {
    server.use(http.get(QOTD_URL, () => delay(10_000).then(() => HttpResponse.json(QOTD))));
    const app = await renderApp();
    await waitFor(() => expect(getRequests('/qotd')).toHaveLength(1));

    await act(() => app.database.erase());
    await waitFor(() => expect(app.queryClient.isFetching()).toBe(0), { timeout: 20_000 });

    expect(await app.database.read((reader) => reader.$count(qotds))).toBe(0);
  });
});

describe('recovery', () => {
  it('loads by itself on reconnecting', async () => {
    const app = await renderApp({ isConnected: false });
    await screen.findByText('Waiting for a connection');

    await act(async () => app.services.network.setConnected(true));

    expect(await screen.findByText(QOTD.question)).toBeOnTheScreen();
  });

  it('loads on "Try again" after a server error', async () => {
    await renderAfterFailedDownload();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: QOTD.question })).toBeOnTheScreen();
  });

  it('loads by itself on resuming after a server error', async () => {
    await renderAfterFailedDownload();

    await setAppState('active');

    expect(await screen.findByRole('heading', { name: QOTD.question })).toBeOnTheScreen();
  });
});
