import type { ColumnType } from './columns';

/** Excel's error values, such as #N/A and #DIV/0!. JavaScript and PostgreSQL both read it. */
export const ERROR_VALUE_PATTERN = '#(?:N/A|GETTING_DATA|[A-Z/0]+[!?])$';

/** Converts a value of a `TextRow` to its JSON type. Dates and instants stay text. */
export function parseCell(text: string | null, type: ColumnType): string | number | boolean | null {
  if (text === null) return null;
  if (type === 'integer' || type === 'decimal') return Number(text);
  return type === 'boolean' ? text === 'true' : text;
}
