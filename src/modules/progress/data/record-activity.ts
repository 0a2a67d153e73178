import { eq } from 'drizzle-orm';

import type { Transaction } from '@/database/database';
import { messages, threads } from '@/database/schema/chat';
import type { Language } from '@/domain/enums';
import type { LocalDate } from '@/domain/local-date';

import { awardBadges } from './badge.mutations';
import { incrementCounters } from './counter.mutations';
import { recordActiveDay } from './streak.mutations';
import { advanceTask } from './task.mutations';
import { awardXp, type XpAward } from './xp.mutations';
import type { CounterName } from '../logic/metrics';
import type { TaskType } from '../logic/tasks';
import { getWordCauseId, XP_VALUES } from '../logic/xp';

type RewardedActivity =
  | { type: 'questionAnswered'; messageId: string }
  | { type: 'wordAdded'; language: Language; termKey: string }
  | { type: 'quizFinished'; quizId: string; score: number; isPerfect: boolean }
  | { type: 'adventureFinished'; threadId: string }
  | { type: 'qotdAnswered'; date: LocalDate };

export type Activity = RewardedActivity | { type: 'messageSent' };

interface Reward extends XpAward {
  counterNames: CounterName[];
  taskType?: TaskType;
}

/**
 * Updates XP, the level, the daily tasks, the streak and badges. Call it in the transaction that
 * wrote the activity's own rows, after writing them. Repeating an activity changes nothing.
 */
export async function recordActivity(
  transaction: Transaction,
  activity: Activity,
  now: Date
): Promise<void> {
  if (activity.type === 'messageSent') {
    await recordActiveDay(transaction, now);
  } else {
    await grantReward(transaction, await getReward(transaction, activity), now);
  }
  await awardBadges(transaction, now);
}

async function grantReward(transaction: Transaction, reward: Reward, now: Date): Promise<void> {
  const isFirstAward = await awardXp(transaction, reward, now);
  if (!isFirstAward) {
    return;
  }
  await incrementCounters(transaction, reward.counterNames);
  if (reward.taskType) {
    await advanceTask(transaction, reward.taskType, now);
  }
}

async function getReward(transaction: Transaction, activity: RewardedActivity): Promise<Reward> {
  switch (activity.type) {
    case 'questionAnswered':
      return {
        source: 'question',
        causeId: activity.messageId,
        amount: XP_VALUES.question,
        counterNames: await readQuestionCounterNames(transaction, activity.messageId),
        taskType: 'ask3',
      };
    case 'wordAdded':
      return {
        source: 'word',
        causeId: getWordCauseId(activity.language, activity.termKey),
        amount: XP_VALUES.word,
        counterNames: ['words'],
        taskType: 'addWord',
      };
    case 'quizFinished':
      return {
        source: 'quiz',
        causeId: activity.quizId,
        amount: XP_VALUES.quizAnswer * activity.score,
        counterNames: activity.isPerfect ? ['quizzes', 'perfectQuizzes'] : ['quizzes'],
        taskType: 'quiz',
      };
    case 'adventureFinished':
      return {
        source: 'adventure',
        causeId: activity.threadId,
        amount: XP_VALUES.adventure,
        counterNames: ['adventures'],
      };
    case 'qotdAnswered':
      return {
        source: 'qotd',
        causeId: activity.date,
        amount: XP_VALUES.qotd,
        counterNames: ['qotds'],
        taskType: 'qotd',
      };
  }
}

async function readQuestionCounterNames(
  transaction: Transaction,
  messageId: string
): Promise<CounterName[]> {
  const message = await transaction
    .select({ mode: threads.mode, language: messages.language, topicTag: messages.topicTag })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(eq(messages.id, messageId))
    .get();
  if (!message) {
    throw new Error(`The messages table has no row with id ${messageId}`);
  }
  return [
    'questions',
    `mode.${message.mode}`,
    `language.${message.language}`,
    `topic.${message.topicTag ?? 'other'}`,
  ];
}
