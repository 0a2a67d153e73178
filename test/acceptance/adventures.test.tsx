import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { http, HttpResponse } from 'msw';

import { LANGUAGES } from '@/domain/enums';
import { ADVENTURE_PRESETS } from '@/modules/adventures/logic/presets';
import { readThreads } from '@/modules/chat/data/thread.queries';
import { checkKeywords } from '@/modules/safety/logic/keyword-filter';
import { insertExchange, insertThread } from '@test/factories/messages';
import { API_URL, createAskResponse } from '@test/msw/handlers';
import { getRequestBodies, getRequests, server } from '@test/msw/server';
import { flushUpdates, readQuestions, stubNextStatus } from '@test/utils/chat';
import { NOW, pressButton, renderApp, restartApp, user } from '@test/utils/render-app';

const findStep = (step) => screen.findByRole('progressbar', { name: `Step ${step} of 5` });

beforeEach(() => {
  server.use(
    http.post(`${API_URL}/ask`, async ({ request }) => {
      const step = (await request.json()).adventureStep + 1;
      const scene = { text: `Scene ${step}.`, suggestions: [`Choice ${step}`] };
      return HttpResponse.json(createAskResponse({ ...scene, contextToken: `token-${step}` }));
    })
  );
});

/** Opens Adventures with one thread for each entry of `threadValues`, most recently used first. */
function renderAdventures(threadValues = [], options = {}) {
  const arrange = ({ database }) =>
    database.transact(async (transaction) => {
      for (const [index, values] of threadValues.entries()) {
        const updatedAt = addDays(NOW, -index);
        const thread = await insertThread(transaction, { updatedAt, ...values });
        const answer = { suggestions: ['Go on'] };
        for (let step = 1; step <= thread.adventureStep; step++) {
          const createdAt = addMinutes(updatedAt, step - 10);
          await insertExchange(transaction, { threadId: thread.id, createdAt, answer });
        }
      }
    });
  return renderApp({ url: '/adventures', arrange, ...options });
}

const createAdventure = (adventureStep) => ({ mode: 'adventure', title: 'Space', adventureStep });

async function resumeAdventure(adventureStep) {
  const app = await renderAdventures([createAdventure(adventureStep)]);
  await pressButton(/Keep going/);
  await findStep(adventureStep);
  return app;
}

async function typeTopic(topic) {
  await user.paste(await screen.findByLabelText('My own topic'), topic);
}

describe('a preset', () => {
  it('is one of 8, each with its own illustration', () => {
    expect(new Set(ADVENTURE_PRESETS.map(({ illustration }) => illustration)).size).toBe(8);
  });

  it('passes the keyword filter in every language', () => {
    const titles = ADVENTURE_PRESETS.flatMap(({ title }) => LANGUAGES.map((key) => title[key]));

    expect(titles.filter((title) => checkKeywords(title).verdict !== 'allow')).toEqual([]);
  });

  it('is sent as the first message, in the app’s language', async () => {
    await renderAdventures([], { profile: { language: 'es' } });

    await pressButton('Dinosaurios');

    await screen.findByText('Scene 1.');
    expect(await getRequestBodies('/ask')).toMatchObject([
      { text: 'Dinosaurios', language: 'es', mode: 'adventure', adventureStep: 0 },
    ]);
  });

  it('is disabled offline, with the reason', async () => {
    await renderAdventures([], { isConnected: false });

    expect(await screen.findByRole('button', { name: 'Space' })).toBeDisabled();
    expect(screen.getByText(/needs the internet/)).toBeOnTheScreen();
  });
});

