import { randomUUID } from 'expo-crypto';

import type { Transaction } from '@/database/database';
import { pendingCelebrations, xpEvents } from '@/database/schema/progress';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { getProfile } from '@/modules/profile/data/profile.queries';

import { getLevel } from '../logic/levels';
import { getIdempotencyKey, type XpSource } from '../logic/xp';

export interface XpAward {
  source: XpSource;
  /** Identifies the cause among the awards of `source`. */
  causeId: string;
  amount: number;
}

/** Adds `amount` to the ledger and the profile. Returns false if the cause was already paid. */
export async function awardXp(
  transaction: Transaction,
  { source, causeId, amount }: XpAward,
  now: Date
): Promise<boolean> {
  const idempotencyKey = getIdempotencyKey(source, causeId);
  const insertedEvents = await transaction
    .insert(xpEvents)
    .values({ id: randomUUID(), idempotencyKey, source, amount, at: now })
    .onConflictDoNothing({ target: xpEvents.idempotencyKey })
    .returning({ id: xpEvents.id });
  if (insertedEvents.length === 0) {
    return false;
  }

  const profile = await getProfile(transaction);
  const xp = profile.xp + amount;
  const level = getLevel(xp);
  await updateProfile(transaction, { xp, level });
  if (level > profile.level) {
    await transaction.insert(pendingCelebrations).values({ level });
  }
  return true;
}
