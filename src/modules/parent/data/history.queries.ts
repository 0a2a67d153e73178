import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Reader } from '@/database/database';
import { DATABASE_QUERY_KEY, useDatabase } from '@/database/hooks';
import { messages, threads } from '@/database/schema/chat';
import { reportedAnswers } from '@/database/schema/reports';
import { wordLookups } from '@/database/schema/words';
import { toLocalDate } from '@/domain/local-date';
import { getSignatureBits } from '@/domain/search';

import { buildReasonCondition, IS_QUESTION } from './conditions';
import {
  compareNewestFirst,
  HISTORY_PAGE_SIZE,
  type HistoryCriteria,
  type HistoryCursor,
  type HistoryEntry,
} from '../logic/history-entry';

export interface History {
  /** What `entries` were read with. It lags behind the input while a search runs. */
  criteria: HistoryCriteria;
  entries: HistoryEntry[];
}

type PageRequest = HistoryCriteria & { cursor?: HistoryCursor | null };

const MAX_SIGNATURE_BIT_COUNT = 24;

const answers = alias(messages, 'answers');

export function useHistory(criteria: HistoryCriteria): UseInfiniteQueryResult<History> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'history', criteria],
    queryFn: async ({ pageParam: cursor }): Promise<History> => ({
      criteria,
      entries: await database.read((reader) => readHistoryPage(reader, { ...criteria, cursor })),
    }),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: ({ entries }) => entries[HISTORY_PAGE_SIZE - 1],
    select: joinPages,
    placeholderData: keepPreviousData,
    // A cached result would read all of its pages again on the next visit.
    gcTime: 0,
  });
}

function joinPages({ pages }: InfiniteData<History>): History {
  return pages.reduce((history, page) => ({
    ...history,
    entries: [...history.entries, ...page.entries],
  }));
}

/** Reads the entries that are older than `request.cursor`, newest first. */
export async function readHistoryPage(
  reader: Reader,
  request: PageRequest
): Promise<HistoryEntry[]> {
  const questions = await readQuestions(reader, request);
  const lookups = await readLookups(reader, request);
  const reports = await readReports(reader, request);
  return [...questions, ...lookups, ...reports]
    .sort(compareNewestFirst)
    .slice(0, HISTORY_PAGE_SIZE);
}

function readQuestions(reader: Reader, request: PageRequest): Promise<HistoryEntry[]> {
  const { flag } = request;
  const hasFlag =
    flag === 'reported'
      ? isNotNull(messages.reportedAt)
      : flag && buildReasonCondition(messages.blockReason, flag);
  const mayContainTerms = buildSignatureCondition(request.searchTerms);

  return reader
    .select({
      id: messages.id,
      origin: threads.mode,
      text: messages.text,
      language: messages.language,
      createdAt: messages.createdAt,
      localDate: messages.localDate,
      blockReason: messages.blockReason,
      reportReason: messages.reportReason,
      imageUri: messages.imageUri,
      threadDeletedAt: threads.deletedAt,
      answer: {
        text: answers.text,
        language: answers.language,
        pictureUrl: answers.pictureUrl,
        pictureCredit: answers.pictureCredit,
      },
    })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .leftJoin(answers, eq(answers.questionId, messages.id))
    .where(and(IS_QUESTION, hasFlag, mayContainTerms, buildPageCondition(messages, request)))
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(HISTORY_PAGE_SIZE);
}

async function readLookups(reader: Reader, request: PageRequest): Promise<HistoryEntry[]> {
  const { flag } = request;
  if (flag === 'reported') {
    return [];
  }
  const hasFlag = flag && buildReasonCondition(wordLookups.blockReason, flag);
  const lookups = await reader
    .select()
    .from(wordLookups)
    .where(and(hasFlag, buildPageCondition(wordLookups, request)))
    .orderBy(desc(wordLookups.createdAt), desc(wordLookups.id))
    .limit(HISTORY_PAGE_SIZE);

  return lookups.map(({ id, term, language, meaning, blockReason, createdAt }) => ({
    id,
    origin: 'lookup',
    text: term,
    language,
    createdAt,
    localDate: toLocalDate(createdAt),
    blockReason,
    answer: blockReason ? null : { text: meaning, language },
  }));
}

async function readReports(reader: Reader, request: PageRequest): Promise<HistoryEntry[]> {
  if (request.flag && request.flag !== 'reported') {
    return [];
  }
  const reports = await reader
    .select()
    .from(reportedAnswers)
    .where(buildPageCondition(reportedAnswers, request))
    .orderBy(desc(reportedAnswers.createdAt), desc(reportedAnswers.id))
    .limit(HISTORY_PAGE_SIZE);
  return reports.map((report) => ({
    ...report,
    localDate: toLocalDate(report.createdAt),
    blockReason: null,
    answer: { text: report.answer, language: report.language },
  }));
}

/** Rules out most questions that lack `searchTerms`. One that has no signature passes. */
function buildSignatureCondition(searchTerms: string[]): SQL | undefined {
  // substr takes constant time on a blob, and linear time on text.
  const signature = sql`cast(${messages.searchSignature} as blob)`;
  const bits = getSignatureBits(searchTerms.join(' ')).slice(0, MAX_SIGNATURE_BIT_COUNT);
  return and(
    ...bits.map(
      ({ index, mask }) => sql`(unicode(substr(${signature}, ${index + 1}, 1)) & ${mask}) is not 0`
    )
  );
}

function buildPageCondition(
  table: typeof messages | typeof wordLookups | typeof reportedAnswers,
  { searchTerms, cursor }: PageRequest
): SQL | undefined {
  const isOlder = cursor
    ? sql`(${table.createdAt}, ${table.id}) < (${cursor.createdAt.getTime()}, ${cursor.id})`
    : undefined;
  // Unlike LIKE, instr has no wildcards, so % and _ are text.
  return and(isOlder, ...searchTerms.map((term) => sql`instr(${table.searchText}, ${term})`));
}
