import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { StatusBar } from 'expo-status-bar';

import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { readXp, recordQuestion, recordWord } from '@test/utils/progress';
import { renderAfterWrite } from '@test/utils/render-after-write';
import { NOW, pressButton, renderApp, setAppState, user } from '@test/utils/render-app';

const findButton = (name) => screen.findByRole('button', { name });
const CLAIM_WORD_TASK = 'Collect 10 XP: Add a new word';

function askOnDaysAgo(dayOffsets) {
  return async (transaction) => {
    for (const dayOffset of dayOffsets) {
      await recordQuestion(transaction, subDays(NOW, dayOffset));
    }
  };
}

async function resumeAt(time) {
  await setAppState('background');
  jest.setSystemTime(new Date(time));
  await setAppState('active');
}

describe('the header', () => {
  it.each([
    ['Mia', 'Hi, Mia!'],
    ['', 'Hi there!'],
  ])('greets the nickname "%s" with "%s"', async (nickname, expected) => {
    await renderApp({ profile: { nickname } });

    expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('shows the level and the XP towards the next one', async () => {
    await renderAfterWrite((transaction) => updateProfile(transaction, { xp: 424, level: 4 }));

    expect(await screen.findByText('Level 4 · Fact Finder')).toBeOnTheScreen();
    expect(screen.getByText('424 / 500 XP')).toBeOnTheScreen();
  });

  it.each([
    ['a free user', false, '10 left today'],
    ['a Premium user', true, 'Unlimited'],
  ])('shows the messages left to %s', async (_, isPremium, expected) => {
    await renderApp({ isPremium });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('keeps the streak until today ends', async () => {
    await renderAfterWrite(askOnDaysAgo([2, 1]));

    expect(await screen.findByLabelText('2-day streak')).toBeOnTheScreen();
  });

  it('shows a lapsed streak as 0', async () => {
    await renderAfterWrite(askOnDaysAgo([3, 2]));

    expect(await screen.findByLabelText('0-day streak')).toBeOnTheScreen();
  });

  it('makes the status bar light only while Home is focused', async () => {
    const countLightStatusBars = () =>
      screen.UNSAFE_getAllByType(StatusBar).filter(({ props }) => props.style === 'light').length;
    await renderApp();
    expect(countLightStatusBars()).toBe(1);

    await user.press(screen.getByRole('tab', { name: 'Badges' }));

    expect(countLightStatusBars()).toBe(0);
  });

  it('shows the offline banner', async () => {
    await renderApp({ isConnected: false });

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it.each([
    ['Ask Lolo anything', '/chat'],
    ['New chat', '/chat'],
    ['Tutors', '/tutors'],
    ['Adventures', '/adventures'],
    ['Words', '/words'],
    ['Badges', '/badges'],
    ['Recap', '/recap'],
    ['Ask 3 questions, 0 of 3', '/chat'],
    ['Add a new word', '/words'],
    ['Finish a word quiz', '/quiz'],
    ['Answer the daily question', '/qotd'],
  ])('"%s" opens %s', async (name, expected) => {
    const app = await renderApp();

    await pressButton(name);

    await waitFor(() => expect(app.getPathname()).toBe(expected));
  });

  it('starts listening from the microphone', async () => {
    await renderApp();

    await pressButton('Ask with your voice');

    expect(await screen.findByText(/is listening/)).toBeOnTheScreen();
  });

  it('opens the Passcode gate from the lock', async () => {
    await renderApp();

    await pressButton('Parent area');

    expect(await screen.findByRole('heading', { name: 'Grown-ups only' })).toBeOnTheScreen();
  });
});

describe('daily tasks', () => {
  it('counts answered questions towards "Ask 3 questions"', async () => {
    await renderAfterWrite(askOnDaysAgo([1, 0, 0]));

    expect(await findButton('Ask 3 questions, 2 of 3')).toBeOnTheScreen();
  });

  it('ticks "Ask 3 questions" at the third', async () => {
    await renderAfterWrite(askOnDaysAgo([0, 0, 0]));

    expect(await screen.findByRole('checkbox', { name: 'Ask 3 questions' })).toBeChecked();
  });

  it('pays 10 XP once for a double tap on Collect', async () => {
    const app = await renderAfterWrite((transaction) => recordWord(transaction, NOW));
    const button = await findButton(CLAIM_WORD_TASK);

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('13 / 50 XP')).toBeOnTheScreen();
    expect(await readXp(app.database)).toBe(13);
  });

  it("credits yesterday's unclaimed task on opening", async () => {
    await renderAfterWrite((transaction) => recordWord(transaction, subDays(NOW, 1)));

    expect(await screen.findByText('13 / 50 XP')).toBeOnTheScreen();
  });

  it('rolls over at midnight while open', async () => {
    const now = new Date('2027-03-10T23:59:00');
    await renderAfterWrite((transaction) => recordWord(transaction, now), { now });
    await findButton(CLAIM_WORD_TASK);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await findButton('Add a new word')).toBeOnTheScreen();
    expect(await screen.findByText('13 / 50 XP')).toBeOnTheScreen();
  });

  it('holds the daily question’s task from midnight until the new question', async () => {
    await renderApp({ now: new Date('2027-03-10T23:50:00') });
    await pressButton('Answer the daily question');
    await pressButton('Show the answer');
    await pressButton('Done');

    await resumeAt('2027-03-11T05:00:00');
    await screen.findByText('A new one arrives in the morning');
    expect(screen.queryByRole('button', { name: 'Answer the daily question' })).toBeNull();

    await resumeAt('2027-03-11T06:00:00');
    expect(await findButton('Answer the daily question')).toBeOnTheScreen();
  });

  it('rolls over on resuming the next day', async () => {
    await renderAfterWrite((transaction) => recordWord(transaction, NOW));
    await findButton(CLAIM_WORD_TASK);

    await resumeAt('2027-03-11T08:00:00');

    expect(await findButton('Add a new word')).toBeOnTheScreen();
  });
});
