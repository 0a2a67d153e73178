import { router, type Href } from 'expo-router';

import { createSessionStore } from '@/state/session-store';

export type GateReason = 'parentArea' | 'threadLimit' | 'premiumFeature' | 'share' | 'permission';

interface GateRequest {
  reason: GateReason;
  onUnlock: () => void;
}

const LOCKED_AREA = { isUnlocked: false, reason: 'parentArea' } as const;

// Both stores are in memory only, so no link or restored route can pass the gate.
export const useParentAreaStore = createSessionStore<{ isUnlocked: boolean; reason: GateReason }>(
  LOCKED_AREA
);
const gateRequestStore = createSessionStore<{ request: GateRequest | null; isApproved: boolean }>({
  request: null,
  isApproved: false,
});

/** Opens a route under /parent, whose layout shows the gate until the passcode is entered. */
export function openParentArea(href: Href, reason: GateReason = 'parentArea'): void {
  useParentAreaStore.setState({ reason });
  router.navigate(href);
}

export function unlockParentArea(): void {
  useParentAreaStore.setState({ isUnlocked: true });
}

export function lockParentArea(): void {
  useParentAreaStore.setState(LOCKED_AREA);
}

/** Authorises one action. Inside the unlocked parent area, `onUnlock` runs at once. */
export function requireParent(request: GateRequest): void {
  if (useParentAreaStore.getState().isUnlocked) {
    request.onUnlock();
    return;
  }
  gateRequestStore.setState({ request, isApproved: false });
  router.navigate('/gate');
}

export function getGateRequest(): GateRequest | null {
  return gateRequestStore.getState().request;
}

export function approveGateRequest(): void {
  gateRequestStore.setState({ isApproved: true });
}

/** Discards the request, and runs its action if it was approved. */
export function settleGateRequest(): void {
  const { request, isApproved } = gateRequestStore.getState();
  gateRequestStore.setState({ request: null, isApproved: false });
  if (isApproved) {
    request?.onUnlock();
  }
}
