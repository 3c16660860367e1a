/**
 * The columns of every export format. A field's column is named by its key. Every other name is
 * either a reserved key or holds a slash, which no key can, so the two never collide.
 */
import type { FieldLevel, FieldType } from '@catch/domain/forms/form';
import { ProblemError } from '../http/problems';
import type { ExportSource } from './export-source';
import { getExportLabel, listHistoricalFields, type HistoricalField } from './form-history';
import {
  createValueExpressions,
  keepDecimalMark,
  LIST_SEPARATOR,
  selectAnswer,
  type TextEscaper,
  type ValueExpressions,
} from './value-expressions';

export type ColumnType = 'text' | 'integer' | 'decimal' | 'boolean' | 'date' | 'datetime';

export interface Column {
  name: string;
  type: ColumnType;
  /** An expression on the rows of `buildTableQuery`. */
  sql: string;
  description: string;
  /** Computed once for a record, however many rows the record gives. */
  isPerRecord?: boolean;
  field?: HistoricalField;
}

export interface ExportTable {
  level: FieldLevel;
  columns: Column[];
  /** Computed once for a catch line, as `line_species`: four columns read it. */
  lineSpeciesSql: string;
}

/** A PostgreSQL query returns at most 1,664 columns. */
const MAX_COLUMNS = 1600;

const COLUMN_TYPES: Record<FieldType, ColumnType> = {
  text: 'text',
  integer: 'integer',
  decimal: 'decimal',
  choice: 'text',
  multiChoice: 'text',
  species: 'text',
  'photoless-boolean': 'boolean',
};

const STATUS_SQL = `CASE WHEN withdrawn THEN 'withdrawn' WHEN excluded THEN 'excluded' ELSE 'counted' END`;
const WEIGHT_SQL = `CASE WHEN fully_weighed OR total_weight_kg > 0 OR lines = '[]'
  THEN ${keepDecimalMark('trim_scale(total_weight_kg)')} END`;
const LINE_ID_SQL = `record_id || '_' || line_number`;
const FLAGS_SQL = `nullif(array_to_string(flags, '${LIST_SEPARATOR}'), '')`;

export async function defineTable(
  source: ExportSource,
  level: FieldLevel,
  escapeText: TextEscaper = (textSql) => textSql,
): Promise<ExportTable> {
  const values = createValueExpressions(source.orgId, escapeText);
  const fields = (await listHistoricalFields(source)).filter((field) => field.level === level);
  const defineLevelColumns = {
    trip: defineLandingColumns,
    line: defineLineColumns,
    individual: defineIndividualColumns,
  }[level];
  const columns = [
    ...defineLeadingColumns(values).map(markPerRecord),
    ...fields.map((field) => defineAnswerColumn(field, values)),
    ...fields.flatMap((field) => defineCodeColumns(field, values)),
    ...defineLevelColumns(values),
    markPerRecord(
      defineColumn('record/status', 'text', STATUS_SQL, 'counted, withdrawn or excluded'),
    ),
  ];
  assertColumnCount(level, columns.length);
  const lineSpeciesSql = values.selectSpeciesDetails(`(line_answers ->> 'species')`);
  return { level, columns, lineSpeciesSql };
}

function assertColumnCount(level: FieldLevel, columnCount: number): void {
  if (columnCount <= MAX_COLUMNS) return;
  throw new ProblemError(
    'unprocessable',
    `The level "${level}" has ${columnCount} columns, and an export allows ${MAX_COLUMNS}. Read /feed instead.`,
  );
}

function defineColumn(name: string, type: ColumnType, sql: string, description: string): Column {
  return { name, type, sql, description };
}

function markPerRecord(column: Column): Column {
  return { ...column, isPerRecord: true };
}

/** JSON is the only output in which PostgreSQL writes RFC 3339. */
function selectInstant(columnName: string): string {
  return `(to_jsonb(${columnName}) ->> 0)`;
}

