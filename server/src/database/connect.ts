import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { CamelCaseColumnsPlugin } from './camel-case-columns';
import type { Tables } from './tables';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
/** The operating system's default would notice a vanished database only after two hours. */
const KEEP_ALIVE_DELAY_MS = 30_000;
/** PostgreSQL then frees the locks of a server that froze or lost power within a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/** A prepared statement keeps a plan that suited a small table until ANALYZE or a new connection. */
const CONNECTION_LIFETIME_SECONDS = 60;

export type Queries = Kysely<Tables>;

export interface Database {
  queries: Queries;
  /** For what the query builder cannot express, such as COPY and prepared statements. */
  pool: pg.Pool;
  close(): Promise<void>;
}

/** pg takes its default user from $USER, which may be unset. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', userInfo().username);
  return url.href;
}

export function connectDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const pool = new pg.Pool({
    connectionString: addDefaultUser(databaseUrl),
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation and memoising a lateral subquery on jsonb both cost more than they save.
    options: '-c jit=off -c enable_memoize=off -c timezone=UTC',
    types: createTypeParsers(),
  });
  // A lost connection emits 'error', which would end the process if unhandled. Its running query
  // rejects separately, and the pool replaces the connection.
  pool.on('error', () => {});
  pool.on('connect', (connection) => connection.on('error', () => {}));

  const queries = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCaseColumnsPlugin()],
  });
  return { queries, pool, close: () => pool.end() };
}

/** Rows come back in the API's own types: dates and instants as text, numerics as numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(TIMESTAMPTZ, formatTimestamp);
  return parsers;
}

const UTC_TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3}))?\+00$/;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** Gives what `toISOString` does. Rearranging the usual text is several times faster. */
function formatTimestamp(text: string): string {
  const [, date, time, fraction = ''] = UTC_TIMESTAMP_PATTERN.exec(text) ?? [];
  if (!date) return parseTimestamp(text).toISOString();
  return `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}
