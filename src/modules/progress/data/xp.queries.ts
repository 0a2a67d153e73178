import { eq } from 'drizzle-orm';

import type { Reader } from '@/database/database';
import { xpEvents } from '@/database/schema/progress';

import { getIdempotencyKey, type XpSource } from '../logic/xp';

export async function isXpAwarded(
  reader: Reader,
  source: XpSource,
  causeId: string
): Promise<boolean> {
  const hasKey = eq(xpEvents.idempotencyKey, getIdempotencyKey(source, causeId));
  return (await reader.$count(xpEvents, hasKey)) > 0;
}
