import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` each time the app enters `status`. */
export function useAppStateListener(status: AppStateStatus, listener: () => void): void {
  const notify = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextStatus) => {
      if (nextStatus === status) {
        notify();
      }
    });
    return () => subscription.remove();
  }, [status]);
}
