import type { SqlExecutor, SqlRow } from '@catch/client/services';
import Database from 'libsql';

export interface LibsqlExecutor extends SqlExecutor {
  close(): void;
}

/** Opens real SQLite with the phone's durability settings, in memory unless `path` is given. */
export function openLibsqlExecutor(path = ':memory:'): LibsqlExecutor {
  const database = new Database(path);
  database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const preparedStatements = new Map<string, Database.Statement>();

  function prepareStatement(sql: string): Database.Statement {
    const statement = preparedStatements.get(sql) ?? database.prepare(sql);
    // SQLite evaluates some pragmas while preparing them, so those cannot be reused.
    if (!sql.startsWith('PRAGMA')) preparedStatements.set(sql, statement);
    return statement;
  }

  return {
    queryRows: async ({ sql, params = [] }) => prepareStatement(sql).all(params) as SqlRow[],
    async runTransaction(statements) {
      database.transaction(() => {
        for (const { sql, params = [] } of statements) prepareStatement(sql).run(params);
      })();
    },
    close: () => void database.close(),
  };
}
