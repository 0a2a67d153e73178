import { expect, test } from './fixtures';

test('the Question of the Day earns XP, a task reward and a badge that survive a reload', async ({
  app,
  page,
}) => {
  await app.open('New profile 8-10');

  await app.pressButton(/^Question of the Day/);
  await app.pressButton('Show the answer');
  await app.pressButton('Done');
  await expect(app.getByText('Bright Idea')).toBeVisible();
  await app.pressButton('Hooray!');
  await app.pressButton('Collect 10 XP: Answer the daily question');
  await expect(app.getByText('25 / 50 XP')).toBeVisible();

  await page.reload();
  await expect(app.getByText('25 / 50 XP')).toBeVisible();
  await app.openTab('badges');
  await expect(app.getButton('Bright Idea, earned')).toBeVisible();
});
