import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { messages, threads, type Message } from '@/database/schema/chat';
import { badgeAwards } from '@/database/schema/progress';
import { words, type Word } from '@/database/schema/words';
import type { TopicTag } from '@/domain/enums';
import { addLocalDays, type LocalDate } from '@/domain/local-date';
import {
  buildAnsweredCondition,
  buildTimestampCondition,
  readDayCounts,
  readTopicCounts,
  sumQuestionCounts,
  type TopicCount,
} from '@/modules/progress/data/activity.queries';
import type { DateRange } from '@/modules/progress/logic/calendar';

import { addLocalMonths } from '../logic/month';

const MAX_HIGHLIGHT_COUNT = 3;
const MAX_LISTED_WORD_COUNT = 16;

/** The report is exported, so it never quotes a question on these topics. */
const PRIVATE_TOPICS: TopicTag[] = ['feelings', 'body', 'other'];

export type Highlight = Pick<Message, 'text' | 'language'> & { topicTag: TopicTag };

export interface MonthlyReport {
  questionCount: number;
  activeDayCount: number;
  topics: TopicCount[];
  /** The month's first question on each of its leading topics. */
  highlights: Highlight[];
  wordCount: number;
  /** The newest words; `wordCount` may be greater than its length. */
  words: Pick<Word, 'id' | 'term'>[];
  badgeIds: string[];
}

export async function readMonthlyReport(
  reader: Reader,
  monthStart: LocalDate
): Promise<MonthlyReport> {
  const range = { start: monthStart, end: addLocalDays(addLocalMonths(monthStart, 1), -1) };
  const wasAddedInMonth = buildTimestampCondition(words.addedAt, range);

  const days = await readDayCounts(reader, range);
  const topics = await readTopicCounts(reader, range);
  const awards = await reader
    .select()
    .from(badgeAwards)
    .where(buildTimestampCondition(badgeAwards.earnedAt, range))
    .orderBy(badgeAwards.earnedAt);

  return {
    questionCount: sumQuestionCounts(days),
    activeDayCount: days.filter(({ questionCount }) => questionCount > 0).length,
    topics,
    highlights: await readHighlights(reader, range, topics),
    wordCount: await reader.$count(words, wasAddedInMonth),
    words: await reader
      .select({ id: words.id, term: words.term })
      .from(words)
      .where(wasAddedInMonth)
      .orderBy(desc(words.addedAt))
      .limit(MAX_LISTED_WORD_COUNT),
    badgeIds: awards.map(({ badgeId }) => badgeId),
  };
}

async function readHighlights(
  reader: Reader,
  range: DateRange,
  topics: TopicCount[]
): Promise<Highlight[]> {
  const leadingTopics = topics
    .filter(({ topicTag }) => !PRIVATE_TOPICS.includes(topicTag))
    .slice(0, MAX_HIGHLIGHT_COUNT);

  const highlights: Highlight[] = [];
  for (const { topicTag } of leadingTopics) {
    const [question] = await reader
      .select({ text: messages.text, language: messages.language })
      .from(messages)
      .innerJoin(threads, eq(threads.id, messages.threadId))
      .where(
        and(
          buildAnsweredCondition(range),
          eq(messages.topicTag, topicTag),
          eq(threads.mode, 'ask'),
          isNull(messages.reportedAt),
          ne(messages.text, '')
        )
      )
      .orderBy(messages.localDate, messages.createdAt)
      .limit(1);
    if (question) {
      highlights.push({ ...question, topicTag });
    }
  }
  return highlights;
}

export function useMonthlyReport(monthStart: LocalDate): UseQueryResult<MonthlyReport> {
  return useDatabaseQuery(['monthlyReport', monthStart], (reader) =>
    readMonthlyReport(reader, monthStart)
  );
}
