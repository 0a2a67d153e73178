import type { UseQueryResult } from '@tanstack/react-query';
import { and, gte } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { messages } from '@/database/schema/chat';
import { wordLookups } from '@/database/schema/words';
import { addLocalDays, parseLocalDate, type LocalDate } from '@/domain/local-date';
import { useToday } from '@/state/clock';

import { readDayCounts, readTopicCounts, type DayCount, type TopicCount } from './activity.queries';
import { buildBlockedQuestionCondition, buildReasonCondition, IS_QUESTION } from './conditions';
import { RECENT_FLAG_DAY_COUNT, type BlockFlag, type Flag } from '../logic/flags';

const CHART_DAY_COUNT = 7;

export type FlagCounts = Record<Flag, number>;

export interface Dashboard {
  /** One entry a day, ending with today. */
  days: DayCount[];
  topics: TopicCount[];
  flagCounts: FlagCounts;
}

export async function readDashboard(reader: Reader, today: LocalDate): Promise<Dashboard> {
  const range = { start: addLocalDays(today, 1 - CHART_DAY_COUNT), end: addLocalDays(today, 1) };
  const activeDays = await readDayCounts(reader, range);
  const days = Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addLocalDays(range.start, index);
    return activeDays.find((day) => day.date === date) ?? { date, questionCount: 0 };
  });
  return {
    days,
    topics: await readTopicCounts(reader, range),
    flagCounts: await readFlagCounts(reader, addLocalDays(today, 1 - RECENT_FLAG_DAY_COUNT)),
  };
}

async function readFlagCounts(reader: Reader, start: LocalDate): Promise<FlagCounts> {
  // Counted by the time of the report: a child can report an answer long after receiving it.
  const isRecentReport = and(IS_QUESTION, gte(messages.reportedAt, parseLocalDate(start)));
  return {
    support: await countBlocks(reader, 'support', start),
    blocked: await countBlocks(reader, 'blocked', start),
    reported: await reader.$count(messages, isRecentReport),
  };
}

async function countBlocks(reader: Reader, flag: BlockFlag, start: LocalDate): Promise<number> {
  const questionCount = await reader.$count(
    messages,
    and(buildBlockedQuestionCondition(flag), gte(messages.localDate, start))
  );
  const lookupCount = await reader.$count(
    wordLookups,
    and(
      buildReasonCondition(wordLookups.blockReason, flag),
      gte(wordLookups.createdAt, parseLocalDate(start))
    )
  );
  return questionCount + lookupCount;
}

export function useDashboard(): UseQueryResult<Dashboard> {
  const today = useToday();
  return useDatabaseQuery(['dashboard', today], (reader) => readDashboard(reader, today));
}
