import {
  and,
  between,
  count,
  desc,
  eq,
  gte,
  isNotNull,
  lt,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { messages } from '@/database/schema/chat';
import type { TopicTag } from '@/domain/enums';
import { addLocalDays, parseLocalDate, type LocalDate } from '@/domain/local-date';

import { listDates, type DateRange } from '../logic/calendar';

export interface DayCount {
  date: LocalDate;
  questionCount: number;
}

export interface TopicCount {
  topicTag: TopicTag;
  questionCount: number;
}

/** Matches the answered questions of `range`, those of deleted threads included. */
export function buildAnsweredCondition({ start, end }: DateRange): SQL | undefined {
  return and(
    eq(messages.role, 'child'),
    eq(messages.status, 'answered'),
    between(messages.localDate, start, end)
  );
}

/** Matches the rows whose timestamp `column` falls on a local date of `range`. */
export function buildTimestampCondition(
  column: Column,
  { start, end }: DateRange
): SQL | undefined {
  return and(gte(column, parseLocalDate(start)), lt(column, parseLocalDate(addLocalDays(end, 1))));
}

/** Returns one entry for each date of `range`. */
export async function readDayCounts(reader: Reader, range: DateRange): Promise<DayCount[]> {
  const rows = await reader
    .select({ date: messages.localDate, questionCount: count() })
    .from(messages)
    .where(buildAnsweredCondition(range))
    .groupBy(messages.localDate);
  return listDates(range).map(
    (date) => rows.find((row) => row.date === date) ?? { date, questionCount: 0 }
  );
}

/** Lists the most asked topic first. */
export function readTopicCounts(reader: Reader, range: DateRange): Promise<TopicCount[]> {
  return reader
    .select({ topicTag: sql<TopicTag>`${messages.topicTag}`, questionCount: count() })
    .from(messages)
    .where(and(buildAnsweredCondition(range), isNotNull(messages.topicTag)))
    .groupBy(messages.topicTag)
    .orderBy(desc(count()), messages.topicTag);
}

export function sumQuestionCounts(days: DayCount[]): number {
  return days.reduce((total, day) => total + day.questionCount, 0);
}
