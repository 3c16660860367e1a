/** Creates and drops databases on the developer's PostgreSQL server. */
import { randomBytes } from 'node:crypto';
import { addDefaultUser } from '@catch/server/database/connect';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://localhost/postgres';

function getServerUrl(): string {
  return addDefaultUser(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function queryServer(
  statement: string,
  parameters: unknown[] = [],
): Promise<pg.QueryResult> {
  const connection = new pg.Client({
    connectionString: getServerUrl(),
    connectionTimeoutMillis: 10_000,
  });
  await connection.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${connection.host}:${connection.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST/postgres.',
    );
  });
  try {
    return await connection.query(statement, parameters);
  } finally {
    await connection.end();
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `catch_tmp_${randomBytes(6).toString('hex')}`;
  await queryServer(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    async drop() {
      await queryServer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
