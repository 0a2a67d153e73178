import { screen, waitFor } from '@testing-library/react-native';

import { badgeAwards } from '@/database/schema/progress';
import { BADGES } from '@/modules/progress/logic/badges';
import { addWord } from '@/modules/words/data/word.mutations';
import { insertExchange } from '@test/factories/messages';
import { pressRow, renderParentArea } from '@test/utils/parent-area';
import { NOW, setAppState } from '@test/utils/render-app';

const FEBRUARY = new Date('2027-02-10T15:00:00');

const getButton = (name) => screen.getByRole('button', { name });

function renderReport(seed = insertExchange) {
  return renderParentArea('/parent/report', { profile: { createdAt: FEBRUARY }, seed });
}

async function exportReport() {
  await screen.findByText('A month of curiosity');
  await pressRow('Export as image');
}

it('shows the questions, topics, words and badges of the current month', async () => {
  await renderReport(async (transaction) => {
    const word = { term: 'orbit', language: 'en', meaning: 'A path.', sourceMessageId: null };
    await insertExchange(transaction, { text: 'Is Mars cold?', topicTag: 'space' });
    await addWord(transaction, word, NOW);
    await transaction.insert(badgeAwards).values({ badgeId: BADGES[0].id, earnedAt: NOW });
  });

  expect(await screen.findByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  for (const text of ['Is Mars cold?', 'Space', 'orbit', 'Curious Cat']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows an earlier month', async () => {
  await renderReport((transaction) =>
    insertExchange(transaction, { text: 'Do cats dream?', createdAt: FEBRUARY })
  );

  await pressRow('Previous month');

  expect(await screen.findByText('Do cats dream?')).toBeOnTheScreen();
});

it('offers no month after the current one', async () => {
  await renderReport();
  await screen.findByText('A month of curiosity');

  expect(getButton('Next month')).toBeDisabled();
});

it('offers no month before setup', async () => {
  await renderReport();

  await pressRow('Previous month');

  await screen.findByText('A quiet month');
  expect(getButton('Previous month')).toBeDisabled();
});

it('has nothing to export in a month without activity', async () => {
  await renderReport(async () => {});

  expect(await screen.findByText('A quiet month')).toBeOnTheScreen();
  expect(getButton('Export as image')).toBeDisabled();
});

it('carries no nickname', async () => {
  await renderReport();
  await screen.findByText('A month of curiosity');

  expect(screen.queryByText(/Mia/)).not.toBeOnTheScreen();
});

it('exports through the share sheet without a second passcode', async () => {
  const { services } = await renderReport();

  await exportReport();

  await waitFor(() => expect(services.sharing.shareView).toHaveBeenCalledTimes(1));
});

it('locks the parent area when the share sheet opens another app', async () => {
  const { services } = await renderReport();
  services.sharing.shareView.mockReturnValue(new Promise(() => {}));
  await exportReport();

  await setAppState('background');

  expect(await screen.findByRole('heading', { name: 'Grown-ups only' })).toBeOnTheScreen();
});

it('says so when the export fails', async () => {
  const { services } = await renderReport();
  services.sharing.shareView.mockRejectedValue(new Error('out of memory'));

  await exportReport();

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be exported/);
});
