import { lazy } from 'react';
import type { RouteTable } from '../../navigation/route-definition';
import type { FilterParams } from './filter-params';

export type ReviewParams = {
  AdminRecords: FilterParams | undefined;
  AdminRecord: { recordId: string };
  CorrectRecord: { recordId: string };
  Review: undefined;
  HeldRecords: undefined;
  /** `month` is YYYY-MM. */
  Team: { month?: string } | undefined;
};

export const REVIEW_ROUTES: RouteTable<ReviewParams> = {
  AdminRecords: {
    path: 'records',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./AdminRecordsScreen')).AdminRecordsScreen,
    })),
  },
  AdminRecord: {
    path: 'records/:recordId',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./AdminRecordScreen')).AdminRecordScreen,
    })),
  },
  CorrectRecord: {
    path: 'records/:recordId/correct',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./CorrectRecordScreen')).CorrectRecordScreen,
    })),
  },
  Review: {
    path: 'review',
    access: 'admin',
    component: lazy(async () => ({ default: (await import('./ReviewScreen')).ReviewScreen })),
  },
  HeldRecords: {
    path: 'held-records',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./HeldRecordsScreen')).HeldRecordsScreen,
    })),
  },
  Team: {
    path: 'team',
    access: 'admin',
    component: lazy(async () => ({ default: (await import('./TeamScreen')).TeamScreen })),
  },
};
