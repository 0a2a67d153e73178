import { expect, test } from '../e2e/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

const matchPrefix = (text) => new RegExp(`^${text}`);

async function revealQotd(app, t) {
  await app.pressButton(matchPrefix(t('progress.qotd.title')));
  await app.pressButton(t('progress.qotd.reveal'));
  await expect(app.getByText(t('progress.qotd.compare'))).toBeVisible();
}

async function captureCelebration(app, t, name) {
  await expect(app.getButton(t('progress.celebration.dismiss'))).toBeVisible();
  await app.captureScreenshot(name);
  await app.pressButton(t('progress.celebration.dismiss'));
}

test('badges, levels and the recap', async ({ app, page, t }) => {
  await app.open('Sample profile');
  await app.openTab('badges');
  await expect(app.getByText(t('progress.badges.curiousCat.name'))).toBeVisible();
  await app.captureScreenshot('badges');

  await app.pressButton(matchPrefix(t('progress.badges.curiousCat.name')));
  await app.captureScreenshot('badge-earned');
  await app.pressButton(t('common.done'));

  await app.getButton(matchPrefix(t('progress.badges.bigBrain.name'))).scrollIntoViewIfNeeded();
  await app.captureScreenshot('badges-locked');
  await app.pressButton(matchPrefix(t('progress.badges.monthlyMaster.name')));
  await app.captureScreenshot('badge-locked');
  await app.pressButton(t('common.done'));

  await app.getByRole('tab', t('progress.level.tab')).click();
  await app.captureScreenshot('levels');
  await app.getByText(t('progress.level.current')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('levels-current');

  await app.openTab('home');
  await app.pressButton(t('home.recap'));
  await expect(app.getByText(t('progress.recap.active.title'))).toBeVisible();
  await app.captureScreenshot('recap');
  await app.getByText(t('progress.recap.xp')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('recap-totals');
  await app.getByText(t('progress.recap.topTopic')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('recap-highlights');

  await app.pressButton(t('common.back'));
  await page.clock.setFixedTime(Date.now() + 21 * DAY_MS);
  await app.pressButton(t('home.recap'));
  await expect(app.getByText(t('progress.recap.quiet.title'))).toBeVisible();
  await app.captureScreenshot('recap-quiet-week');
});

test('the Question of the Day', async ({ app, context, page, t }) => {
  let failRequest;
  const failure = new Promise((resolve) => (failRequest = resolve));
  await page.route('**/qotd?*', (route) => failure.then(() => route.abort()));
  await app.open('New profile 8-10');
  await app.captureScreenshot('home-qotd-loading');
  await app.pressButton(matchPrefix(t('progress.qotd.title')));
  await app.captureScreenshot('qotd-loading');

  failRequest();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await app.captureScreenshot('qotd-error');

  await context.setOffline(true);
  await app.captureScreenshot('qotd-offline');
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('home-qotd-offline');

  await page.unroute('**/qotd?*');
  await context.setOffline(false);
  await app.pressButton(matchPrefix(t('progress.qotd.title')));
  await expect(app.getButton(t('progress.qotd.reveal'))).toBeVisible();
  await app.captureScreenshot('qotd-question');

  await app.pressButton(t('progress.qotd.reveal'));
  await expect(app.getByText(t('progress.qotd.compare'))).toBeVisible();
  await app.captureScreenshot('qotd-answer');
  await app.pressButton(t('reports.open'));
  await app.pressButton(t('reports.reasons.incorrect'));
  await app.getByText(t('reports.hidden.title')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('qotd-reported');
});

test('celebrations', async ({ app, page, t }) => {
  await page.clock.install({ time: Date.now() - DAY_MS });
  await app.open('New profile 8-10');
  await revealQotd(app, t);
  await app.pressButton(t('common.done'));
  await captureCelebration(app, t, 'celebration-badge');

  // A second day's question and the two task rewards make 50 XP, which is level 2.
  await page.clock.fastForward(DAY_MS);
  await revealQotd(app, t);
  await app.pressButton(t('common.done'));
  await app.pressButton(t('home.tasks.claimLabel', { amount: 10, task: t('home.tasks.qotd') }));
  await captureCelebration(app, t, 'celebration-level');
});

test('several rewards in one celebration', async ({ app, t }) => {
  await app.open('New profile 8-10');
  await app.pressButton(t('home.ask'));
  for (const [index, question] of [
    'Why don’t penguins freeze?',
    '¿Qué es la gravedad?',
  ].entries()) {
    await app.getByRole('textbox', t('chat.composer.label')).fill(question);
    await app.pressButton(t('chat.composer.send'));
    await expect(app.getButton(t('common.speech.listen'))).toHaveCount(index + 1);
  }
  await app.pressButton(t('common.back'));
  await captureCelebration(app, t, 'celebration-several');
});
