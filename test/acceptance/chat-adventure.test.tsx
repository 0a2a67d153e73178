import { screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';

import { xpEvents } from '@/database/schema/progress';
import { getRequestBodies } from '@test/msw/server';
import {
  askQuestion,
  getButton,
  readThread,
  renderChat,
  reportAnswer,
  stubNextBlock,
  stubNextReply,
  stubNextStatus,
} from '@test/utils/chat';
import { pressButton } from '@test/utils/render-app';

function renderAdventure(adventureStep) {
  const exchanges = Array.from({ length: adventureStep }, () => ({
    answer: { suggestions: ['Land on Titan'] },
  }));
  return renderChat({ mode: 'adventure', thread: { adventureStep }, exchanges });
}

it('resumes at the saved step', async () => {
  await renderAdventure(3);

  await askQuestion('Fly closer');

  expect(await getRequestBodies('/ask')).toMatchObject([{ mode: 'adventure', adventureStep: 3 }]);
  expect(screen.getByRole('progressbar', { name: 'Step 4 of 5' })).toBeOnTheScreen();
});

it.each([
  ['blocked', () => stubNextBlock('unsuitable')],
  ['failed', () => stubNextStatus(503)],
  ['refused', () => stubNextStatus(429)],
])('does not advance on a %s message', async (_, stubOutcome) => {
  const app = await renderAdventure(2);
  stubOutcome();

  await askQuestion('Fly closer');

  expect(await readThread(app)).toMatchObject({ adventureStep: 2 });
});

it('offers the current choices again after a redirect', async () => {
  await renderAdventure(1);
  stubNextBlock('unsuitable');

  await askQuestion('Fly closer');

  expect(getButton('Land on Titan')).toBeEnabled();
});

it('continues with a tap after its step is reported', async () => {
  await renderAdventure(1);
  await reportAnswer();

  await pressButton('Let’s try a different way');

  expect(await screen.findByRole('progressbar', { name: 'Step 2 of 5' })).toBeOnTheScreen();
});

it('offers choices for a step that came without any', async () => {
  await renderAdventure(1);
  stubNextReply({ suggestions: [] });

  await askQuestion('Fly closer');

  expect(getButton('Take me to the next stop')).toBeEnabled();
});

it('titles a share card by the topic, not by the choice', async () => {
  await renderChat({
    mode: 'adventure',
    thread: { title: 'Saturn', adventureStep: 1 },
    exchanges: [{ text: 'Fly closer' }],
  });

  await pressButton('Share this answer');

  expect(await screen.findByText('Saturn')).toBeOnTheScreen();
  expect(screen.queryByText('Fly closer')).not.toBeOnTheScreen();
});

it('takes its topic from the first answered message, never from a hidden one', async () => {
  const app = await renderChat({ mode: 'adventure' });
  stubNextBlock('unsuitable');
  await askQuestion('A hidden topic');

  await askQuestion('Robots');

  expect(await readThread(app)).toMatchObject({ adventureTopic: 'Robots', title: 'Robots' });
});

it('shows the finale after the fifth answer', async () => {
  await renderAdventure(4);

  await askQuestion('Fly home');

  expect(screen.getByRole('heading', { name: 'Adventure complete!' })).toBeOnTheScreen();
});

it('pays 20 XP once, however many messages follow the finale', async () => {
  const { database } = await renderAdventure(4);

  await askQuestion('Fly home');
  await askQuestion('What is Titan?');

  const events = await database.read((reader) =>
    reader.select().from(xpEvents).where(eq(xpEvents.source, 'adventure'))
  );
  expect(events).toMatchObject([{ amount: 20 }]);
});
