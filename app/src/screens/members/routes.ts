import type { RouteTable } from '../../navigation/route-definition';

export type MembersParams = {
  Members: undefined;
  Team: undefined;
};

export const MEMBERS_ROUTES: RouteTable<MembersParams> = {};
