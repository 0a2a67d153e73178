import presets from '@/modules/adventures/logic/adventure-presets.json';
import { ADVENTURE_STEP_COUNT } from '@/modules/chat/logic/adventure';

import spaceAdventure from '../../server/dev/fixtures/adventures/space.json';
import { expect, test } from '../e2e/fixtures';

test('the tutor and adventure pickers', async ({ app, context, language, t }) => {
  await app.open('New profile 8-10');
  await app.pressButton(t('home.tutors'));
  await app.captureScreenshot('tutors');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('home.adventures'));
  await app.captureScreenshot('adventures');
  await app.pressButton(presets[0].title[language]);
  await app.pressButton(spaceAdventure.steps[0].choices[language][0]);
  const stepLabel = t('chat.adventure.step', { step: 2, total: ADVENTURE_STEP_COUNT });
  await expect(app.getByRole('progressbar', stepLabel)).toBeVisible();
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('adventures-keep-going');

  const topicField = app.getByRole('textbox', t('adventures.topic.title'));
  await topicField.fill(t('adventures.topic.placeholder').repeat(40));
  await app.captureScreenshot('adventures-topic-too-long');
  await topicField.clear();
  await context.setOffline(true);
  await app.captureScreenshot('adventures-offline');
});
