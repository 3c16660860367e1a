import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connect';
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
  if (error) throw error;
}

function createMigration(statements: string): Migration {
  return {
    async up(queries) {
      await sql.raw(statements).execute(queries);
    },
  };
}
