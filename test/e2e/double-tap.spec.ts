import { expect, test } from './fixtures';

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
