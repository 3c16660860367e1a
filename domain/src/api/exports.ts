import { Type, type Static } from 'typebox';
import { CatchRecordSchema } from './catch-record';
import { allowNull, Instant, LocalDate, Name, TranslationsSchema, Uuid } from './common';
import { DateRange } from './summary';

const MAX_TOKEN_LENGTH = 12_000;
const Token = Type.String({ maxLength: MAX_TOKEN_LENGTH });

export const ExportName = Type.Enum([
  'landings.csv',
  'catches.csv',
  'individuals.csv',
  'landings.geojson',
  'workbook.xlsx',
]);
export type ExportName = Static<typeof ExportName>;

export const ExportParams = Type.Object({ name: ExportName });

export const ExportOptions = Type.Object({
  ...DateRange.properties,
  landingSiteId: Type.Optional(Uuid),
  includeWithdrawn: Type.Optional(Type.Boolean()),
  includeExcluded: Type.Optional(Type.Boolean()),
  decimalComma: Type.Optional(
    Type.Boolean({
      description: 'CSV with semicolons and decimal commas, as Excel expects in some regions.',
    }),
  ),
});
export type ExportOptions = Static<typeof ExportOptions>;

export const ExportRequest = Type.Object(
  { name: ExportName, ...ExportOptions.properties },
  { additionalProperties: false },
);
export type ExportRequest = Static<typeof ExportRequest>;

export const DownloadLink = Type.Object({
  path: Type.String({ description: "Follows the server's address. It needs no other credential." }),
  expiresAt: Instant,
});
export type DownloadLink = Static<typeof DownloadLink>;

export const DownloadQuery = Type.Object({ token: Token });

export const NewReadKey = Type.Object({ name: Name });

export const ReadKey = Type.Object({
  id: Uuid,
  name: Type.String(),
  createdAt: Instant,
  lastUsedAt: allowNull(Instant),
});
export type ReadKey = Static<typeof ReadKey>;

export const CreatedReadKey = Type.Object({
  ...ReadKey.properties,
  key: Type.String({ description: 'Shown only in this reply. The server keeps its hash.' }),
});
export type CreatedReadKey = Static<typeof CreatedReadKey>;

export const FeedQuery = Type.Object({
  cursor: Type.Optional(Token),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: 1000 })),
});
export type FeedQuery = Static<typeof FeedQuery>;

export const FeedRecord = Type.Object({
  ...Type.Omit(CatchRecordSchema, ['reports', 'correctionProof']).properties,
  date: LocalDate,
  landingSiteName: Type.String(),
  withdrawn: Type.Boolean({ description: 'A record counts unless `withdrawn` or `excluded`.' }),
});
export type FeedRecord = Static<typeof FeedRecord>;

export const FeedPage = Type.Object({
  records: Type.Array(FeedRecord, {
    description: 'The present state of each changed record. One may repeat: upsert by `id`.',
  }),
  species: Type.Array(
    Type.Object({
      id: Type.String(),
      aphiaId: allowNull(Type.Integer()),
      scientificName: allowNull(Type.String()),
      faoCode: allowNull(Type.String()),
      localNames: TranslationsSchema,
    }),
    { description: "The species of this page's lines." },
  ),
  nextCursor: Type.String({ description: 'Store it with the records, and send it next time.' }),
  hasMore: Type.Boolean({
    description: 'False once every change committed before this request has been delivered.',
  }),
});
export type FeedPage = Static<typeof FeedPage>;
