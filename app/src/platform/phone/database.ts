import type { SqlExecutor, SqlRow } from '@catch/client/services';
import type { DB, SQLBatchTuple } from '@op-engineering/op-sqlite';

const DURABILITY_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  // On iOS a plain fsync leaves the data in the drive's cache. Android ignores this pragma.
  'PRAGMA fullfsync = ON',
];

export async function createSqlExecutor(database: DB): Promise<SqlExecutor> {
  try {
    for (const pragma of DURABILITY_PRAGMAS) await database.execute(pragma);
  } catch (error) {
    database.close();
    throw error;
  }

  return {
    queryRows: async ({ sql, params }) => (await database.execute(sql, params)).rows as SqlRow[],

    // `executeBatch` runs BEGIN to COMMIT as one task on the connection's only thread, so no read
    // sees it half done. `transaction` lets reads in, and commits on the JavaScript thread.
    async runTransaction(statements) {
      if (statements.length === 0) return;
      await database.executeBatch(
        statements.map(({ sql, params = [] }): SQLBatchTuple => [sql, params]),
      );
    },
  };
}
