import type { Answers } from '@catch/domain/forms/answers';
import type { CatchLine, GpsStatus, RecordFlag } from '@catch/domain/records/record';
import type { Generated, JSONColumnType } from 'kysely';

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
  };
  /** Days whose totals are stale. Written in the transaction that changes a record. */
  changedDays: { orgId: string; localDate: string };
}
