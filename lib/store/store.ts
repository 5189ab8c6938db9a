import { createStore, type StoreApi } from 'zustand/vanilla';

/** A store that did not load lacks the stored data, and its changes are not written. */
export type LoadFailure = 'unreadableStorage' | 'newerStorage';

/** Observable state outside React. Components read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

/** A store whose state is one value that is replaced whole, never merged. */
export interface ValueStore<State> extends ReadonlyStore<State> {
  replaceState(state: State): void;
}

export function createValueStore<State>(initialState: State): ValueStore<State> {
  const { setState, ...readonlyStore } = createStore<State>(() => initialState);
  return { ...readonlyStore, replaceState: (state) => setState(state, true) };
}
