import { expect, test } from '../e2e/fixtures';
import { enterPasscode } from '../e2e/passcode';
import { fillConfirmationWords, readRecoveryPhrase } from '../e2e/setup';

test('first-run setup', async ({ app, t }) => {
  await app.open('Microphone not asked');
  await expect(app.getButton(t('onboarding.welcome.start'))).toBeVisible();
  await app.captureScreenshot('setup-1-welcome');

  await app.pressButton(t('onboarding.welcome.start'));
  const nicknameField = app.getByRole('textbox', t('profile.nickname.label'));
  await nicknameField.fill('Maximiliana Alexandrina');
  await app.captureScreenshot('setup-2-nickname-too-long');
  await nicknameField.fill('Mia');
  await app.captureScreenshot('setup-2-nickname');

  await app.pressButton(t('common.continue'));
  await app.getByRole('radio', new RegExp(t('common.ages.8-10.title'))).click();
  await app.captureScreenshot('setup-3-age');

  await app.pressButton(t('common.continue'));
  await enterPasscode(app, '12');
  await app.captureScreenshot('setup-4-passcode');
  await enterPasscode(app, '34');
  await app.captureScreenshot('setup-4-passcode-repeat');
  await enterPasscode(app, '0000');
  await app.captureScreenshot('setup-4-passcode-mismatch');
  await enterPasscode(app, '12341234');

  const phrase = await readRecoveryPhrase(app);
  await app.captureScreenshot('setup-5-phrase');
  await app.pressButton(t('onboarding.phrase.next'));
  await expect(app.getByRole('textbox')).toHaveCount(3);
  await app.getByRole('textbox').first().fill('axolotl');
  await app.pressButton(t('common.continue'));
  await app.captureScreenshot('setup-6-confirmation-errors');
  await fillConfirmationWords(app, phrase);
  await app.captureScreenshot('setup-6-confirmation');

  await app.pressButton(t('common.continue'));
  await app.captureScreenshot('setup-7-microphone');
  await app.pressButton(t('onboarding.microphone.enable'));
  await app.captureScreenshot('setup-7-microphone-granted');

  await app.pressButton(t('common.back'));
  await app.runDevAction('Microphone denied');
  await app.pressButton(t('common.continue'));
  await app.captureScreenshot('setup-7-microphone-denied');
});
