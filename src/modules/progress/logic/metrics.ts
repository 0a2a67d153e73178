import { TUTOR_MODES, type Language, type Mode, type TopicTag } from '@/domain/enums';

/** `mode.*`, `topic.*` and `language.*` count answered questions. */
export type CounterName =
  | 'questions'
  | 'words'
  | 'quizzes'
  | 'perfectQuizzes'
  | 'adventures'
  | 'qotds'
  | 'tasks'
  | 'perfectDays'
  | 'activeDays'
  | `mode.${Mode}`
  | `topic.${TopicTag}`
  | `language.${Language}`;

export type MetricName =
  CounterName | 'level' | 'streak' | 'distinctLanguages' | 'distinctTopics' | 'distinctTutors';

export interface ProgressSnapshot {
  /** Has no entry for a counter that is still 0. */
  counters: ReadonlyMap<string, number>;
  level: number;
  streak: number;
}

export function getMetricValue(metric: MetricName, snapshot: ProgressSnapshot): number {
  const { counters } = snapshot;
  const countByPrefix = (prefix: string): number =>
    [...counters.keys()].filter((name) => name.startsWith(prefix)).length;

  switch (metric) {
    case 'level':
    case 'streak':
      return snapshot[metric];
    case 'distinctLanguages':
      return countByPrefix('language.');
    case 'distinctTopics':
      return countByPrefix('topic.');
    case 'distinctTutors':
      return TUTOR_MODES.filter((mode) => counters.has(`mode.${mode}`)).length;
    default:
      return counters.get(metric) ?? 0;
  }
}
