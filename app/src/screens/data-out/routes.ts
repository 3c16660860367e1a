import { lazy } from 'react';
import type { RouteTable } from '../../navigation/route-definition';

export type DataOutParams = {
  DataOut: undefined;
};

const DataOut = lazy(async () => ({ default: (await import('./DataOutScreen')).DataOutScreen }));

export const DATA_OUT_ROUTES: RouteTable<DataOutParams> = {
  DataOut: { path: 'data-out', access: 'admin', component: DataOut },
};
