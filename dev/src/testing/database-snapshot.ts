import type pg from 'pg';

export interface DatabaseSnapshot {
  restore(): Promise<void>;
}

/** Copies every row into memory. Restoring has a backup's effect, and takes milliseconds. */
export async function takeDatabaseSnapshot(pool: pg.Pool): Promise<DatabaseSnapshot> {
  const tableRows = await pool.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const tables = tableRows.rows.map(({ name }) => name);
  const selections = tables.map((table) => `(SELECT json_agg(${table}.*)::text FROM ${table})`);
  const { rows } = await pool.query<{ contents: (string | null)[] }>(
    `SELECT ARRAY[${selections.join()}] AS contents`,
  );

  const deletions = tables.map((table) => `DELETE FROM ${table}`);
  const insertions = tables.map(
    (table, index) =>
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $${index + 1})`,
  );
  return {
    async restore() {
      await pool.query(combineStatements(deletions));
      await pool.query(combineStatements(insertions), rows[0]?.contents);
    },
  };
}

/** Foreign keys are checked at the end of a statement, so one statement needs no order of tables. */
function combineStatements(statements: string[]): string {
  const steps = statements.map((statement, index) => `step_${index} AS (${statement})`);
  return `WITH ${steps.join()} SELECT`;
}
