import type { Entitlement } from '@/services/billing/billing-service';

export function isEntitlementActive({ isPremium, expiresAt }: Entitlement, now: Date): boolean {
  return isPremium && (expiresAt === null || now < expiresAt);
}
