import { eq } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { dailyUsage } from '@/database/schema/chat';
import type { LocalDate } from '@/domain/local-date';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { getDailyMessageLimit } from '@/modules/premium/logic/plan-limits';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { useClock, useToday } from '@/state/clock';

export async function readMessagesUsed(reader: Reader, date: LocalDate): Promise<number> {
  const usage = await reader.select().from(dailyUsage).where(eq(dailyUsage.date, date)).get();
  return usage?.messagesUsed ?? 0;
}

/** Returns today's messages left, offline too. Null means unlimited, or not read yet. */
export function useRemainingMessages(): number | null {
  const { welcomeEndsAt } = useProfile();
  const isPremium = useIsPremium();
  const today = useToday();
  const messageLimit = useClock((now) => getDailyMessageLimit(welcomeEndsAt, now));
  const { data: messagesUsed } = useDatabaseQuery(['messagesUsed', today], (reader) =>
    readMessagesUsed(reader, today)
  );
  return isPremium || messagesUsed === undefined ? null : Math.max(0, messageLimit - messagesUsed);
}
