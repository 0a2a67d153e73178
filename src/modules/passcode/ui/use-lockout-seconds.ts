import { useCallback, useSyncExternalStore } from 'react';

import { getLockoutSeconds } from '../logic/lockout';

// Shorter than a second, so that timer drift never skips a digit.
const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds until `lockedUntil`, and renders again as they decrease. */
export function useLockoutSeconds(lockedUntil: number | null): number {
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = lockedUntil === null ? undefined : setInterval(listener, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [lockedUntil]
  );
  return useSyncExternalStore(subscribe, () => getLockoutSeconds(lockedUntil, new Date()));
}
