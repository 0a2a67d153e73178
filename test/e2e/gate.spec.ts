import { dismissCelebrations } from './celebrations';
import { expect, test } from './fixtures';
import { enterPasscode } from './passcode';
import { completeSetup } from './setup';

test('the phrase from setup recovers a gate that stays locked through a reload', async ({
  app,
  page,
}) => {
  await app.open();
  const phrase = await completeSetup(app);
  await app.pressButton('Parent area');
  await enterPasscode(app, '0000'.repeat(5));
  await expect(app.getByText('Too many wrong tries')).toBeVisible();

  await page.reload();
  await expect(app.getButton('1')).toBeDisabled();
  await app.pressButton('Forgot?');
  await app.getByRole('textbox', 'Recovery phrase').fill(phrase.join(', ').toUpperCase());
  await app.pressButton('Continue');
  await enterPasscode(app, '24682468');

  await expect(app.getByRole('heading', 'Parent area')).toBeVisible();
});

test('history navigation does not reopen the parent area', async ({ app, page }) => {
  await app.open('New profile 8-10');
  await app.pressButton('Parent area');
  await enterPasscode(app);
  await expect(app.getByRole('heading', 'Parent area')).toBeVisible();

  await page.goBack();
  await expect(app.getByRole('tab', 'Home')).toBeVisible();
  await page.goForward();

  await expect(app.getByRole('heading', 'Grown-ups only')).toBeVisible();
});

test('the tallest gate fits a 320 by 568 screen', async ({ app, page, t }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await dismissCelebrations(page, t);
  await app.open('Sample profile');

  await app.pressButton('New chat');

  await expect(app.getByRole('heading', 'Grown-ups only')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Delete a chat instead')).toBeInViewport({ ratio: 1 });
});
