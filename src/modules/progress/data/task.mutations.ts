import type { UseMutationResult } from '@tanstack/react-query';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { useEffect } from 'react';

import type { Transaction } from '@/database/database';
import { useDatabaseMutation, useDatabaseQuery } from '@/database/hooks';
import { dailyTasks } from '@/database/schema/progress';
import { toLocalDate } from '@/domain/local-date';
import { useToday } from '@/state/clock';

import { awardBadges } from './badge.mutations';
import { incrementCounters } from './counter.mutations';
import { readDailyTasks, readOverdueTasks, type TaskKey } from './task.queries';
import { awardXp } from './xp.mutations';
import { TASK_TARGETS, type TaskType } from '../logic/tasks';
import { XP_VALUES } from '../logic/xp';

function buildTaskCondition({ date, taskType }: TaskKey): SQL | undefined {
  return and(eq(dailyTasks.date, date), eq(dailyTasks.taskType, taskType));
}

/** Counts one action towards the day's task, and marks the task done at its target. */
export async function advanceTask(
  transaction: Transaction,
  taskType: TaskType,
  now: Date
): Promise<void> {
  const date = toLocalDate(now);
  const { actionCount } = await transaction
    .insert(dailyTasks)
    .values({ date, taskType, actionCount: 1, done: false })
    .onConflictDoUpdate({
      target: [dailyTasks.date, dailyTasks.taskType],
      set: { actionCount: sql`${dailyTasks.actionCount} + 1` },
    })
    .returning()
    .get();
  if (actionCount !== TASK_TARGETS[taskType]) {
    return;
  }

  await transaction
    .update(dailyTasks)
    .set({ done: true })
    .where(buildTaskCondition({ date, taskType }));
  const tasks = await readDailyTasks(transaction, date);
  const isPerfectDay = tasks.every(({ status }) => status !== 'open');
  await incrementCounters(transaction, isPerfectDay ? ['tasks', 'perfectDays'] : ['tasks']);
}

/** Pays a task that is done and unclaimed; does nothing for any other. */
export async function claimTaskReward(
  transaction: Transaction,
  task: TaskKey,
  now: Date
): Promise<void> {
  const claimedTasks = await transaction
    .update(dailyTasks)
    .set({ claimedAt: now })
    .where(and(buildTaskCondition(task), eq(dailyTasks.done, true), isNull(dailyTasks.claimedAt)))
    .returning();
  if (claimedTasks.length > 0) {
    const causeId = `${task.date}:${task.taskType}`;
    await awardXp(transaction, { source: 'task', causeId, amount: XP_VALUES.task }, now);
    await awardBadges(transaction, now);
  }
}

export async function claimOverdueTaskRewards(transaction: Transaction, now: Date): Promise<void> {
  for (const task of await readOverdueTasks(transaction, toLocalDate(now))) {
    await claimTaskReward(transaction, task, now);
  }
}

export function useClaimTaskReward(): UseMutationResult<void, Error, TaskKey> {
  return useDatabaseMutation((transaction, task) => claimTaskReward(transaction, task, new Date()));
}

/** Credits unclaimed task rewards once their day has passed. */
export function useOverdueTaskCredit(): void {
  const today = useToday();
  const { data: overdueTasks } = useDatabaseQuery(['overdueTasks', today], (reader) =>
    readOverdueTasks(reader, today)
  );
  const { mutate: claimRewards } = useDatabaseMutation((transaction) =>
    claimOverdueTaskRewards(transaction, new Date())
  );

  useEffect(() => {
    if (overdueTasks?.length) {
      claimRewards();
    }
  }, [claimRewards, overdueTasks]);
}
