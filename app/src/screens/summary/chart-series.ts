/** Turns the server's sparse totals into the continuous series that charts draw. */
import type { LengthClass } from '@catch/domain/api/reports';
import type { Aggregates } from '@catch/domain/api/summary';
import { listMonths } from '@catch/domain/calendar';
import { sumDecimals } from '@catch/domain/records/decimal';
import { addDays } from '@catch/domain/time';

export const SUMMARY_DAY_COUNT = 30;
const TOP_SPECIES_COUNT = 10;
const MAX_LENGTH_BIN_COUNT = 25;
const LENGTH_BIN_WIDTHS_CM = [1, 2, 5];
const MAX_LENGTH_BIN_WIDTH_CM = 10;

type Total = { recordCount: number; totalWeightKg: number };
export type RecentTotals = ReturnType<typeof summariseRecentDays>;

function sumTotals(rows: Total[]): Total {
  return {
    recordCount: sumDecimals(rows.map((row) => row.recordCount)),
    totalWeightKg: sumDecimals(rows.map((row) => row.totalWeightKg)),
  };
}

/** Sums all sites over the 30 days that end at `asOf`. */
export function summariseRecentDays(aggregates: Omit<Aggregates, 'asOf'>, asOf: string) {
  const firstDate = addDays(asOf, 1 - SUMMARY_DAY_COUNT);
  const days = Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDate, index);
    return { date, ...sumTotals(aggregates.days.filter((row) => row.date === date)) };
  });
  const speciesRows = aggregates.species.filter(({ date }) => date >= firstDate && date <= asOf);
  const topSpecies = [...new Set(speciesRows.map((row) => row.speciesId))]
    .map((speciesId) => ({
      speciesId,
      ...sumTotals(speciesRows.filter((row) => row.speciesId === speciesId)),
    }))
    .filter(({ totalWeightKg }) => totalWeightKg > 0)
    .sort((left, right) => right.totalWeightKg - left.totalWeightKg)
    .slice(0, TOP_SPECIES_COUNT);
  return { days, topSpecies, total: sumTotals(days) };
}

/** Lists every month from the first of the ascending `rows` to the last, with its row if it has one. */
export function fillMonths<Row extends { month: string }>(rows: Row[]) {
  if (rows.length === 0) return [];
  return listMonths(rows[0]!.month, rows.at(-1)!.month).map((month) => ({
    month,
    row: rows.find((row) => row.month === month),
  }));
}

export interface LengthBin {
  fromCm: number;
  /** Exclusive. */
  toCm: number;
  individualCount: number;
}

/** Merges ascending 1 cm classes into equal bins, with the empty ones between them. */
export function binLengths(classes: LengthClass[]): LengthBin[] {
  if (classes.length === 0) return [];
  const minCm = classes[0]!.lengthCm;
  const maxCm = classes.at(-1)!.lengthCm;
  const widthCm =
    LENGTH_BIN_WIDTHS_CM.find((width) => maxCm - minCm < width * MAX_LENGTH_BIN_COUNT) ??
    MAX_LENGTH_BIN_WIDTH_CM;
  const startCm = minCm - (minCm % widthCm);
  return Array.from({ length: Math.floor((maxCm - startCm) / widthCm) + 1 }, (_, index) => {
    const fromCm = startCm + index * widthCm;
    const toCm = fromCm + widthCm;
    const included = classes.filter(({ lengthCm }) => lengthCm >= fromCm && lengthCm < toCm);
    return {
      fromCm,
      toCm,
      individualCount: sumDecimals(included.map((row) => row.individualCount)),
    };
  });
}
