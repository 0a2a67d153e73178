import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { insertLookup } from '@test/factories/lookups';
import { insertExchange, insertThread } from '@test/factories/messages';
import { failNextStatement } from '@test/utils/database-faults';
import { pressRow, renderParentArea } from '@test/utils/parent-area';
import { enterPasscode } from '@test/utils/passcode';
import { NOW, renderApp, user } from '@test/utils/render-app';

function renderDashboard(...exchanges) {
  return renderParentArea('/parent', {
    async seed(transaction) {
      for (const exchange of exchanges) {
        await insertExchange(transaction, exchange);
      }
    },
  });
}

async function findBarLabels() {
  const bars = await screen.findAllByRole('img', { name: /question/ });
  return bars.map((bar) => bar.props['aria-label']);
}

describe('activity chart', () => {
  it('gives a screen reader the count of each of the last 7 days', async () => {
    await renderDashboard({}, {}, { createdAt: subDays(NOW, 6) }, { createdAt: subDays(NOW, 7) });

    expect(await findBarLabels()).toEqual([
      'Thursday, March 4: 1 question',
      'Friday, March 5: 0 questions',
      'Saturday, March 6: 0 questions',
      'Sunday, March 7: 0 questions',
      'Monday, March 8: 0 questions',
      'Tuesday, March 9: 0 questions',
      'Today: 2 questions',
    ]);
  });

  it('counts only answered questions', async () => {
    await renderDashboard({}, { blockReason: 'unsuitable' }, { status: 'failed' });

    expect(await screen.findByText('1 question')).toBeOnTheScreen();
  });

  it('counts the questions of a deleted thread', async () => {
    await renderParentArea('/parent', {
      async seed(transaction) {
        const thread = await insertThread(transaction, { deletedAt: NOW });
        await insertExchange(transaction, { threadId: thread.id });
      },
    });

    expect(await screen.findByText('1 question')).toBeOnTheScreen();
  });

  it('moves on at midnight', async () => {
    const now = new Date('2027-03-14T23:59:00');
    await renderParentArea('/parent', { now, seed: insertExchange });

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(await screen.findByLabelText('Sunday, March 14: 1 question')).toBeOnTheScreen();
  });

  it('has a heading without a name when there is no nickname', async () => {
    await renderParentArea('/parent', { profile: { nickname: '' } });

    expect(await screen.findByRole('heading', { name: 'Last 7 days' })).toBeOnTheScreen();
  });

  it('loads on retry after a failed read', async () => {
    failNextStatement(await renderApp({ url: '/parent' }), 'group by');
    await enterPasscode();

    await user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await findBarLabels()).toHaveLength(7);
  });
});

describe('topics', () => {
  it('lists the most asked topic first', async () => {
    await renderDashboard({ topicTag: 'animals' }, { topicTag: 'space' }, { topicTag: 'space' });

    const pills = await screen.findAllByText(/^(Animals|Space) \d/);

    expect(pills.map((pill) => pill.props.children)).toEqual(['Space 2', 'Animals 1']);
  });

  it('suggests asking together after a quiet week', async () => {
    await renderDashboard({ createdAt: subDays(NOW, 7) });

    expect(await screen.findByText(/No questions in the last 7 days/)).toBeOnTheScreen();
  });
});

describe('flags', () => {
  it('leads from the support notice to the message', async () => {
    await renderDashboard(
      { text: 'I am scared', blockReason: 'support' },
      { text: 'What is ice?' }
    );

    await pressRow('A good time to check in');

    expect(await screen.findByText('I am scared')).toBeOnTheScreen();
    expect(screen.queryByText('What is ice?')).not.toBeOnTheScreen();
  });

  it('raises the support notice for a word look-up too', async () => {
    await renderParentArea('/parent', {
      seed: (transaction) => insertLookup(transaction, { blockReason: 'support' }),
    });

    expect(await screen.findByText(/1 message suggested/)).toBeOnTheScreen();
  });

  it('counts blocked questions apart from support messages', async () => {
    await renderDashboard(
      { blockReason: 'unsuitable' },
      { blockReason: 'personalInfo' },
      { blockReason: 'support' }
    );

    expect(await screen.findByText('2 blocked')).toBeOnTheScreen();
  });

  it('counts a new report of an old answer', async () => {
    await renderDashboard({ createdAt: subDays(NOW, 90), reportedAt: NOW, reportReason: 'other' });

    expect(await screen.findByText('1 reported')).toBeOnTheScreen();
  });

  it('drops a flag after 30 days', async () => {
    await renderDashboard(
      { blockReason: 'support', createdAt: subDays(NOW, 29) },
      { blockReason: 'support', createdAt: subDays(NOW, 30) }
    );

    expect(await screen.findByText(/1 message suggested/)).toBeOnTheScreen();
  });

  it('shows no flag when there is nothing to review', async () => {
    await renderDashboard({});
    await screen.findByText('1 question');

    expect(screen.queryByText(/check in|blocked|reported/)).not.toBeOnTheScreen();
  });
});

it.each([
  ['Question history', '/parent/history'],
  ['Monthly report', '/parent/report'],
  ['Parent Guide', '/parent/guide'],
  ['Bubble color', '/parent/theme'],
  ['Premium', '/parent/upgrade'],
  ['Change passcode', '/parent/passcode'],
])('opens %s', async (label, pathname) => {
  const app = await renderDashboard();

  await pressRow(label);

  expect(app.getPathname()).toBe(pathname);
});
