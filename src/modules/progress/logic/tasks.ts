export const TASK_TYPES = ['ask3', 'addWord', 'quiz', 'qotd'] as const;

export type TaskType = (typeof TASK_TYPES)[number];

/** The number of actions in one day that completes each task. */
export const TASK_TARGETS: Record<TaskType, number> = { ask3: 3, addWord: 1, quiz: 1, qotd: 1 };

export interface DailyTask {
  taskType: TaskType;
  actionCount: number;
  status: 'open' | 'claimable' | 'claimed';
}
