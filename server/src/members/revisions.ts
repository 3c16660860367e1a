import { randomBytes } from 'node:crypto';
import type { Queries } from '../database/connect';

type RevisionColumn = `${'sites' | 'species' | 'bounds' | 'results'}Revision`;

/** Makes devices fetch the resource again. Call it in the transaction that changes the resource. */
export async function renewRevision(
  queries: Queries,
  orgId: string,
  column: RevisionColumn,
): Promise<void> {
  await queries
    .updateTable('organisations')
    .set(column, randomBytes(6).toString('base64url'))
    .where('id', '=', orgId)
    .execute();
}
