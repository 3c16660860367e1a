/** The values of a landing that are learned from and checked. */
import type { Answer } from '../forms/answers';
import type { CatchLine, RecordAnswers } from '../records/record';
import { sumLineWeights } from '../records/weight';
import type { SpeciesBounds } from './bounds';

export type MeasureKind = keyof SpeciesBounds | 'catchPerFisher';

export interface Measurement {
  kind: MeasureKind;
  /** The key of the field to check again. */
  field: 'weight' | 'price' | 'length';
  /** Absent for `catchPerFisher`, which concerns the whole trip. */
  lineIndex?: number;
  speciesId?: string;
  /** Present for `length`. */
  individualIndex?: number;
  /** Kilograms for one animal or one fisher, the price of one kilogram, or centimetres. */
  value: number;
}

type Candidate = Omit<Measurement, 'value'> & { value: Answer | undefined };

export function listMeasurements({ values, lines = [] }: Partial<RecordAnswers>): Measurement[] {
  const kgPerFisher = divideAnswers(sumLineWeights(lines), values?.fishers);
  const candidates: Candidate[] = [
    ...lines.flatMap(listLineCandidates),
    { kind: 'catchPerFisher', field: 'weight', value: kgPerFisher },
  ];
  return candidates.filter(
    (candidate): candidate is Measurement => typeof candidate.value === 'number',
  );
}

function listLineCandidates(
  { values, individuals = [] }: CatchLine,
  lineIndex: number,
): Candidate[] {
  const speciesId = typeof values.species === 'string' ? values.species : undefined;
  const unitWeightKg = divideAnswers(values.weight, values.count);
  return [
    { kind: 'unitWeight', field: 'weight', lineIndex, speciesId, value: unitWeightKg },
    { kind: 'price', field: 'price', lineIndex, speciesId, value: values.price },
    ...individuals.map<Candidate>((individual, individualIndex) => ({
      kind: 'length',
      field: 'length',
      lineIndex,
      speciesId,
      individualIndex,
      value: individual.length,
    })),
  ];
}

function divideAnswers(dividend: Answer | undefined, divisor: Answer | undefined) {
  const isDivisible = typeof dividend === 'number' && typeof divisor === 'number' && divisor > 0;
  return isDivisible ? dividend / divisor : undefined;
}
