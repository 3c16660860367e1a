/** The server's route table, and generated requests for any route in it. */
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildServer } from '@catch/server/build-server';
import type { ServerServices } from '@catch/server/services';
import fc from 'fast-check';
import type { AccessRule } from '@catch/server/auth/access';
import { createSchemaArbitrary, type JsonSchema } from './schema-arbitrary';

type Server = Awaited<ReturnType<typeof buildServer>>;

export interface Route {
  method: string;
  url: string;
  access: AccessRule | undefined;
  schema: { querystring?: JsonSchema; body?: JsonSchema };
}

export interface RouteRequest {
  path: string;
  body: unknown;
}

/** Lists every route of every scope but the automatic HEAD and CORS preflight ones. */
export async function listRoutes(services: ServerServices): Promise<Route[]> {
  const routes: Route[] = [];
  function recordRoutes(message: unknown) {
    (message as { fastify: Server }).fastify.addHook(
      'onRoute',
      ({ method, url, config, schema }) => {
        for (const name of [method].flat())
          routes.push({
            method: name,
            url,
            access: config?.access,
            schema: { ...schema } as Route['schema'],
          });
      },
    );
  }
  subscribe('fastify.initialization', recordRoutes);
  const server = await buildServer(services);
  unsubscribe('fastify.initialization', recordRoutes);
  await server.ready();
  await server.close();
  return routes.filter(({ method }) => method !== 'HEAD' && method !== 'OPTIONS');
}

/** Puts `values` in the route's parameters in turn, repeating the last. */
export function buildRoutePath({ url }: Route, values: string[]): string {
  let index = 0;
  return url
    .replace(/(?<=\/)(:\w+|\*)/g, () => encodeURIComponent(values[index++] ?? values.at(-1)!))
    .replace('::', ':');
}

export function createRequestArbitrary(
  route: Route,
  knownIds: string[],
): fc.Arbitrary<RouteRequest> {
  const parameter = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...knownIds) },
    fc.string({ unit: 'binary' }),
  );
  return fc
    .record({
      parameters: fc.tuple(parameter, parameter),
      query: createSchemaArbitrary(route.schema.querystring ?? { const: {} }, knownIds),
      body: createBodyArbitrary(route, knownIds),
    })
    .map(({ parameters, query, body }) => ({
      path: `${buildRoutePath(route, parameters)}?${formatQuery(query)}`,
      body,
    }));
}

function createBodyArbitrary({ method, schema }: Route, knownIds: string[]): fc.Arbitrary<unknown> {
  if (method === 'GET') return fc.constant(undefined);
  if (schema.body?.type === 'object') return createSchemaArbitrary(schema.body, knownIds);
  // Files are rare, because each one starts a worker thread.
  return fc.oneof(
    { weight: 14, arbitrary: fc.constant(undefined) },
    { weight: 5, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
    fc.uint8Array(),
  );
}

function formatQuery(query: unknown): string {
  const entries = Object.entries(query ?? {}).map(([name, value]): [string, string] => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return new URLSearchParams(entries).toString();
}
