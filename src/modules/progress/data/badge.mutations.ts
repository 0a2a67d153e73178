import type { Transaction } from '@/database/database';
import { badgeAwards, pendingCelebrations } from '@/database/schema/progress';
import { toLocalDate } from '@/domain/local-date';

import { readBadgeStatuses } from './badge.queries';

/** Awards each badge that has newly reached its target, and queues its celebration. */
export async function awardBadges(transaction: Transaction, now: Date): Promise<void> {
  const statuses = await readBadgeStatuses(transaction, toLocalDate(now));
  for (const { badgeId, value, target, earnedAt } of statuses) {
    if (earnedAt === null && value >= target) {
      await transaction.insert(badgeAwards).values({ badgeId, earnedAt: now });
      await transaction.insert(pendingCelebrations).values({ badgeId });
    }
  }
}
