/** Reads rows as JSON text, which spares a large reply from parsing jsonb only to serialise it. */
import type { Compilable } from 'kysely';
import pg from 'pg';
import { toCamelCase } from './camel-case-columns';

/** `json` is an object of all the row's columns but the null ones. */
export type JsonRow<Row, ParsedKey extends keyof Row> = Pick<Row, ParsedKey> & { json: string };

/** Turns PostgreSQL's text for a value into JSON text. */
type Serialiser = (text: string) => string;

type TypeId = Parameters<typeof pg.types.getTypeParser>[0];

const { BOOL, FLOAT8, INT4, JSONB, TIMESTAMPTZ, UUID } = pg.types.builtins;

export async function readJsonRows<Row, ParsedKey extends keyof Row & string>(
  pool: pg.Pool,
  query: Compilable<Row>,
  parsedKeys: ParsedKey[],
): Promise<JsonRow<Row, ParsedKey>[]> {
  const { sql: text, parameters } = query.compile();
  const parsers = pool.options.types ?? pg.types;
  const { fields, rows } = await pool.query<(string | null)[]>({
    text,
    values: [...parameters],
    rowMode: 'array',
    types: { getTypeParser: (typeId) => createSerialiser(typeId, parsers.getTypeParser(typeId)) },
  });
  const keys = fields.map(({ name }) => toCamelCase(name));
  const prefixes = keys.map((key) => `,${JSON.stringify(key)}:`);

  return rows.map((values) => {
    const row: Record<string, unknown> = { json: joinProperties(prefixes, values) };
    for (const key of parsedKeys) {
      const value = values[keys.indexOf(key)];
      row[key] = value && JSON.parse(value);
    }
    return row as JsonRow<Row, ParsedKey>;
  });
}

function createSerialiser(typeId: TypeId, parseValue: (text: string) => unknown): Serialiser {
  if ([FLOAT8, INT4, JSONB].includes(typeId)) return (text) => text;
  if (typeId === BOOL) return (text) => String(parseValue(text));
  // Neither holds a character that needs escaping.
  if ([TIMESTAMPTZ, UUID].includes(typeId)) return (text) => `"${String(parseValue(text))}"`;
  return (text) => JSON.stringify(parseValue(text));
}

function joinProperties(prefixes: string[], values: (string | null)[]): string {
  let properties = '';
  values.forEach((value, index) => {
    if (value !== null) properties += prefixes[index] + value;
  });
  return `{${properties.slice(','.length)}}`;
}
