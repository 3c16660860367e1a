/** Keyset pagination over an integer sort key, with the record's id to break ties. */

export function parseCursor(cursor: string): { sortKey: number; id: string } {
  const [sortKey, id = ''] = cursor.split('_');
  return { sortKey: Number(sortKey), id };
}

/** `rows` comes from a query whose limit is `pageSize + 1`. */
export function splitPage<Row extends { id: string }>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => number,
): { pageRows: Row[]; nextCursor: string | null } {
  const pageRows = rows.slice(0, pageSize);
  const lastRow = rows.length > pageSize ? pageRows.at(-1) : undefined;
  return { pageRows, nextCursor: lastRow ? `${getSortKey(lastRow)}_${lastRow.id}` : null };
}
