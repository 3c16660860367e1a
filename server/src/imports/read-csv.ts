import { MAX_CELL_COUNT, MAX_HEADER_DEPTH } from '@catch/domain/imports/limits';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ImportError } from './import-error';
import { findMaximum, findMode } from './statistics';

/** The only code page of our users' locales is Windows-1252: chardet takes short lists for Czech. */
const UNICODE_ENCODINGS = new Set(['UTF-8', 'UTF-16LE', 'UTF-16BE']);
/** On a tie the earlier wins: a comma may also be a decimal mark. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 100_000;
const SAMPLE_ROW_COUNT = 200;
const MIN_CONSISTENT_SHARE = 0.3;

export function readCsv(bytes: Uint8Array, maxRowCount: number): string[][] {
  const encoding = analyse(bytes).find(({ name }) => UNICODE_ENCODINGS.has(name))?.name;
  const text = iconv
    .decode(bytes, encoding ?? 'windows-1252')
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(/^"?sep=."?(?=\n)/i, '');
  if (text.includes('\0') || /^\s*(<|%PDF|\{\s*"|\[\s*\{)/.test(text)) {
    throw new ImportError('not_a_table');
  }
  assertCellCount(text);
  return parseRows(text, maxRowCount);
}

function parseRows(text: string, maxRowCount: number): string[][] {
  const rows: string[][] = [];
  let filledRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text.slice(0, SAMPLE_LENGTH)),
    newline: '\n',
    step({ data, errors }) {
      rows.push(data);
      if (errors.length > 0) throw new ImportError('quote_unclosed', {}, { row: rows.length });
      if (data.some(Boolean)) filledRowCount += 1;
      if (filledRowCount > maxRowCount + MAX_HEADER_DEPTH) {
        throw new ImportError('too_many_rows', { max: maxRowCount });
      }
    },
  });
  return rows;
}

/** Counts every possible separator, which bounds the cells before any is allocated. */
function assertCellCount(text: string): void {
  const separator = /[\n\t;|,]/g;
  for (let cellCount = 1; separator.test(text); cellCount++) {
    if (cellCount > MAX_CELL_COUNT)
      throw new ImportError('too_many_cells', { max: MAX_CELL_COUNT });
  }
}

/** Papa Parse's own guess reads ten rows, and fails on title rows and decimal commas. */
function chooseDelimiter(text: string): string {
  return findMaximum(DELIMITERS, (delimiter) => measureConsistency(text, delimiter)) ?? ',';
}

/** The share of rows that `delimiter` splits into the most frequent number of cells. */
function measureConsistency(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: true,
  });
  const widths = data.map((cells) => cells.length).filter((width) => width > 1);
  const usualWidth = findMode(widths);
  const share = widths.filter((width) => width === usualWidth).length / data.length;
  return share >= MIN_CONSISTENT_SHARE ? share : 0;
}
