import { Type, type Static } from 'typebox';
import { TranslationsSchema, Uuid } from './common';

export const Species = Type.Object({
  id: Type.String({
    description: "The accepted AphiaID, or a UUID for an organisation's own entry.",
  }),
  orgId: Uuid,
  aphiaId: Type.Optional(Type.Integer()),
  scientificName: Type.Optional(Type.String()),
  synonyms: Type.Optional(Type.Array(Type.String())),
  faoCode: Type.Optional(Type.String()),
  localNames: TranslationsSchema,
  icon: Type.String(),
  active: Type.Boolean(),
});
export type Species = Static<typeof Species>;

export const Taxon = Type.Object({
  AphiaID: Type.Integer(),
  scientificname: Type.String(),
  rank: Type.String(),
  status: Type.String(),
  valid_name: Type.String(),
  valid_AphiaID: Type.Integer(),
  faoCode: Type.Optional(Type.String()),
  commonNames: TranslationsSchema,
  icon: Type.String(),
});
export type Taxon = Static<typeof Taxon>;
