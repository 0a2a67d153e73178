import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type {
  BlockReason,
  Language,
  Mode,
  ReportReason,
  TopicTag,
  WordMeaning,
} from '@/domain/enums';

import { localDateColumn, timestampColumn } from '../columns';

export const threads = sqliteTable(
  'threads',
  {
    id: text().primaryKey(),
    mode: text().$type<Mode>().notNull(),
    /** Empty until the first answered question. */
    title: text().notNull().default(''),
    adventureTopic: text(),
    /** Number of answered adventure steps, 0 to 5. */
    adventureStep: integer().notNull().default(0),
    contextToken: text(),
    createdAt: timestampColumn().notNull(),
    updatedAt: timestampColumn().notNull(),
    deletedAt: timestampColumn(),
  },
  (table) => [index('threads_by_last_use').on(table.deletedAt, table.updatedAt)]
);

export type Thread = typeof threads.$inferSelect;

/**
 * A question is a `child` row. Its answer is an `assistant` row whose `questionId` names it.
 * A blocked or failed question has no answer row: redirect wording is bundled in the app.
 */
export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    threadId: text()
      .notNull()
      .references(() => threads.id),
    questionId: text(),
    role: text({ enum: ['child', 'assistant', 'system'] }).notNull(),
    status: text({ enum: ['sending', 'answered', 'blocked', 'failed'] }).notNull(),
    blockReason: text().$type<BlockReason>(),
    text: text().notNull(),
    language: text().$type<Language>().notNull(),
    /** Set on an answered question and on its answer. */
    topicTag: text().$type<TopicTag>(),
    /** On a question: `normalizeText` of the question and its answer. */
    searchText: text().notNull().default(''),
    /** On a question: the Bloom filter of `searchText`. `createSearchColumns` gives both. */
    searchSignature: text(),
    /** On a question: the `ImageStore` file name of the child's photo. */
    imageUri: text(),
    /** On an answer: the `ImageStore` file name of the picture. */
    pictureUrl: text(),
    pictureCredit: text(),
    trickyWords: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    wordMeanings: text({ mode: 'json' }).$type<WordMeaning[]>().notNull().default([]),
    suggestions: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** On a question: when the child reported its answer. */
    reportedAt: timestampColumn(),
    reportReason: text().$type<ReportReason>(),
    /** The date at the time and place of sending, so that travel does not move it. */
    localDate: localDateColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('messages_by_question').on(table.questionId),
    index('messages_by_thread').on(table.threadId, table.role, table.createdAt),
    // Covers the history's filters and search, which then read only the rows that may match.
    index('messages_by_time').on(
      table.role,
      table.createdAt,
      table.id,
      table.blockReason,
      table.reportedAt,
      table.searchSignature
    ),
    index('messages_by_report').on(table.role, table.reportedAt),
    // Covers the charts and badge totals, which then never read message text.
    index('messages_for_totals').on(
      table.role,
      table.status,
      table.localDate,
      table.topicTag,
      table.language,
      table.threadId
    ),
  ]
);

export type Message = typeof messages.$inferSelect;

/** Mirrors the server's count, for showing messages left while offline. */
export const dailyUsage = sqliteTable('daily_usage', {
  date: localDateColumn().primaryKey(),
  messagesUsed: integer().notNull(),
});

/** Holds one row while the camera is open, because Android can end the app meanwhile. */
export const cameraDrafts = sqliteTable('camera_drafts', {
  threadId: text().primaryKey(),
  mode: text().$type<Mode>().notNull(),
  text: text().notNull(),
});
