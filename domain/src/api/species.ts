import { Type, type Static } from 'typebox';
import { createBatchSchema } from './batch';
import { MAX_NAME_LENGTH } from '../text';
import { allowNull, Name, TranslationsSchema, Uuid } from './common';

/** The largest value of a PostgreSQL integer. */
export const MAX_APHIA_ID = 2 ** 31 - 1;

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
  synonyms: Type.Optional(Type.Array(Type.String())),
  faoCode: Type.Optional(Type.String()),
  commonNames: TranslationsSchema,
  icon: Type.String(),
});
export type Taxon = Static<typeof Taxon>;

export const TaxonQuery = Type.Object({ name: Name });

export const NewSpecies = Type.Object(
  {
    aphiaId: Type.Optional(allowNull(Type.Integer({ minimum: 1, maximum: MAX_APHIA_ID }))),
    scientificName: Type.Optional(allowNull(Type.String({ maxLength: MAX_NAME_LENGTH }))),
    localNames: Type.Optional(allowNull(TranslationsSchema)),
    icon: Type.Optional(allowNull(Name)),
  },
  { description: 'Needs a name, or an aphiaId that the taxonomy knows.' },
);
export type NewSpecies = Static<typeof NewSpecies>;

export const SpeciesParams = Type.Object({ id: Name });

export const SpeciesChanges = Type.Partial(
  Type.Object({
    scientificName: NewSpecies.properties.scientificName,
    localNames: TranslationsSchema,
    icon: Name,
    active: Type.Boolean(),
  }),
  {
    description:
      'localNames replaces all local names. scientificName can change only without an aphiaId.',
  },
);
export type SpeciesChanges = Static<typeof SpeciesChanges>;

export const SpeciesOrder = Type.Object({
  ids: Type.Array(Name, {
    uniqueItems: true,
    description: 'These tiles come first, in this order. The others follow in their current order.',
  }),
});
export type SpeciesOrder = Static<typeof SpeciesOrder>;

export const SpeciesBatch = createBatchSchema(NewSpecies);
