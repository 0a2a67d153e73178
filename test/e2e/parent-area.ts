import { enterPasscode } from './passcode';

/** Passes the gate from Home. */
export async function openParentArea(app, t) {
  await app.pressButton(t('home.parentArea'));
  await enterPasscode(app);
}

/** Presses a row or a card, whose name continues after `label` with a value or a description. */
export function pressRow(app, label) {
  return app.pressButton(new RegExp(`^${label}`));
}

export function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
