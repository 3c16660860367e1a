/**
 * Each transaction that changes a member's records appends a revision to that member's log.
 * A database restored from a backup uses sequence numbers again, but never with the same token.
 */
import { randomBytes } from 'node:crypto';
import type { RecordsRevision } from '@catch/domain/api/sync';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import type { MemberKey } from '../members/member-queries';

export interface Revision {
  sequence: number;
  token: string;
}

type ClaimedRevisions = (RecordsRevision | undefined)[];

const INITIAL_REVISION: Revision = { sequence: 0, token: '0' };

export function formatRevision({ sequence, token }: Revision): RecordsRevision {
  return `${sequence}.${token}`;
}

/** Returns 0 for text that is not a revision. */
export function parseSequence(revision: RecordsRevision): number {
  return Number(/^(\d{1,9})\./.exec(revision)?.[1] ?? 0);
}

export function createNextRevision({ sequence }: Revision): Revision {
  return { sequence: sequence + 1, token: randomBytes(6).toString('base64url') };
}

/** Returns the newest revision. Throws `revision_unknown` if the log lacks a claimed one. */
export async function readRevision(
  queries: Queries,
  member: MemberKey,
  claimedRevisions: ClaimedRevisions = [],
): Promise<Revision> {
  const { rows } = await selectRevisions(member, claimedRevisions).execute(queries);
  return resolveRevision(rows, claimedRevisions);
}

/** The query whose rows `resolveRevision` takes: the newest revision, then the claimed ones. */
export function selectRevisions(
  { orgId, memberId }: MemberKey,
  claimedRevisions: ClaimedRevisions,
) {
  const selectLog = sql`
    SELECT sequence, token FROM record_revisions WHERE org_id = ${orgId} AND member_id = ${memberId}`;
  const selections = [
    sql`(${selectLog} ORDER BY sequence DESC LIMIT 1)`,
    // With `= ANY`, a plan cached while the table was small would read the member's whole log.
    ...claimedRevisions.map(
      (claim = '') => sql`(${selectLog} AND sequence = ${parseSequence(claim)})`,
    ),
  ];
  return sql<Revision>`
    SELECT * FROM (${sql.join(selections, sql` UNION ALL `)}) AS selected ORDER BY sequence DESC`;
}

export function resolveRevision(rows: Revision[], claimedRevisions: ClaimedRevisions): Revision {
  const knownRevisions = [INITIAL_REVISION, ...rows].map(formatRevision);
  if (claimedRevisions.some((claim) => claim && !knownRevisions.includes(claim))) {
    throw new ProblemError('revision_unknown');
  }
  return rows[0] ?? INITIAL_REVISION;
}

/** Appends a revision in which no record changes. Call under `lockAuthor`. */
export async function appendRevision(
  transaction: Queries,
  { orgId, memberId }: MemberKey,
  claimedRevision: RecordsRevision | undefined,
): Promise<RecordsRevision> {
  const previousRevision = await readRevision(transaction, { orgId, memberId }, [claimedRevision]);
  const revision = createNextRevision(previousRevision);
  await transaction
    .insertInto('recordRevisions')
    .values({ orgId, memberId, ...revision })
    .execute();
  return formatRevision(revision);
}
