import definitions from '../../server/dev/fixtures/definitions.json';
import penguins from '../../server/dev/fixtures/topics/penguins.json';
import { askQuestion, openNewChat } from '../e2e/chat';
import { expect, test } from '../e2e/fixtures';
import { addShownWord, answerQuizItem, closeSheet, lookUpTerm } from '../e2e/words';

test.beforeEach(async ({ app }) => {
  await app.open('New profile 8-10');
});

test('the words of an answer', async ({ app, language, t }) => {
  await openNewChat(app, t);
  await askQuestion(app, t, penguins.question[language]);
  await app.pressButton(penguins.wordMeanings[language][0].term);
  await app.captureScreenshot('words-meaning');
  await addShownWord(app, t);
  await app.captureScreenshot('words-meaning-added');

  await app.pressButton(t('words.lookup.another'));
  if (language === 'zh') {
    await app.getByRole('checkbox', '企').click();
    await app.getByRole('checkbox', '鹅').click();
  }
  await app.captureScreenshot('words-picker');
  await closeSheet(app, t);

  await app.pressButton(penguins.wordMeanings[language][0].term);
  await expect(app.getByText(t('words.added'))).toBeVisible();
  await app.pressButton(t('reports.open'));
  await app.captureScreenshot('words-meaning-report');
  await app.pressButton(t('reports.reasons.incorrect'));
  await expect(app.getByText(t('reports.hidden.title'))).toBeVisible();
  await app.captureScreenshot('words-meaning-reported');
});

test('look-up states', async ({ app, context, language, page, t }) => {
  const { term } = definitions[language][0];
  await app.openTab('words');
  await expect(app.getButton(t('words.quiz.start'))).toBeVisible();
  await app.captureScreenshot('words-empty');
  await app.pressButton(t('words.lookup.title'));
  await app.captureScreenshot('words-lookup');
  await app.getByRole('textbox', t('words.lookup.fieldLabel')).fill(term.repeat(21));
  await app.captureScreenshot('words-lookup-too-long');

  const pendingRoute = new Promise((resolve) => page.route('**/define', resolve));
  await lookUpTerm(app, t, term);
  await app.captureScreenshot('words-lookup-loading');
  await (await pendingRoute).abort();
  await app.captureScreenshot('words-lookup-failed');
  await context.setOffline(true);
  await app.pressButton(t('common.retry'));
  await app.captureScreenshot('words-lookup-offline');

  const blockedTerms = {
    unsuitable: { en: 'porn', es: 'porno', zh: '色情' },
    support: { en: 'I want to die', es: 'me quiero morir', zh: '我想自杀' },
  };
  for (const [reason, terms] of Object.entries(blockedTerms)) {
    await app.pressButton(t('words.lookup.another'));
    await lookUpTerm(app, t, terms[language]);
    await expect(app.getButton(t('common.speech.listen'))).toBeVisible();
    await app.captureScreenshot(`words-lookup-${reason}`);
  }
});

test('the word list and the quiz', async ({ app, language, t }) => {
  const words = definitions[language].slice(0, 4);
  await app.openTab('words');
  for (const [index, { term }] of words.entries()) {
    await app.pressButton(t('words.lookup.title'));
    await lookUpTerm(app, t, term);
    await addShownWord(app, t);
    await closeSheet(app, t);
    if (index === 0) {
      await app.pressButton(t('progress.celebration.dismiss'));
      await app.captureScreenshot('words-list-locked');
    }
  }
  await expect(app.getButton(t('words.quiz.start'))).toBeEnabled();
  await app.captureScreenshot('words-list');
  await app.pressButton(t('words.list.delete', { term: words[3].term }));
  await app.captureScreenshot('words-delete');
  await app.pressButton(t('words.list.keep'));

  await app.pressButton(t('words.quiz.start'));
  await expect(app.getByText(t('words.quiz.prompt'))).toBeVisible();
  await app.captureScreenshot('quiz-item');
  await answerQuizItem(app, t, words, true);
  await app.captureScreenshot('quiz-correct');
  await app.pressButton(t('words.quiz.next'));
  await answerQuizItem(app, t, words, false);
  await app.captureScreenshot('quiz-incorrect');
  await app.pressButton(t('common.close'));
  await app.captureScreenshot('quiz-leave');
  await app.pressButton(t('words.quiz.leave.stay'));
  for (const isCorrect of [true, true, true]) {
    await app.pressButton(t('words.quiz.next'));
    await answerQuizItem(app, t, words, isCorrect);
  }
  await app.pressButton(t('words.quiz.finish'));
  await expect(app.getButton(t('words.quiz.result.playAgain'))).toBeVisible();
  await app.captureScreenshot('quiz-result');
});

test('a linked quiz without words', async ({ app, page, t }) => {
  await page.goto('/quiz');
  await expect(app.getByText(t('words.quiz.unavailable.title'))).toBeVisible();
  await app.captureScreenshot('quiz-unavailable');
});
