import type { RouteTable } from '../../navigation/route-definition';

export type ReviewParams = {
  AdminRecords: undefined;
  AdminRecord: { recordId: string };
  Review: undefined;
};

export const REVIEW_ROUTES: RouteTable<ReviewParams> = {};
