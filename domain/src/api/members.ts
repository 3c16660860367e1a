import { Type, type Static } from 'typebox';
import { COUNTRY_PRESETS } from '../accounts';
import { allowNull, Instant, Uuid } from './common';

export const Organisation = Type.Object({
  id: Uuid,
  name: Type.String(),
  countryPreset: Type.Enum(COUNTRY_PRESETS),
  activeConfigId: Uuid,
  createdAt: Instant,
  timeZone: Type.String(),
  utcOffsetMinutes: Type.Integer(),
  currency: Type.String({ description: 'ISO 4217 code.' }),
  languages: Type.Array(Type.String()),
  sharesResults: Type.Boolean({ description: "Whether monitors receive their sites' results." }),
});
export type Organisation = Static<typeof Organisation>;

export const Role = Type.Enum(['monitor', 'admin']);
export type Role = Static<typeof Role>;

export const Member = Type.Object({
  id: Uuid,
  orgId: Uuid,
  authUid: allowNull(Uuid),
  email: allowNull(Type.String({ description: 'Null for a member who signs in with a card.' })),
  displayName: Type.String(),
  role: Role,
  status: Type.Enum(['invited', 'active', 'deactivated']),
  language: Type.String(),
  createdAt: Instant,
});
export type Member = Static<typeof Member>;

export const Membership = Type.Object({
  member: Member,
  organisation: Organisation,
  authorProof: Type.String({
    description: 'Signed statement of membership for `POST /held-records`. It grants nothing else.',
  }),
});
export type Membership = Static<typeof Membership>;
