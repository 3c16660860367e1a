import type { Report, ReportFilters } from '@catch/domain/api/reports';
import type { PlausibilityBounds } from '@catch/domain/plausibility/bounds';
import type { JSONColumnType } from 'kysely';

/** The rollup tables are described in rollups.ts, and only SQL built from there touches them. */
export interface SummaryTables {
  aggregationRuns: {
    orgId: string;
    asOf: string;
    bounds: JSONColumnType<PlausibilityBounds | null, string | undefined>;
    /** The bounds are not learned again before `asOf` reaches this date. */
    boundsExpireOn: string | null;
  };
  reportShares: {
    orgId: string;
    id: string;
    name: string;
    tokenHash: Buffer;
    filters: JSONColumnType<ReportFilters>;
    /** Without its small groups. */
    report: JSONColumnType<Report>;
    createdAt: string;
  };
}
