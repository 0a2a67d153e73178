import type { UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { pendingCelebrations } from '@/database/schema/progress';

import { selectBadgeIds, type BadgeId } from '../logic/badges';
import { LEVELS, type Level } from '../logic/levels';

/** Everything that is pending, merged for one dialog. */
export interface Celebration {
  /** The id of the newest pending row. */
  lastId: number;
  /** The highest new level. */
  level: Level | undefined;
  badgeIds: BadgeId[];
}

export async function findCelebration(reader: Reader): Promise<Celebration | null> {
  const rows = await reader.select().from(pendingCelebrations);
  if (rows.length === 0) {
    return null;
  }
  return {
    lastId: Math.max(...rows.map(({ id }) => id)),
    level: LEVELS.findLast((level) => rows.some((row) => row.level === level)),
    badgeIds: selectBadgeIds(rows),
  };
}

export function useCelebration(): UseQueryResult<Celebration | null> {
  return useDatabaseQuery(['celebration'], findCelebration);
}
