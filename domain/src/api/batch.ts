/** Schemas that the batch endpoints of sites and species share. */
import { Type, type Static, type TSchema } from 'typebox';
import { MAX_ROW_COUNT } from '../imports/limits';

/** Any file that can be previewed can be applied in one request. */
const MAX_BATCH_ROWS = MAX_ROW_COUNT;
export const MAX_BATCH_BYTES = 8 * 1024 * 1024;

/** The most sites, or species, that an admin can give an organisation. Every phone caches them all. */
export const MAX_LIST_LENGTH = 25_000;

export function createBatchSchema<Row extends TSchema>(row: Row) {
  return Type.Object({ rows: Type.Array(row, { maxItems: MAX_BATCH_ROWS }) });
}

export const BatchQuery = Type.Object({
  dryRun: Type.Optional(Type.Boolean({ description: 'Count the changes without storing them.' })),
});

export const BatchCounts = Type.Object({
  added: Type.Integer(),
  updated: Type.Integer(),
  unchanged: Type.Integer({ description: 'Includes rows that repeat an earlier row.' }),
});
export type BatchCounts = Static<typeof BatchCounts>;
