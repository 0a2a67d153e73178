import { expect } from './fixtures';

export const ASK_URL = '**/ask';

export async function openNewChat(app, t) {
  await app.openTab('chats');
  await app.pressButton(t('chat.newChat'));
  await expect(getQuestionField(app, t)).toBeVisible();
}

export function getQuestionField(app, t) {
  return app.getByRole('textbox', t('chat.composer.label'));
}

export async function submitQuestion(app, t, text) {
  await getQuestionField(app, t).fill(text);
  await app.pressButton(t('chat.composer.send'));
}

/** Waits until the composer is empty and the thread has no request in flight. */
export async function waitForReply(app, t) {
  await expect(app.getButton(t('chat.composer.speak'))).toBeEnabled();
}

export async function askQuestion(app, t, text) {
  await submitQuestion(app, t, text);
  await waitForReply(app, t);
}

/** Holds the next `/ask` request. Returns the function that lets it reach the server. */
export async function deferNextRequest(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(ASK_URL, (route) => released.then(() => route.fallback()), { times: 1 });
  return release;
}

/** Drags `locator` to the left, and leaves the pointer down. */
export async function startSwipe(page, locator) {
  await locator.hover();
  const { x, y, height } = await locator.boundingBox();
  await page.mouse.move(x + 150, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + height / 2, { steps: 12 });
}
