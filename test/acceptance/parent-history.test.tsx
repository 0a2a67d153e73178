import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { insertLookup } from '@test/factories/lookups';
import { insertExchange, insertThread } from '@test/factories/messages';
import { ANSWERS } from '@test/msw/handlers';
import { failNextStatement } from '@test/utils/database-faults';
import { pressRow, renderParentArea } from '@test/utils/parent-area';
import { enterPasscode } from '@test/utils/passcode';
import { NOW, renderApp, user } from '@test/utils/render-app';

function renderHistory(...exchanges) {
  return renderParentArea('/parent/history', {
    async seed(transaction) {
      for (const exchange of exchanges) {
        await insertExchange(transaction, exchange);
      }
    },
  });
}

const typeSearch = async (text) =>
  user.type(await screen.findByLabelText('Search questions and answers'), text);
const chooseFilter = async (name) => user.press(await screen.findByRole('radio', { name }));
const waitForRemoval = (text) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

it('shows a question with its answer', async () => {
  await renderHistory({ text: 'Why don’t penguins freeze?' });

  expect(await screen.findByText('Why don’t penguins freeze?')).toBeOnTheScreen();
  expect(screen.getByText(ANSWERS.en.text)).toBeOnTheScreen();
});

it('groups questions by day, newest first', async () => {
  const exchanges = [400, 2, 1, 0, 0].map((dayCount) => ({ createdAt: subDays(NOW, dayCount) }));
  await renderHistory(...exchanges);
  await screen.findByText('Today');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual([
    'Question history',
    'Today',
    'Yesterday',
    'Monday, March 8',
    'Feb 3, 2026',
  ]);
});

it('includes the questions of a deleted thread', async () => {
  await renderParentArea('/parent/history', {
    async seed(transaction) {
      const thread = await insertThread(transaction, { deletedAt: NOW });
      await insertExchange(transaction, { threadId: thread.id, text: 'What is ice?' });
    },
  });

  expect(await screen.findByText('What is ice?')).toBeOnTheScreen();
  expect(screen.getByText('From a deleted chat')).toBeOnTheScreen();
});

it('includes word look-ups', async () => {
  await renderParentArea('/parent/history', { seed: insertLookup });

  expect(await screen.findByText('volcano')).toBeOnTheScreen();
  expect(screen.getByText('A mountain that lets out melted rock.')).toBeOnTheScreen();
});

it('marks a question that failed to send', async () => {
  await renderHistory({ status: 'failed' });

  expect(await screen.findByText('Not answered yet')).toBeOnTheScreen();
});

describe('images', () => {
  it('shows a picture and its credit once the answer is expanded', async () => {
    await renderHistory({ answer: { pictureUrl: 'picture.jpg', pictureCredit: 'Public domain' } });

    await pressRow('Lolo’s answer');

    expect(screen.getByLabelText('Picture in the answer')).toBeOnTheScreen();
    expect(screen.getByText('Public domain')).toBeOnTheScreen();
  });

  it('keeps a photo out of the disk cache', async () => {
    await renderHistory({ imageUri: 'photo.jpg' });

    expect(await screen.findByLabelText('Your child’s photo')).toHaveProp('cachePolicy', 'memory');
  });

  it('hides a photo that was never screened', async () => {
    await renderHistory({ imageUri: 'photo.jpg', status: 'failed' });

    expect(await screen.findByText(/hidden until it passes/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your child’s photo')).not.toBeOnTheScreen();
  });
});

describe('flagged questions', () => {
  it.each([
    [{ blockReason: 'unsuitable' }, 'Blocked: not suited to this age', /Where did you hear/],
    [{ blockReason: 'personalInfo' }, 'Blocked: personal details', /which details stay private/],
    [{ blockReason: 'photo' }, /the photo didn’t pass/, /The photo was deleted/],
    [{ blockReason: 'support' }, 'Your child may need support', /You’re not in trouble/],
    [{ reportedAt: NOW, reportReason: 'incorrect' }, 'Reported as wrong', /How could we check/],
  ])('shows the text, reason and advice for %j', async (overrides, reason, advice) => {
    await renderHistory({ text: 'The whole question', ...overrides });

    expect(await screen.findByText('The whole question')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  it('leads from a support message to the guide', async () => {
    await renderHistory({ blockReason: 'support' });

    await pressRow('What to do next');

    expect(await screen.findByRole('heading', { name: 'After a support reply' })).toBeOnTheScreen();
  });

  it('are the only ones left under their filter', async () => {
    await renderHistory({ text: 'Allowed' }, { text: 'Stopped', blockReason: 'unsuitable' });
    await screen.findByText('Allowed');

    await chooseFilter('Blocked');

    await waitForRemoval('Allowed');
    expect(screen.getByText('Stopped')).toBeOnTheScreen();
  });
});

it('narrows the list while the parent types', async () => {
  await renderHistory({ text: '¿Qué es un volcán?' }, { text: 'What is ice?' });

  await typeSearch('VOLCAN');

  await waitForRemoval('What is ice?');
  expect(screen.getByText('¿Qué es un volcán?')).toBeOnTheScreen();
});

it('clears a search and a filter that match nothing', async () => {
  await renderHistory({ text: 'What is ice?' });
  await chooseFilter('Reported');
  await typeSearch('lava');
  await screen.findByText('No matches');

  await pressRow('Show all questions');

  expect(await screen.findByText('What is ice?')).toBeOnTheScreen();
});

it('explains an empty history', async () => {
  await renderHistory();

  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
});

it('ignores an unknown filter in a link', async () => {
  await renderParentArea('/parent/history?flag=unknown');

  expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
});

it('loads on retry after a failed read', async () => {
  failNextStatement(await renderApp({ url: '/parent/history' }), 'word_lookups');
  await enterPasscode();

  await pressRow('Try again');

  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
});
