/**
 * Reads an xlsx workbook within limits. read-excel-file trusts the sizes in zip headers and
 * allocates every cell up to the last one, so it is handed an archive that was measured first.
 */
import {
  BYTES_PER_MEGABYTE,
  MAX_CELL_COUNT,
  MAX_HEADER_DEPTH,
  MAX_UNPACKED_MEGABYTES,
} from '@catch/domain/imports/limits';
import { Unzip, UnzipInflate, zipSync, type Zippable } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { getColumnIndex } from './column-letters';
import { ImportError } from './import-error';

/** Deflate expands by at most 1,032 times, so one chunk overshoots the limit by about 8 MB. */
const CHUNK_BYTES = 8192;
const MAX_ENTRY_COUNT = 5000;
/** Excel shows 15 significant digits; further ones are binary rounding error. */
const SIGNIFICANT_DIGITS = 15;

export async function readWorkbook(bytes: Uint8Array, maxRowCount: number) {
  try {
    const sheets = await readXlsxFile(repackWorkbook(bytes, maxRowCount));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('workbook_damaged');
  }
}

function repackWorkbook(bytes: Uint8Array, maxRowCount: number): Buffer {
  const entries: Zippable = {};
  const rowCounts: number[] = [];
  let cellCount = 0;
  for (const [path, chunks] of unpackXmlEntries(bytes)) {
    const xml = removeEmptyCells(Buffer.concat(chunks).toString());
    if (xml.includes('sheetData')) {
      cellCount += measureSheetArea(xml);
      rowCounts.push(countFilledRows(xml));
    }
    if (cellCount > MAX_CELL_COUNT)
      throw new ImportError('too_many_cells', { max: MAX_CELL_COUNT });
    entries[path] = Buffer.from(xml);
  }
  assertSomeSheetFits(rowCounts, maxRowCount);
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}

function countFilledRows(xml: string): number {
  return xml.split(/[/:]row>/, MAX_CELL_COUNT).filter((row) => /[^\s>]\s?<\/(\w+:)?[vt]>/.test(row))
    .length;
}

/** A workbook may hold a short list beside a long log of catches. */
function assertSomeSheetFits(rowCounts: number[], maxRowCount: number): void {
  const filledCounts = rowCounts.filter((count) => count > 0);
  if (filledCounts.length > 0 && Math.min(...filledCounts) > maxRowCount + MAX_HEADER_DEPTH) {
    throw new ImportError('too_many_rows', { max: maxRowCount });
  }
}

/** Counts the bytes that actually inflate, whatever the headers declare. */
function unpackXmlEntries(bytes: Uint8Array): Map<string, Uint8Array[]> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  let entryCount = 0;
  const unzip = new Unzip((entry) => {
    if (++entryCount > MAX_ENTRY_COUNT) throw new ImportError('file_too_complex');
    const chunks: Uint8Array[] = [];
    if (/\.xml(\.rels)?$/.test(entry.name)) chunksByPath.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new ImportError('unpacked_too_large', { max: MAX_UNPACKED_MEGABYTES });
      }
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
  }
  return chunksByPath;
}

/** Spreadsheets save formatted empty cells, often down to row 1,048,576. */
function removeEmptyCells(xml: string): string {
  return xml.replace(/<c\s[^<>]*(\/>|><\/c>)/g, '').replace(/<row\s[^<>]*(\/>|>\s*<\/row>)/g, '');
}

function measureSheetArea(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  let tagCount = 0;
  for (const [tag] of xml.matchAll(/<(?:[^\s<>:]+:)?(?:row|c)[\s/>][^<]*/g)) {
    if (++tagCount > MAX_CELL_COUNT) return tagCount;
    for (const [, reference = ''] of tag.matchAll(/\br\s*=\s*["']([^"']*)/g)) {
      const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(reference) ?? [];
      if (!digits) throw new ImportError('workbook_damaged');
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, getColumnIndex(letters) + 1);
    }
  }
  return rowCount * columnCount;
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  if (typeof value === 'string' || typeof value === 'boolean') return String(value);
  return value instanceof Date ? (value.toJSON() ?? '').replace('T00:00:00.000Z', '') : '';
}
