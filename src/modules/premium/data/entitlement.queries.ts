import type { UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '@/database/database';
import { useDatabaseQuery } from '@/database/hooks';
import { entitlements } from '@/database/schema/premium';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { FREE_ENTITLEMENT, type Entitlement } from '@/services/billing/billing-service';
import { useClock } from '@/state/clock';
import type { ThemeId } from '@/theme/tokens';

import { isEntitlementActive } from '../logic/entitlement';
import { DEFAULT_THEME_ID, isThemeAvailable } from '../logic/plan-limits';

export const ENTITLEMENT_QUERY_KEY = 'entitlement';

async function readEntitlement(reader: Reader): Promise<Entitlement> {
  return (await reader.select().from(entitlements).get()) ?? FREE_ENTITLEMENT;
}

export async function readIsPremium(reader: Reader, now: Date): Promise<boolean> {
  return isEntitlementActive(await readEntitlement(reader), now);
}

/** The root layout awaits this query, so no screen renders a subscriber as free meanwhile. */
export function useEntitlementQuery(): UseQueryResult<Entitlement> {
  return useDatabaseQuery([ENTITLEMENT_QUERY_KEY], readEntitlement);
}

export function useIsPremium(): boolean {
  const { data: entitlement = FREE_ENTITLEMENT } = useEntitlementQuery();
  return useClock((now) => isEntitlementActive(entitlement, now));
}

/** The profile keeps a Premium theme through a downgrade, so it returns with the subscription. */
export function useActiveThemeId(): ThemeId {
  const { themeId } = useProfile();
  return isThemeAvailable(themeId, useIsPremium()) ? themeId : DEFAULT_THEME_ID;
}
