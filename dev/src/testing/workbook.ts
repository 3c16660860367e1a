/** Writes small xlsx workbooks for tests. */
import { getColumnLetters } from '@catch/server/imports/column-letters';
import { strToU8, zipSync } from 'fflate';

export type WorkbookRows = (string | number | undefined)[][];

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A sheet is given as rows, or as the XML inside its `sheetData`. */
export function createWorkbook(sheets: Record<string, WorkbookRows | string>): Buffer {
  const names = Object.keys(sheets);
  const sheetTags = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationshipTags = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const sheetFiles = Object.values(sheets).map((rows, index) => {
    const xml = typeof rows === 'string' ? rows : rows.map(writeRow).join('');
    return [
      `xl/worksheets/sheet${index}.xml`,
      strToU8(`<worksheet><sheetData>${xml}</sheetData></worksheet>`),
    ];
  });
  return Buffer.from(
    zipSync({
      ...Object.fromEntries(sheetFiles),
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships>${relationshipTags.join('')}</Relationships>`,
      ),
    }),
  );
}

/** Reads rows written one to a line, with `|` between the cells. */
export function parseRows(text: string): string[][] {
  return text
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));
}

function writeRow(cells: WorkbookRows[number], rowIndex: number): string {
  const cellTags = cells.map((cell = '', index) => {
    const reference = `${getColumnLetters(index)}${rowIndex + 1}`;
    if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
    const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
    return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cellTags.join('')}</row>`;
}
