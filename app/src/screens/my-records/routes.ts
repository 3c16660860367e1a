import type { RouteTable } from '../../navigation/route-definition';

export type MyRecordsParams = {
  RecordDetail: { recordId: string };
};

export const MY_RECORDS_ROUTES: RouteTable<MyRecordsParams> = {};
