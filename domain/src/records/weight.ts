import type { FieldDef } from '../forms/form';
import { sumDecimals } from './decimal';
import type { CatchLine } from './record';

/** Sums the known weights of `lines`, in kilograms. */
export function sumLineWeights(lines: CatchLine[]): number {
  const weights = lines.map((line) => line.values.weight);
  return sumDecimals(weights.filter((weight) => typeof weight === 'number'));
}

/** Whether a trip counts in catch rates: its form asks for weights and no line lacks one. */
export function isFullyWeighed(lines: CatchLine[], fields: FieldDef[]): boolean {
  return (
    fields.some((field) => field.key === 'weight') &&
    lines.every((line) => typeof line.values.weight === 'number')
  );
}
