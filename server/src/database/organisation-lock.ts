import type { Queries } from './connect';

/**
 * Runs `action` in a transaction, the caller's if there is one, while no other holder can change
 * the organisation's forms, sites or species. The lock does not block the insertion of records.
 */
export function runWithOrganisationLock<Result>(
  queries: Queries,
  orgId: string,
  action: (transaction: Queries) => Promise<Result>,
): Promise<Result> {
  async function lockAndRun(transaction: Queries): Promise<Result> {
    await transaction
      .selectFrom('organisations')
      .select('id')
      .where('id', '=', orgId)
      .forNoKeyUpdate()
      .execute();
    return action(transaction);
  }
  return queries.isTransaction ? lockAndRun(queries) : queries.transaction().execute(lockAndRun);
}
