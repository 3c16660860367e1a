import type { RouteTable } from '../../navigation/route-definition';

export type DataOutParams = {
  DataOut: undefined;
};

export const DATA_OUT_ROUTES: RouteTable<DataOutParams> = {};
