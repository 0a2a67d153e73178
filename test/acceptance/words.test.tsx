import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { tints } from '@/theme/tokens';
import { MEANINGS, saveWords } from '@test/factories/words';
import { ANSWERS, DEFINITION } from '@test/msw/handlers';
import { getRequestBodies, getRequests } from '@test/msw/server';
import { renderChat } from '@test/utils/chat';
import { readXp } from '@test/utils/progress';
import { pressButton, renderApp, user } from '@test/utils/render-app';

function renderAnswer({ exchange = {}, savedWordCount = 0, ...options } = {}) {
  const arrange = ({ database }) => saveWords(database, savedWordCount);
  return renderChat({ exchanges: [exchange], arrange, ...options });
}

function renderWords(wordCount, options) {
  const arrange = ({ database }) => saveWords(database, wordCount);
  return renderApp({ url: '/words', arrange, ...options });
}

describe('a tricky word', () => {
  it('acceptance check 6: opens its meaning, and adding it lists it and pays 3 XP', async () => {
    const app = await renderAnswer();
    const xp = await readXp(app.database);

    await pressButton('blubber');
    expect(await screen.findByText(MEANINGS.blubber)).toBeOnTheScreen();
    await pressButton('Add to my words');
    await screen.findByText('In my words');
    await pressButton('Close');
    act(() => router.navigate('/words'));

    expect(await screen.findByRole('button', { name: 'Delete “blubber”' })).toBeOnTheScreen();
    expect(await readXp(app.database)).toBe(xp + 3);
  });

  it('shows its meaning and sentence offline, without a request', async () => {
    await renderAnswer({ isConnected: false });

    await pressButton('blubber');

    expect(await screen.findByText(`“${ANSWERS.en.text}”`)).toBeOnTheScreen();
    expect(getRequests('/define')).toHaveLength(0);
  });

  it('is an action of its paragraph for screen readers', async () => {
    await renderAnswer();
    const paragraph = await screen.findByText(ANSWERS.en.text);
    const [action] = paragraph.props.accessibilityActions;

    fireEvent(paragraph, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

    expect(action.label).toBe('What “blubber” means');
    expect(await screen.findByText(MEANINGS.blubber)).toBeOnTheScreen();
  });

  it('cannot be added twice', async () => {
    await renderAnswer({ savedWordCount: 1 });

    await pressButton('blubber');

    expect(await screen.findByText('In my words')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my words' })).toBeNull();
  });

  it('is read aloud in its own language for ages 5 to 7', async () => {
    const options = { exchange: { language: 'es' }, profile: { ageBracket: '5-7' } };
    const { services } = await renderAnswer(options);

    await pressButton('plumaje');
    await screen.findByText('Todas las plumas de un ave.');

    expect(services.speech.speak.mock.lastCall[0]).toMatchObject({
      text: 'plumaje. Todas las plumas de un ave.',
      language: 'es',
    });
  });

  it('stops being read aloud when its sheet closes', async () => {
    const { services } = await renderAnswer();
    await pressButton('blubber');
    await pressButton(/^Listen: blubber/);
    services.speech.stop.mockClear();

    await pressButton('Close');

    expect(services.speech.stop).toHaveBeenCalled();
  });

  it('shows a failed save in its sheet', async () => {
    const { database } = await renderAnswer();
    await pressButton('blubber');
    jest.spyOn(database, 'transact').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Add to my words');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That didn’t work/);
  });
});

describe('any other word of an answer', () => {
  it('is highlighted while it is spoken', async () => {
    const { services } = await renderAnswer();
    await pressButton('Listen');

    act(() => services.speech.speak.mock.lastCall[0].onWord({ start: 9, end: 13 }));

    expect(screen.getByText('have')).toHaveStyle({ backgroundColor: tints.amber.border });
  });

  it('is looked up with its own sentence only', async () => {
    await renderAnswer({
      exchange: { answer: { text: 'It is cold. Penguins huddle. It helps.' } },
    });
    await pressButton('Look up a word');

    await pressButton('Penguins huddle.');
    await pressButton('huddle');

    expect(await screen.findByText(DEFINITION)).toBeOnTheScreen();
    expect(await getRequestBodies('/define')).toMatchObject([
      { word: 'huddle', context: 'Penguins huddle.', language: 'en' },
    ]);
  });

  it('has its tile highlighted while the picker reads its sentence aloud', async () => {
    const answer = { text: 'It is cold. Penguins huddle.' };
    const { services } = await renderAnswer({ exchange: { answer } });
    await pressButton('Look up a word');
    await pressButton('Penguins huddle.');

    await user.press(screen.getAllByRole('button', { name: 'Listen' }).at(-1));
    const [request] = services.speech.speak.mock.lastCall;
    act(() => request.onWord({ start: 9, end: 15 }));

    expect(request.text).toBe('Penguins huddle.');
    expect(screen.getByText('huddle')).toHaveStyle({ color: tints.amber.text });
  });

  it('is picked character by character in Chinese', async () => {
    await renderAnswer({ exchange: { language: 'zh' } });
    await pressButton('Look up a word');

    await user.press(screen.getByRole('checkbox', { name: '热' }));
    await user.press(screen.getByRole('checkbox', { name: '量' }));
    await pressButton('Look up “热量”');

    await screen.findByText(DEFINITION);
    expect(await getRequestBodies('/define')).toMatchObject([{ word: '热量', language: 'zh' }]);
  });
});

describe('Words I Learned', () => {
  it('says how to collect the first word', async () => {
    await renderWords(0);

    expect(await screen.findByText('Collect your first word')).toBeOnTheScreen();
  });

  it('shows a word’s meaning, language and date offline', async () => {
    await renderWords(1, { isConnected: false });

    expect(await screen.findByText(MEANINGS.blubber)).toBeOnTheScreen();
    expect(screen.getByText('English')).toBeOnTheScreen();
    expect(screen.getByText('Mar 10, 2027')).toBeOnTheScreen();
  });

  it('says how many more words unlock the quiz', async () => {
    await renderWords(3);

    expect(await screen.findByText('Add 1 more word to unlock it')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
  });

  it('opens a word’s share card', async () => {
    const app = await renderWords(1);

    await pressButton('Share “blubber”');

    expect(app.getPathname()).toBe('/share');
  });

  it.each([
    ['another tab', () => user.press(screen.getByRole('tab', { name: 'Badges' }))],
    ['another screen', () => pressButton('Share “blubber”')],
  ])('stops reading a word aloud on opening %s', async (_, leaveScreen) => {
    const { services } = await renderWords(1);
    await pressButton(/^Listen: blubber/);
    services.speech.stop.mockClear();

    await leaveScreen();

    expect(services.speech.stop).toHaveBeenCalled();
  });

  it('deletes a word after confirmation', async () => {
    await renderWords(1);
    await pressButton('Delete “blubber”');

    await pressButton('Delete');

    expect(await screen.findByText('Collect your first word')).toBeOnTheScreen();
  });

  it('keeps a word when its deletion is cancelled', async () => {
    await renderWords(1);
    await pressButton('Delete “blubber”');

    await pressButton('Keep it');

    expect(screen.getByText(MEANINGS.blubber)).toBeOnTheScreen();
  });
});
