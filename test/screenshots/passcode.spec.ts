import { expect, test } from '../e2e/fixtures';
import { enterPasscode } from '../e2e/passcode';

const SAMPLE_RECOVERY_PHRASE =
  'legal winner thank year wave sausage worth useful legal winner thank yellow';

test('gate, lockout and recovery', async ({ app, t }) => {
  await app.open('New profile 8-10');
  await app.pressButton(t('home.parentArea'));
  await enterPasscode(app, '00');
  await app.captureScreenshot('gate');
  await enterPasscode(app, '00');
  await app.captureScreenshot('gate-wrong');
  await enterPasscode(app, '0000'.repeat(4));
  await app.captureScreenshot('gate-locked-out');

  await app.pressButton(t('passcode.gate.forgot'));
  await app.captureScreenshot('gate-recovery');
  const phraseField = app.getByRole('textbox', t('passcode.recovery.label'));
  await phraseField.fill(SAMPLE_RECOVERY_PHRASE.replace('sausage', 'sosage'));
  await app.pressButton(t('common.continue'));
  await app.captureScreenshot('gate-recovery-error');
  await phraseField.fill(SAMPLE_RECOVERY_PHRASE);
  await app.pressButton(t('common.continue'));
  await app.captureScreenshot('gate-new-passcode');

  await enterPasscode(app, '24682468');
  await expect(app.getByText(t('passcode.change.saved'))).toBeVisible();
  await app.captureScreenshot('gate-passcode-changed');
});

test('gate without a stored passcode', async ({ app, page, t }) => {
  await app.open('New profile 8-10');
  await page.evaluate(() => localStorage.clear());
  await app.pressButton(t('home.parentArea'));
  await app.captureScreenshot('gate-no-passcode');
});
