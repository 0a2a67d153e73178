import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { bubbleThemes } from '@/theme/tokens';
import { ANSWERS } from '@test/msw/handlers';
import { getRequestBodies, getRequests } from '@test/msw/server';
import {
  askQuestion,
  CHAT_URL,
  enterQuestion,
  flushUpdates,
  getButton,
  QUESTION,
  readQuestions,
  readThread,
  renderChat,
  stubNextReply,
  submitWithDeferredReply,
  waitForReply,
} from '@test/utils/chat';
import { readXp } from '@test/utils/progress';
import { pressButton, renderApp } from '@test/utils/render-app';

describe('an empty chat', () => {
  it('offers the starter questions of the age bracket', async () => {
    await renderChat({ profile: { ageBracket: '11-13' } });

    expect(getButton('What is a black hole?')).toBeOnTheScreen();
  });

  it('offers the tutor’s starters in a tutor mode', async () => {
    await renderChat({ mode: 'math' });

    expect(getButton('Help me multiply')).toBeOnTheScreen();
  });

  it('says that a grown-up can see the questions', async () => {
    await renderChat();

    expect(screen.getByText('Your grown-up can see what you ask.')).toBeOnTheScreen();
  });

  it('creates no thread', async () => {
    const app = await renderChat();

    expect(await readThread(app)).toBeUndefined();
  });

  it('opens for a link with an invalid mode', async () => {
    await renderApp({ url: '/chat?mode=unknown' });

    expect(await screen.findByText('What do you wonder?')).toBeOnTheScreen();
  });
});

describe('asking', () => {
  it('shows the answer to a typed question', async () => {
    await renderChat();

    await askQuestion();

    expect(screen.getByText(ANSWERS.en.text)).toBeOnTheScreen();
  });

  it('requests the answer for ages 5–7 (acceptance check 5)', async () => {
    await renderChat({ profile: { ageBracket: '5-7' } });

    await askQuestion('what is gravity');

    expect(await getRequestBodies('/ask')).toMatchObject([
      { text: 'what is gravity', ageBracket: '5-7', language: 'en', mode: 'ask', premium: false },
    ]);
  });

  it('shows the thinking state until the answer arrives', async () => {
    await renderChat();

    await submitWithDeferredReply();

    expect(screen.getByText('Lolo is thinking…')).toBeOnTheScreen();
  });

  it('earns 5 XP for an answer', async () => {
    const app = await renderChat();
    await askQuestion();
    const previousXp = await readXp(app.database);

    await askQuestion('What do penguins eat?');

    expect(await readXp(app.database)).toBe(previousXp + 5);
  });

  it('titles the thread by its first answered question', async () => {
    await renderChat();

    await askQuestion();
    await askQuestion('What do penguins eat?');

    expect(screen.getByRole('heading', { name: QUESTION })).toBeOnTheScreen();
  });

  it('sends a tapped suggestion with the context token', async () => {
    await renderChat();
    await askQuestion();

    await pressButton('What do penguins eat?');
    await waitForReply();

    expect((await getRequestBodies('/ask'))[1]).toMatchObject({
      text: 'What do penguins eat?',
      contextToken: 'context-token',
    });
  });

  it('keeps the draft when a suggestion is sent', async () => {
    await renderChat({ exchanges: [{}] });
    enterQuestion('And seals');

    await pressButton('What do penguins eat?');
    await flushUpdates();

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('And seals');
  });

  it('sends once for a double tap', async () => {
    await renderChat();
    enterQuestion(QUESTION);
    const sendButton = getButton('Send');

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await waitForReply();

    expect(getRequests('/ask')).toHaveLength(1);
  });

  it('disables Send while a request is in flight', async () => {
    await renderChat();
    await submitWithDeferredReply();

    enterQuestion('And seals?');

    expect(getButton('Send')).toBeDisabled();
  });
});

describe('language', () => {
  it.each([
    ['es', 'por que no se congelan los pinguinos'],
    ['zh', '企鹅为什么不怕冷？'],
  ])('answers in %s when the question is in it', async (language, question) => {
    await renderChat();

    await askQuestion(question);

    expect(screen.getByText(ANSWERS[language].text)).toBeOnTheScreen();
  });

  it('takes the thread’s language for text without one', async () => {
    await renderChat({ exchanges: [{ language: 'es' }] });

    await askQuestion('7');

    expect(await getRequestBodies('/ask')).toMatchObject([{ language: 'es' }]);
  });

  it('takes the app’s language for a first message without one', async () => {
    await renderApp({ url: CHAT_URL, profile: { language: 'zh' } });
    fireEvent.changeText(await screen.findByLabelText('你的问题'), 'ok');

    await pressButton('发送');

    expect(await screen.findByText(ANSWERS.zh.text)).toBeOnTheScreen();
  });

  it('lets the server’s language override the detected one', async () => {
    const app = await renderChat();
    stubNextReply({ language: 'es' });

    await askQuestion('dinosaurios');

    expect(await readQuestions(app)).toMatchObject([{ language: 'es' }]);
  });
});

describe('an answer', () => {
  it('opens the meaning of a tricky word', async () => {
    await renderChat({ exchanges: [{}] });

    await pressButton('blubber');

    expect(await screen.findByText(ANSWERS.en.wordMeanings[0].meaning)).toBeOnTheScreen();
  });

  it('opens the share card', async () => {
    const app = await renderChat({ exchanges: [{}] });

    await pressButton('Share this answer');

    expect(app.getPathname()).toBe('/share');
  });
});

it('draws the child’s bubble in the active theme', async () => {
  await renderChat({
    exchanges: [{ text: 'Why?' }],
    arrange: ({ database }) =>
      database.transact((transaction) => updateProfile(transaction, { themeId: 'violet' })),
  });

  let bubble = screen.getByText('Why?');
  while (bubble.type !== 'View') {
    bubble = bubble.parent;
  }
  expect(bubble).toHaveStyle({ backgroundColor: bubbleThemes.violet.fill });
});
