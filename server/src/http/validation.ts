import { Ajv, type Options, type SchemaObject } from 'ajv';
import addFormats from 'ajv-formats';
import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';

/** The built-in format also accepts a "urn:uuid:" prefix, which PostgreSQL does not. */
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function createAjv(options: Options = {}): Ajv {
  const ajv = new Ajv({ useDefaults: true, allowUnionTypes: true, ...options });
  addFormats(ajv);
  return ajv.addFormat('uuid', UUID_PATTERN);
}

const bodyAjv = createAjv();
const urlAjv = createAjv({ coerceTypes: 'array' });

/** Coerces the URL's strings to their schema's types, but never a body: null is not 0. */
export const compileValidator: FastifySchemaCompiler<object> = ({ schema, httpPart }) =>
  (httpPart === 'body' ? bodyAjv : urlAjv).compile(schema);

/** Reads `?from=&to=` as no filter, which is how forms and URL templates send an unset one. */
export function ignoreEmptyQueryParameters(server: FastifyInstance): void {
  server.addHook<{ Querystring: Record<string, unknown> }>('preValidation', async (request) => {
    const parameters = Object.entries(request.query).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(parameters);
  });
}

/** Reads a body's null property as left out, unless its schema gives null a meaning. */
export function ignoreNullBodyProperties(server: FastifyInstance): void {
  server.addHook<{ Body: Record<string, unknown> | null | undefined }>(
    'preValidation',
    async ({ body, routeOptions }) => {
      const bodySchema = routeOptions.schema?.body as SchemaObject | undefined;
      for (const [name, schema] of Object.entries<SchemaObject>(bodySchema?.properties ?? {})) {
        if (body?.[name] === null && !bodyAjv.validate(schema, null)) delete body[name];
      }
    },
  );
}
