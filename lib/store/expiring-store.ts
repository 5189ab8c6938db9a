import { createValueStore, type ReadonlyStore } from './store';

export interface ExpiringValue<Value> {
  value: Value;
  expiresAtMs: number;
}

export interface ExpiringStore<Value> extends ReadonlyStore<ExpiringValue<Value> | null> {
  /** Replaces the value and restarts the timeout. */
  setValue(value: Value): void;
  /** Replaces the current value, if there is one, and keeps its deadline. */
  updateValue(value: Value): void;
  clearValue(): void;
}

/** Creates a store that returns to null `timeoutMs` after the last `setValue`. */
export function createExpiringStore<Value>(timeoutMs: number): ExpiringStore<Value> {
  const { replaceState, ...store } = createValueStore<ExpiringValue<Value> | null>(null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clearValue(): void {
    clearTimeout(timer);
    replaceState(null);
  }

  function setValue(value: Value): void {
    clearTimeout(timer);
    timer = setTimeout(clearValue, timeoutMs);
    replaceState({ value, expiresAtMs: Date.now() + timeoutMs });
  }

  function updateValue(value: Value): void {
    const state = store.getState();
    replaceState(state && { ...state, value });
  }

  return { ...store, setValue, updateValue, clearValue };
}
