/** Finds the row of headings among titles and data. */
import { findMaximum, findMode, getShare } from '../statistics';
import { createWordSet, splitWords } from '../words';
import { OTHER_SUBJECT_WORDS, type ListKind } from './list-kind';

export interface NumberedRow {
  /** Counted from 1. */
  row: number;
  cells: string[];
}

export const MAX_HEADER_DEPTH = 30;
const CONNECTING_WORDS = createWordSet('of the de do da du des d la le ya cha wa kwa');

/** Returns 0 for a table without headings. `rows` holds no empty row. */
export function findHeaderRow(rows: NumberedRow[], kind: ListKind): number {
  const topRows = rows.slice(0, MAX_HEADER_DEPTH);
  const minWidth = getMinimumWidth(topRows);
  const wideRows = topRows.filter((row) => countCells(row) >= minWidth);
  const firstDataIndex = wideRows.findIndex((row) => isDataRow(row, kind));
  const candidates = firstDataIndex === -1 ? wideRows : wideRows.slice(0, firstDataIndex);

  const header = findMaximum(candidates, (candidate) => {
    const score = scoreHeadings(candidate, kind);
    // "Diani Beach" is half a heading. That is enough only at the top of several columns.
    const isPlausible = score >= 1 || (score > 0 && minWidth > 1 && candidate === wideRows[0]);
    // Of a title and a heading that score the same, the heading is the lower.
    return isPlausible ? score + candidates.indexOf(candidate) / 1000 : 0;
  });
  if (header) return header.row;
  return hasUnknownHeadings(wideRows, kind) ? (wideRows[0]?.row ?? 0) : 0;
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
  return cells.reduce((total, cell) => total + scoreHeading(cell, kind), 0);
}

function scoreHeading(cell: string, kind: ListKind): number {
  const words = splitWords(cell).filter((word) => !CONNECTING_WORDS.has(word));
  return getShare(words, (word) => kind.isHeadingWord(word) || OTHER_SUBJECT_WORDS.has(word));
}
