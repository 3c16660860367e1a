import { ClientError } from '../errors';
import type { SqlExecutor } from '../services';

/** The statements at index N take a store from version N to N + 1. Released entries never change. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE documents (
      kind TEXT NOT NULL,
      profile_id TEXT NOT NULL,
      id TEXT NOT NULL,
      body TEXT NOT NULL,
      PRIMARY KEY (kind, profile_id, id)
    )`,
    `CREATE TABLE records (
      profile_id TEXT NOT NULL,
      id TEXT NOT NULL,
      category TEXT NOT NULL,
      occurred_ms REAL NOT NULL,
      tally_kg REAL,
      body TEXT NOT NULL,
      PRIMARY KEY (profile_id, id)
    )`,
    'CREATE INDEX records_by_category ON records (category, profile_id, occurred_ms, id, tally_kg)',
  ],
];

/** Applies the missing migrations in one transaction. SQLite's `user_version` is transactional. */
export async function migrateStore(sql: SqlExecutor): Promise<void> {
  const [row] = await sql.queryRows({ sql: 'PRAGMA user_version' });
  const version = Number(row?.user_version);
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new ClientError(
      'store_too_new',
      `The store has version ${version}, and this app supports up to ${MIGRATIONS.length}.`,
    );
  }
  const statements = [
    ...MIGRATIONS.slice(version).flat(),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ];
  await sql.runTransaction(statements.map((statement) => ({ sql: statement })));
}
