import type { RawUpload } from '@catch/domain/api/catch-record';
import type { HistoryEntry } from '@catch/domain/api/records';
import type { RawHeldRecords } from '@catch/domain/api/sync';
import type { Answers } from '@catch/domain/forms/answers';
import type {
  CatchLine,
  CorrectionProof,
  GpsStatus,
  MistakeReport,
  RecordFlag,
} from '@catch/domain/records/record';
import type { Generated, JSONColumnType } from 'kysely';

export type HistoryEvent = Pick<HistoryEntry, 'action' | 'reason' | 'before' | 'after'>;

export type Definitions = Pick<RawHeldRecords, 'configs' | 'sites' | 'species'>;

export interface RecordTables {
  records: {
    orgId: string;
    id: string;
    memberId: string;
    configId: string;
    configVersion: number;
    landingSiteId: string;
    occurredAt: string;
    /** The organisation's calendar date at `occurredAt`. */
    localDate: string;
    capturedAt: string;
    updatedAt: string;
    serverReceivedAt: string;
    /** The transaction that last wrote the row. Every update must set it: the feed reads it. */
    changeXid: Generated<string>;
    gpsStatus: GpsStatus;
    lat: number | null;
    lon: number | null;
    gpsAccuracyM: number | null;
    /** The API's `values`, which is a reserved word in SQL. */
    answers: JSONColumnType<Answers>;
    lines: JSONColumnType<CatchLine[]>;
    /** Derived from `lines`, as are `totalWeightKg` and `fullyWeighed`. */
    speciesIds: string[];
    totalWeightKg: number;
    fullyWeighed: boolean;
    flags: Generated<RecordFlag[]>;
    /** A record counts in totals unless it is `withdrawn` or `excluded`. */
    withdrawn: Generated<boolean>;
    excluded: Generated<boolean>;
    corrected: Generated<boolean>;
    needsReview: Generated<boolean>;
    /** Of the author, site and answers, for finding duplicates. */
    contentHash: Generated<number>;
    duplicateOf: string | null;
    /** The author's revision in which the row last changed. */
    revisionSequence: Generated<number>;
    /** The number of its entries in `recordHistory`. */
    changeCount: Generated<number>;
    /** The `updatedAt` of the newest upload that entered only the history. */
    lateUpdatedAt: string | null;
    reports: JSONColumnType<MistakeReport[] | null, string | null>;
    correctionProof: JSONColumnType<CorrectionProof | null, string | null>;
  };
  recordHistory: {
    orgId: string;
    recordId: string;
    entryIndex: number;
    actorId: string;
    changedAt: string;
    event: JSONColumnType<HistoryEvent>;
  };
  /** Every withdrawal received, so that one applies once, and even before its record arrives. */
  recordWithdrawals: { orgId: string; memberId: string; recordId: string };
  recordRevisions: { orgId: string; memberId: string; sequence: number; token: string };
  /** Records that wait for an admin, because a restored server lacks something that they name. */
  heldRecords: {
    orgId: string;
    memberId: string;
    id: string;
    authorName: string;
    occurredAt: string;
    updatedAt: string;
    /** '-infinity' for a version that no admin has corrected. */
    correctedAt: string;
    sizeBytes: number;
    upload: JSONColumnType<RawUpload>;
    /** Why the last attempt to accept it failed. */
    rejectReason: string | null;
  };
  /** The device's copies of the forms, sites and species that held records name. */
  heldDefinitions: {
    orgId: string;
    memberId: string;
    kind: keyof Definitions;
    id: string;
    sizeBytes: number;
    definition: JSONColumnType<object>;
  };
  /** Days whose totals are stale. Written in the transaction that changes a record. */
  changedDays: { orgId: string; localDate: string };
}
