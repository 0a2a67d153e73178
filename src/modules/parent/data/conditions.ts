import { and, eq, gte, lt, ne, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { messages } from '@/database/schema/chat';

import type { BlockFlag } from '../logic/flags';
import type { DateRange } from '../logic/month';

export const IS_QUESTION = eq(messages.role, 'child');

/** Matches the answered questions of `range`, those of deleted threads included. */
export function buildAnsweredCondition({ start, end }: DateRange): SQL | undefined {
  return and(
    IS_QUESTION,
    eq(messages.status, 'answered'),
    gte(messages.localDate, start),
    lt(messages.localDate, end)
  );
}

/** Matches no row whose `blockReason` is null. */
export function buildReasonCondition(blockReason: SQLiteColumn, flag: BlockFlag): SQL {
  return flag === 'support' ? eq(blockReason, 'support') : ne(blockReason, 'support');
}
