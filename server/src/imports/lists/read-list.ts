/** Reads a list's table as entries, and reports what of the file was not read. */
import type { ListImportQuery, ListLayout } from '@catch/domain/api/imports';
import { MAX_HEADER_DEPTH } from '@catch/domain/imports/limits';
import { createNote, type ImportNote, type NoteLocation } from '@catch/domain/imports/notes';
import type { ColumnRole } from '@catch/domain/imports/roles';
import { normaliseText, truncateText } from '@catch/domain/text';
import { getColumnLetters } from '../column-letters';
import { hasValues, type Sheet } from '../sheet';
import { findTable, hasSameHeading, isEmptyColumn, type Table } from './find-table';
import type { Assignment, Column, ListKind } from './list-kind';

/** One row of one table. A sheet with tables side by side has several entries in a row. */
export interface ListEntry {
  location: Required<NoteLocation>;
  cells: (Assignment & { text: string })[];
  /** The row is longer than the headings, as when decimal commas split its numbers. */
  hasExtraCells: boolean;
}

const MAX_PREVIEW_LENGTH = 80;
const SAMPLE_COUNT = 3;
const TOTAL_OR_COMMENT =
  /^((grand |sub-?)?totals?( geral| general)?|totaux|jumla( kuu)?|\(blank\)):?$|^# |^(source|notes?|fonte|chanzo) ?:/;

export function readList(allSheets: Sheet[], kind: ListKind, query: ListImportQuery) {
  const sheets = allSheets.filter(({ rows }) => rows.some(hasValues));
  const table = findTable(sheets, kind, query);
  const layout = describeLayout(sheets, table);
  if (!table.assignments.some(({ role }) => kind.nameRoles.includes(role))) {
    return { entries: [], layout, notes: [createNote('name_column_missing')] };
  }
  const notes = listLayoutNotes(layout, table);
  return { entries: readEntries(table, notes), layout, notes };
}

/** Joins the cells of `role`, such as degrees and minutes, or a genus and an epithet. */
export function getEntryText({ cells }: ListEntry, role: ColumnRole): string {
  return cells
    .filter((cell) => cell.role === role && cell.text !== '')
    .map(({ text }) => text)
    .join(' ');
}

function readEntries(
  { sheet, headerRow, rows, assignments }: Table,
  notes: ImportNote[],
): ListEntry[] {
  const headerWidth = rows.find(({ row }) => row === headerRow)?.cells.length ?? Infinity;
  const assignmentGroups = groupByTable(assignments);
  const entries: ListEntry[] = [];
  for (const { row, cells } of rows) {
    const location = { sheet, row };
    if (row === headerRow) continue;
    if (row < headerRow || isTotalRow(cells)) {
      notes.push(createNote('row_skipped', { value: joinCells(cells) }, location));
      continue;
    }
    for (const group of assignmentGroups) {
      const entryCells = group.map((assignment) => ({
        ...assignment,
        text: cells[assignment.column.index] ?? '',
      }));
      const texts = entryCells.map(({ text }) => text);
      if (!hasValues(texts)) continue;
      if (isTotalOrHeading(entryCells))
        notes.push(createNote('row_skipped', { value: joinCells(texts) }, location));
      else
        entries.push({
          location,
          cells: entryCells,
          hasExtraCells: hasValues(cells.slice(headerWidth)),
        });
    }
    if (assignments.every(({ column }) => !cells[column.index]))
      notes.push(createNote('name_missing', {}, location));
  }
  return entries;
}

/** A total's label may be in a column that is not read, with only numbers beside it. */
function isTotalRow(cells: string[]): boolean {
  const [label = '', ...otherTexts] = cells.filter((cell) => /\p{L}/u.test(cell));
  return otherTexts.length === 0 && TOTAL_OR_COMMENT.test(normaliseText(label));
}

function isTotalOrHeading(cells: ListEntry['cells']): boolean {
  return (
    cells.some(({ text }) => TOTAL_OR_COMMENT.test(normaliseText(text))) ||
    cells.every(({ text, column }) => text === column.heading)
  );
}

function groupByTable(assignments: Assignment[]): Assignment[][] {
  const groups: Assignment[][] = [];
  for (const assignment of assignments) {
    const group = groups.at(-1);
    if (group && !startsNewTable(assignment, group)) group.push(assignment);
    else groups.push([assignment]);
  }
  return groups;
}

function startsNewTable({ column, role }: Assignment, group: Assignment[]): boolean {
  const previous = group.findLast((assignment) => assignment.role === role);
  if (!previous) return false;
  if (group[0] && hasSameHeading(group[0].column, column)) return true;
  return role !== 'localName' && previous.column.index !== column.index - 1;
}

function listLayoutNotes(layout: ListLayout, { columns, assignments }: Table): ImportNote[] {
  const unreadColumns = columns
    .filter(
      (column) =>
        column.values.length > 0 && !assignments.some((assigned) => assigned.column === column),
    )
    .map(describeColumn);
  return [
    ...assignments
      .filter(({ isFromContents }) => isFromContents)
      .map(({ column }) => createNote('column_guessed', { column: describeColumn(column) })),
    ...(unreadColumns.length > 0
      ? [createNote('columns_not_read', { columns: unreadColumns.join(', ') })]
      : []),
    ...layout.sheets
      .filter((name) => name !== layout.sheet)
      .map((name) => createNote('sheet_not_read', { name })),
  ];
}

function describeColumn({ index, heading }: Column): string {
  return heading ? `${getColumnLetters(index)} "${heading}"` : getColumnLetters(index);
}

function describeLayout(
  sheets: Sheet[],
  { sheet, headerRow, rows, columns, assignments }: Table,
): ListLayout {
  return {
    sheets: sheets.map(({ name }) => name),
    sheet,
    headerRow,
    firstRows: rows
      .slice(0, MAX_HEADER_DEPTH)
      .map(({ row, cells }) => ({ row, text: joinCells(cells) })),
    columns: columns
      .filter((column) => !isEmptyColumn(column))
      .map((column) => {
        const assignment = assignments.find((assigned) => assigned.column === column);
        return {
          letters: getColumnLetters(column.index),
          heading: shortenText(column.heading),
          samples: [...new Set(column.values)].slice(0, SAMPLE_COUNT).map(shortenText),
          role: assignment?.role,
          language: assignment?.language,
        };
      }),
  };
}

function joinCells(cells: string[]): string {
  return shortenText(cells.filter(Boolean).join(', '));
}

function shortenText(text: string): string {
  return truncateText(text, MAX_PREVIEW_LENGTH);
}
