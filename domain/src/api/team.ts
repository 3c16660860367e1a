import { Type, type Static } from 'typebox';
import { allowNull, Instant, Uuid } from './common';

export const TeamQuery = Type.Object({
  month: Type.String({ pattern: '^[12]\\d{3}-(0[1-9]|1[0-2])$', description: 'YYYY-MM.' }),
});

export const MemberActivity = Type.Object({
  memberId: Uuid,
  displayName: Type.String(),
  daysWorked: Type.Integer({ description: 'Local days on which a counted record occurred.' }),
  recordCount: Type.Integer({ description: 'Without withdrawn and excluded records.' }),
  lastSeenAt: allowNull(Instant),
  isSilent: Type.Boolean({ description: 'Active, but not heard from in `silentAfterDays`.' }),
});
export type MemberActivity = Static<typeof MemberActivity>;

export const TeamActivity = Type.Object({
  silentAfterDays: Type.Integer(),
  members: Type.Array(MemberActivity, {
    description: 'Every active monitor, and anyone else who has records in the month.',
  }),
});
export type TeamActivity = Static<typeof TeamActivity>;
