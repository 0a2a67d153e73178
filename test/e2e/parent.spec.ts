import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { openParentArea, pressRow } from './parent-area';
import { enterPasscode } from './passcode';
import { completeSetup } from './setup';

async function readDownloadedImageSize(download) {
  const png = await readFile(await download.path());
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test('a parent passes the gate, reads the history, subscribes and resets the app', async ({
  app,
  t,
}) => {
  await app.open('Sample profile');

  await test.step('gate', async () => {
    await app.pressButton('Parent area');
    await enterPasscode(app, '0000');
    await expect(app.getByText('Wrong passcode. 4 tries left.')).toBeVisible();
    await enterPasscode(app);
    await expect(app.getByRole('heading', 'Mia’s last 7 days')).toBeVisible();
  });

  await test.step('history', async () => {
    await pressRow(app, 'Question history');
    await app.getByRole('textbox', 'Search questions and answers').fill('PENGUINS');
    await expect(app.getByText(/penguins freeze/).first()).toBeVisible();
    await app.getByRole('radio', 'Support').click();
    await app.pressButton('Show all questions');
    await app.getByRole('radio', 'Support').click();
    await expect(app.getByText('Your child may need support').first()).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('purchase', async () => {
    await pressRow(app, 'Premium');
    await app.pressButton('Subscribe');
    await expect(app.getByText('Welcome to Premium!')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getButton(/^Premium\s*Active/)).toBeVisible();
  });

  await test.step('reset', async () => {
    await pressRow(app, 'Reset all');
    await app.getByRole('textbox', 'Type RESET to confirm').fill('reset');
    await app.pressButton('Erase everything');
    await completeSetup(app, { nickname: 'Leo' });
    await expect(app.getByText('Unlimited')).toBeVisible();
    await openParentArea(app, t);
    await pressRow(app, 'Question history');
    await expect(app.getByText('No questions yet')).toBeVisible();
  });
});

test('the history loads older pages as it scrolls', async ({ app, page, t }) => {
  await app.open('Sample profile');
  await openParentArea(app, t);
  await pressRow(app, 'Question history');
  await app.getByText('Lolo’s answer').first().hover();

  // The sample's first question, which is beyond the first page.
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(app.getByText('What is an axolotl?')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('the monthly report exports as an image of the whole report', async ({ app, page, t }) => {
  await app.open('Sample profile');
  await openParentArea(app, t);
  await pressRow(app, 'Monthly report');
  await app.pressButton('Previous month');
  await expect(app.getByRole('heading', 'Topics explored')).toBeVisible();

  const download = page.waitForEvent('download');
  await app.pressButton('Export as image');

  const { height } = await readDownloadedImageSize(await download);
  expect(height).toBeGreaterThan(page.viewportSize().height);
});
