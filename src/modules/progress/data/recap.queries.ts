import type { UseQueryResult } from '@tanstack/react-query';
import { between, max, sum } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { activeDays, badgeAwards, xpEvents } from '@/database/schema/progress';
import { words } from '@/database/schema/words';
import type { TopicTag } from '@/domain/enums';
import { toLocalDate, type LocalDate } from '@/domain/local-date';
import { getProfile } from '@/modules/profile/data/profile.queries';
import { useToday } from '@/state/clock';

import {
  buildTimestampCondition,
  readDayCounts,
  readTopicCounts,
  sumQuestionCounts,
  type DayCount,
} from './activity.queries';
import { selectBadgeIds, type BadgeId } from '../logic/badges';
import { getLastWeek, getWeek, type DateRange } from '../logic/calendar';

export interface WeekSummary {
  week: DateRange;
  days: DayCount[];
  questionCount: number;
  wordCount: number;
  xp: number;
  /** The longest streak that was running on any day of the week. */
  streakCount: number;
  topTopic: TopicTag | null;
  badgeIds: BadgeId[];
}

export interface Recap {
  /** `summary` covers last week when this is `active`, and the current week otherwise. */
  kind: 'active' | 'first' | 'quiet';
  summary: WeekSummary;
}

async function readWeekSummary(reader: Reader, week: DateRange): Promise<WeekSummary> {
  const days = await readDayCounts(reader, week);
  const topics = await readTopicCounts(reader, week);
  const [xpRow] = await reader
    .select({ total: sum(xpEvents.amount).mapWith(Number) })
    .from(xpEvents)
    .where(buildTimestampCondition(xpEvents.at, week));
  const [streakRow] = await reader
    .select({ longest: max(activeDays.streakCount) })
    .from(activeDays)
    .where(between(activeDays.date, week.start, week.end));
  const awards = await reader
    .select()
    .from(badgeAwards)
    .where(buildTimestampCondition(badgeAwards.earnedAt, week));

  return {
    week,
    days,
    questionCount: sumQuestionCounts(days),
    wordCount: await reader.$count(words, buildTimestampCondition(words.addedAt, week)),
    xp: xpRow?.total ?? 0,
    streakCount: streakRow?.longest ?? 0,
    topTopic: topics.find(({ topicTag }) => topicTag !== 'other')?.topicTag ?? null,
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
