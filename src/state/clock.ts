import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalDate, type LocalDate } from '@/domain/local-date';

const MINUTE_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleNextMinute(): void {
    timer = setTimeout(
      () => {
        listener();
        scheduleNextMinute();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS)
    );
  }

  scheduleNextMinute();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/**
 * Returns `select(now)`, evaluated again at each full minute and on resuming. The component
 * renders only when the selected value changes.
 */
export function useClock<Value extends string | number | boolean>(
  select: (now: Date) => Value
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

/** Returns the local date, and renders again at midnight. */
export function useToday(): LocalDate {
  return useClock(toLocalDate);
}
