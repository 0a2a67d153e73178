import { expect } from './fixtures';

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
