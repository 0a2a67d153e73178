import { dismissCelebrations } from './celebrations';
import { expect, test } from './fixtures';
import { addShownWord, answerQuizItem, closeSheet, lookUpTerm, WORDS } from './words';

/** Taps one point twice, on a paused clock, with the second tap once `revealed` is on screen. */
async function doubleTap(page, button, revealed) {
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(revealed).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);

  await page.clock.resume();
  await page.waitForTimeout(1000);
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.open('New profile 8-10');
});

test('a double tap on Adventures starts no adventure', async ({ app, page }) => {
  await doubleTap(page, app.getButton('Adventures'), app.getButton('Human Body'));

  await expect(page).toHaveURL(/\/adventures$/);
});

test('a double tap on "Show the answer" keeps the answer open', async ({ app, page }) => {
  await app.pressButton(/^Question of the Day/);

  await doubleTap(page, app.getButton('Show the answer'), app.getButton('Done'));

  await expect(page).toHaveURL(/\/qotd$/);
});

test('a double tap on "See my score" keeps the score open', async ({ app, page, t }) => {
  await dismissCelebrations(page, t);
  await app.openTab('words');
  for (const { term } of WORDS) {
    await app.pressButton('Look up a word');
    await lookUpTerm(app, t, term);
    await addShownWord(app, t);
    await closeSheet(app, t);
  }
  await app.pressButton('Start quiz');
  for (let itemNumber = 1; itemNumber < 5; itemNumber++) {
    await answerQuizItem(app, t, WORDS, true);
    await app.pressButton('Next');
  }
  await answerQuizItem(app, t, WORDS, true);

  await doubleTap(page, app.getButton('See my score'), app.getButton('Done'));

  await expect(page).toHaveURL(/\/quiz$/);
});
