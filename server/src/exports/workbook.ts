import { FIELD_LEVELS, type FieldLevel } from '@catch/domain/forms/form';
import { writeXlsxStreamSheets, XLSX_MAX_ROWS_PER_SHEET } from 'hucre/xlsx';
import { ProblemError } from '../http/problems';
import { ERROR_VALUE_PATTERN, parseCell } from './cell-values';
import { defineTable, type Column, type ColumnType, type ExportTable } from './columns';
import type { ExportSource } from './export-source';
import { getExportLabel, listHistoricalChoices, type HistoricalChoice } from './form-history';
import { buildRecordFilter, readRowBatches } from './table-query';

type Sheet = Parameters<typeof writeXlsxStreamSheets>[0][number];

/** The header takes one row. */
const MAX_DATA_ROWS = XLSX_MAX_ROWS_PER_SHEET - 1;
const SHEET_NAMES = { trip: 'Landings', line: 'Catches', individual: 'Individuals' };
const NUMBER_FORMATS: Partial<Record<ColumnType, string>> = {
  date: 'yyyy-mm-dd',
  datetime: 'yyyy-mm-dd hh:mm:ss',
};
/** In characters. Excel shows a date as #### in a column that is too narrow. */
const MIN_COLUMN_WIDTHS: Record<ColumnType, number> = {
  text: 20,
  integer: 10,
  decimal: 12,
  boolean: 10,
  date: 12,
  datetime: 20,
};
/** XML forbids them and hucre writes them as they are, which makes the file unreadable. */
const NONCHARACTER_PATTERN = /[\uFFFE\uFFFF]/g;
/** Excel decodes _x0041_ as "A" unless its first underscore is itself encoded. */
const ESCAPE_START_PATTERN = /_(?=x[0-9A-Fa-f]{4}_)/g;
/** hucre writes such text as an error cell, and has no option against it. A trailing space prevents it. */
const ERROR_TEXT_PATTERN = new RegExp(`^${ERROR_VALUE_PATTERN}`);
const UTC_OFFSET_PATTERN = /[+-]\d\d:\d\d$/;

export async function* generateWorkbook(source: ExportSource) {
  await assertWorkbookFits(source);
  const tables: ExportTable[] = [];
  for (const level of FIELD_LEVELS) tables.push(await defineTable(source, level));
  const sheets = [
    ...tables.map((table) => buildDataSheet(source, table)),
    buildDictionarySheet(tables),
    buildChoicesSheet(await listHistoricalChoices(source)),
  ];
  yield* writeXlsxStreamSheets(sheets.map((sheet) => ({ ...sheet, freezePane: { rows: 1 } })));
}

export async function assertWorkbookFits(source: ExportSource): Promise<void> {
  const { rows } = await source.connection.query<Record<FieldLevel, number | null>>(`
    SELECT count(*) AS trip, sum(jsonb_array_length(lines)) AS line,
      sum(jsonb_array_length(jsonb_path_query_array(lines, '$[*].individuals[*]'))) AS individual
    FROM records WHERE ${buildRecordFilter(source)}`);
  for (const level of FIELD_LEVELS) {
    const rowCount = rows[0]?.[level] ?? 0;
    if (rowCount <= MAX_DATA_ROWS) continue;
    throw new ProblemError(
      'workbook_too_large',
      `The sheet ${SHEET_NAMES[level]} would have ${rowCount} rows, and Excel allows ${MAX_DATA_ROWS}. ` +
        'Narrow the export with from, to or landingSiteId, or download the CSV files.',
      { rowCount, maxRowCount: MAX_DATA_ROWS },
    );
  }
}

function buildDataSheet(source: ExportSource, table: ExportTable): Sheet {
  async function* generateRows() {
    for await (const rows of readRowBatches(source, table)) {
      for (const row of rows) {
        yield table.columns.map(({ type }, index) => convertCell(row[index] ?? null, type));
      }
    }
  }
  const columns = table.columns.map(({ name, type }) => ({
    header: name,
    numFmt: NUMBER_FORMATS[type],
    width: Math.max(MIN_COLUMN_WIDTHS[type], name.length + 1),
  }));
  return { name: SHEET_NAMES[table.level], columns, rows: generateRows() };
}

/** Excel's dates have no time zone, so a cell holds the local wall-clock time. */
function convertCell(text: string | null, type: ColumnType) {
  if (text === null) return null;
  if (type === 'date' || type === 'datetime')
    return new Date(text.replace(UTC_OFFSET_PATTERN, 'Z'));
  return type === 'text' ? escapeCellText(text) : parseCell(text, type);
}

function escapeCellText(text: string | null): string | null {
  if (text === null) return null;
  return text
    .replace(NONCHARACTER_PATTERN, '\uFFFD')
    .replace(ESCAPE_START_PATTERN, '_x005F_')
    .replace(ERROR_TEXT_PATTERN, '$& ');
}

function buildDictionarySheet(tables: ExportTable[]): Sheet {
  const describeColumn = ({ name, type, description, field }: Column) => [
    name,
    field?.type === 'multiChoice' ? 'list' : type,
    field?.unit ?? null,
    field?.versions.join(', ') ?? null,
    description,
  ];
  return {
    name: 'Dictionary',
    columns: [
      { header: 'sheet', width: 12 },
      { header: 'column', width: 28 },
      { header: 'type', width: 10 },
      { header: 'unit', width: 10 },
      { header: 'form_versions', width: 16 },
      { header: 'description', width: 80 },
    ],
    rows: tables.flatMap(({ level, columns }) =>
      columns.map((column) => [SHEET_NAMES[level], ...describeColumn(column).map(escapeCellText)]),
    ),
  };
}

function buildChoicesSheet(choices: HistoricalChoice[]): Sheet {
  return {
    name: 'Choices',
    columns: ['column', 'value', 'label', 'fao_code', 'form_versions'].map((header) => ({
      header,
      width: MIN_COLUMN_WIDTHS.text,
    })),
    rows: choices.map((choice) =>
      [
        choice.key,
        choice.value,
        getExportLabel(choice),
        choice.faoCode,
        choice.versions.join(', '),
      ].map(escapeCellText),
    ),
  };
}
