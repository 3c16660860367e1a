import type { ReportFilters } from '@catch/domain/api/reports';
import { lazy } from 'react';
import type { RouteTable } from '../../navigation/route-definition';
import { ResultsScreen } from './ResultsScreen';

export type SummaryParams = {
  Summary: undefined;
  Reports: ReportFilters | undefined;
  SharedReport: { token: string };
  Results: undefined;
};

export const SUMMARY_ROUTES: RouteTable<SummaryParams> = {
  Summary: {
    path: 'summary',
    access: 'admin',
    component: lazy(async () => ({ default: (await import('./SummaryScreen')).SummaryScreen })),
  },
  Reports: {
    path: 'reports',
    access: 'admin',
    component: lazy(async () => ({ default: (await import('./ReportsScreen')).ReportsScreen })),
  },
  SharedReport: {
    path: 'shared/:token',
    access: 'anyone',
    component: lazy(async () => ({
      default: (await import('./SharedReportScreen')).SharedReportScreen,
    })),
  },
  Results: { path: 'results', access: 'member', component: ResultsScreen },
};
