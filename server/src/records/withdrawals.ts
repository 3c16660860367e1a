import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { applyWithdrawal } from './author-changes';
import type { ChangeSet } from './change-set';

/**
 * Applies each withdrawal exactly once: one in `requestedIds` if it is new to the server, and an
 * earlier one if its record is in `insertedIds`. A retry therefore never undoes an admin's restore.
 * Returns whether any withdrawal was stored or applied.
 */
export async function applyWithdrawals(
  transaction: Queries,
  changes: ChangeSet,
  { requestedIds, insertedIds }: { requestedIds: string[]; insertedIds: string[] },
): Promise<boolean> {
  const { orgId, memberId } = changes.context.author;
  const { rows } = await sql<{ recordId: string }>`
    WITH added AS (
      INSERT INTO record_withdrawals (org_id, member_id, record_id)
      SELECT ${orgId}, ${memberId}, unnest(${requestedIds}::uuid[])
      ON CONFLICT DO NOTHING RETURNING record_id
    )
    SELECT record_id FROM added
    UNION
    SELECT record_id FROM record_withdrawals
    WHERE org_id = ${orgId} AND member_id = ${memberId} AND record_id = ANY (${insertedIds})
  `.execute(transaction);

  for (const { recordId } of rows) {
    const row = changes.getRow(recordId);
    if (row) applyWithdrawal(changes, row);
  }
  return rows.length > 0;
}
