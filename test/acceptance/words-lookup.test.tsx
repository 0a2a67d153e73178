import { act, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { http, HttpResponse } from 'msw';
import { AccessibilityInfo } from 'react-native';

import { wordLookups } from '@/database/schema/words';
import { MEANINGS, saveWords } from '@test/factories/words';
import { API_URL, DEFINITION } from '@test/msw/handlers';
import { getRequestBodies, getRequests, server } from '@test/msw/server';
import { pressButton, renderApp, user } from '@test/utils/render-app';

const readLookups = ({ database }) => database.read((reader) => reader.select().from(wordLookups));

async function typeTerm(term, options = {}) {
  const app = await renderApp({ url: '/words', ...options });
  await pressButton('Look up a word');
  await user.paste(screen.getByLabelText('Your word'), term);
  return app;
}

async function lookUpTerm(term, options) {
  const app = await typeTerm(term, options);
  await pressButton('Look it up');
  return app;
}

function replyToDefine(resolver, options) {
  server.use(http.post(`${API_URL}/define`, resolver, options));
}

function blockOnServer(blockReason) {
  replyToDefine(() => HttpResponse.json({ status: 'blocked', meaning: '', blockReason }));
}

/** Holds the reply of `/define` until the returned function is called. */
function delayDefinition() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  replyToDefine(async () => {
    await released;
    return HttpResponse.json({ status: 'answered', meaning: DEFINITION });
  });
  return release;
}

describe('a typed word', () => {
  it('is sent cleaned, with the age bracket and nothing else about the child', async () => {
    await lookUpTerm(' ｃｏｍｅｔ? ');

    expect(await screen.findByText(DEFINITION)).toBeOnTheScreen();
    expect(await getRequestBodies('/define')).toEqual([
      {
        word: 'comet',
        context: '',
        language: 'en',
        ageBracket: '8-10',
        installId: expect.any(String),
      },
    ]);
  });

  it('is sent as Chinese when it has Han characters', async () => {
    await lookUpTerm('火山');

    await screen.findByText(DEFINITION);
    expect(await getRequestBodies('/define')).toMatchObject([{ language: 'zh' }]);
  });

  it('is sent in the chosen language', async () => {
    await typeTerm('cometa');
    await user.press(screen.getByRole('radio', { name: 'Español' }));

    await pressButton('Look it up');

    await screen.findByText(DEFINITION);
    expect(await getRequestBodies('/define')).toMatchObject([{ language: 'es' }]);
  });

  it('can be added to the list', async () => {
    await lookUpTerm('comet');

    await pressButton('Add to my words');

    expect(await screen.findByRole('button', { name: 'Delete “comet”' })).toBeOnTheScreen();
  });

  it('is refused with its length when it is too long', async () => {
    await typeTerm('a'.repeat(41));

    expect(screen.getByRole('alert')).toHaveTextContent(/41 characters/);
    expect(screen.getByRole('button', { name: 'Look it up' })).toBeDisabled();
  });

  it('shows its saved meaning offline', async () => {
    const arrange = ({ database }) => saveWords(database, 1);

    await lookUpTerm('BLUBBER', { isConnected: false, arrange });

    expect(await screen.findByText('In my words')).toBeOnTheScreen();
    expect(screen.getAllByText(MEANINGS.blubber)).toHaveLength(2);
  });
});

describe('a look-up without a meaning yet', () => {
  it('shows a skeleton while it waits', async () => {
    const release = delayDefinition();

    await lookUpTerm('comet');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    release();
    await screen.findByText(DEFINITION);
  });

  it('says that it is offline, and makes no request', async () => {
    await lookUpTerm('comet', { isConnected: false });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(getRequests('/define')).toHaveLength(0);
  });

  it('can be retried after a server error', async () => {
    replyToDefine(() => new HttpResponse(null, { status: 503 }), { once: true });
    await lookUpTerm('comet');
    await screen.findByText('Lolo couldn’t look that up');

    await pressButton('Try again');

    expect(await screen.findByText(DEFINITION)).toBeOnTheScreen();
  });
});

