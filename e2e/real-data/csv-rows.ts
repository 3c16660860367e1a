/** An empty cell, or R's "NA", is unknown. */
export function parseOptionalNumber(cell: string | undefined): number | undefined {
  return cell && cell !== 'NA' ? Number(cell) : undefined;
}

export function listDistinct(cells: (string | undefined)[]): string[] {
  return [...new Set(cells)].filter((cell) => cell !== undefined);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(row);
  }
  return groups;
}
