import type { RouteTable } from '../../navigation/route-definition';
import { NewRecordScreen } from './NewRecordScreen';

export type NewRecordParams = {
  /** Resumes `draftId`, edits `recordId`, or else starts a record. */
  NewRecord: { draftId?: string; recordId?: string } | undefined;
};

export const NEW_RECORD_ROUTES: RouteTable<NewRecordParams> = {
  NewRecord: { path: 'new-record', access: 'member', component: NewRecordScreen },
};
