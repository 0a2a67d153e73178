import { expect, test } from '../e2e/fixtures';

test('voice', async ({ app, t }) => {
  await app.open('New profile 8-10');
  await app.pressButton(t('home.askByVoice'));
  await expect(app.getByText(t('voice.heard'))).toBeVisible();
  await app.captureScreenshot('voice-transcript');
  await app.getButton(t('common.close')).click({ position: { x: 10, y: 10 } });

  for (const [devAction, name] of [
    ['Hear nothing', 'voice-nothing-heard'],
    ['Speech model missing', 'voice-model-missing'],
    ['Recognition unsupported', 'voice-unsupported'],
    ['Microphone not asked', 'voice-permission'],
    ['Microphone denied', 'voice-permission-denied'],
  ]) {
    await app.runDevAction(devAction);
    await app.pressButton(t('chat.composer.speak'));
    await expect(app.getButton(t('voice.typeInstead'))).toBeVisible();
    await app.captureScreenshot(name);
    await app.pressButton(t('voice.typeInstead'));
  }
});
