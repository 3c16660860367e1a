import { Type, type Static } from 'typebox';
import { createBatchSchema } from './batch';
import { allowNull, Latitude, Longitude, Name, Uuid } from './common';

export const LandingSite = Type.Object({
  id: Uuid,
  orgId: Uuid,
  name: Type.String(),
  lat: Type.Optional(Latitude),
  lon: Type.Optional(Longitude),
  active: Type.Boolean(),
});
export type LandingSite = Static<typeof LandingSite>;

/** `lat` and `lon` are given together or not at all. */
export const NewSite = Type.Object({
  name: Name,
  lat: Type.Optional(allowNull(Latitude)),
  lon: Type.Optional(allowNull(Longitude)),
});
export type NewSite = Static<typeof NewSite>;

export const SiteChanges = Type.Partial(
  Type.Object({ ...NewSite.properties, active: Type.Boolean() }),
  { description: 'A null lat or lon clears the position.' },
);
export type SiteChanges = Static<typeof SiteChanges>;

export const SiteBatch = createBatchSchema(NewSite);
