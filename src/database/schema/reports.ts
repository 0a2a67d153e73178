import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Language, ReportReason } from '@/domain/enums';

import { timestampColumn } from '../columns';

/** A reported Question of the Day or word meaning. A chat's report is on its message instead. */
export const reportedAnswers = sqliteTable(
  'reported_answers',
  {
    id: text().primaryKey(),
    origin: text({ enum: ['qotd', 'lookup'] }).notNull(),
    /** The question, or the word. */
    text: text().notNull(),
    answer: text().notNull().unique(),
    language: text().$type<Language>().notNull(),
    reportReason: text().$type<ReportReason>().notNull(),
    /** `normalizeText` of `text` and `answer`. */
    searchText: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index('reported_answers_by_time').on(table.createdAt)]
);

export type ReportedAnswer = typeof reportedAnswers.$inferSelect;
