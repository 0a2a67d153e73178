import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import * as fc from 'fast-check';

import { xpEvents } from '@/database/schema/progress';
import { toLocalDate } from '@/domain/local-date';
import { getDailyMessageLimit } from '@/modules/premium/logic/plan-limits';
import { getProfile } from '@/modules/profile/data/profile.queries';
import {
  readXp,
  recordAdventure,
  recordQuestion,
  recordQuiz,
  recordWord,
} from '@test/utils/progress';
import { createTestDatabase } from '@test/utils/test-database';

import { readBadgeStatuses } from './badge.queries';
import { answerQotd } from './qotd.mutations';
import { recordActivity } from './record-activity';
import { claimOverdueTaskRewards, claimTaskReward } from './task.mutations';
import { readDailyTasks } from './task.queries';
import { getLevel } from '../logic/levels';
import { TASK_TYPES } from '../logic/tasks';

const NOW = new Date('2027-03-10T15:00:00');
const TODAY = '2027-03-10';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const record = (activity) =>
  database.transact((transaction) => recordActivity(transaction, activity, NOW));

describe.each([
  [{ type: 'messageSent' }, 5],
  [{ type: 'wordAdded', language: 'en', termKey: 'orbit' }, 3],
  [{ type: 'quizFinished', quizId: 'quiz-1', score: 3 }, 6],
  [{ type: 'adventureFinished', threadId: 'thread-1' }, 20],
  [{ type: 'qotdAnswered', date: TODAY }, 15],
])('%j', (activity, expected) => {
  it(`pays ${expected} XP, once`, async () => {
    await record(activity);
    await record(activity);

    expect(await readXp(database)).toBe(expected);
  });
});

it('pays 5 XP for an answered question, on top of the streak day', async () => {
  await database.transact((transaction) => recordQuestion(transaction, NOW));

  expect(await readXp(database)).toBe(10);
});

it('counts a repeated question once towards its task', async () => {
  const question = await database.transact((transaction) => recordQuestion(transaction, NOW));

  await record({ type: 'questionAnswered', messageId: question.id });

  const [askTask] = await database.read((reader) => readDailyTasks(reader, TODAY));
  expect(askTask).toEqual({ taskType: 'ask3', actionCount: 1, status: 'open' });
});

it('completes the quiz task with a score of 0', async () => {
  await record({ type: 'quizFinished', quizId: 'quiz-1', score: 0 });

  const tasks = await database.read((reader) => readDailyTasks(reader, TODAY));
  expect(tasks).toContainEqual({ taskType: 'quiz', actionCount: 1, status: 'claimable' });
});

it('pays nothing for claiming a task that is not done', async () => {
  await database.transact((transaction) => recordQuestion(transaction, NOW));

  await database.transact((transaction) =>
    claimTaskReward(transaction, { date: TODAY, taskType: 'ask3' }, NOW)
  );

  expect(await readXp(database)).toBe(10);
});

it('keeps no award when the transaction of its cause fails', async () => {
  const write = database.transact(async (transaction) => {
    await recordWord(transaction, NOW);
    throw new Error('write failed');
  });

  await expect(write).rejects.toThrow('write failed');
  expect(await readXp(database)).toBe(0);
});

it('lets a free user earn every badge in 100 days', async () => {
  const questions = [
    { mode: 'math', topicTag: 'math' },
    { mode: 'reading', topicTag: 'language' },
    { mode: 'science', topicTag: 'science' },
    { mode: 'history', topicTag: 'history' },
    { mode: 'ask', topicTag: 'animals' },
    { mode: 'ask', topicTag: 'nature', language: 'es' },
    { mode: 'ask', topicTag: 'body' },
  ];
  const adventureStep = { mode: 'adventure', topicTag: 'space' };
  const adventureDayCount = 10;
  const dailyLimit = getDailyMessageLimit(new Date(0), NOW);

  for (let day = 0; day < 100; day++) {
    const now = addDays(NOW, day);
    await database.transact(async (transaction) => {
      for (let index = 0; index < dailyLimit; index++) {
        const question =
          day < adventureDayCount ? adventureStep : questions[day % questions.length];
        await recordQuestion(transaction, now, question);
      }
      if (day < adventureDayCount) {
        await recordAdventure(transaction, now);
      }
      await recordWord(transaction, now);
      await recordQuiz(transaction, now, 5);
      await answerQotd(transaction, toLocalDate(now), now);
    });
  }

  const statuses = await database.read((reader) => readBadgeStatuses(reader, TODAY));
  expect(statuses.filter(({ earnedAt }) => earnedAt === null)).toEqual([]);
});

it("keeps the profile's XP and level equal to the ledger after any sequence of actions", async () => {
  // The small value ranges make repeated causes frequent.
  const actions = {
    question: (transaction, now) => recordQuestion(transaction, now),
    word: (transaction, now, value) => recordWord(transaction, now, `word-${value}`),
    quiz: (transaction, now, value) => recordQuiz(transaction, now, value),
    adventure: (transaction, now, value) => recordAdventure(transaction, now, `thread-${value}`),
    qotd: (transaction, now) => answerQotd(transaction, toLocalDate(now), now),
    claim: (transaction, now, value) =>
      claimTaskReward(
        transaction,
        { date: toLocalDate(now), taskType: TASK_TYPES[value % 4] },
        now
      ),
    claimOverdue: (transaction, now) => claimOverdueTaskRewards(transaction, now),
  };
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(actions)),
    hourOffset: fc.integer({ min: -48, max: 48 }),
    value: fc.nat(5),
    shouldRollBack: fc.constantFrom(false, false, false, true),
  });
  const rollback = new Error('rollback');

  async function checkSteps(steps) {
    const database = await createTestDatabase();
    for (const { name, hourOffset, value, shouldRollBack } of steps) {
      await database
        .transact(async (transaction) => {
          await actions[name](transaction, addHours(NOW, hourOffset), value);
          if (shouldRollBack) {
            throw rollback;
          }
        })
        .catch((error) => expect(error).toBe(rollback));
    }

    const events = await database.read((reader) => reader.select().from(xpEvents));
    const xp = events.reduce((total, { amount }) => total + amount, 0);
    expect(await database.read(getProfile)).toMatchObject({ xp, level: getLevel(xp) });
  }

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    checkSteps
  );
  await fc.assert(property, { seed: 25, numRuns: 25 });
});
