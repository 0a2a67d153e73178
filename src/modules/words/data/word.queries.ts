import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { and, count, countDistinct, desc, eq, sql } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { DATABASE_QUERY_KEY, useDatabase, useDatabaseQuery } from '@/database/hooks';
import { words, type Word } from '@/database/schema/words';
import type { Language } from '@/domain/enums';
import { isXpAwarded } from '@/modules/progress/data/xp.queries';
import { getWordCauseId } from '@/modules/progress/logic/xp';

import { getTermKey } from '../logic/term-key';

const WORD_PAGE_SIZE = 50;

export interface WordCounts {
  wordCount: number;
  /** Counts a term that is saved in two languages once, as a quiz's options do. */
  distinctTermCount: number;
}

/** A word earns XP once, so a `deleted` word earns none when it is added again. */
export type WordStatus = 'new' | 'saved' | 'deleted';

export async function findWord(
  reader: Reader,
  term: string,
  language: Language
): Promise<Word | null> {
  const isSameWord = and(eq(words.termKey, getTermKey(term)), eq(words.language, language));
  return (await reader.select().from(words).where(isSameWord).get()) ?? null;
}

export async function readWordStatus(
  reader: Reader,
  term: string,
  language: Language
): Promise<WordStatus> {
  if (await findWord(reader, term, language)) {
    return 'saved';
  }
  const causeId = getWordCauseId(language, getTermKey(term));
  return (await isXpAwarded(reader, 'word', causeId)) ? 'deleted' : 'new';
}

/** Returns the page that starts at `offset`, newest first. */
export async function readWordPage(reader: Reader, offset: number): Promise<Word[]> {
  return reader
    .select()
    .from(words)
    .orderBy(desc(words.addedAt), desc(sql`rowid`))
    .limit(WORD_PAGE_SIZE)
    .offset(offset);
}

export async function readWordCounts(reader: Reader): Promise<WordCounts> {
  const counts = await reader
    .select({ wordCount: count(), distinctTermCount: countDistinct(words.termKey) })
    .from(words)
    .get();
  return counts ?? { wordCount: 0, distinctTermCount: 0 };
}

export function useWordStatus(term: string, language: Language): UseQueryResult<WordStatus> {
  return useDatabaseQuery(['wordStatus', term, language], (reader) =>
    readWordStatus(reader, term, language)
  );
}

export function useWordCounts(): UseQueryResult<WordCounts> {
  return useDatabaseQuery(['wordCounts'], readWordCounts);
}

export function useWordPages(): UseInfiniteQueryResult<Word[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'wordPages'],
    queryFn: ({ pageParam }) => database.read((reader) => readWordPage(reader, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === WORD_PAGE_SIZE ? offset + WORD_PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
  });
}
