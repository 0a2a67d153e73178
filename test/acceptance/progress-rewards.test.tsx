import { act, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { AccessibilityInfo } from 'react-native';

import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { recordAdventure, recordQuestion, recordWord } from '@test/utils/progress';
import { renderAfterWrite } from '@test/utils/render-after-write';
import { NOW, pressButton, renderApp, restartApp, user } from '@test/utils/render-app';

const queryCelebration = () => screen.queryByRole('button', { name: 'Hooray!' });
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const askQuestion = (transaction) => recordQuestion(transaction, NOW);

describe('the XP indicator', () => {
  const queryIndicator = () => screen.queryByTestId('xp-gain', { includeHiddenElements: true });

  it('shows a gain, then goes away', async () => {
    const app = await renderApp();

    await act(() => app.database.transact((transaction) => recordWord(transaction, NOW)));

    await waitFor(() => expect(queryIndicator()).toHaveTextContent('+3 XP'));
    await advanceSeconds(2);
    expect(queryIndicator()).toBeNull();
  });

  it('queues its announcement, so that VoiceOver finishes the answer', async () => {
    const app = await renderApp();

    await act(() => app.database.transact((transaction) => recordWord(transaction, NOW)));

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('+3 XP', {
        queue: true,
      })
    );
  });

  it('does not show XP that was earned before opening', async () => {
    await renderAfterWrite(askQuestion);

    expect(queryIndicator()).toBeNull();
  });
});

describe('celebrations', () => {
  it('names a new badge', async () => {
    await renderAfterWrite(askQuestion);

    expect(await screen.findByRole('heading', { name: 'New badge!' })).toBeOnTheScreen();
    expect(screen.getByText('Curious Cat')).toBeOnTheScreen();
  });

  it('reads the reward aloud for ages 5 to 7', async () => {
    const { services } = await renderAfterWrite(askQuestion, { profile: { ageBracket: '5-7' } });

    await screen.findByText('Curious Cat');

    expect(services.speech.speak.mock.lastCall[0].text).toBe('New badge!\nCurious Cat');
  });

  it('merges a level and several badges into one dialog', async () => {
    await renderAfterWrite(async (transaction) => {
      for (let count = 0; count < 3; count++) {
        await recordAdventure(transaction, NOW);
      }
    });

    await screen.findByRole('heading', { name: 'Look what you earned!' });

    expect(screen.getAllByText(/^(Wonder Seeker|Lift-off|Dino Digger)$/)).toHaveLength(3);
  });

  it.each(['/chat', '/quiz', '/qotd', '/parent'])('does not open over %s', async (url) => {
    await renderAfterWrite(askQuestion, { url });

    await advanceSeconds(5);

    expect(queryCelebration()).not.toBeOnTheScreen();
  });

  it('opens once the child has left the answer', async () => {
    await renderApp();
    await pressButton(/Why do cats purr/);
    await pressButton('Show the answer');

    await pressButton('Done');

    expect(await screen.findByText('Bright Idea')).toBeOnTheScreen();
  });

  it('waits for an open sheet to close', async () => {
    const app = await renderApp({ url: '/badges' });
    await pressButton(/^Wise Owl/);
    await act(() => app.database.transact(askQuestion));
    await advanceSeconds(5);
    expect(queryCelebration()).not.toBeOnTheScreen();

    await pressButton('Done');

    await waitFor(() => expect(queryCelebration()).toBeOnTheScreen());
  });

  it('survives a restart', async () => {
    const app = await renderAfterWrite(askQuestion, { url: '/chat' });

    await restartApp(app);

    await waitFor(() => expect(queryCelebration()).toBeOnTheScreen());
  });

  it('does not return once dismissed', async () => {
    const app = await renderAfterWrite(askQuestion);
    await pressButton('Hooray!');

    await restartApp(app);
    await advanceSeconds(5);

    expect(queryCelebration()).not.toBeOnTheScreen();
  });

  it('closes even when the dismissal cannot be saved', async () => {
    const app = await renderAfterWrite(askQuestion);
    await waitFor(() => expect(queryCelebration()).toBeOnTheScreen());
    jest.spyOn(app.services.connection, 'execute').mockRejectedValue(new Error('disk full'));

    await pressButton('Hooray!');
    await advanceSeconds(2);

    expect(queryCelebration()).not.toBeOnTheScreen();
  });
});

describe('the Badges tab', () => {
  it('lists all 37 badges, offline too', async () => {
    await renderApp({ url: '/badges', isConnected: false });

    expect(await screen.findAllByLabelText(/, not earned yet, /)).toHaveLength(37);
  });

  it('counts the earned badges', async () => {
    await renderAfterWrite(askQuestion, { url: '/badges' });

    expect(await screen.findByText('1 of 37')).toBeOnTheScreen();
  });

  it('shows the goal and the progress of a locked badge', async () => {
    await renderAfterWrite(askQuestion, { url: '/badges' });
    await pressButton('Hooray!');

    await pressButton(/^Monthly Master/);

    expect(screen.getByText('Send a message 30 days in a row.')).toBeOnTheScreen();
    expect(screen.getByText('1 of 30')).toBeOnTheScreen();
  });

  it('shows when a badge was earned', async () => {
    await renderAfterWrite(askQuestion, { url: '/badges' });
    await pressButton('Hooray!');

    await pressButton('Curious Cat, earned');

    expect(screen.getByText('Earned on Mar 10, 2027')).toBeOnTheScreen();
  });

  it("marks the child's level on the ladder of 25", async () => {
    await renderAfterWrite((transaction) => updateProfile(transaction, { xp: 424, level: 4 }), {
      url: '/badges',
    });

    await user.press(await screen.findByRole('tab', { name: 'Levels' }));

    expect(screen.getAllByRole('listitem')).toHaveLength(25);
    expect(screen.getByLabelText('Level 4 · Fact Finder, 300 XP, You are here')).toBeOnTheScreen();
  });
});

describe('the weekly recap', () => {
  it('shows the totals of the last Monday-to-Sunday week', async () => {
    await renderAfterWrite(
      async (transaction) => {
        for (const dayOffset of [4, 3, 3, 0]) {
          await recordQuestion(transaction, subDays(NOW, dayOffset));
        }
      },
      { url: '/recap' }
    );

    expect(await screen.findByText('Mar 1 – Mar 7')).toBeOnTheScreen();
    for (const label of ['Questions: 3', 'New words: 0', 'XP earned: 25', 'Best streak: 2 days']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('shows this week so far during the first week', async () => {
    await renderAfterWrite(askQuestion, { url: '/recap' });

    expect(await screen.findByText('Your first recap arrives on Monday.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Questions: 1')).toBeOnTheScreen();
  });
});
