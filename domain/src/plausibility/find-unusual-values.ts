/** Finds the answers that deserve an "Are you sure?". A finding never blocks a record. */
import { roundDecimal } from '../records/decimal';
import type { RecordAnswers } from '../records/record';
import type { PlausibilityBounds, UsualRange } from './bounds';
import { DEFAULT_CATCH_PER_FISHER, getDefaultBounds } from './default-bounds';
import { listMeasurements, type Measurement } from './measurements';

export interface UnusualValue extends Measurement {
  direction: 'low' | 'high';
}

/** Returns the picture name of a species, which serves as its group. */
export type GetSpeciesGroup = (speciesId: string) => string | undefined;

export function findUnusualValues(
  answers: Partial<RecordAnswers>,
  bounds: PlausibilityBounds | undefined,
  getSpeciesGroup: GetSpeciesGroup,
): UnusualValue[] {
  const site = bounds?.sites[answers.landingSiteId ?? ''];

  function findRange({ kind, speciesId }: Measurement): UsualRange | undefined {
    if (kind === 'catchPerFisher')
      return site?.[kind] ?? bounds?.organisation[kind] ?? DEFAULT_CATCH_PER_FISHER;
    if (speciesId === undefined) return getDefaultBounds(undefined)[kind];
    const group = getSpeciesGroup(speciesId);
    return (
      site?.species[speciesId]?.[kind] ??
      bounds?.organisation.species[speciesId]?.[kind] ??
      bounds?.groups[group ?? '']?.[kind] ??
      getDefaultBounds(group)[kind]
    );
  }

  return listMeasurements(answers).flatMap((measurement) => {
    const { value } = measurement;
    const [low, high] = findRange(measurement) ?? [0, Infinity];
    if (value >= low && value <= high) return [];
    return [
      { ...measurement, value: roundDecimal(value), direction: value < low ? 'low' : 'high' },
    ];
  });
}
