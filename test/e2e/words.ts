import { expect } from './fixtures';

// The meanings of the dev server's fixtures.
export const WORDS = [
  { term: 'blubber', meaning: 'A thick layer of fat that keeps a sea animal warm.' },
  { term: 'huddle', meaning: 'To crowd close together, often to stay warm.' },
  { term: 'gravity', meaning: 'The pull that brings things toward each other.' },
  { term: 'habitat', meaning: 'The place where a plant or animal naturally lives.' },
];

/** Types `term` into the open look-up sheet and submits it. */
export async function lookUpTerm(app, t, term) {
  await app.getByRole('textbox', t('words.lookup.fieldLabel')).fill(term);
  await app.pressButton(t('words.lookup.submit'));
}

export async function addShownWord(app, t) {
  await app.pressButton(t('words.add'));
  await expect(app.getByText(t('words.added'))).toBeVisible();
}

export async function closeSheet(app, t) {
  // The sheet covers the centre of its backdrop.
  await app
    .getButton(t('common.close'))
    .last()
    .click({ position: { x: 10, y: 10 } });
}

/** Answers the quiz item on screen. `words` holds the 4 saved words as `{ term, meaning }`. */
export async function answerQuizItem(app, t, words, isCorrect) {
  await expect(app.getByText(t('words.quiz.prompt'))).toBeVisible();
  const areAsked = await Promise.all(
    words.map(({ meaning }) => app.getByText(meaning).isVisible())
  );
  await app.pressButton(words[areAsked.indexOf(isCorrect)].term);
}
