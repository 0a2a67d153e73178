import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { BlockReason, Language } from '@/domain/enums';

import { timestampColumn } from '../columns';

export const words = sqliteTable(
  'words',
  {
    id: text().primaryKey(),
    term: text().notNull(),
    /** The form of `term` that decides whether two words are the same. */
    termKey: text().notNull(),
    language: text().$type<Language>().notNull(),
    meaning: text().notNull(),
    sourceMessageId: text(),
    lastMissedAt: timestampColumn(),
    addedAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('words_by_term').on(table.termKey, table.language),
    index('words_by_time').on(table.addedAt),
  ]
);

export type Word = typeof words.$inferSelect;

/** The parent's record of each word that the child looked up, blocked ones included. */
export const wordLookups = sqliteTable(
  'word_lookups',
  {
    id: text().primaryKey(),
    term: text().notNull(),
    language: text().$type<Language>().notNull(),
    /** Empty for a blocked look-up. */
    meaning: text().notNull(),
    /** Null for an answered look-up. */
    blockReason: text().$type<BlockReason>(),
    /** `normalizeText` of the term and its meaning. */
    searchText: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index('word_lookups_by_time').on(table.createdAt),
    index('word_lookups_by_block_reason').on(table.blockReason, table.createdAt),
  ]
);

export type WordLookup = typeof wordLookups.$inferSelect;

export const quizResults = sqliteTable('quiz_results', {
  id: text().primaryKey(),
  score: integer().notNull(),
  takenAt: timestampColumn().notNull(),
});
