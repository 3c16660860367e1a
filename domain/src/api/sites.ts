import { Type, type Static } from 'typebox';
import { Latitude, Longitude, Uuid } from './common';

export const LandingSite = Type.Object({
  id: Uuid,
  orgId: Uuid,
  name: Type.String(),
  lat: Type.Optional(Latitude),
  lon: Type.Optional(Longitude),
  active: Type.Boolean(),
});
export type LandingSite = Static<typeof LandingSite>;
