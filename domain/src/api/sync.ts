/** The sync protocol between a device and the server. */
import { Type, type Static, type TSchema } from 'typebox';
import type { Rejection, RejectionCode } from '../records/rejection';
import type { MistakeReport, RecordUpload } from '../records/record';
import { Tokens } from './auth';
import { CatchRecordSchema, MistakeReportSchema, RawUpload } from './catch-record';
import { allowNull, Instant, Uuid } from './common';
import { FormConfigSchema } from './forms';
import { Role } from './members';
import { LandingSite } from './sites';
import { Species } from './species';

/**
 * Opaque marker of one state of a member's records on the server. A device sends the newest one
 * that it has received as `?revision=`. A server restored from an older backup does not know it,
 * and answers 409 `revision_unknown` without changing anything.
 */
export type RecordsRevision = string;

/** Reply of `GET /sync?revision=`. Revisions are opaque and are compared only for equality. */
export const SyncManifest = Type.Object({
  serverTime: Instant,
  role: Role,
  configId: Uuid,
  configVersion: Type.Integer(),
  revisions: Type.Object({
    membership: Type.String({ description: 'Of `GET /me`.' }),
    sites: Type.String({ description: 'Of `GET /sites`.' }),
    species: Type.String({ description: 'Of `GET /species`.' }),
    bounds: Type.String({ description: 'Of `GET /bounds`.' }),
    results: Type.String({ description: 'Of `GET /results`.' }),
    records: Type.String({ description: 'Of `GET /sync/records`.' }),
  }),
});
export type SyncManifest = Static<typeof SyncManifest>;

/** Reply of `POST /sync?revision=`, which takes a refresh token in place of an access token. */
export const RefreshedManifest = Type.Object({ ...SyncManifest.properties, ...Tokens.properties });
export type RefreshedManifest = Static<typeof RefreshedManifest>;

/** Limits each of a batch's three lists. */
export const MAX_BATCH_SIZE = 500;
const MAX_CHECK_SIZE = 5000;

const Revision = Type.String({ maxLength: 64 });
export const RevisionQuery = Type.Object({ revision: Type.Optional(Revision) });

/** Documents `schema` but admits anything, for lists whose items are each checked alone. */
function allowMalformed(schema: TSchema) {
  return Type.Unsafe<unknown>({ anyOf: [schema, { description: 'Refused alone.' }] });
}

/** Body of `POST /records:batch?revision=`. */
export const RawBatch = Type.Object({
  records: Type.Array(allowMalformed(RawUpload)),
  withdrawals: Type.Optional(
    Type.Array(Uuid, { description: 'Ids to withdraw. Unlike a 204, the reply names each id.' }),
  ),
  reports: Type.Optional(Type.Array(allowMalformed(MistakeReportSchema))),
  deviceTime: Type.Optional(
    Type.String({
      format: 'date-time',
      description: "The device's clock at the time of sending, after its learned offset.",
    }),
  ),
});
export type RawBatch = Static<typeof RawBatch>;

/** A well-formed `RawBatch`. */
export interface BatchRequest extends RawBatch {
  records: RecordUpload[];
  reports?: MistakeReport[];
}

export const Receipt = Type.Object({
  id: Type.String(),
  status: Type.Enum(['sent', 'rejected']),
  reason: Type.Optional(Type.String({ description: 'English for `code`, `field` and `params`.' })),
  code: Type.Optional(Type.Unsafe<RejectionCode>({ type: 'string' })),
  field: Type.Optional(Type.String()),
  params: Type.Optional(
    Type.Unsafe<Rejection['params']>({ type: 'object', additionalProperties: true }),
  ),
  lineIndex: Type.Optional(Type.Integer()),
  individualIndex: Type.Optional(Type.Integer()),
  record: Type.Optional(
    Type.Object(CatchRecordSchema.properties, {
      description: "The server's standing copy, if it has one that is not the uploaded version.",
    }),
  ),
});
export type Receipt = Static<typeof Receipt>;

export const BatchReply = Type.Object({
  results: Type.Array(Receipt),
  withdrawn: Type.Optional(
    Type.Array(Uuid, { description: 'Ids from `withdrawals` that need not be sent again.' }),
  ),
  reported: Type.Optional(Type.Array(Uuid, { description: 'Ids from `reports` that are stored.' })),
  serverTime: Instant,
  previousRevision: Type.String({
    description: 'A device that had pulled up to this revision is now current up to `revision`.',
  }),
  revision: Revision,
});
export type BatchReply = Static<typeof BatchReply>;

export const RecordChangesQuery = Type.Object({
  ...RevisionQuery.properties,
  since: Type.Optional(Revision),
  cursor: Type.Optional(Type.String({ pattern: '^\\d{1,9}_[0-9a-f-]{36}$' })),
});
export type RecordChangesQuery = Static<typeof RecordChangesQuery>;

/** Reply of `GET /sync/records?since=&cursor=&revision=`: the caller's records changed after `since`. */
export const RecordChanges = Type.Object({
  records: Type.Array(CatchRecordSchema, { description: 'Includes withdrawn records.' }),
  nextCursor: allowNull(Type.String()),
  revision: Type.String({
    description: 'The current revision. It is the next `since` once `nextCursor` is null.',
  }),
});
export type RecordChanges = Static<typeof RecordChanges>;

/** Body of `POST /sync/check?revision=`: what a device believes the server to hold. */
export const RecordCheckRequest = Type.Object({
  records: Type.Array(
    Type.Object({ id: Uuid, updatedAt: Instant, correctedAt: Type.Optional(Instant) }),
    { maxItems: MAX_CHECK_SIZE },
  ),
});
export type RecordCheckRequest = Static<typeof RecordCheckRequest>;

export const RecordCheckReply = Type.Object({
  missing: Type.Array(Uuid, {
    description: 'Ids whose `updatedAt` or `correctedAt` is newer than any that the server has.',
  }),
  revision: Revision,
});
export type RecordCheckReply = Static<typeof RecordCheckReply>;

/**
 * Body of `POST /held-records`: records whose form, site, species or author a restored server
 * lacks, with the device's copies of those. They wait for an admin to accept them.
 */
export const RawHeldRecords = Type.Object({
  authorProof: Type.String(),
  records: RawBatch.properties.records,
  configs: Type.Array(FormConfigSchema),
  sites: Type.Array(LandingSite),
  species: Type.Array(Species),
});
export type RawHeldRecords = Static<typeof RawHeldRecords>;

/** A well-formed `RawHeldRecords`. */
export interface HeldRecordsRequest extends RawHeldRecords {
  records: RecordUpload[];
}

export const HeldRecordsReply = Type.Object({
  held: Type.Array(Uuid),
  isAuthorKnown: Type.Boolean({ description: 'Whether the server has the member.' }),
  revision: Type.Optional(
    Type.String({ description: "Present if a known author's records were held." }),
  ),
});
export type HeldRecordsReply = Static<typeof HeldRecordsReply>;
