import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetCallbacks: (() => void)[] = [];

/** Creates a zustand store that `resetSessionStores` returns to `initialState`. */
export function createSessionStore<State>(initialState: State): UseBoundStore<StoreApi<State>> {
  const store = create(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

export function resetSessionStores(): void {
  resetCallbacks.forEach((reset) => reset());
}
