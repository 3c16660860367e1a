import { Type, type Static } from 'typebox';
import { MAX_IMPORT_MEGABYTES } from '../imports/limits';
import type { ImportNote } from '../imports/notes';
import { QUESTION_ROLES, SITE_COLUMN_ROLES, SPECIES_COLUMN_ROLES } from '../imports/roles';
import { Latitude, Longitude, TranslationsSchema } from './common';
import { FieldDefSchema } from './forms';

/** The part of a route's schema that every import shares. */
export const UPLOAD_SCHEMA = {
  description: `Stores nothing. A file may hold ${MAX_IMPORT_MEGABYTES} MB. A 413 or 422 names its cause in "note".`,
  consumes: ['application/octet-stream'],
  body: Type.Unknown({ description: "The file's bytes." }),
};

const Notes = Type.Array(
  Type.Unsafe<ImportNote>(
    Type.Object({
      code: Type.String(),
      params: Type.Object({}, { additionalProperties: true }),
      message: Type.String({ description: 'An English sentence.' }),
      sheet: Type.Optional(Type.String()),
      row: Type.Optional(Type.Integer()),
    }),
  ),
);

const DefaultLanguage = Type.String({
  pattern: '^[a-z]{2,3}$',
  description: 'The language of names and labels whose heading gives none.',
});

function createListQuery(roles: readonly string[]) {
  const assignment = `[A-Z]{1,3}:(${roles.join('|')})(:[a-z]{2,3})?`;
  return Type.Object({
    sheet: Type.Optional(Type.String({ maxLength: 200 })),
    headerRow: Type.Optional(
      Type.Integer({ minimum: 0, description: 'Counted from 1; 0 if there are no headings.' }),
    ),
    columns: Type.Optional(
      Type.String({
        pattern: `^(none|${assignment}(,${assignment}){0,49})$`,
        description: 'Replaces the guess: LETTER:ROLE[:LANGUAGE], separated by commas, or "none".',
      }),
    ),
    language: Type.Optional(DefaultLanguage),
  });
}

export const SiteImportQuery = createListQuery(SITE_COLUMN_ROLES);
export const SpeciesImportQuery = createListQuery(SPECIES_COLUMN_ROLES);
export type ListImportQuery = Static<typeof SiteImportQuery>;

const ListColumn = Type.Object({
  letters: Type.String(),
  heading: Type.String(),
  samples: Type.Array(Type.String()),
  role: Type.Optional(Type.Enum([...SITE_COLUMN_ROLES, ...SPECIES_COLUMN_ROLES])),
  language: Type.Optional(Type.String()),
});
export type ListColumn = Static<typeof ListColumn>;

const ListLayout = Type.Object(
  {
    sheets: Type.Array(Type.String(), { description: 'Those with values. A CSV has one, "".' }),
    sheet: Type.String(),
    headerRow: Type.Integer(),
    firstRows: Type.Array(Type.Object({ row: Type.Integer(), text: Type.String() })),
    columns: Type.Array(ListColumn),
  },
  { description: 'How the file was read. The query parameters correct it.' },
);
export type ListLayout = Static<typeof ListLayout>;

const ImportedSite = Type.Object({
  name: Type.String(),
  lat: Type.Optional(Latitude),
  lon: Type.Optional(Longitude),
});
export type ImportedSite = Static<typeof ImportedSite>;

const ImportedSpecies = Type.Object({
  aphiaId: Type.Optional(Type.Integer()),
  scientificName: Type.Optional(Type.String()),
  localNames: TranslationsSchema,
});
export type ImportedSpecies = Static<typeof ImportedSpecies>;

export const SiteImport = Type.Object({
  rows: Type.Array(ImportedSite),
  notes: Notes,
  layout: ListLayout,
});
export type SiteImport = Static<typeof SiteImport>;

export const SpeciesImport = Type.Object({
  rows: Type.Array(ImportedSpecies),
  notes: Notes,
  layout: ListLayout,
});
export type SpeciesImport = Static<typeof SpeciesImport>;

const Mapping = Type.Partial(
  Type.Record(
    Type.Enum([...QUESTION_ROLES]),
    Type.String({ maxLength: 200, description: "A question's name in the survey sheet." }),
  ),
);

export const FormImportQuery = Type.Object({
  ...Mapping.properties,
  confirmed: Type.Optional(
    Type.Boolean({
      description:
        'Only mapped questions take a fixed key. Any mapping implies it. Otherwise a question ' +
        'that already has the name, type, level and unit of a fixed key keeps that key.',
    }),
  ),
  language: Type.Optional(DefaultLanguage),
});
export type FormImportQuery = Static<typeof FormImportQuery>;

const ImportedQuestion = Type.Object({
  name: Type.String(),
  labels: TranslationsSchema,
  roles: Type.Array(Type.Enum([...QUESTION_ROLES]), { description: 'What it can be mapped to.' }),
});
export type ImportedQuestion = Static<typeof ImportedQuestion>;

export const FormImport = Type.Object({
  fields: Type.Array(FieldDefSchema),
  notes: Notes,
  questions: Type.Array(ImportedQuestion),
  suggestedMapping: Mapping,
  sites: Type.Array(ImportedSite, { description: "The mapped site question's choices." }),
  species: Type.Array(ImportedSpecies, { description: "The mapped species question's choices." }),
});
export type FormImport = Static<typeof FormImport>;
