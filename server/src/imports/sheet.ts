export interface Sheet {
  /** Empty for a CSV. */
  name: string;
  /** `rows[0]` is row 1, and empty rows are kept. Cells are trimmed; rows may differ in length. */
  rows: string[][];
}

export function hasValues(cells: string[]): boolean {
  return cells.some((cell) => cell !== '');
}
