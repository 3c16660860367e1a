import { Migrator, sql, type Migration } from 'kysely';
import type { Database, Queries } from './connect';
import { ACCOUNTS_SQL } from './migrations/0001-accounts';
import { CATALOGUE_SQL } from './migrations/0002-catalogue';
import { RECORDS_SQL } from './migrations/0003-records';
import { SUMMARY_SQL } from './migrations/0004-summary';
import { READ_KEYS_SQL } from './migrations/0005-read-keys';

/** A released migration never changes: add a new one. */
const MIGRATION_SQL = {
  '0001-accounts': ACCOUNTS_SQL,
  '0002-catalogue': CATALOGUE_SQL,
  '0003-records': RECORDS_SQL,
  '0004-summary': SUMMARY_SQL,
  '0005-read-keys': READ_KEYS_SQL,
};

/** Applies pending migrations in one transaction. Concurrent servers wait on an advisory lock. */
export async function migrateDatabase({ queries }: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SQL).map(([name, statements]) => [name, createMigration(statements)]),
  );
  const migrator = new Migrator({
    db: queries,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  await assertNoNewerMigration(queries);
  throw error;
}

/** Kysely refuses such a database too, but calls its migrations corrupted. */
async function assertNoNewerMigration(queries: Queries): Promise<void> {
  const { rows } = await sql<{ name: string }>`SELECT name FROM kysely_migration`
    .execute(queries)
    .catch(() => ({ rows: [] }));
  const newerMigration = rows.find(({ name }) => !(name in MIGRATION_SQL));
  if (!newerMigration) return;
  throw new Error(
    `A newer release has applied migration ${newerMigration.name}. ` +
      'Run that release, or restore a backup from before the upgrade.',
  );
}

function createMigration(statements: string): Migration {
  return {
    async up(queries) {
      await sql.raw(statements).execute(queries);
    },
  };
}
