import { useEffect, useId } from 'react';

import { createSessionStore } from './session-store';

const useOverlayStore = createSessionStore<{ ids: string[] }>({ ids: [] });

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(): void {
  const id = useId();
  useEffect(() => {
    useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStore.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
}

export function useIsOverlayOpen(): boolean {
  return useOverlayStore(({ ids }) => ids.length > 0);
}
