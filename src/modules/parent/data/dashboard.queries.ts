import type { UseQueryResult } from '@tanstack/react-query';
import { and, gte, type SQL } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { messages } from '@/database/schema/chat';
import { reportedAnswers } from '@/database/schema/reports';
import { wordLookups } from '@/database/schema/words';
import { addLocalDays, parseLocalDate, type LocalDate } from '@/domain/local-date';
import {
  readDayCounts,
  readTopicCounts,
  type DayCount,
  type TopicCount,
} from '@/modules/progress/data/activity.queries';
import { useToday } from '@/state/clock';

import { buildReasonCondition, IS_QUESTION } from './conditions';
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
  const range = { start: addLocalDays(today, 1 - CHART_DAY_COUNT), end: today };
  const flagsSince = parseLocalDate(addLocalDays(today, 1 - RECENT_FLAG_DAY_COUNT));
  return {
    days: await readDayCounts(reader, range),
    topics: await readTopicCounts(reader, range),
    flagCounts: await readFlagCounts(reader, flagsSince),
  };
}

async function readFlagCounts(reader: Reader, since: Date): Promise<FlagCounts> {
  return {
    support: await countBlocks(reader, 'support', since),
    blocked: await countBlocks(reader, 'blocked', since),
    reported: await countReports(reader, since),
  };
}

/** Counts by the time of the report: a child can report an answer long after receiving it. */
async function countReports(reader: Reader, since: Date): Promise<number> {
  const chatCount = await reader.$count(
    messages,
    and(IS_QUESTION, gte(messages.reportedAt, since))
  );
  const otherCount = await reader.$count(reportedAnswers, gte(reportedAnswers.createdAt, since));
  return chatCount + otherCount;
}

async function countBlocks(reader: Reader, flag: BlockFlag, since: Date): Promise<number> {
  const buildCondition = (table: typeof messages | typeof wordLookups): SQL | undefined =>
    and(buildReasonCondition(table.blockReason, flag), gte(table.createdAt, since));

  const questionCount = await reader.$count(messages, and(IS_QUESTION, buildCondition(messages)));
  const lookupCount = await reader.$count(wordLookups, buildCondition(wordLookups));
  return questionCount + lookupCount;
}

export function useDashboard(): UseQueryResult<Dashboard> {
  const today = useToday();
  return useDatabaseQuery(['dashboard', today], (reader) => readDashboard(reader, today));
}
