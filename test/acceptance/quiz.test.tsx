import { act, screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { badgeAwards } from '@/database/schema/progress';
import { quizResults } from '@/database/schema/words';
import { MEANINGS, saveWords } from '@test/factories/words';
import { readXp } from '@test/utils/progress';
import { pressButton, renderApp } from '@test/utils/render-app';

const SAVED_TERMS = Object.keys(MEANINGS).slice(0, 4);

const getAskedTerm = () => SAVED_TERMS.find((term) => screen.queryByText(MEANINGS[term]));
const readResults = ({ database }) => database.read((reader) => reader.select().from(quizResults));

async function startQuiz(options = {}) {
  const arrange = ({ database }) => saveWords(database, 4);
  const app = await renderApp({ url: '/words', arrange, ...options });
  await pressButton('Start quiz');
  await screen.findByText('Which word means…');
  return app;
}

/** Answers the item on screen, and returns the term that it asked for. */
async function answerItem(isCorrect) {
  const askedTerm = getAskedTerm();
  await pressButton(isCorrect ? askedTerm : SAVED_TERMS.find((term) => term !== askedTerm));
  return askedTerm;
}

async function answerItems(outcomes) {
  const askedTerms = [];
  for (const isCorrect of outcomes) {
    askedTerms.push(await answerItem(isCorrect));
    await pressButton(/^(Next|See my score)$/);
  }
  return askedTerms;
}

it('acceptance check 7: scores 3/5 and pays 6 XP for 3 correct answers', async () => {
  const app = await startQuiz();
  const xp = await readXp(app.database);

  await answerItems([true, false, true, false, true]);

  expect(await screen.findByText('3/5')).toBeOnTheScreen();
  expect(screen.getByLabelText('You earned +6 XP')).toBeOnTheScreen();
  expect(await readXp(app.database)).toBe(xp + 6);
  expect(await readResults(app)).toMatchObject([{ score: 3 }]);
});

it('works offline', async () => {
  await startQuiz({ isConnected: false });

  await answerItems([true, true, true, true, true]);

  expect(await screen.findByText('A perfect score!')).toBeOnTheScreen();
});

it.each([
  [[true, true, true, true, true], 1],
  [[true, true, true, true, false], 0],
])('awards Bullseye only for a perfect score: %j', async (outcomes, expectedCount) => {
  const { database } = await startQuiz();

  await answerItems(outcomes);
  await screen.findByText('Score');

  const isBullseye = eq(badgeAwards.badgeId, 'bullseye');
  expect(await database.read((reader) => reader.$count(badgeAwards, isBullseye))).toBe(
    expectedCount
  );
});

it('praises a right answer at once', async () => {
  await startQuiz();

  await answerItem(true);

  expect(screen.getByText('You got it!')).toBeOnTheScreen();
});

it('names the right word after a wrong answer', async () => {
  await startQuiz();

  const askedTerm = await answerItem(false);

  expect(screen.getByText(`The word is “${askedTerm}”.`)).toBeOnTheScreen();
});

it('takes no second answer to an item', async () => {
  await startQuiz();

  const askedTerm = await answerItem(false);

  expect(screen.getByRole('button', { name: `${askedTerm}, the right word` })).toBeDisabled();
});

it('reads an option aloud without choosing it', async () => {
  const { services } = await startQuiz();

  await pressButton('Listen: orbit');

  expect(services.speech.speak.mock.lastCall[0]).toMatchObject({ text: 'orbit', language: 'en' });
  expect(screen.getByRole('button', { name: 'orbit' })).toBeEnabled();
});

it('reads each meaning aloud for ages 5 to 7', async () => {
  const { services } = await startQuiz({ profile: { ageBracket: '5-7' } });

  await answerItems([true]);

  const { speak, stop } = services.speech;
  expect(speak.mock.lastCall[0].text).toBe(MEANINGS[getAskedTerm()]);
  expect(speak.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    stop.mock.invocationCallOrder.at(-1)
  );
});

it('does not also announce the feedback that it reads aloud', async () => {
  await startQuiz({ profile: { ageBracket: '5-7' } });
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await answerItem(true);

  expect(announce).not.toHaveBeenCalled();
});

it('starts the next round with the missed word', async () => {
  await startQuiz();
  const askedTerms = await answerItems([true, true, false, true, true]);

  await pressButton('Play again');

  await screen.findByText('1 of 5');
  expect(getAskedTerm()).toBe(askedTerms[2]);
});

it('keeps the answers when saving fails', async () => {
  const app = await startQuiz();
  jest.spyOn(app.database, 'transact').mockRejectedValueOnce(new Error('database or disk is full'));
  await answerItems([true, true, true, true, false]);
  await screen.findByText('That didn’t work. Please try again.');

  await pressButton('See my score');

  expect(await screen.findByText('4/5')).toBeOnTheScreen();
});

it('explains that a linked quiz needs more words', async () => {
  await renderApp({ url: '/quiz', arrange: ({ database }) => saveWords(database, 3) });

  expect(await screen.findByText('A few more words first')).toBeOnTheScreen();
});

it('leads from the daily task to Words when it needs more words', async () => {
  const app = await renderApp();
  await pressButton('Finish a word quiz');

  await pressButton('Find more words');

  expect(app.getPathname()).toBe('/words');
});

describe('leaving', () => {
  it('needs no confirmation before the first answer', async () => {
    const app = await startQuiz();

    await pressButton('Close');

    expect(app.getPathname()).toBe('/words');
  });

  it('can be cancelled after a back gesture', async () => {
    await startQuiz();
    await answerItems([true]);
    act(() => router.back());

    await pressButton('Keep playing');

    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  it('saves nothing once confirmed', async () => {
    const app = await startQuiz();
    await answerItems([true]);
    await pressButton('Close');

    await pressButton('Leave');

    expect(app.getPathname()).toBe('/words');
    expect(await readResults(app)).toEqual([]);
  });

  it('needs no confirmation after the score', async () => {
    const app = await startQuiz();
    await answerItems([true, true, true, true, true]);

    await pressButton('Done');

    expect(app.getPathname()).toBe('/words');
  });
});