function defineLeadingColumns(values: ValueExpressions): Column[] {
  return [
    defineColumn('record_id', 'text', 'id', 'Id of the landing, the same in every table'),
    defineColumn('occurred_at', 'datetime', selectInstant('occurred_at'), 'Local time of landing'),
    defineColumn('date', 'date', 'local_date', 'Local date of landing'),
    defineColumn('landing_site', 'text', values.siteNameSql, 'Site name'),
  ];
}

function defineAnswerColumn(field: HistoricalField, values: ValueExpressions): Column {
  const type = COLUMN_TYPES[field.type];
  const sql = type === 'text' ? values.selectTextAnswer(field) : selectAnswer(field);
  return { ...defineColumn(field.key, type, sql, getExportLabel(field)), field };
}

function defineCodeColumns(field: HistoricalField, values: ValueExpressions): Column[] {
  if (field.key === 'gear') {
    const description = "FAO ISSCFG code, as in the landing's form version";
    return [defineColumn('gear/fao_code', 'text', values.gearCodeSql, description)];
  }
  if (field.key === 'species') return defineSpeciesColumns(field.key, 'line_species');
  if (field.type !== 'species') return [];
  return defineSpeciesColumns(field.key, values.selectSpeciesDetails(selectAnswer(field)));
}

function defineSpeciesColumns(prefix: string, detailsSql: string): Column[] {
  return [
    defineColumn(`${prefix}/scientific_name`, 'text', `${detailsSql} ->> 0`, 'Scientific name'),
    defineColumn(`${prefix}/aphia_id`, 'integer', `${detailsSql} ->> 1`, 'AphiaID in WoRMS'),
    defineColumn(`${prefix}/fao_code`, 'text', `${detailsSql} ->> 2`, 'FAO ASFIS code'),
    defineColumn(`${prefix}/local_name`, 'text', `${detailsSql} ->> 3`, 'Local name'),
  ];
}

function defineLandingColumns(values: ValueExpressions): Column[] {
  return [
    defineColumn('lat', 'decimal', 'lat', 'Latitude (WGS 84), blank without a GPS fix'),
    defineColumn('lon', 'decimal', 'lon', 'Longitude (WGS 84), blank without a GPS fix'),
    defineColumn('record/gps_accuracy_m', 'decimal', 'gps_accuracy_m', 'GPS accuracy in metres'),
    defineColumn('record/gps_status', 'text', 'gps_status', 'ok, low or unavailable'),
    defineColumn(
      'record/line_count',
      'integer',
      'jsonb_array_length(lines)',
      'Catch lines: 0 if nothing was caught',
    ),
    defineColumn(
      'record/weight_kg',
      'decimal',
      WEIGHT_SQL,
      'Sum of the known weights: 0 if nothing was caught, blank if nothing was weighed',
    ),
    defineColumn(
      'record/fully_weighed',
      'boolean',
      'fully_weighed::text',
      'The weight is that of the whole catch. Use only these landings in catch rates',
    ),
    defineColumn('record/landing_site_id', 'text', 'landing_site_id', 'Id of the site'),
    defineColumn('record/member_id', 'text', 'member_id', 'Id of the monitor'),
    defineColumn('record/member_name', 'text', values.memberNameSql, 'Monitor'),
    defineColumn('record/form_version', 'integer', 'config_version', 'Version of the form used'),
    defineColumn(
      'record/received_at',
      'datetime',
      selectInstant('server_received_at'),
      'Local time of upload',
    ),
    defineColumn('record/flags', 'text', FLAGS_SQL, `Review flags, joined by ${LIST_SEPARATOR}`),
  ];
}

function defineLineColumns(): Column[] {
  return [defineColumn('line/id', 'text', LINE_ID_SQL, "record_id and the catch line's number")];
}

function defineIndividualColumns(values: ValueExpressions): Column[] {
  const idSql = `${LINE_ID_SQL} || '_' || individual_number`;
  const speciesField = { key: 'species', level: 'line', type: 'species' } as const;
  return [
    defineColumn('individual/id', 'text', idSql, "line/id and the individual's number"),
    ...defineLineColumns(),
    defineColumn(
      'line/species',
      'text',
      values.selectTextAnswer(speciesField),
      'Id of the species',
    ),
    ...defineSpeciesColumns('line/species', 'line_species'),
  ];
}
