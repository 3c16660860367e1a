/** Finds the row of headings among titles and data. */
import { MAX_HEADER_DEPTH } from '@catch/domain/imports/limits';
import { findMaximum, findMode, getShare } from '../statistics';
import { createWordSet, hasAnyWord, splitWords } from '../words';
import { NAME_WORDS, OTHER_SUBJECT_WORDS, type ListKind } from './list-kind';

export interface NumberedRow {
  /** Counted from 1. */
  row: number;
  cells: string[];
}

const CONNECTING_WORDS = createWordSet('of the de do da du des d la le ya cha wa kwa');

/** Returns 0 for a table without headings. `rows` holds no empty row. */
export function findHeaderRow(rows: NumberedRow[], kind: ListKind): number {
  const topRows = rows.slice(0, MAX_HEADER_DEPTH);
  const minWidth = getMinimumWidth(topRows);
  const wideRows = topRows.filter((row) => countCells(row) >= minWidth);
  const firstDataIndex = wideRows.findIndex((row) => isDataRow(row, kind));
  const candidates = firstDataIndex === -1 ? wideRows : wideRows.slice(0, firstDataIndex);

  // "Diani Beach" is half a heading. That is enough only at the top of several columns.
  const isPlausible = (row: NumberedRow) =>
    minWidth > 1 && row === wideRows[0]
      ? scoreHeadings(row, kind) > 0
      : scoreHeadings(row, kind) >= 1;
  const headerRows =
    firstDataIndex === -1 ? findFirstRun(candidates, isPlausible) : candidates.filter(isPlausible);
  // Of a title and a heading that score the same, the heading is the lower.
  const header = findMaximum(headerRows.toReversed(), (row) => scoreHeadings(row, kind));
  if (header) return header.row;
  return hasUnknownHeadings(wideRows, kind) ? (wideRows[0]?.row ?? 0) : 0;
}

/** Ends at the first gap, so that a site named "Port" further down is no candidate. */
function findFirstRun(
  rows: NumberedRow[],
  isPlausible: (row: NumberedRow) => boolean,
): NumberedRow[] {
  const laterRows = rows.slice(Math.max(0, rows.findIndex(isPlausible)));
  const endIndex = laterRows.findIndex((row) => !isPlausible(row));
  return endIndex === -1 ? laterRows : laterRows.slice(0, endIndex);
}

/** A title fills fewer cells than the table below it. */
function getMinimumWidth(rows: NumberedRow[]): number {
  const widths = rows.map(countCells);
  const usualWidth = findMode(widths.slice(Math.floor(widths.length / 2))) ?? 1;
  return usualWidth === 1 ? 1 : Math.max(2, usualWidth / 2);
}

function countCells({ cells }: NumberedRow): number {
  return cells.filter(Boolean).length;
}

function isDataRow({ cells }: NumberedRow, kind: ListKind): boolean {
  return cells.some((cell) => kind.isDataCell(cell) && scoreHeading(cell, kind) < 1);
}

function hasUnknownHeadings([firstRow, ...otherRows]: NumberedRow[], kind: ListKind): boolean {
  if (!firstRow || isDataRow(firstRow, kind)) return false;
  return getShare(otherRows, (row) => isDataRow(row, kind)) > 0.5;
}

function scoreHeadings({ cells }: NumberedRow, kind: ListKind): number {
  const words = cells.flatMap(splitWords);
  if (!words.some(kind.isHeadingWord)) return 0;
  const nameBonus = hasAnyWord(words, NAME_WORDS) ? 0.25 : 0;
  return cells.reduce((total, cell) => total + scoreHeading(cell, kind), nameBonus);
}

/** The share of words that headings use. A numbered cell, such as "Site 2", is at most half a heading. */
function scoreHeading(cell: string, kind: ListKind): number {
  const words = splitWords(cell).filter((word) => !CONNECTING_WORDS.has(word));
  const share = getShare(
    words,
    (word) => kind.isHeadingWord(word) || OTHER_SUBJECT_WORDS.has(word),
  );
  return /\d/.test(cell) ? share / 2 : share;
}
