import type { RawUpload } from '@catch/domain/api/catch-record';
import type { HeldRecordsReply, RawHeldRecords, RecordsRevision } from '@catch/domain/api/sync';
import { sql } from 'kysely';
import type { Author } from '../../auth/author-proof';
import type { Queries } from '../../database/connect';
import { ProblemError } from '../../http/problems';
import { getSubmittedId, parseInstant, parseUpload } from '../parse-input';
import { lockAuthor } from '../record-store';
import { appendRevision } from '../revision-log';
import { saveDefinitions } from './definitions';

/** About 25,000 ordinary records. It bounds what an author proof alone can store. */
export const MAX_HELD_BYTES_PER_AUTHOR = 20 * 1024 * 1024;

interface HoldContext {
  author: Author;
  isAuthorKnown: boolean;
  claimedRevision: RecordsRevision | undefined;
}

/** A malformed record is left out of the reply's `held`. */
export async function holdRecords(
  queries: Queries,
  request: RawHeldRecords,
  { author, isAuthorKnown, claimedRevision }: HoldContext,
): Promise<HeldRecordsReply> {
  const parsedUploads = request.records.map((input) => parseUpload(input).rawUpload);
  const uploads = parsedUploads.filter((upload) => upload !== undefined);
  const held = request.records.filter((_input, index) => parsedUploads[index]).map(getSubmittedId);
  if (held.length === 0) return { held, isAuthorKnown };

  return queries.transaction().execute(async (transaction) => {
    await lockAuthor(transaction, author);
    // The revision lets the device notice a further restore, which would lose the held copies.
    const revision = isAuthorKnown
      ? await appendRevision(transaction, author, claimedRevision)
      : undefined;
    for (const upload of uploads) await saveNewestVersion(transaction, author, upload);
    await saveDefinitions(transaction, author, request, uploads);
    await assertWithinQuota(transaction, author);
    return { held, isAuthorKnown, revision };
  });
}

export function getCorrectedAt({ correctionProof }: RawUpload): string {
  return (correctionProof && parseInstant(correctionProof.correctedAt)) ?? '-infinity';
}

/** A correction outranks every edit by the author. */
async function saveNewestVersion(transaction: Queries, author: Author, upload: RawUpload) {
  const uploadJson = JSON.stringify(upload);
  const columns = {
    authorName: author.displayName,
    occurredAt: upload.occurredAt,
    updatedAt: upload.updatedAt,
    correctedAt: getCorrectedAt(upload),
    sizeBytes: Buffer.byteLength(uploadJson),
    upload: uploadJson,
    rejectReason: null,
  };
  const isNewer = sql<boolean>`
    (EXCLUDED.corrected_at, EXCLUDED.updated_at) > (held_records.corrected_at, held_records.updated_at)`;
  await transaction
    .insertInto('heldRecords')
    .values({ ...columns, orgId: author.orgId, memberId: author.memberId, id: upload.id })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'memberId', 'id']).doUpdateSet(columns).where(isNewer),
    )
    .execute();
}

async function assertWithinQuota(transaction: Queries, { orgId, memberId }: Author) {
  const sumBytes = (table: string) => sql`(
    SELECT coalesce(sum(size_bytes), 0) FROM ${sql.table(table)}
    WHERE org_id = ${orgId} AND member_id = ${memberId})`;
  const { sizeBytes } = await transaction
    .selectNoFrom(
      sql<number>`${sumBytes('heldRecords')} + ${sumBytes('heldDefinitions')}`.as('sizeBytes'),
    )
    .executeTakeFirstOrThrow();
  if (sizeBytes > MAX_HELD_BYTES_PER_AUTHOR) {
    const detail = `An author's held records may take at most ${MAX_HELD_BYTES_PER_AUTHOR} bytes.`;
    throw new ProblemError('too_large', detail);
  }
}
