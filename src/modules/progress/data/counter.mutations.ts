import { sql } from 'drizzle-orm';

import type { Transaction } from '@/database/database';
import { activityCounters } from '@/database/schema/progress';

import type { CounterName } from '../logic/metrics';

export async function incrementCounters(
  transaction: Transaction,
  names: CounterName[]
): Promise<void> {
  await transaction
    .insert(activityCounters)
    .values(names.map((name) => ({ name, value: 1 })))
    .onConflictDoUpdate({
      target: activityCounters.name,
      set: { value: sql`${activityCounters.value} + 1` },
    });
}
