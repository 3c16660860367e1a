import type { ColumnType } from './columns';

/** Converts a value of a `TextRow` to its JSON type. Dates and instants stay text. */
export function parseCell(text: string | null, type: ColumnType): string | number | boolean | null {
  if (text === null) return null;
  if (type === 'integer' || type === 'decimal') return Number(text);
  return type === 'boolean' ? text === 'true' : text;
}
