import { act, screen, waitFor } from '@testing-library/react-native';

import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { ANSWERS } from '@test/msw/handlers';
import { getRequestBodies, getRequests } from '@test/msw/server';
import {
  askQuestion,
  enterQuestion,
  flushUpdates,
  readQuestions,
  renderChat,
  stubNextBlock,
  stubNextReply,
  stubNextStatus,
  submitQuestion,
  submitWithDeferredReply,
  waitForReply,
} from '@test/utils/chat';
import { failNextStatement } from '@test/utils/database-faults';
import { enterPasscode } from '@test/utils/passcode';
import { pressButton, restartApp } from '@test/utils/render-app';

const queryPictures = () => screen.queryAllByLabelText('A picture for this answer');
const queryPhoto = () => screen.queryByLabelText('Your photo');

async function setPicturesEnabled({ database }, picturesEnabled) {
  await act(() =>
    database.transact((transaction) => updateProfile(transaction, { picturesEnabled }))
  );
  await flushUpdates();
}

async function renderChatWithPhoto() {
  const app = await renderChat({ isPremium: true });
  await pressButton('Take a photo');
  await screen.findByText('Photo added');
  return app;
}

describe('pictures', () => {
  it('are absent while off and shown once on (acceptance check 8)', async () => {
    const app = await renderChat({ isPremium: true });
    await setPicturesEnabled(app, false);
    await askQuestion();
    expect(queryPictures()).toHaveLength(0);

    await setPicturesEnabled(app, true);
    await askQuestion();

    expect(queryPictures()).toHaveLength(1);
  });

  it('have a credit', async () => {
    await renderChat({ isPremium: true });

    await askQuestion();

    expect(screen.getByText('Picture: Public domain')).toBeOnTheScreen();
  });

  it('are stored as files and cached only in memory', async () => {
    const { services } = await renderChat({ isPremium: true });

    await askQuestion();

    expect(Object.values(services.imageFiles)).toEqual(['cGljdHVyZQ==']);
    expect(queryPictures()[0]).toHaveProp('cachePolicy', 'memory');
  });

  it('are hidden when the parent turns them off', async () => {
    const app = await renderChat({ isPremium: true });
    await askQuestion();

    await setPicturesEnabled(app, false);

    expect(queryPictures()).toHaveLength(0);
  });

  it('are hidden when Premium is lost', async () => {
    const { services } = await renderChat({ isPremium: true });
    await askQuestion();

    await act(async () => services.billing.setPremium(false));

    await waitFor(() => expect(queryPictures()).toHaveLength(0));
  });

  it('are never loaded from an address', async () => {
    await renderChat({ isPremium: true });
    stubNextReply({ pictureUrl: 'https://example.invalid/penguin.jpg' });

    await askQuestion();

    expect(queryPictures()).toHaveLength(0);
  });

  it('cost no answer when the file cannot be written', async () => {
    const { services } = await renderChat({ isPremium: true });
    jest.spyOn(services.images, 'save').mockRejectedValue(new Error('disk is full'));

    await askQuestion();

    expect(screen.getByText(ANSWERS.en.text)).toBeOnTheScreen();
  });
});

describe('a photo question', () => {
  it('on the free plan asks for a grown-up, then opens Upgrade behind the gate', async () => {
    const app = await renderChat();

    await pressButton('Take a photo');
    await pressButton('Ask a grown-up');
    await screen.findByText('Grown-ups only');
    await enterPasscode();

    expect(app.getPathname()).toBe('/parent/upgrade');
  });

  it('can be sent without text', async () => {
    const { services } = await renderChatWithPhoto();

    await pressButton('Send');
    await waitForReply();

    expect(await getRequestBodies('/ask')).toMatchObject([
      { text: '', imageBase64: services.camera.photo, language: 'en', premium: true },
    ]);
  });

  it('shows a placeholder until the server accepts the photo', async () => {
    await renderChatWithPhoto();
    expect(queryPhoto()).not.toBeOnTheScreen();
    const releaseReply = await submitWithDeferredReply();
    expect(screen.getByText('Photo not checked yet')).toBeOnTheScreen();
    expect(queryPhoto()).not.toBeOnTheScreen();

    await releaseReply();

    expect(queryPhoto()).toBeOnTheScreen();
  });

  it.each(['photo', 'unsuitable', 'support'])('deletes the photo on a %s block', async (reason) => {
    const app = await renderChatWithPhoto();
    stubNextBlock(reason);

    await askQuestion();

    expect(app.services.imageFiles).toEqual({});
    expect(await readQuestions(app)).toMatchObject([{ imageUri: null, blockReason: reason }]);
  });

  it('neither stores nor sends the photo when a keyword blocks its text', async () => {
    const { services } = await renderChatWithPhoto();

    await askQuestion('My phone number is 415-555-0134');

    expect(services.imageFiles).toEqual({});
    expect(getRequests('/ask')).toEqual([]);
  });

  it('keeps the photo of a failed send for the retry', async () => {
    const { services } = await renderChatWithPhoto();
    stubNextStatus(503);
    await askQuestion();

    await pressButton('Try again');
    await waitForReply();

    expect((await getRequestBodies('/ask'))[1].imageBase64).toBe(services.camera.photo);
  });

  it('asks for a grown-up on a retry after Premium is lost', async () => {
    const { services } = await renderChatWithPhoto();
    stubNextStatus(503);
    await askQuestion();
    await act(async () => services.billing.setPremium(false));
    await flushUpdates();

    await pressButton('Try again');

    expect(await screen.findByText('Ask with a photo')).toBeOnTheScreen();
    expect(getRequests('/ask')).toHaveLength(1);
  });

  it('keeps the photo in the composer and leaves no file when the save fails', async () => {
    const app = await renderChatWithPhoto();
    failNextStatement(app, 'insert into "messages"');

    await submitQuestion();
    await screen.findByRole('alert');

    expect(screen.getByText('Photo added')).toBeOnTheScreen();
    expect(app.services.imageFiles).toEqual({});
  });

  it('sends no photo once it is removed', async () => {
    await renderChatWithPhoto();

    await pressButton('Remove photo');
    await askQuestion();

    expect((await getRequestBodies('/ask'))[0]).not.toHaveProperty('imageBase64');
  });

  it('says so when the camera fails', async () => {
    const { services } = await renderChat({ isPremium: true });
    jest.spyOn(services.camera, 'takePhoto').mockRejectedValue(new Error('camera is in use'));

    await pressButton('Take a photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The camera didn’t work/);
  });

  it('returns with its draft after Android ended the app behind the camera', async () => {
    const app = await renderChat({ isPremium: true });
    const { camera } = app.services;
    jest.spyOn(camera, 'takePhoto').mockReturnValue(new Promise(() => {}));
    enterQuestion('What flower is this?');
    await pressButton('Take a photo');
    await flushUpdates();
    camera.pendingPhoto = camera.photo;

    await restartApp(app);

    expect(await screen.findByText('Photo added')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('What flower is this?');
  });
});
