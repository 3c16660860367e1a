import type { ReportFigures } from '@catch/domain/api/reports';

/** In the order of display. */
export const MEASURES = {
  weightKg: { quantity: 'weight', decimalPlaces: 1 },
  tripCount: { quantity: 'count', decimalPlaces: 0 },
  kgPerFisherTrip: { quantity: 'weight', decimalPlaces: 2 },
  kgPerFisherHour: { quantity: 'weight', decimalPlaces: 2 },
  kgPerTrip: { quantity: 'weight', decimalPlaces: 2 },
  pricePerKg: { quantity: 'money', decimalPlaces: 2 },
  value: { quantity: 'money', decimalPlaces: 0 },
} as const;

export type Measure = keyof typeof MEASURES;

/** A measure's value, with the number of trips that it comes from. */
export interface Reading {
  value: number;
  tripCount: number;
}

/** A breakdown's row, or a species' row, which has fewer measures. */
export type Figures = Partial<ReportFigures> & { tripCount: number };

/** A sum of known weights is also 0 where there was a catch but none of it was weighed. */
function isWeightUnknown({ weightKg, speciesTripCount, unweighedTripCount }: Figures): boolean {
  return weightKg === 0 && speciesTripCount !== 0 && unweighedTripCount !== 0;
}

/** Returns undefined where the measure is unknown or withheld. */
export function readMeasure(figures: Figures, measure: Measure): Reading | undefined {
  if (measure === 'weightKg' && isWeightUnknown(figures)) return undefined;
  const figure = figures[measure];
  if (typeof figure !== 'number') return figure ?? undefined;
  const tripCounts: Partial<Record<Measure, number | null>> = {
    weightKg: figures.speciesTripCount,
    value: figures.pricePerKg?.tripCount,
  };
  return { value: figure, tripCount: tripCounts[measure] ?? figures.tripCount };
}

export function listKnownMeasures(figures: ReportFigures): Measure[] {
  return (Object.keys(MEASURES) as Measure[]).filter((measure) => readMeasure(figures, measure));
}
