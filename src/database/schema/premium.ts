import { sqliteTable } from 'drizzle-orm/sqlite-core';

import { booleanColumn, timestampColumn } from '../columns';

/** Holds at most one row: the store's last known answer. */
export const entitlements = sqliteTable('entitlements', {
  isPremium: booleanColumn().notNull(),
  expiresAt: timestampColumn(),
  checkedAt: timestampColumn().notNull(),
});
