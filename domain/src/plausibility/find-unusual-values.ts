/** Finds the answers that deserve an "Are you sure?". A finding never blocks a record. */
import type { Answer } from '../forms/answers';
import { roundDecimal } from '../records/decimal';
import type { CatchLine, RecordAnswers } from '../records/record';
import { sumLineWeights } from '../records/weight';
import type { PlausibilityBounds, ScopeBounds, SpeciesBounds, UsualRange } from './bounds';
import { DEFAULT_CATCH_PER_FISHER, getDefaultBounds } from './default-bounds';

export type MeasureKind = keyof SpeciesBounds | 'catchPerFisher';

export interface UnusualValue {
  kind: MeasureKind;
  /** The key of the field to check again. */
  field: 'weight' | 'price' | 'length';
  /** Absent for `catchPerFisher`, which concerns the whole trip. */
  lineIndex?: number;
  /** Present for `length`. */
  individualIndex?: number;
  /** Kilograms for one animal or one fisher, the price of one kilogram, or centimetres. */
  value: number;
  direction: 'low' | 'high';
}

/** Returns the picture name of a species, which serves as its group. */
export type GetSpeciesGroup = (speciesId: string) => string | undefined;

interface Measurement extends Omit<UnusualValue, 'value' | 'direction'> {
  value: Answer | undefined;
  range: UsualRange | undefined;
}

export function findUnusualValues(
  { landingSiteId = '', values = {}, lines = [] }: Partial<RecordAnswers>,
  bounds: PlausibilityBounds | undefined,
  getSpeciesGroup: GetSpeciesGroup,
): UnusualValue[] {
  const siteBounds = bounds?.sites[landingSiteId];
  const lineMeasurements = lines.flatMap((line, lineIndex) => {
    const speciesId = typeof line.values.species === 'string' ? line.values.species : '';
    const group = speciesId ? getSpeciesGroup(speciesId) : undefined;
    return measureLine(line, lineIndex, resolveSpeciesBounds(bounds, siteBounds, speciesId, group));
  });
  const tripMeasurement: Measurement = {
    kind: 'catchPerFisher',
    field: 'weight',
    value: divideAnswers(sumLineWeights(lines), values.fishers),
    range:
      siteBounds?.catchPerFisher ?? bounds?.organisation.catchPerFisher ?? DEFAULT_CATCH_PER_FISHER,
  };
  return [...lineMeasurements, tripMeasurement].flatMap(checkMeasurement);
}

function resolveSpeciesBounds(
  bounds: PlausibilityBounds | undefined,
  siteBounds: ScopeBounds | undefined,
  speciesId: string,
  group: string | undefined,
): SpeciesBounds {
  return {
    ...getDefaultBounds(group),
    ...bounds?.groups[group ?? ''],
    ...bounds?.organisation.species[speciesId],
    ...siteBounds?.species[speciesId],
  };
}

function measureLine(
  { values, individuals = [] }: CatchLine,
  lineIndex: number,
  { unitWeight, price, length }: SpeciesBounds,
): Measurement[] {
  const unitWeightKg = divideAnswers(values.weight, values.count);
  return [
    { kind: 'unitWeight', field: 'weight', lineIndex, value: unitWeightKg, range: unitWeight },
    { kind: 'price', field: 'price', lineIndex, value: values.price, range: price },
    ...individuals.map<Measurement>((individual, individualIndex) => ({
      kind: 'length',
      field: 'length',
      lineIndex,
      individualIndex,
      value: individual.length,
      range: length,
    })),
  ];
}

function divideAnswers(dividend: Answer | undefined, divisor: Answer | undefined) {
  const isDivisible = typeof dividend === 'number' && typeof divisor === 'number' && divisor > 0;
  return isDivisible ? dividend / divisor : undefined;
}

function checkMeasurement({ value, range, ...subject }: Measurement): UnusualValue[] {
  if (typeof value !== 'number' || !range) return [];
  const [low, high] = range;
  if (value >= low && value <= high) return [];
  return [{ ...subject, value: roundDecimal(value), direction: value < low ? 'low' : 'high' }];
}
