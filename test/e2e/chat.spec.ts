import { dismissCelebrations } from './celebrations';
import { ASK_URL, askQuestion, getQuestionField, openNewChat, startSwipe } from './chat';
import { expect, test } from './fixtures';
import { completeSetup } from './setup';
import { createAskResponse } from '../msw/handlers';

const QUESTION = 'Why don’t penguins freeze?';

/** Answers each question with `paragraphCount` paragraphs that name it. */
async function stubAnswers(page, paragraphCount) {
  await page.route(ASK_URL, (route) => {
    const { text: question } = route.request().postDataJSON();
    const paragraphs = Array.from(
      { length: paragraphCount },
      (_, index) => `Paragraph ${index + 1} about ${question}. Penguins huddle to keep the heat in.`
    );
    return route.fulfill({ json: createAskResponse({ text: paragraphs.join('\n\n') }) });
  });
}

test.beforeEach(({ page, t }) => dismissCelebrations(page, t));

test('a child gets an answer after first-run setup', async ({ app, t }) => {
  await app.open();
  await completeSetup(app);
  await app.pressButton(t('home.ask'));

  await askQuestion(app, t, QUESTION);

  await expect(app.getButton('blubber')).toBeVisible();
  await expect(app.getByText(/^9 left$/)).toBeVisible();
});

// Jest's `act` batches the updates whose order this depends on.
test('a young child hears the new answer', async ({ app, page, t }) => {
  await stubAnswers(page, 1);
  await app.open('New profile 5-7');
  await openNewChat(app, t);

  await askQuestion(app, t, 'ice');

  await expect.poll(app.getSpokenTexts).toEqual([expect.stringContaining('Paragraph 1 about ice')]);
});

test('the start of a new long answer comes into view', async ({ app, page, t }) => {
  await stubAnswers(page, 16);
  await app.open('New profile 11-13');
  await openNewChat(app, t);

  for (const question of ['ice', 'snow']) {
    await askQuestion(app, t, question);

    await expect(app.getByText(`Paragraph 1 about ${question}.`)).toBeInViewport({ ratio: 1 });
    await expect(app.getByText(`Paragraph 16 about ${question}.`)).not.toBeInViewport();
  }
});

test('a question of two lines stays whole above its answer', async ({ app, page, t }) => {
  const question = 'Why do emperor penguins huddle together in the winter?';
  await stubAnswers(page, 16);
  await app.open('New profile 11-13');
  await openNewChat(app, t);
  await askQuestion(app, t, 'ice');

  await askQuestion(app, t, question);

  await expect(app.getByText(`Paragraph 1 about ${question}.`)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(question, { exact: true })).toBeInViewport({ ratio: 1 });
});

test('a reopened thread has its latest answer right under its question', async ({
  app,
  page,
  t,
}) => {
  await stubAnswers(page, 16);
  await app.open('New profile 11-13');
  await openNewChat(app, t);
  for (const question of ['ice', 'snow', 'wind']) {
    await askQuestion(app, t, question);
  }
  await app.pressButton('Back');

  await app.pressButton(/^ice /);

  const question = app.getByText(/^wind$/);
  const answer = app.getByText('Paragraph 1 about wind.');
  await expect(question).toBeInViewport({ ratio: 1 });
  await expect(answer).toBeInViewport({ ratio: 1 });
  const distance = (await answer.boundingBox()).y - (await question.boundingBox()).y;
  expect(distance).toBeGreaterThan(50);
  expect(distance).toBeLessThan(80);
});

test('a long thread opens at its latest answer and pages back to the first', async ({
  app,
  page,
  t,
}) => {
  test.slow();
  await stubAnswers(page, 1);
  await app.open('New profile 8-10');
  await openNewChat(app, t);
  for (let number = 1; number <= 24; number++) {
    await askQuestion(app, t, `topic ${number}`);
  }
  await app.pressButton('Back');

  await app.pressButton(/^topic 1 /);

  await expect(app.getByText('Paragraph 1 about topic 24.')).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(app.getByText('Paragraph 1 about topic 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a question survives a reload during its request', async ({ app, page, t }) => {
  await app.open('New profile 8-10');
  await openNewChat(app, t);
  await page.route(ASK_URL, () => {}, { times: 1 });
  await getQuestionField(app, t).fill(QUESTION);
  await Promise.all([page.waitForRequest(ASK_URL), getQuestionField(app, t).press('Enter')]);

  await page.reload();
  await app.pressButton('Try again');

  await expect(app.getButton('blubber')).toBeVisible();
});

test('a swipe deletes a thread after a confirmation', async ({ app, page }) => {
  await app.open('Sample profile');
  await app.openTab('chats');
  const row = app.getButton(/Math ·/);

  await startSwipe(page, row);
  await page.mouse.up();
  await app.pressButton('Delete');

  await expect(app.getByText('2 of 3 chats')).toBeVisible();
  await expect(row).toBeHidden();
});
