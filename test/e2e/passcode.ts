/** The value of `SAMPLE_PASSCODE` in dev/profiles.ts, whose native imports Playwright cannot load. */
const SAMPLE_PASSCODE = '1234';

export async function enterPasscode(app, digits = SAMPLE_PASSCODE) {
  for (const digit of digits) {
    await app.pressButton(digit);
  }
}
