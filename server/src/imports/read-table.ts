/** Reads the bytes of a CSV or an xlsx workbook as sheets of text. */
import { MAX_IMPORT_BYTES } from '@catch/domain/imports/limits';
import { ImportError } from './import-error';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { hasValues, type Sheet } from './sheet';

/** Excel's own limit. */
const MAX_CELL_LENGTH = 32_767;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of encrypted .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/**
 * Rejects with `ImportError`. It is CPU-bound: a request runs it through `createImportRunner`.
 * `maxRowCount` stops the parsing of a file that the caller would refuse anyway.
 */
export async function readTable(bytes: Uint8Array, maxRowCount = Infinity): Promise<Sheet[]> {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new ImportError('legacy_workbook');
  const rawSheets = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readWorkbook(bytes, maxRowCount)
    : [{ name: '', rows: readCsv(bytes, maxRowCount) }];
  assertTextLength(rawSheets);
  const sheets = rawSheets.map(({ name, rows }) => ({
    name,
    rows: rows.map((cells) => cells.map(cleanCell)),
  }));
  if (!sheets.some(({ rows }) => rows.some(hasValues))) throw new ImportError('file_empty');
  return sheets;
}

/** A workbook stores a repeated text once, so its cells can hold far more than its bytes. */
function assertTextLength(sheets: Sheet[]): void {
  let textLength = 0;
  for (const cells of sheets.flatMap(({ rows }) => rows)) {
    for (const cell of cells) {
      textLength += cell.length;
      if (cell.length > MAX_CELL_LENGTH || textLength > MAX_IMPORT_BYTES) {
        throw new ImportError('file_too_complex');
      }
    }
  }
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Removes control characters other than white space, unpaired surrogates and zero-width spaces. */
function cleanCell(cell: string): string {
  if (cell === '') return cell;
  return cell
    .replace(/(?![\t\n])[\p{Cc}\p{Cs}\u200b\ufeff]/gu, '')
    .normalize('NFC')
    .trim();
}
