import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { Language } from '@/domain/enums';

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
  (table) => [uniqueIndex('words_by_term').on(table.language, table.termKey)]
);

export type Word = typeof words.$inferSelect;

export const quizResults = sqliteTable('quiz_results', {
  id: text().primaryKey(),
  score: integer().notNull(),
  takenAt: timestampColumn().notNull(),
});
