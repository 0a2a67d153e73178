import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { http, HttpResponse } from 'msw';

import { readIsPremium } from '@/modules/premium/data/entitlement.queries';
import { openShareCard } from '@/modules/sharing/data/open-share-card';
import { addWord } from '@/modules/words/data/word.mutations';
import { createSampleProfile } from '@dev/profiles';
import { insertSampleHistory } from '@dev/sample-history';
import { insertExchange } from '@test/factories/messages';
import { API_URL, createAskResponse } from '@test/msw/handlers';
import { getRequests, server } from '@test/msw/server';
import { failNextStatement } from '@test/utils/database-faults';
import { pressRow, renderParentArea } from '@test/utils/parent-area';
import { enterPasscode } from '@test/utils/passcode';
import { NOW, renderApp, setAppState, user } from '@test/utils/render-app';

const SETUP_BUTTON_NAME = 'I’m a grown-up. Let’s start';

const getEraseButton = () => screen.getByRole('button', { name: 'Erase everything' });
const findSetup = () => screen.findByRole('button', { name: SETUP_BUTTON_NAME });

async function typeConfirmation(text) {
  await pressRow('Reset all');
  await user.type(screen.getByLabelText('Type RESET to confirm'), text);
}

async function resetAll() {
  await typeConfirmation('RESET');
  await user.press(getEraseButton());
  await findSetup();
}

async function createNextProfile({ database, services }) {
  await act(() => createSampleProfile(database, services.secureStore, { nickname: 'Leo' }));
  await screen.findByText('Hi, Leo!');
}

async function findNonEmptyTables({ services: { connection } }) {
  const tables = await connection.query("SELECT name FROM sqlite_master WHERE type = 'table'", []);
  const firstRows = await Promise.all(
    tables.map(([name]) => connection.query(`SELECT '${name}' FROM "${name}" LIMIT 1`, []))
  );
  return firstRows.flat(2);
}

