import { eq, ne, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { messages } from '@/database/schema/chat';

import type { BlockFlag } from '../logic/flags';

export const IS_QUESTION = eq(messages.role, 'child');

/** Matches no row whose `blockReason` is null. */
export function buildReasonCondition(blockReason: SQLiteColumn, flag: BlockFlag): SQL {
  return flag === 'support' ? eq(blockReason, 'support') : ne(blockReason, 'support');
}
