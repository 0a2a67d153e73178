import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Language } from '@/domain/enums';

import { booleanColumn, localDateColumn, timestampColumn } from '../columns';

export const xpEvents = sqliteTable(
  'xp_events',
  {
    id: text().primaryKey(),
    idempotencyKey: text().notNull().unique(),
    source: text({
      enum: ['question', 'word', 'quiz', 'adventure', 'streak', 'task', 'qotd'],
    }).notNull(),
    amount: integer().notNull(),
    at: timestampColumn().notNull(),
  },
  (table) => [index('xp_events_by_time').on(table.at, table.source, table.amount)]
);

export const badgeAwards = sqliteTable('badge_awards', {
  badgeId: text().primaryKey(),
  earnedAt: timestampColumn().notNull(),
});

export const dailyTasks = sqliteTable(
  'daily_tasks',
  {
    date: localDateColumn().notNull(),
    taskType: text({ enum: ['ask3', 'addWord', 'quiz', 'qotd'] }).notNull(),
    /** Number of times that the child did the task's action on `date`. */
    actionCount: integer().notNull().default(0),
    done: booleanColumn().notNull(),
    claimedAt: timestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.date, table.taskType] })]
);

export const qotds = sqliteTable('qotds', {
  date: localDateColumn().primaryKey(),
  language: text().$type<Language>().notNull(),
  question: text().notNull(),
  answer: text().notNull(),
  answered: booleanColumn().notNull().default(false),
});
export type Qotd = typeof qotds.$inferSelect;

/** One row for each local date on which the child sent a message. */
export const activeDays = sqliteTable('active_days', {
  date: localDateColumn().primaryKey(),
  /** Length of the streak that ends on `date`. */
  streakCount: integer().notNull(),
  lastMessageAt: timestampColumn().notNull(),
});

/** Lifetime totals for badges. They never decrease, and reading them never scans the history. */
export const activityCounters = sqliteTable('activity_counters', {
  name: text().primaryKey(),
  value: integer().notNull(),
});

/** A badge or a level that the child has not been shown yet. */
export const pendingCelebrations = sqliteTable('pending_celebrations', {
  id: integer().primaryKey({ autoIncrement: true }),
  badgeId: text(),
  level: integer(),
});
