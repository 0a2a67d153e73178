import type { UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { activityCounters, badgeAwards } from '@/database/schema/progress';
import type { LocalDate } from '@/domain/local-date';
import { getProfile } from '@/modules/profile/data/profile.queries';
import { useToday } from '@/state/clock';

import { readStreak } from './streak.queries';
import { BADGES, type BadgeId } from '../logic/badges';
import { getMetricValue, type ProgressSnapshot } from '../logic/metrics';

export interface BadgeStatus {
  badgeId: BadgeId;
  value: number;
  target: number;
  earnedAt: Date | null;
}

async function readProgressSnapshot(reader: Reader, today: LocalDate): Promise<ProgressSnapshot> {
  const counterRows = await reader.select().from(activityCounters);
  return {
    counters: new Map(counterRows.map(({ name, value }) => [name, value])),
    level: (await getProfile(reader)).level,
    streak: await readStreak(reader, today),
  };
}

/** Returns the status of every badge, in the order of `BADGES`. */
export async function readBadgeStatuses(reader: Reader, today: LocalDate): Promise<BadgeStatus[]> {
  const snapshot = await readProgressSnapshot(reader, today);
  const awards = await reader.select().from(badgeAwards);
  return BADGES.map(({ id, metric, target }) => ({
    badgeId: id,
    value: getMetricValue(metric, snapshot),
    target,
    earnedAt: awards.find(({ badgeId }) => badgeId === id)?.earnedAt ?? null,
  }));
}

export function useBadgeStatuses(): UseQueryResult<BadgeStatus[]> {
  const today = useToday();
  return useDatabaseQuery(['badges', today], (reader) => readBadgeStatuses(reader, today));
}
