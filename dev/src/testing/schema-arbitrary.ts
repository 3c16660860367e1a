/** Generates values for a JSON Schema: mostly valid, so that they reach the handler, and often extreme. */
import fc from 'fast-check';

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema | boolean;
  required?: string[];
  minimum?: number;
  maximum?: number;
}

const EXTREME_STRINGS = [
  '',
  ' ',
  'a\0b',
  'a\ud800b',
  "'; --",
  '%_\\',
  '__proto__',
  'constructor',
  '0',
  '-1',
  '9'.repeat(30),
  '🐟'.repeat(80),
  'a\0@example.org',
  'amina@example.org',
  'sw',
  'password',
];
const EXTREME_NUMBERS = [0, 1, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const DATES = ['0000-01-01', '0001-01-01', '1969-12-31', '2024-02-29', '2024-03-10', '9999-12-31'];
const TIMES = ['00:00:00Z', '23:59:60Z', '23:59:59.999999999-23:59', '00:00:00+23:59'];
const MAP_KEYS = ['en', 'sw', 'weight', 'species', 'gear', 'toString', 'a\0'];

/** `knownIds` are ids of existing rows, so that requests get past "not found". */
export function createSchemaArbitrary(
  schema: JsonSchema,
  knownIds: string[],
): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 30, arbitrary: createTypedArbitrary(schema, knownIds) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );
}

function createTypedArbitrary(schema: JsonSchema, knownIds: string[]): fc.Arbitrary<unknown> {
  const createChild = (child: JsonSchema) => createSchemaArbitrary(child, knownIds);
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createChild));
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => createChild({ ...schema, type })));

  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(schema, createChild);
    case 'array':
      return fc.array(createChild(schema.items ?? {}), { maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema, knownIds);
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.jsonValue({ maxDepth: 3 });
  }
}

function createObjectArbitrary(
  { properties, additionalProperties, required = [] }: JsonSchema,
  createChild: (child: JsonSchema) => fc.Arbitrary<unknown>,
): fc.Arbitrary<unknown> {
  if (!properties) {
    const valueSchema = typeof additionalProperties === 'object' ? additionalProperties : {};
    return fc.dictionary(fc.constantFrom(...MAP_KEYS), createChild(valueSchema), { maxKeys: 2 });
  }
  const entries = Object.entries(properties).map(
    ([key, child]) => [key, createChild(child)] as const,
  );
  return fc.record(Object.fromEntries(entries), { requiredKeys: required });
}

function createStringArbitrary({ format }: JsonSchema, knownIds: string[]): fc.Arbitrary<string> {
  const knownId = fc.constantFrom(...knownIds);
  const date = fc.constantFrom(...DATES);
  if (format === 'uuid') return fc.oneof({ weight: 9, arbitrary: knownId }, fc.uuid());
  if (format === 'date') return date;
  if (format === 'date-time')
    return fc.tuple(date, fc.constantFrom(...TIMES)).map((parts) => parts.join('T'));
  return fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...EXTREME_STRINGS) },
    fc.string({ unit: 'binary' }),
    knownId,
  );
}

function createNumberArbitrary({
  minimum = -Infinity,
  maximum = Infinity,
}: JsonSchema): fc.Arbitrary<number> {
  return fc
    .constantFrom(...EXTREME_NUMBERS)
    .map((value) => Math.min(Math.max(value, minimum), maximum));
}
