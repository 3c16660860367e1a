import type { RouteTable } from '../../navigation/route-definition';

export type SummaryParams = {
  Summary: undefined;
  Reports: undefined;
  Results: undefined;
};

export const SUMMARY_ROUTES: RouteTable<SummaryParams> = {};
