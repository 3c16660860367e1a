import isDeepEqual from 'fast-deep-equal';
import type { View } from '../client';
import type { TableName } from './memory-tables';
import type { Store } from './open-store';

/** Returns a getter that runs `computeValue` again only after one of `tables` has changed. */
export function memoiseByTables<Value>(
  store: Store,
  tables: readonly TableName[],
  computeValue: (previous: Value | undefined) => Value,
): () => Value {
  let cached: { version: number; value: Value } | undefined;
  return () => {
    const version = store.getCombinedVersion(tables);
    if (cached?.version !== version) cached = { version, value: computeValue(cached?.value) };
    return cached.value;
  };
}

/** `computeSnapshot` may read only from `tables`. */
export function createView<Value>(
  store: Store,
  tables: readonly TableName[],
  computeSnapshot: () => Value,
): View<Value> {
  return {
    getSnapshot: memoiseByTables<Value>(store, tables, (previous) => {
      const snapshot = computeSnapshot();
      return previous !== undefined && isDeepEqual(previous, snapshot) ? previous : snapshot;
    }),
    subscribe: (listener) => store.subscribe(tables, listener),
  };
}
