import type { UseQueryResult } from '@tanstack/react-query';
import { and, eq, isNull, lt } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { dailyTasks } from '@/database/schema/progress';
import type { LocalDate } from '@/domain/local-date';

import { TASK_TYPES, type DailyTask, type TaskType } from '../logic/tasks';

export interface TaskKey {
  date: LocalDate;
  taskType: TaskType;
}

export async function readDailyTasks(reader: Reader, date: LocalDate): Promise<DailyTask[]> {
  const rows = await reader.select().from(dailyTasks).where(eq(dailyTasks.date, date));
  return TASK_TYPES.map((taskType) => {
    const row = rows.find((candidate) => candidate.taskType === taskType);
    const doneStatus = row?.claimedAt ? 'claimed' : 'claimable';
    return {
      taskType,
      actionCount: row?.actionCount ?? 0,
      status: row?.done ? doneStatus : 'open',
    };
  });
}

export function useDailyTasks(date: LocalDate): UseQueryResult<DailyTask[]> {
  return useDatabaseQuery(['dailyTasks', date], (reader) => readDailyTasks(reader, date));
}

/** Returns the tasks that were done before `today` and whose reward is still unclaimed. */
export async function readOverdueTasks(reader: Reader, today: LocalDate): Promise<TaskKey[]> {
  return reader
    .select({ date: dailyTasks.date, taskType: dailyTasks.taskType })
    .from(dailyTasks)
    .where(
      and(lt(dailyTasks.date, today), eq(dailyTasks.done, true), isNull(dailyTasks.claimedAt))
    );
}
