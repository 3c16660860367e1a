import pg from 'pg';
import type { ExportTable } from './columns';
import type { ExportSource } from './export-source';

const FETCH_ROW_COUNT = 100;

/** A row's values as PostgreSQL writes them, in the order of its table's columns. */
export type TextRow = (string | null)[];

/** Dates are compared as instants in the session's time zone, which lets an index serve them. */
export function buildRecordFilter({ orgId, options }: ExportSource): string {
  const { from, to, landingSiteId, includeWithdrawn, includeExcluded } = options;
  const conditions = [`org_id = ${pg.escapeLiteral(orgId)}`];
  if (from) conditions.push(`occurred_at >= ${pg.escapeLiteral(from)}::date`);
  if (to) conditions.push(`occurred_at < ${pg.escapeLiteral(to)}::date + 1`);
  if (landingSiteId) conditions.push(`landing_site_id = ${pg.escapeLiteral(landingSiteId)}`);
  if (!includeWithdrawn) conditions.push('NOT withdrawn');
  if (!includeExcluded) conditions.push('NOT excluded');
  return conditions.join(' AND ');
}

/** Rows come oldest first, with each record's lines and individuals in the order of entry. */
export function buildTableQuery(source: ExportSource, table: ExportTable): string {
  const { level, columns } = table;
  if (level === 'trip')
    return selectRecords(
      source,
      columns.map(({ sql }) => sql),
    );

  const recordOutputs = columns.flatMap(({ sql, isPerRecord }, index) =>
    isPerRecord ? [`(${sql})::text AS column_${index}`] : [],
  );
  const outputs = columns.map(({ sql, isPerRecord }, index) =>
    isPerRecord ? `column_${index}` : sql,
  );
  const recordsSql = selectRecords(source, ['id::text AS record_id', 'lines', ...recordOutputs]);
  const linesSql = expandLines(recordsSql, table);
  const rowsSql = level === 'line' ? linesSql : expandIndividuals(linesSql);
  return `SELECT ${outputs.join(', ')} FROM (${rowsSql}) AS expanded`;
}

function selectRecords(source: ExportSource, outputs: string[]): string {
  return `
    SELECT ${outputs.join(', ')} FROM records
    WHERE ${buildRecordFilter(source)}
    ORDER BY records.occurred_at, records.id`;
}

/** OFFSET 0 stops the planner from inlining `line_species` into every column that reads it. */
function expandLines(recordsSql: string, { level, lineSpeciesSql }: ExportTable): string {
  // In a select list these advance together, and cost less than a function in FROM.
  const lineOutputs = [
    `jsonb_path_query(lines, 'strict $[*].values') AS line_answers`,
    'generate_series(1, jsonb_array_length(lines)) AS line_number',
  ];
  if (level === 'individual') lineOutputs.push('jsonb_array_elements(lines) AS line');
  return `
    SELECT *, ${lineSpeciesSql} AS line_species
    FROM (SELECT *, ${lineOutputs.join(', ')} FROM (${recordsSql}) AS record) AS elements
    OFFSET 0`;
}

function expandIndividuals(linesSql: string): string {
  return `
    SELECT * FROM (${linesSql}) AS catch_line,
      jsonb_array_elements(line -> 'individuals')
        WITH ORDINALITY AS elements (individual_answers, individual_number)`;
}

/** For the formats that need each value apart. Fetches only as fast as the caller consumes. */
export async function* readRowBatches(source: ExportSource, table: ExportTable) {
  const { connection } = source;
  await connection.query(
    `DECLARE export_rows NO SCROLL CURSOR FOR ${buildTableQuery(source, table)}`,
  );
  for (;;) {
    const { rows } = await connection.query<TextRow>({
      text: `FETCH ${FETCH_ROW_COUNT} FROM export_rows`,
      rowMode: 'array',
      types: { getTypeParser: () => String },
    });
    if (rows.length === 0) break;
    yield rows;
  }
  await connection.query('CLOSE export_rows');
}
