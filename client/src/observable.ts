import type { View } from './client';

/** A `View` of a value that lives in memory rather than in the store. */
export function createObservable<Value>(
  initialValue: Value,
): View<Value> & { setSnapshot: (value: Value) => void } {
  const listeners = new Set<() => void>();
  let snapshot = initialValue;
  return {
    getSnapshot: () => snapshot,
    setSnapshot(value) {
      snapshot = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
