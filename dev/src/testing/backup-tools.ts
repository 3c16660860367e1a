/** PostgreSQL's own programs, with the options that the hosting page gives. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs `program` from PATH on a database, and returns its output. */
export async function runPostgresTool(
  program: 'pg_dump' | 'pg_restore' | 'psql',
  databaseUrl: string,
  options: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, [`--dbname=${databaseUrl}`, ...options]);
  return stdout;
}

export async function dumpDatabase(databaseUrl: string, dumpPath: string): Promise<void> {
  await runPostgresTool('pg_dump', databaseUrl, ['--format=custom', `--file=${dumpPath}`]);
}

/** The database of `databaseUrl` must be empty. */
export async function restoreDatabase(databaseUrl: string, dumpPath: string): Promise<void> {
  const options = ['--no-owner', '--no-privileges', '--single-transaction', dumpPath];
  await runPostgresTool('pg_restore', databaseUrl, options);
  await runPostgresTool('psql', databaseUrl, ['--command=ANALYZE']);
}
