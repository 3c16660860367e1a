/** Keyset pagination over an integer sort key, with the record's id to break ties. */

export interface Cursor {
  sortKey: number;
  id: string;
}

export function parseCursor(cursor: string): Cursor {
  const [sortKey, id = ''] = cursor.split('_');
  return { sortKey: Number(sortKey), id };
}

/** `rows` comes from a query whose limit is `pageSize + 1`. */
export function splitPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => Cursor,
): { pageRows: Row[]; nextCursor: string | null } {
  const pageRows = rows.slice(0, pageSize);
  const lastRow = rows.length > pageSize ? pageRows.at(-1) : undefined;
  if (!lastRow) return { pageRows, nextCursor: null };
  const { sortKey, id } = getCursor(lastRow);
  return { pageRows, nextCursor: `${sortKey}_${id}` };
}
