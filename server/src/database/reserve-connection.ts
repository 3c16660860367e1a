import type { RawBuilder } from 'kysely';
import type { Database } from './connect';

/**
 * Returns the rows with their columns' names unchanged. The statement is planned once a connection,
 * so the text of one `preparedName` must never vary.
 */
export type RunStatement = <Row>(
  statement: RawBuilder<Row>,
  preparedName: string,
) => Promise<Row[]>;

/** Runs all the statements of `work` on one connection, each in a transaction of its own. */
export async function reserveConnection<Result>(
  { pool, queries }: Database,
  work: (runStatement: RunStatement) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  try {
    return await work(async (statement, name) => {
      const { sql: text, parameters } = statement.compile(queries);
      return (await connection.query({ name, text, values: [...parameters] })).rows;
    });
  } finally {
    connection.release();
  }
}
