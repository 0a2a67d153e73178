import { dismissCelebrations } from './celebrations';
import { askQuestion, getQuestionField, waitForReply } from './chat';
import { expect, test } from './fixtures';
import { enterPasscode } from './passcode';
import { completeSetup } from './setup';

const API_ORIGIN = 'http://localhost:8000';
const NICKNAME = 'Zephyrine';
const FIRST_QUESTION = 'Why don’t penguins freeze on Tuesdays?';
const SECOND_QUESTION = 'What is gravity made of?';
const BLOCKED_QUESTION = 'My phone number is 415-555-0134';

/** Returns the list that receives every network request of the page and its workers. */
function recordRequests(context) {
  const requests = [];
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http')) {
      const parts = [decodeURIComponent(url.href), JSON.stringify(request.headers())];
      const body = request.postData() ?? '';
      requests.push({ url, body, content: [...parts, body].join('\n') });
    }
  });
  return requests;
}

test('a whole journey sends our server only the current question', async ({
  app,
  baseURL,
  context,
  page,
  t,
}) => {
  test.slow();
  const requests = recordRequests(context);
  const findRequests = (text) => requests.filter(({ content }) => content.includes(text));
  await dismissCelebrations(page, t);

  await app.open();
  await completeSetup(app, { nickname: NICKNAME });
  await app.runDevAction('Grant Premium');
  await app.pressButton(t('home.ask'));
  await askQuestion(app, t, FIRST_QUESTION);
  await expect(app.getByRole('img', t('chat.picture.label'))).toBeVisible();
  const answerParagraph = await app.getButton('blubber').locator('..').textContent();
  await askQuestion(app, t, SECOND_QUESTION);
  await app.pressButton(t('reports.open'));
  await app.pressButton(t('reports.reasons.incorrect'));
  await askQuestion(app, t, BLOCKED_QUESTION);
  await expect(app.getByText(t('chat.question.hidden'))).toBeVisible();
  await app.pressButton(t('chat.composer.takePhoto'));
  await getQuestionField(app, t).fill('What flower is this?');
  await expect(app.getByText(t('chat.photo.ready'))).toBeVisible();
  await app.pressButton(t('chat.composer.send'));
  await waitForReply(app, t);
  await app.pressButton(t('common.back'));
  for (const tabKey of ['chats', 'words', 'badges', 'home']) {
    await app.openTab(tabKey);
  }
  await app.pressButton(t('home.parentArea'));
  await enterPasscode(app);
  await expect(app.getByText(t('passcode.gate.title'))).toBeHidden();

  await test.step('only the app’s own files and our server are contacted', () => {
    const origins = new Set(requests.map(({ url }) => url.origin));
    expect(origins).toEqual(new Set([baseURL, API_ORIGIN]));
  });
  await test.step('no request holds the nickname', () => {
    expect(findRequests(NICKNAME)).toEqual([]);
  });
  await test.step('a question is sent once, and an answer never', () => {
    expect(findRequests(FIRST_QUESTION)).toHaveLength(1);
    expect(findRequests(SECOND_QUESTION)).toHaveLength(1);
    expect(findRequests(answerParagraph.slice(0, 30))).toEqual([]);
  });
  await test.step('a keyword-blocked question makes no request', () => {
    expect(findRequests('555-0134')).toEqual([]);
    expect(requests.filter(({ url }) => url.pathname === '/ask')).toHaveLength(3);
  });
  await test.step('no URL holds the installId', () => {
    const { installId } = JSON.parse(findRequests(FIRST_QUESTION)[0].body);
    expect(requests.filter(({ url }) => url.href.includes(installId))).toEqual([]);
  });
});
