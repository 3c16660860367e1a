import { Type, type Static } from 'typebox';
import { COUNTRY_PRESETS, MAX_MONITORS_PER_REQUEST, ORGANISATION_NAME_LENGTH } from '../accounts';
import { Email, LanguageTag } from './auth';
import { allowNull, Instant, Name, Uuid } from './common';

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

const OrganisationName = Type.String({
  ...ORGANISATION_NAME_LENGTH,
  description: 'White space at either end does not count towards minLength.',
  pattern: '\\S.+\\S',
});

export const NewOrganisation = Type.Object({
  name: OrganisationName,
  countryPreset: Type.Enum(COUNTRY_PRESETS),
  language: Type.Optional(LanguageTag),
});
export type NewOrganisation = Static<typeof NewOrganisation>;

export const OrganisationChange = Type.Object({
  name: Type.Optional(OrganisationName),
  sharesResults: Type.Optional(Type.Boolean()),
});
export type OrganisationChange = Static<typeof OrganisationChange>;

export const NewMember = Type.Object({
  email: Type.Optional(Email),
  displayName: Type.Optional(Name),
  role: Role,
  language: Type.Optional(LanguageTag),
});
export type NewMember = Static<typeof NewMember>;

export const NewMonitors = Type.Object({
  monitors: Type.Array(
    Type.Object({
      id: Type.Optional(
        Type.String({
          format: 'uuid',
          description: 'With it, a repeated request adds nobody twice.',
        }),
      ),
      displayName: Name,
    }),
    { minItems: 1, maxItems: MAX_MONITORS_PER_REQUEST },
  ),
  language: Type.Optional(LanguageTag),
});
export type NewMonitors = Static<typeof NewMonitors>;

export const MemberChange = Type.Object({
  role: Type.Optional(Role),
  status: Type.Optional(Type.Enum(['active', 'deactivated'])),
  displayName: Type.Optional(Name),
});
export type MemberChange = Static<typeof MemberChange>;

const Card = Type.Object({
  code: Type.String({ description: 'Shown once: the server stores only its hash.' }),
  link: Type.String({ description: "For the card's QR code." }),
  expiresAt: Instant,
});

export const MemberWithCard = Type.Object({ ...Member.properties, ...Card.properties });
export type MemberWithCard = Static<typeof MemberWithCard>;

/** Holds a card only if the member has no email. */
export const AddedMember = Type.Object({ ...Member.properties, ...Type.Partial(Card).properties });
export type AddedMember = Static<typeof AddedMember>;

export const DeviceSession = Type.Object({
  id: Uuid,
  deviceName: allowNull(Type.String()),
  createdAt: Instant,
  lastUsedAt: Instant,
});
export type DeviceSession = Static<typeof DeviceSession>;
