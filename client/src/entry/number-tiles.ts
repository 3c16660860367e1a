import type { FieldDef } from '@catch/domain/forms/form';

const TILE_COUNT = 12;
/** A wider range has too many answers beyond the tiles. */
const MAX_TILED_RANGE = 50;

export interface NumberTiles {
  values: number[];
  /** The last tile opens the keypad. */
  hasMore: boolean;
}

/** Returns the tiles of a field whose answers are small whole numbers, else undefined. */
export function getNumberTiles({
  key,
  type,
  min,
  max = Infinity,
}: FieldDef): NumberTiles | undefined {
  if (type !== 'integer') return undefined;
  // A crew is nearly always small although its range is wide, and hardly ever 0.
  const isCrew = key === 'fishers';
  const firstValue = Math.ceil(isCrew ? Math.max(1, min ?? 0) : (min ?? -Infinity));
  const valueCount = Math.floor(max) - firstValue + 1;
  if (valueCount > MAX_TILED_RANGE && !isCrew) return undefined;

  const hasMore = isCrew || valueCount > TILE_COUNT;
  const length = Math.min(valueCount, hasMore ? TILE_COUNT - 1 : TILE_COUNT);
  return { values: Array.from({ length }, (_, index) => firstValue + index), hasMore };
}
