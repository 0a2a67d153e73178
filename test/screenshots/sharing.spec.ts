import { expect, test } from '../e2e/fixtures';
import { enterPasscode } from '../e2e/passcode';

test('share cards', async ({ app, page, t }) => {
  await app.open('Sample profile');
  await app.pressButton(t('home.ask'));
  await app.pressButton(t('chat.reply.share'));
  await app.getByRole('radio', t('premium.themes.violet')).click();
  await app.captureScreenshot('share-answer');

  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error('out of memory');
    };
  });
  await app.pressButton(t('sharing.share'));
  await enterPasscode(app);
  await expect(app.getByText(t('sharing.failed'))).toBeVisible();
  await app.captureScreenshot('share-failed');

  await page.goto('/words');
  await app
    .getButton(new RegExp(t('words.list.share', { term: '.+' })))
    .first()
    .click();
  await app.captureScreenshot('share-word');

  await page.goto('/share');
  await expect(app.getByText(t('sharing.empty.title'))).toBeVisible();
  await app.captureScreenshot('share-empty');
});
