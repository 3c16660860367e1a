import type { RouteTable } from '../../navigation/route-definition';
import { ManageScreen } from './ManageScreen';

export type HomeParams = { Manage: undefined };

export const HOME_ROUTES: RouteTable<HomeParams> = {
  Manage: { path: 'manage', access: 'admin', component: ManageScreen },
};
