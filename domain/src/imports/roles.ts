export const SITE_COLUMN_ROLES = ['name', 'lat', 'lon', 'position'] as const;
export const SPECIES_COLUMN_ROLES = ['scientificName', 'localName', 'aphiaId', 'faoCode'] as const;
export type ColumnRole = (typeof SITE_COLUMN_ROLES | typeof SPECIES_COLUMN_ROLES)[number];

/** The meanings that an XLSForm question can be mapped to: three fixed steps and the fixed keys. */
export const QUESTION_ROLES = [
  'site',
  'date',
  'position',
  'gear',
  'fishers',
  'hours',
  'species',
  'count',
  'weight',
  'price',
  'length',
] as const;
export type QuestionRole = (typeof QUESTION_ROLES)[number];

/** XLSForm question names by role. */
export type QuestionMapping = Partial<Record<QuestionRole, string>>;
