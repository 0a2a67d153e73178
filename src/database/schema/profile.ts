import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AgeBracket, Language } from '@/domain/enums';
import type { ThemeId } from '@/theme/tokens';

import { booleanColumn, localDateColumn, timestampColumn } from '../columns';

/** Holds no row before first-run setup and one row after it. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  installId: text().notNull(),
  nickname: text().notNull(),
  ageBracket: text().$type<AgeBracket>().notNull(),
  /** Null follows the device's language. */
  language: text().$type<Language>(),
  picturesEnabled: booleanColumn().notNull().default(true),
  autoReadAloud: booleanColumn().notNull(),
  shareWithoutPasscode: booleanColumn().notNull().default(false),
  themeId: text().$type<ThemeId>().notNull().default('emerald'),
  xp: integer().notNull().default(0),
  level: integer().notNull().default(1),
  streakCount: integer().notNull().default(0),
  lastActiveDate: localDateColumn(),
  createdAt: timestampColumn().notNull(),
  welcomeEndsAt: timestampColumn().notNull(),
});

export type Profile = typeof profiles.$inferSelect;
