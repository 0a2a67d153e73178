import starterQuestions from '@/modules/chat/logic/starter-questions.json';

import { dismissCelebrations } from '../e2e/celebrations';
import { ASK_URL, askQuestion, openNewChat, startSwipe } from '../e2e/chat';
import { expect, test } from '../e2e/fixtures';

test('threads', async ({ app, language, page, t }) => {
  await dismissCelebrations(page, t);
  await app.open('New profile 8-10');
  await app.openTab('chats');
  await expect(app.getByText(t('chat.threads.emptyTitle'))).toBeVisible();
  await app.captureScreenshot('threads-empty');

  await app.runDevAction('Sample profile');
  await app.openTab('chats');
  const mathRow = app.getButton(new RegExp(`${t('common.modes.math')} ·`));
  await expect(mathRow).toBeVisible();
  await app.captureScreenshot('threads');

  await startSwipe(page, mathRow);
  await app.captureScreenshot('threads-swipe');
  await page.mouse.up();
  await expect(app.getByText(t('chat.threads.deleteTitle'))).toBeVisible();
  await app.captureScreenshot('threads-delete');
  await app.pressButton(t('chat.threads.keep'));

  await app.runDevAction('Grant Premium');
  await openNewChat(app, t);
  await page.route(ASK_URL, (route) => route.abort());
  await askQuestion(app, t, starterQuestions['8-10'][0].text[language]);
  await app.pressButton(t('common.back'));
  await app.runDevAction('Revoke Premium');
  await expect(app.getByText(t('chat.threads.overLimit', { total: 3, excess: 2 }))).toBeVisible();
  await app.captureScreenshot('threads-downgraded');

  await app.pressButton(new RegExp(`${t('chat.readOnly.label')} ·`));
  await expect(app.getByText(t('chat.readOnly.message'))).toBeVisible();
  await app.captureScreenshot('chat-read-only');
});
