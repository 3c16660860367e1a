export interface SummaryTables {
  aggregationRuns: { orgId: string; asOf: string };
}
