import { and, count, desc, isNotNull, sql } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { messages } from '@/database/schema/chat';
import type { TopicTag } from '@/domain/enums';
import type { LocalDate } from '@/domain/local-date';

import { buildAnsweredCondition } from './conditions';
import type { DateRange } from '../logic/month';

export interface DayCount {
  date: LocalDate;
  questionCount: number;
}

export interface TopicCount {
  topicTag: TopicTag;
  questionCount: number;
}

/** Omits the days that have no answered question. */
export function readDayCounts(reader: Reader, range: DateRange): Promise<DayCount[]> {
  return reader
    .select({ date: messages.localDate, questionCount: count() })
    .from(messages)
    .where(buildAnsweredCondition(range))
    .groupBy(messages.localDate);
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
