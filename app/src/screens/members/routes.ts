import { lazy } from 'react';
import type { RouteTable } from '../../navigation/route-definition';
import type { MemberParams } from './MemberScreen';

export type MembersParams = {
  Members: undefined;
  Member: MemberParams;
  InviteMember: undefined;
  AddMonitors: undefined;
  Cards: undefined;
};

const Members = lazy(async () => ({ default: (await import('./MembersScreen')).MembersScreen }));
const Member = lazy(async () => ({ default: (await import('./MemberScreen')).MemberScreen }));
const Invite = lazy(async () => ({ default: (await import('./InviteScreen')).InviteScreen }));
const Cards = lazy(async () => ({ default: (await import('./CardsScreen')).CardsScreen }));
const AddMonitors = lazy(async () => ({
  default: (await import('./AddMonitorsScreen')).AddMonitorsScreen,
}));

export const MEMBERS_ROUTES: RouteTable<MembersParams> = {
  Members: { path: 'members', access: 'admin', component: Members },
  Member: { path: 'members/:memberId', access: 'admin', component: Member },
  InviteMember: { path: 'members/invite', access: 'admin', component: Invite },
  AddMonitors: { path: 'members/add', access: 'admin', component: AddMonitors },
  Cards: { path: 'members/cards', access: 'admin', component: Cards },
};