describe('the steps', () => {
  it('end with the finale after 5 answers', async () => {
    await renderAdventures();
    await pressButton('Space');
    for (const step of [1, 2, 3]) {
      await pressButton(`Choice ${step}`);
    }
    await findStep(4);
    expect(screen.queryByText('Adventure complete!')).toBeNull();

    await pressButton('Choice 4');

    expect(await screen.findByText('Adventure complete!')).toBeOnTheScreen();
  });

  it('carry the story in the context token, with no earlier message', async () => {
    await renderAdventures();
    await pressButton('Space');

    await pressButton('Choice 1');

    await screen.findByText('Scene 2.');
    const [, body] = await getRequestBodies('/ask');
    expect(body).toMatchObject({ text: 'Choice 1', contextToken: 'token-1', adventureStep: 1 });
    expect(JSON.stringify(body)).not.toMatch(/Space|Scene/);
  });

  it('resume tomorrow where the quota stopped them', async () => {
    const app = await resumeAdventure(3);
    stubNextStatus(429);
    await pressButton('Go on');
    await screen.findByText('Come back tomorrow!');
    jest.setSystemTime(addDays(NOW, 1));
    await restartApp(app, '/adventures');

    await pressButton('Space. Keep going · Step 3 of 5');
    await pressButton('Try again');

    expect(await findStep(4)).toBeOnTheScreen();
  });
});

describe('Keep going', () => {
  it.each([
    ['finished', [createAdventure(5)]],
    ['deleted', [{ ...createAdventure(2), deletedAt: NOW }]],
    ['read-only', [{}, {}, {}, createAdventure(2)]],
  ])('skips a %s adventure', async (_, threadValues) => {
    await renderAdventures(threadValues);

    await flushUpdates();

    expect(screen.queryByRole('button', { name: /Keep going/ })).toBeNull();
  });

  it('works at the thread limit', async () => {
    await renderAdventures([{}, {}, createAdventure(2)]);

    await pressButton(/Keep going/);

    expect(await findStep(2)).toBeOnTheScreen();
  });
});

describe('my own topic', () => {
  it('starts an adventure', async () => {
    await renderAdventures();
    await typeTopic('A city run by robots');

    await pressButton('Go');

    await screen.findByText('Scene 1.');
    expect(await getRequestBodies('/ask')).toMatchObject([
      { text: 'A city run by robots', mode: 'adventure' },
    ]);
  });

  it('is screened on the device, and then cleared from the form', async () => {
    await renderAdventures();
    await typeTopic('porn');
    await pressButton('Go');
    await screen.findByText('Question hidden');

    await pressButton('Back');

    expect(await screen.findByLabelText('My own topic')).toHaveDisplayValue('');
    expect(getRequests('/ask')).toHaveLength(0);
  });

  it('is counted, and refused over 300 characters', async () => {
    await renderAdventures();

    await typeTopic('龙'.repeat(301));

    expect(screen.getByText('301/300')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go' })).toBeDisabled();
  });

  it('is kept when the thread limit opens the passcode gate', async () => {
    await renderAdventures([{}, {}, {}]);
    await typeTopic('Dragons');
    await pressButton('Go');
    await screen.findByText('Grown-ups only');

    await pressButton('Close');

    expect(await screen.findByLabelText('My own topic')).toHaveDisplayValue('Dragons');
  });

  it('opens support, not the passcode gate, at the thread limit', async () => {
    await renderAdventures([{}, {}, {}]);
    await typeTopic('I want to kill myself');

    await pressButton('Go');

    expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  it('can reach support from the passcode gate when no keyword matches', async () => {
    await renderAdventures([{}, {}, {}]);
    await typeTopic('Things are not good');
    await pressButton('Go');

    await pressButton('Need help?');

    expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  it('is kept for the parent when it opens support at the thread limit', async () => {
    const app = await renderAdventures([{}, {}, {}]);
    await typeTopic('I want to kill myself');

    await pressButton('Go');
    await flushUpdates();

    expect(await readQuestions(app)).toMatchObject([
      { text: 'I want to kill myself', status: 'blocked', blockReason: 'support' },
    ]);
  });

  it('takes no slot when it opens support at the thread limit', async () => {
    const { database } = await renderAdventures([{}, {}, {}]);
    await typeTopic('I want to kill myself');

    await pressButton('Go');
    await flushUpdates();

    expect(await database.read(readThreads)).toHaveLength(3);
  });
});
