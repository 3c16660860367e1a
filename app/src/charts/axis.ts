/** Axis arithmetic. */
import { roundDecimal } from '@catch/domain/records/decimal';

const MAX_SECTION_COUNT = 5;
const STEP_MULTIPLES = [1, 2, 5, 10];

/** Returns evenly spaced round values from 0 to `maxValue` or just above, `minStep` or more apart. */
export function computeTicks(maxValue: number, minStep: number): number[] {
  const roughStep = Math.max(maxValue / MAX_SECTION_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * STEP_MULTIPLES.find((multiple) => multiple * magnitude >= roughStep)!;
  const sectionCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: sectionCount + 1 }, (_, index) => roundDecimal(index * step));
}

export interface LabelPosition {
  barIndex: number;
  left: number;
}

/** Labels the last bar, then earlier ones at an interval at which no two labels overlap. */
export function positionLabels(
  barCount: number,
  slotWidth: number,
  labelWidth: number,
): LabelPosition[] {
  const interval = Math.ceil(labelWidth / slotWidth);
  return Array.from({ length: barCount }, (_, barIndex) => barIndex)
    .filter((barIndex) => (barCount - 1 - barIndex) % interval === 0)
    .map((barIndex) => ({ barIndex, left: (barIndex + 0.5) * slotWidth - labelWidth / 2 }));
}
