/** Chooses a list's sheet, header row and columns, where the admin's corrections leave them open. */
import type { ListImportQuery } from '@catch/domain/api/imports';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@catch/domain/imports/limits';
import type { ColumnRole } from '@catch/domain/imports/roles';
import { collapseSpaces } from '@catch/domain/text';
import { getColumnIndex } from '../column-letters';
import { ImportError } from '../import-error';
import { hasValues, type Sheet } from '../sheet';
import { findMaximum } from '../statistics';
import { splitWords } from '../words';
import { findHeaderRow, type NumberedRow } from './header-row';
import type { Assignment, Column, ListKind } from './list-kind';

export interface Table {
  sheet: string;
  headerRow: number;
  /** Every row of the sheet that holds a value. */
  rows: NumberedRow[];
  columns: Column[];
  /** From left to right. */
  assignments: Assignment[];
}

const SAMPLE_ROW_COUNT = 200;
const MISSING_VALUE = /^(#?n\/a|na|nan|null|[-–—?.`*=_]+)$/i;
/** The least score of a column whose heading or contents really are those of names. */
const CONFIDENT_SCORE = 0.4;

export function findTable(sheets: Sheet[], kind: ListKind, query: ListImportQuery): Table {
  const sheet =
    query.sheet === undefined
      ? chooseSheet(sheets, kind)
      : sheets.find(({ name }) => name === query.sheet);
  if (!sheet) throw new ImportError('sheet_missing', { name: query.sheet ?? '' });
  const table = readSheet(sheet, kind, query);
  if (table.rows.filter(({ row }) => row > table.headerRow).length > MAX_ROW_COUNT) {
    throw new ImportError('too_many_rows', { max: MAX_ROW_COUNT });
  }
  return table;
}

function chooseSheet(sheets: Sheet[], kind: ListKind): Sheet | undefined {
  if (sheets.length === 1) return sheets[0];
  const names = sheets.map(({ name }) => name.toLowerCase());
  if (names.includes('survey') && names.includes('choices')) throw new ImportError('not_a_list');
  return findMaximum(sheets, (sheet) => scoreTable(readSheet(sheet, kind, {}), kind)) ?? sheets[0];
}

/** Prefers a list, which names each item once and says more about it, to a log of catches. */
function scoreTable({ assignments }: Table, kind: ListKind): number {
  const nameScores = assignments
    .filter(({ role }) => kind.nameRoles.includes(role))
    .map(({ column }) => (0.1 + kind.scoreNameColumn(column)) * new Set(column.values).size);
  return Math.max(0, ...nameScores) * new Set(assignments.map(({ role }) => role)).size;
}

function readSheet(sheet: Sheet, kind: ListKind, query: ListImportQuery): Table {
  const rows = sheet.rows.flatMap((cells, index) =>
    hasValues(cells) ? [{ row: index + 1, cells: cells.map(cleanCell) }] : [],
  );
  const headerRow = query.headerRow ?? findHeaderRow(rows, kind);
  const columns = describeColumns(rows, headerRow);
  const assignments =
    query.columns === undefined
      ? guessAssignments(columns, kind)
      : parseAssignments(query.columns, columns);
  assignments.sort((left, right) => left.column.index - right.column.index);
  return { sheet: sheet.name, headerRow, rows, columns, assignments };
}

function cleanCell(cell: string): string {
  return MISSING_VALUE.test(cell) ? '' : collapseSpaces(cell);
}

function describeColumns(rows: NumberedRow[], headerRow: number): Column[] {
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    0,
  );
  if (columnCount > MAX_COLUMN_COUNT)
    throw new ImportError('too_many_columns', { max: MAX_COLUMN_COUNT });
  const headings = rows.find(({ row }) => row === headerRow)?.cells ?? [];
  const dataRows = rows.filter(({ row }) => row > headerRow);
  return Array.from({ length: columnCount }, (_, index) => {
    const heading = headings[index] ?? '';
    const values = dataRows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    return {
      index,
      heading,
      words: splitWords(heading),
      values: values.slice(0, SAMPLE_ROW_COUNT),
      filledShare: values.length / Math.max(1, dataRows.length),
    };
  });
}

/** `text` has passed the pattern of the query's schema. */
function parseAssignments(text: string, columns: Column[]): Assignment[] {
  if (text === 'none') return [];
  return text.split(',').map((assignment) => {
    const [letters = '', role, language] = assignment.split(':');
    const column = columns[getColumnIndex(letters)];
    if (!column) throw new ImportError('column_missing', { name: letters });
    return { column, role: role as ColumnRole, language };
  });
}

/** Of tables side by side, reads the best one and any other that has the same headings. */
function guessAssignments(columns: Column[], kind: ListKind): Assignment[] {
  const nameColumn = findMaximum(columns, kind.scoreNameColumn);
  const ownColumns = splitAtEmptyColumns(columns).filter(
    (block) =>
      block.some((column) => column === nameColumn) ||
      block.every((column) => kind.scoreNameColumn(column) < CONFIDENT_SCORE),
  );
  const assignments = kind.guessRoles(ownColumns.flat());
  const findCopies = (original: Column) =>
    columns.filter((column) => column === original || hasSameHeading(column, original));
  if (!nameColumn || findCopies(nameColumn).length === 1) return assignments;
  return assignments.flatMap((assignment) =>
    findCopies(assignment.column).map((column) => ({ ...assignment, column })),
  );
}

function splitAtEmptyColumns(columns: Column[]): Column[][] {
  const blocks: Column[][] = [[]];
  for (const column of columns) {
    if (isEmptyColumn(column)) blocks.push([]);
    else blocks.at(-1)?.push(column);
  }
  return blocks;
}

export function isEmptyColumn({ heading, values }: Column): boolean {
  return heading === '' && values.length === 0;
}

export function hasSameHeading(left: Column, right: Column): boolean {
  return left.heading !== '' && left.heading.toLowerCase() === right.heading.toLowerCase();
}