describe('Reset all', () => {
  it('opens first-run setup, after which the Words list is empty (acceptance check 11)', async () => {
    const word = { term: 'blubber', language: 'en', meaning: 'Fat.', sourceMessageId: null };
    const app = await renderParentArea('/parent', {
      seed: (transaction) => addWord(transaction, word, NOW),
    });

    await resetAll();
    expect(app.getPathname()).toBe('/setup');

    await createNextProfile(app);
    await user.press(screen.getByRole('tab', { name: 'Words' }));
    expect(await screen.findByText('Collect your first word')).toBeOnTheScreen();
  });

  it('stays disabled until the word is typed', async () => {
    await renderParentArea('/parent');

    await typeConfirmation('RESE');

    expect(getEraseButton()).toBeDisabled();
  });

  it('accepts the word as a keyboard completes it', async () => {
    await renderParentArea('/parent');

    await typeConfirmation('Reset ');

    expect(getEraseButton()).toBeEnabled();
  });

  it('keeps everything when cancelled', async () => {
    const app = await renderParentArea('/parent', { seed: insertExchange });
    await typeConfirmation('RESET');

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await findNonEmptyTables(app)).toEqual(expect.arrayContaining(['profiles', 'messages']));
  });

  it('empties every table', async () => {
    const app = await renderParentArea('/parent', {
      seed: (transaction) => insertSampleHistory(transaction, 'en', NOW),
    });

    await resetAll();

    expect(await findNonEmptyTables(app)).toEqual([]);
  });

  it('leaves no text in the database file', async () => {
    const app = await renderParentArea('/parent', { seed: insertExchange });

    await resetAll();

    expect(app.services.connection.exportFile().toString()).not.toMatch(/penguin|blubber|Mia/i);
  });

  it('empties secure storage and deletes every image', async () => {
    const { services } = await renderParentArea('/parent');
    await services.images.save('photo');

    await resetAll();

    expect({ ...services.secureValues, ...services.imageFiles }).toEqual({});
  });

  it('leaves no text in the query cache', async () => {
    const { queryClient } = await renderParentArea('/parent');
    queryClient.setQueryData(['meaning', 'blubber'], 'Fat.');

    await resetAll();

    const cachedValues = queryClient.getQueriesData({});
    expect(JSON.stringify(cachedValues)).not.toMatch(/blubber|Mia/);
  });

  it('forgets the last share card', async () => {
    const app = await renderApp();
    act(() => openShareCard({ kind: 'word', title: 'blubber', body: 'Fat.', language: 'en' }));
    act(() => router.push('/parent'));
    await enterPasscode();
    await resetAll();
    await createNextProfile(app);

    act(() => router.push('/share'));

    expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
  });

  it('does not remount setup when the parent then chooses a language', async () => {
    const { services } = await renderParentArea('/parent');
    // As on a device, the files are deleted after setup has opened.
    const deleteAll = jest
      .spyOn(services.images, 'deleteAll')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000)));
    await resetAll();
    await act(() => jest.advanceTimersByTimeAsync(5000));
    // Setup deletes the orphaned images each time that it mounts.
    deleteAll.mockClear();

    await user.press(screen.getByRole('radio', { name: 'Español' }));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(deleteAll).not.toHaveBeenCalled();
  });

  it('keeps the subscription', async () => {
    const app = await renderParentArea('/parent', { isPremium: true });
    await resetAll();

    await createNextProfile(app);

    await waitFor(async () =>
      expect(await app.database.read((reader) => readIsPremium(reader, NOW))).toBe(true)
    );
  });

  it('lets an answer that was in flight write nothing', async () => {
    let sendAnswer;
    const answerSent = new Promise((resolve) => (sendAnswer = resolve));
    const picture = { pictureUrl: 'data:image/jpeg;base64,cGljdHVyZQ==' };
    server.use(
      http.post(`${API_URL}/ask`, async () => {
        await answerSent;
        return HttpResponse.json(createAskResponse(picture));
      })
    );
    const app = await renderApp({ isPremium: true });
    await user.press(await screen.findByRole('button', { name: 'Ask Lolo anything' }));
    await user.type(await screen.findByLabelText('Your question'), 'Why is ice cold?');
    await user.press(screen.getByRole('button', { name: 'Send' }));
    await waitFor(() => expect(getRequests('/ask')).toHaveLength(1));
    act(() => router.push('/parent'));
    await enterPasscode();
    await resetAll();
    const transact = jest.spyOn(app.database, 'transact');

    sendAnswer();
    await waitFor(() => expect(transact).toHaveBeenCalled());

    expect(await findNonEmptyTables(app)).toEqual([]);
    expect(app.services.imageFiles).toEqual({});
  });

  it('finishes when the app moves to the background meanwhile', async () => {
    const app = await renderParentArea('/parent');
    const { erase } = app.database;
    let startErase;
    const eraseStarted = new Promise((resolve) => (startErase = resolve));
    app.database.erase = () => eraseStarted.then(erase);
    await typeConfirmation('RESET');
    await user.press(getEraseButton());

    await setAppState('background');
    startErase();

    expect(await findSetup()).toBeOnTheScreen();
  });

  it('says so, and keeps the passcode, when the database cannot be erased', async () => {
    const app = await renderParentArea('/parent');
    await typeConfirmation('RESET');
    failNextStatement(app, 'sqlite_master');

    await user.press(getEraseButton());

    expect(await screen.findByText('The reset didn’t finish. Please try again.')).toBeOnTheScreen();
    expect(app.services.secureValues).not.toEqual({});
  });

  it('says so when the images cannot be deleted', async () => {
    const { services } = await renderParentArea('/parent');
    jest.spyOn(services.images, 'deleteAll').mockRejectedValue(new Error('file is busy'));

    await resetAll();

    expect(await screen.findByText(/some files couldn’t be removed/)).toBeOnTheScreen();
  });
});
