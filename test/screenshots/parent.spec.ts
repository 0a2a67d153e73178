import { expect, test } from '../e2e/fixtures';
import { openParentArea, pressRow, scrollToTop } from '../e2e/parent-area';

const GUIDE_ARTICLE_IDS = ['together', 'safety', 'privacy', 'support', 'plans', 'licenses'];

/** In the preview SQLite runs in a worker, so this makes every later statement fail or hang. */
function breakDatabase(page, failure) {
  return page.evaluate((mode) => {
    Worker.prototype.postMessage = () => {
      if (mode === 'error') {
        throw new Error('disk I/O error');
      }
    };
  }, failure);
}

test('dashboard and settings', async ({ app, page, t }) => {
  await app.open('Sample profile', 'Grant Premium');
  await openParentArea(app, t);
  await expect(app.getByText(t('parent.topicsExplored'))).toBeVisible();
  await app.captureScreenshot('parent-dashboard');
  await scrollToTop(app.getByRole('heading', t('parent.settings.title')));
  await app.captureScreenshot('parent-settings');

  for (const setting of ['age', 'language', 'nickname']) {
    await pressRow(app, t(`parent.settings.${setting}`));
    await app.captureScreenshot(`parent-${setting}`);
    await page.keyboard.press('Escape');
  }

  await pressRow(app, t('parent.theme.title'));
  await app.getByRole('radio', t('premium.themes.teal')).click();
  await app.captureScreenshot('parent-theme-premium');
  await app.pressButton(t('common.back'));

  await pressRow(app, t('parent.account.resetAll'));
  await app.captureScreenshot('parent-reset');
  await app.getByRole('textbox', t('parent.reset.inputLabel', { word: 'RESET' })).fill('RESET');
  await breakDatabase(page, 'error');
  await app.pressButton(t('parent.reset.confirm'));
  await app.captureScreenshot('parent-reset-failed');
});

test('history and report', async ({ app, t }) => {
  await app.open('Sample profile');
  await openParentArea(app, t);
  await pressRow(app, t('parent.history.title'));
  const firstAnswer = app.getButton(new RegExp(`^${t('parent.history.answer')}`)).first();
  await firstAnswer.waitFor();
  await app.captureScreenshot('parent-history');
  await firstAnswer.click();
  await app.captureScreenshot('parent-history-expanded');
  for (const flag of ['support', 'blocked', 'reported']) {
    await app.getByRole('radio', t(`parent.history.filters.${flag}`)).click();
    await app.captureScreenshot(`parent-history-${flag}`);
  }
  await app.getByRole('textbox', t('parent.history.search')).fill('100%');
  await app.captureScreenshot('parent-history-no-match');
  await app.pressButton(t('common.back'));

  await pressRow(app, t('parent.report.title'));
  await app.pressButton(t('parent.report.previousMonth'));
  await app.captureScreenshot('parent-report');
  await scrollToTop(app.getByRole('heading', t('parent.report.highlights')));
  await app.captureScreenshot('parent-report-lists');
});

test('guide', async ({ app, t }) => {
  await app.open('New profile 8-10');
  await openParentArea(app, t);
  await pressRow(app, t('parent.guide.title'));
  await app.captureScreenshot('parent-guide');
  for (const id of GUIDE_ARTICLE_IDS) {
    await pressRow(app, t(`parent.guide.articles.${id}.title`));
    await app.captureScreenshot(`parent-guide-${id}`);
    await app.pressButton(t('common.back'));
  }

  await pressRow(app, t('parent.guide.articles.licenses.title'));
  await app.pressButton(t('parent.guide.notices'));
  await app.captureScreenshot('parent-notices');
  await pressRow(app, '@iconify-icons/fluent-emoji-flat');
  await app.captureScreenshot('parent-notices-expanded');
});

test('empty, error and loading states', async ({ app, page, t }) => {
  await app.open('New profile 5-7');
  await openParentArea(app, t);
  await expect(app.getByText(t('parent.dashboard.noTopics'))).toBeVisible();
  await app.captureScreenshot('parent-dashboard-empty');

  for (const screen of ['history', 'report', 'theme']) {
    await pressRow(app, t(`parent.${screen}.title`));
    await expect(app.getByRole('progressbar', t('common.loading'))).toHaveCount(0);
    await app.captureScreenshot(screen === 'theme' ? 'parent-theme' : `parent-${screen}-empty`);
    await app.pressButton(t('common.back'));
  }

  for (const failure of ['error', 'loading']) {
    await breakDatabase(page, failure);
    await pressRow(app, t('parent.history.title'));
    await app.captureScreenshot(`parent-history-${failure}`);
    await app.pressButton(t('common.back'));
  }
});
