/** PostgreSQL's COPY writes the rows, and they pass through the server as bytes. */
import type { FieldLevel } from '@catch/domain/forms/form';
import { to as copyTo } from 'pg-copy-streams';
import { ERROR_VALUE_PATTERN } from './cell-values';
import { defineTable, type Column } from './columns';
import type { ExportSource } from './export-source';
import { buildTableQuery } from './table-query';

/** Without it, Excel reads UTF-8 in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** OWASP's list of the characters that can start a formula. The hyphen is first, for the pattern. */
const FORMULA_PREFIXES = '-=+@\t\r\n－＝＋＠';
/** Matches the start of a formula or an error value, but not of a number such as the code -99. */
const FORMULA_PATTERN = `^(?!-[0-9]+(?:[.][0-9]+)?$)(?= *[${FORMULA_PREFIXES}]|${ERROR_VALUE_PATTERN})`;
const SUSPECT_CODE_POINTS = Array.from(` #${FORMULA_PREFIXES}`, (prefix) => prefix.charCodeAt(0));

export async function* generateCsv(source: ExportSource, level: FieldLevel) {
  const { decimalComma } = source.options;
  const delimiter = decimalComma ? ';' : ',';
  const table = await defineTable(source, level, escapeFormula);
  const columns = decimalComma ? table.columns.map(applyDecimalComma) : table.columns;
  yield `${BYTE_ORDER_MARK}${columns.map(formatHeading).join(delimiter)}\n`;

  const query = buildTableQuery(source, { ...table, columns });
  const rows = source.connection.query(
    copyTo(`COPY (${query}) TO STDOUT (FORMAT csv, DELIMITER '${delimiter}')`),
  );
  // An abandoned COPY emits 'error' when its connection closes, after iteration has ended.
  rows.on('error', () => {});
  yield* rows as AsyncIterable<Buffer>;
}

/**
 * No name needs quotes. The added ones get them because a reader that infers the dialect from the
 * first rows, as DuckDB does, fails at a later quote if it has seen none.
 */
function formatHeading({ name }: Column): string {
  return name.includes('/') ? `"${name}"` : name;
}

/** Prefixes an apostrophe. Testing the first character skips the slow pattern for most text. */
function escapeFormula(textSql: string): string {
  return `CASE WHEN ascii(${textSql}) IN (${SUSPECT_CODE_POINTS.join()})
    THEN regexp_replace(${textSql}, '${FORMULA_PATTERN}', '''') ELSE ${textSql} END`;
}

function applyDecimalComma(column: Column): Column {
  if (column.type !== 'decimal') return column;
  return { ...column, sql: `replace((${column.sql})::text, '.', ',')` };
}
