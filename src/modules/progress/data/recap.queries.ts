import type { UseQueryResult } from '@tanstack/react-query';
import {
  and,
  between,
  count,
  desc,
  eq,
  gte,
  lt,
  max,
  ne,
  sum,
  type Column,
  type SQL,
} from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { messages } from '@/database/schema/chat';
import { activeDays, badgeAwards, xpEvents } from '@/database/schema/progress';
import { words } from '@/database/schema/words';
import type { TopicTag } from '@/domain/enums';
import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '@/domain/local-date';
import { getProfile } from '@/modules/profile/data/profile.queries';
import { useToday } from '@/state/clock';

import { selectBadgeIds, type BadgeId } from '../logic/badges';
import { DAYS_PER_WEEK, getLastWeek, getWeek, type Week } from '../logic/calendar';

export interface WeekSummary {
  week: Week;
  days: { date: LocalDate; questionCount: number }[];
  questionCount: number;
  wordCount: number;
  xp: number;
  /** The longest streak that was running on any day of the week. */
  streakCount: number;
  topTopic: TopicTag | null;
  badgeIds: BadgeId[];
}

export interface Recap {
  /** `summary` is of last week for `active`. The others have no last week to show: it is of this one. */
  kind: 'active' | 'first' | 'quiet';
  summary: WeekSummary;
}

function matchInstant(column: Column, { start, end }: Week): SQL | undefined {
  return and(gte(column, parseLocalDate(start)), lt(column, parseLocalDate(addLocalDays(end, 1))));
}

function matchAnsweredQuestions({ start, end }: Week): SQL | undefined {
  return and(
    eq(messages.role, 'child'),
    eq(messages.status, 'answered'),
    between(messages.localDate, start, end)
  );
}

async function readDays(reader: Reader, week: Week): Promise<WeekSummary['days']> {
  const rows = await reader
    .select({ date: messages.localDate, questionCount: count() })
    .from(messages)
    .where(matchAnsweredQuestions(week))
    .groupBy(messages.localDate);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addLocalDays(week.start, index);
    return rows.find((row) => row.date === date) ?? { date, questionCount: 0 };
  });
}

async function findTopTopic(reader: Reader, week: Week): Promise<TopicTag | null> {
  const [row] = await reader
    .select({ topicTag: messages.topicTag })
    .from(messages)
    .where(and(matchAnsweredQuestions(week), ne(messages.topicTag, 'other')))
    .groupBy(messages.topicTag)
    .orderBy(desc(count()), messages.topicTag)
    .limit(1);
  return row?.topicTag ?? null;
}

async function readWeekSummary(reader: Reader, week: Week): Promise<WeekSummary> {
  const days = await readDays(reader, week);
  const [xpRow] = await reader
    .select({ total: sum(xpEvents.amount).mapWith(Number) })
    .from(xpEvents)
    .where(matchInstant(xpEvents.at, week));
  const [streakRow] = await reader
    .select({ longest: max(activeDays.streakCount) })
    .from(activeDays)
    .where(between(activeDays.date, week.start, week.end));
  const awards = await reader
    .select()
    .from(badgeAwards)
    .where(matchInstant(badgeAwards.earnedAt, week));

  return {
    week,
    days,
    questionCount: days.reduce((total, day) => total + day.questionCount, 0),
    wordCount: await reader.$count(words, matchInstant(words.addedAt, week)),
    xp: xpRow?.total ?? 0,
    streakCount: streakRow?.longest ?? 0,
    topTopic: await findTopTopic(reader, week),
    badgeIds: selectBadgeIds(awards),
  };
}

export async function readRecap(reader: Reader, today: LocalDate): Promise<Recap> {
  const lastWeek = await readWeekSummary(reader, getLastWeek(today));
  if (lastWeek.xp > 0) {
    return { kind: 'active', summary: lastWeek };
  }
  const { createdAt } = await getProfile(reader);
  return {
    kind: toLocalDate(createdAt) > lastWeek.week.end ? 'first' : 'quiet',
    summary: await readWeekSummary(reader, getWeek(today)),
  };
}

export function useRecap(): UseQueryResult<Recap> {
  const today = useToday();
  return useDatabaseQuery(['recap', today], (reader) => readRecap(reader, today));
}
