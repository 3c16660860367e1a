import type { RouteTable } from '../../navigation/route-definition';

export type NewRecordParams = {
  /** Resumes `draftId`, edits `recordId`, or else starts a record. */
  NewRecord: { draftId?: string; recordId?: string } | undefined;
};

export const NEW_RECORD_ROUTES: RouteTable<NewRecordParams> = {};