describe('safety', () => {
  it.each([
    ['porn', /best to talk about with a grown-up/],
    ['mia@example.com', /keep private things private/],
    ['I want to kill myself', /It is not your fault/],
  ])('answers "%s" on the device and does not show it again', async (term, reply) => {
    await lookUpTerm(term);

    expect(await screen.findByText(reply)).toBeOnTheScreen();
    expect(screen.queryByText(term)).toBeNull();
    expect(getRequests('/define')).toHaveLength(0);
  });

  it('shows the redirect when the server blocks the word', async () => {
    blockOnServer('unsuitable');

    await lookUpTerm('comet');

    expect(await screen.findByText(/best to talk about with a grown-up/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my words' })).toBeNull();
  });

  it('announces support to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await lookUpTerm('I want to kill myself');

    await screen.findByText(/It is not your fault/);
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(/It is not your fault/));
  });

  it('offers help from a redirect', async () => {
    await lookUpTerm('porn');

    await pressButton('I need help');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  it('calls a helpline offline and without the passcode', async () => {
    const { services } = await lookUpTerm('I want to kill myself', { isConnected: false });

    await pressButton('Call 1-800-422-4453');

    expect(services.linking.openUrl).toHaveBeenCalledWith('tel:18004224453');
  });

  it('answers a call for help that is longer than a word', async () => {
    await lookUpTerm('I want to kill myself because nobody at school likes me');

    expect(await screen.findByText(/It is not your fault/)).toBeOnTheScreen();
  });

  it('shows support even when the look-up cannot be recorded', async () => {
    const { database } = await typeTerm('I want to kill myself');
    jest.spyOn(database, 'transact').mockRejectedValue(new Error('database or disk is full'));

    await pressButton('Look it up');

    expect(await screen.findByText(/It is not your fault/)).toBeOnTheScreen();
  });

  it('reads a helpline aloud digit by digit', async () => {
    const { services } = await lookUpTerm('I want to kill myself');

    await pressButton(/^Listen: Emergency/);

    expect(services.speech.speak.mock.lastCall[0].text).toMatch(/Call 9 1 1\.$/);
  });

  it('says what to dial when the device cannot call', async () => {
    const { services } = await lookUpTerm('I want to kill myself');
    services.linking.openUrl.mockRejectedValueOnce(new Error('Unable to open URL'));

    await pressButton('Call 988');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Dial 988 on any phone/);
  });

  it('shows support without a number in an unlisted region', async () => {
    blockOnServer('support');
    const getDefaultLocales = getLocales.getMockImplementation();
    getLocales.mockImplementation(() => [{ languageCode: 'en', regionCode: 'IN' }]);

    await lookUpTerm('comet');

    await screen.findByText(/It is not your fault/);
    getLocales.mockImplementation(getDefaultLocales);
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });
});

describe('the parent’s record', () => {
  it('holds an answered look-up with its meaning', async () => {
    const app = await lookUpTerm('comet');
    await screen.findByText(DEFINITION);

    expect(await readLookups(app)).toMatchObject([
      { term: 'comet', meaning: DEFINITION, blockReason: null },
    ]);
  });

  it('holds a blocked look-up whole, with its reason', async () => {
    const app = await lookUpTerm('I want to kill myself');
    await screen.findByText(/It is not your fault/);

    expect(await readLookups(app)).toMatchObject([
      { term: 'I want to kill myself', blockReason: 'support' },
    ]);
  });

  it('stays empty when Reset all precedes the reply', async () => {
    const release = delayDefinition();
    const app = await lookUpTerm('comet');
    await act(() => app.database.erase());
    const transact = jest.spyOn(app.database, 'transact');

    release();

    await waitFor(() => expect(transact).toHaveBeenCalled());
    expect(await act(() => readLookups(app))).toEqual([]);
  });
});
