import type { RouteTable } from '../../navigation/route-definition';
import { RecordDetailScreen } from './RecordDetailScreen';

export type MyRecordsParams = {
  RecordDetail: { recordId: string };
};

export const MY_RECORDS_ROUTES: RouteTable<MyRecordsParams> = {
  RecordDetail: { path: 'my-records/:recordId', access: 'member', component: RecordDetailScreen },
};
