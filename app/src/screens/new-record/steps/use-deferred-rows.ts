import { useDeferredValue } from 'react';

const FIRST_RENDER_ROW_COUNT = 4;

/** Returns the first few of `rows` in the first render and all in the next, so a page opens at once. */
export function useDeferredRows<Row>(rows: Row[]): Row[] {
  return rows.slice(
    0,
    useDeferredValue(Math.max(rows.length, FIRST_RENDER_ROW_COUNT), FIRST_RENDER_ROW_COUNT),
  );
}
