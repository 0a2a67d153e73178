import { act, screen, waitFor } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';

import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { openShareCard } from '@/modules/sharing/data/open-share-card';
import { ShareCard } from '@/modules/sharing/ui/ShareCard';
import { bubbleThemes } from '@/theme/tokens';
import { insertExchange } from '@test/factories/messages';
import { ANSWERS } from '@test/msw/handlers';
import { enterPasscode } from '@test/utils/passcode';
import { pressButton, renderApp, user } from '@test/utils/render-app';

const ANSWER = {
  kind: 'answer',
  title: 'Why don’t penguins freeze?',
  body: `Penguins wear a snowsuit! They ${'huddle and '.repeat(20)}stay warm.`,
  language: 'en',
};

const getCardColor = () =>
  screen.UNSAFE_getByType(ShareCard).findByType(LinearGradient).props.colors[0];

async function renderShareCard({ content = ANSWER, ...profileChanges } = {}) {
  const app = await renderApp({
    arrange: ({ database }) =>
      database.transact((transaction) =>
        updateProfile(transaction, { nickname: 'Mia', ...profileChanges })
      ),
  });
  act(() => openShareCard(content));
  await screen.findByRole('heading', { name: 'Share what you learned' });
  return { ...app, shareView: app.services.sharing.shareView };
}

describe('the card', () => {
  it('opens from an answer in a chat', async () => {
    await renderApp({ arrange: ({ database }) => database.transact(insertExchange) });
    await pressButton('Ask Lolo anything');

    await pressButton('Share this answer');

    expect(await screen.findByText('Today I learned')).toBeOnTheScreen();
    expect(screen.getByText(ANSWERS.en.text)).toBeOnTheScreen();
  });

  it('has the question, an excerpt, the logo and the AI notice', async () => {
    await renderShareCard();

    for (const text of [ANSWER.title, 'Penguins wear a snowsuit!', 'Askolotl', 'Answered by AI']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('has no nickname', async () => {
    await renderShareCard();

    expect(screen.queryByText(/Mia/)).not.toBeOnTheScreen();
  });

  it('is in the language of its word', async () => {
    const content = { kind: 'word', title: '脂肪', body: '帮助保暖的油。', language: 'zh' };

    await renderShareCard({ content });

    expect(screen.getByText('我的新词语')).toBeOnTheScreen();
  });

  it('starts in the bubble colour', async () => {
    await renderShareCard({ themeId: 'violet' });

    expect(getCardColor()).toBe(bubbleThemes.violet.fill);
  });

  it('takes the chosen colour', async () => {
    await renderShareCard();

    await user.press(screen.getByRole('radio', { name: 'Violet' }));

    expect(getCardColor()).toBe(bubbleThemes.violet.fill);
  });
});

describe('the share sheet', () => {
  it('opens only after the passcode', async () => {
    const { shareView } = await renderShareCard();

    await pressButton('Share card');
    expect(shareView).not.toHaveBeenCalled();

    await enterPasscode();
    await waitFor(() => expect(shareView).toHaveBeenCalledTimes(1));
  });

  it('stays closed when the gate is dismissed', async () => {
    const { shareView } = await renderShareCard();
    await pressButton('Share card');

    await pressButton('Close');

    await screen.findByText('Today I learned');
    expect(shareView).not.toHaveBeenCalled();
  });

  it('needs the passcode again for the next share', async () => {
    const { shareView } = await renderShareCard();
    await pressButton('Share card');
    await enterPasscode();
    await waitFor(() => expect(shareView).toHaveBeenCalled());

    await pressButton('Share card');

    expect(await screen.findByText('Ask a grown-up before you share.')).toBeOnTheScreen();
  });

  it('opens at once when the parent allows it', async () => {
    const { shareView } = await renderShareCard({ shareWithoutPasscode: true });

    await pressButton('Share card');

    await waitFor(() => expect(shareView).toHaveBeenCalledTimes(1));
  });

  it('ignores a second tap while it is busy', async () => {
    const { shareView } = await renderShareCard({ shareWithoutPasscode: true });
    shareView.mockReturnValue(new Promise(() => {}));

    await pressButton('Share card');
    await pressButton('Share card');

    expect(screen.getByRole('button', { name: 'Share card' })).toBeBusy();
    expect(shareView).toHaveBeenCalledTimes(1);
  });

  it('shows a failure, which a retry clears', async () => {
    const { shareView } = await renderShareCard({ shareWithoutPasscode: true });
    shareView.mockRejectedValueOnce(new Error('out of memory'));

    await pressButton('Share card');
    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be shared/);

    await pressButton('Share card');
    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });
});

describe('a deep link', () => {
  it('cannot put its own text on a card', async () => {
    await renderApp({ url: '/share?kind=answer&title=Hello&body=Hello&language=en' });

    expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
  });

  it('leads to Home', async () => {
    const app = await renderApp({ url: '/share' });

    await pressButton('Let’s explore');

    expect(app.getPathname()).toBe('/');
  });
});
