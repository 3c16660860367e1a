/** PostgreSQL's COPY writes the rows, and they pass through the server as bytes. */
import type { FieldLevel } from '@catch/domain/forms/form';
import Papa from 'papaparse';
import { to as copyTo } from 'pg-copy-streams';
import { defineTable, type Column } from './columns';
import type { ExportSource } from './export-source';
import { buildTableQuery } from './table-query';

/** Without it, Excel reads UTF-8 in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** OWASP's list of the characters that can start a formula. */
const FORMULA_PREFIXES = ['=', '+', '-', '@', '\t', '\r', '\n', '＝', '＋', '－', '＠'];
const FORMULA_CODE_POINTS = FORMULA_PREFIXES.map((prefix) => prefix.codePointAt(0)).join();

export async function* generateCsv(source: ExportSource, level: FieldLevel) {
  const { decimalComma } = source.options;
  const delimiter = decimalComma ? ';' : ',';
  const table = await defineTable(source, level, escapeFormula);
  const columns = decimalComma ? table.columns.map(applyDecimalComma) : table.columns;
  const header = Papa.unparse([columns.map(({ name }) => name)], {
    delimiter,
    escapeFormulae: true,
  });
  yield `${BYTE_ORDER_MARK}${header}\n`;

  const query = buildTableQuery(source, { level, columns });
  const rows = source.connection.query(
    copyTo(`COPY (${query}) TO STDOUT (FORMAT csv, DELIMITER '${delimiter}')`),
  );
  // An abandoned COPY emits 'error' when its connection closes, after iteration has ended.
  rows.on('error', () => {});
  yield* rows as AsyncIterable<Buffer>;
}

/** Prefixes an apostrophe, except to a negative number such as the choice code -99. */
function escapeFormula(textSql: string): string {
  return `CASE WHEN ascii(ltrim(${textSql})) IN (${FORMULA_CODE_POINTS})
      AND ${textSql} !~ '^-[0-9]+([.][0-9]+)?$'
    THEN '''' || ${textSql} ELSE ${textSql} END`;
}

function applyDecimalComma(column: Column): Column {
  if (column.type !== 'decimal') return column;
  return { ...column, sql: `replace((${column.sql})::text, '.', ',')` };
}
