/** The sync protocol between a device and the server. */
import { Type, type Static } from 'typebox';
import type { FormConfig } from '../forms/form';
import type { Rejection, RejectionCode } from '../records/rejection';
import type { CatchRecord, MistakeReport, RecordUpload } from '../records/record';
import { Instant, Uuid } from './common';
import { Role } from './members';
import type { LandingSite } from './sites';
import type { Species } from './species';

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

/** Body of `POST /records:batch?revision=`. */
export interface BatchRequest {
  records: RecordUpload[];
  /** Ids of records to withdraw. Unlike a 204, the reply names each id. */
  withdrawals?: string[];
  reports?: MistakeReport[];
  /** The device's clock at the time of sending, after its learned offset. */
  deviceTime?: string;
}

export interface Receipt {
  id: string;
  status: 'sent' | 'rejected';
  /** English sentence for `code`, `field` and `params`. */
  reason?: string;
  code?: RejectionCode;
  field?: string;
  params?: Rejection['params'];
  /** The server's standing copy, when one exists and it is not the uploaded version. */
  record?: CatchRecord;
}

export interface BatchReply {
  results: Receipt[];
  /** Ids from `withdrawals` that the device need not send again. */
  withdrawn?: string[];
  /** Ids from `reports` that the server has stored. */
  reported?: string[];
  serverTime: string;
  /** A device that had pulled up to `previousRevision` is now current up to `revision`. */
  previousRevision: RecordsRevision;
  revision: RecordsRevision;
}

/** Reply of `GET /sync/records?since=&cursor=&revision=`: the caller's records changed after `since`. */
export interface RecordChanges {
  /** Includes withdrawn records. */
  records: CatchRecord[];
  nextCursor: string | null;
  /** The current revision. It is the next `since` once `nextCursor` is null. */
  revision: RecordsRevision;
}

/** Body of `POST /sync/check?revision=`: what a device believes the server to hold. */
export interface RecordCheckRequest {
  records: { id: string; updatedAt: string }[];
}

export interface RecordCheckReply {
  /** Ids of which the server has not received the given `updatedAt` or a newer one. */
  missing: string[];
  revision: RecordsRevision;
}

/**
 * Body of `POST /held-records`: records whose form, site, species or author a restored server
 * lacks, with the device's copies of those. They wait for an admin to accept them.
 */
export interface HeldRecordsRequest {
  authorProof: string;
  records: RecordUpload[];
  configs: FormConfig[];
  sites: LandingSite[];
  species: Species[];
}

export interface HeldRecordsReply {
  held: string[];
}
