import { dismissCelebrations } from '../e2e/celebrations';
import { expect, test } from '../e2e/fixtures';
import { openParentArea, scrollToTop } from '../e2e/parent-area';
import { enterPasscode } from '../e2e/passcode';

async function openUpgrade(app, t) {
  await openParentArea(app, t);
  await app.pressButton(new RegExp(t('parent.account.seePlans')));
}

test('thread limit and purchase', async ({ app, page, t }) => {
  await dismissCelebrations(page, t);
  await app.open('Sample profile');
  await app.pressButton(t('home.newChat'));
  await expect(app.getButton(t('passcode.gate.deleteThread'))).toBeVisible();
  await app.captureScreenshot('gate-thread-limit');

  await enterPasscode(app);
  await app.captureScreenshot('upgrade');
  await scrollToTop(app.getByRole('heading', t('premium.comparison.title')));
  await app.captureScreenshot('upgrade-comparison');
  await app.getButton(t('premium.privacy')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('upgrade-terms');
  await app.pressButton(t('premium.restore'));
  await expect(app.getByText(t('premium.notices.nothingToRestore.title'))).toBeVisible();
  await app.captureScreenshot('upgrade-nothing-to-restore');

  await app.getByRole('radio', new RegExp(t('premium.plans.yearly.name'))).click();
  const devActionsByName = {
    cancelled: 'Purchase is cancelled',
    pending: 'Purchase is pending',
    error: 'Purchase fails',
    success: 'Purchase succeeds',
  };
  for (const [name, devAction] of Object.entries(devActionsByName)) {
    await app.runDevAction(devAction);
    await app.pressButton(t('premium.subscribe'));
    await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
    await app.captureScreenshot(`upgrade-${name}`);
  }
});

test('already subscribed', async ({ app, t }) => {
  await app.open('New profile 8-10', 'Grant Premium');
  await openParentArea(app, t);
  await app.pressButton(new RegExp(t('parent.account.premiumActive')));
  await app.captureScreenshot('upgrade-subscribed');
});

test('loading, unreachable and offline', async ({ app, context, t }) => {
  await app.open('New profile 8-10', 'Store slow', 'Store unreachable');
  await openUpgrade(app, t);
  await app.captureScreenshot('upgrade-loading');
  await expect(app.getByText(t('premium.notices.unreachable.title'))).toBeVisible();
  await app.captureScreenshot('upgrade-unreachable');
  await context.setOffline(true);
  await expect(app.getByText(t('premium.notices.offline.message'))).toBeVisible();
  await app.captureScreenshot('upgrade-offline');
});
