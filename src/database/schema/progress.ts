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
