import { expect, test } from '../e2e/fixtures';

test('Home with history', async ({ app, context, page, t }) => {
  await app.open('Sample profile');
  await expect(app.getByText(t('progress.qotd.loading.title'))).toBeHidden();
  await app.captureScreenshot('home');

  await app.getButton(t('home.tasks.qotd')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('home-tasks');

  await expect(page.getByTestId('xp-gain')).toBeHidden();
  await app.pressButton(t('home.tasks.claimLabel', { amount: 10, task: t('home.tasks.addWord') }));
  await expect(page.getByTestId('xp-gain')).toHaveText(t('common.xpGain', { amount: 10 }));
  await app.captureScreenshot('home-task-claimed', { isXpGainVisible: true });

  await app.runDevAction('Grant Premium');
  await context.setOffline(true);
  await app.getButton(t('home.parentArea')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('home-offline-premium');
});

test('Home on the first day', async ({ app, t }) => {
  await app.open('New profile 8-10');
  await expect(app.getByText(t('progress.qotd.loading.title'))).toBeHidden();
  await app.captureScreenshot('home-first-day');

  await app.pressButton(t('home.recap'));
  await expect(app.getByText(t('progress.recap.first.title'))).toBeVisible();
  await app.captureScreenshot('recap-first-week');
});

test('Home before the morning’s question', async ({ app, page, t }) => {
  await page.clock.install({ time: new Date().setHours(23, 0) });
  await app.open('New profile 8-10');
  await app.pressButton(t('home.tasks.qotd'));
  await app.pressButton(t('progress.qotd.reveal'));
  await app.pressButton(t('common.done'));
  await app.pressButton(t('progress.celebration.dismiss'));

  await page.clock.fastForward('02:00:00');
  await app.getByText(t('home.tasks.upcoming')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('home-task-upcoming');
});
