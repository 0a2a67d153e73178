import { expect } from './fixtures';
import { enterPasscode } from './passcode';

/** Returns the 12 words of the phrase step. */
export async function readRecoveryPhrase(app) {
  const items = app.getByRole('listitem');
  await expect(items).toHaveCount(12);
  return (await items.allTextContents()).map((text) => text.replace(/^\d+/, ''));
}

/** Fills the three fields of the confirmation step from `phrase`. */
export async function fillConfirmationWords(app, phrase) {
  const fields = app.getByRole('textbox');
  await expect(fields).toHaveCount(3);
  for (const field of await fields.all()) {
    const [position] = (await field.getAttribute('aria-label')).match(/\d+/);
    await field.fill(phrase[position - 1]);
  }
}

/** Completes first-run setup in English with the sample passcode. Returns the recovery phrase. */
export async function completeSetup(app, { nickname = 'Mia', ageTitle = 'Ages 8–10' } = {}) {
  await app.pressButton('I’m a grown-up. Let’s start');
  await app.getByRole('textbox', 'Nickname (optional)').fill(nickname);
  await app.pressButton('Continue');
  await app.getByRole('radio', new RegExp(ageTitle)).click();
  await app.pressButton('Continue');
  await enterPasscode(app);
  await enterPasscode(app);
  const phrase = await readRecoveryPhrase(app);
  await app.pressButton('I wrote them down');
  await fillConfirmationWords(app, phrase);
  await app.pressButton('Continue');
  await app.pressButton('Finish setup');
  await expect(app.getByRole('tab', 'Home')).toBeVisible();
  return phrase;
}
