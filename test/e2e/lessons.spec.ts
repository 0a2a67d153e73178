import { dismissCelebrations } from './celebrations';
import { submitQuestion } from './chat';
import { expect, test } from './fixtures';
import spaceAdventure from '../../server/dev/fixtures/adventures/space.json';

test.beforeEach(async ({ app, page, t }) => {
  await dismissCelebrations(page, t);
  await app.open('New profile 8-10');
});

test('a child leaves an adventure, resumes it and finishes it', async ({ app }) => {
  const [firstChoice, ...laterChoices] = spaceAdventure.steps
    .slice(0, 4)
    .map(({ choices }) => choices.en[0]);
  await app.pressButton('Adventures');
  await app.pressButton('Space');
  await app.pressButton(firstChoice);
  await expect(app.getByRole('progressbar', 'Step 2 of 5')).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton('Space. Keep going · Step 2 of 5');
  for (const choice of laterChoices) {
    await app.pressButton(choice);
  }

  await expect(app.getByRole('heading', 'Adventure complete!')).toBeVisible();
  await app.pressButton('New adventure');
  await expect(app.getButton('Dinosaurs')).toBeVisible();
  await expect(app.getButton(/Keep going/)).toBeHidden();
});

test('a child solves a Math problem after a hint', async ({ app, t }) => {
  await app.pressButton('Tutors');
  await app.pressButton('Math');
  await app.pressButton('Help me multiply');
  await expect(app.getByText('How many muffins are there in all?')).toBeVisible();

  await submitQuestion(app, t, '7');
  await expect(app.getByText('Add one box at a time')).toBeVisible();
  await submitQuestion(app, t, '= １２');

  await expect(app.getByText(/that.s right/)).toBeVisible();
});
