import { Type, type Static } from 'typebox';
import type { PlausibilityBounds } from '../plausibility/bounds';
import { allowNull, LocalDate, Uuid } from './common';

export const LocalMonth = Type.String({ description: 'YYYY-MM' });

export const DateRange = Type.Object({
  from: Type.Optional(LocalDate),
  to: Type.Optional(LocalDate),
});
export type DateRange = Static<typeof DateRange>;

export const AggregatesQuery = Type.Object({
  ...DateRange.properties,
  lastDays: Type.Optional(
    Type.Integer({
      minimum: 1,
      maximum: 3660,
      description: 'In place of `from`: this many days, ending at `asOf`.',
    }),
  ),
});
export type AggregatesQuery = Static<typeof AggregatesQuery>;

const AsOf = allowNull(
  Type.String({ format: 'date', description: "Local yesterday at the daily job's last run." }),
);

export const DayTotal = Type.Object({
  date: LocalDate,
  landingSiteId: Uuid,
  recordCount: Type.Integer({ description: 'Trips, empty ones included.' }),
  totalWeightKg: Type.Number(),
});
export type DayTotal = Static<typeof DayTotal>;

export const DailyAggregate = Type.Object({
  orgId: Uuid,
  date: LocalDate,
  landingSiteId: Uuid,
  speciesId: Type.String(),
  recordCount: Type.Integer({ description: 'Trips that hold the species.' }),
  totalWeightKg: Type.Number(),
});
export type DailyAggregate = Static<typeof DailyAggregate>;

export const Aggregates = Type.Object({
  asOf: AsOf,
  days: Type.Array(DayTotal),
  species: Type.Array(DailyAggregate),
});
export type Aggregates = Static<typeof Aggregates>;

const CatchResults = Type.Object({
  group: allowNull(Type.String({ description: "The species' picture name. Null is all catch." })),
  months: Type.Array(
    Type.Object({ month: LocalMonth, kgPerFisherTrip: Type.Number(), tripCount: Type.Integer() }),
  ),
  species: Type.Array(
    Type.Object({ speciesId: Type.String(), weightKg: Type.Number(), tripCount: Type.Integer() }),
    { description: 'The main species, heaviest first.' },
  ),
});
export type CatchResults = Static<typeof CatchResults>;

/** Reply of `GET /results`. */
export const SiteResults = Type.Object({
  asOf: AsOf,
  sites: Type.Array(Type.Object({ landingSiteId: Uuid, groups: Type.Array(CatchResults) })),
});
export type SiteResults = Static<typeof SiteResults>;

const UsualRange = Type.Optional(
  Type.Array(Type.Number(), { minItems: 2, maxItems: 2, description: '[low, high]' }),
);
const SpeciesBoundsByKey = Type.Record(
  Type.String(),
  Type.Object({ unitWeight: UsualRange, price: UsualRange, length: UsualRange }),
);
const ScopeBounds = Type.Object({ catchPerFisher: UsualRange, species: SpeciesBoundsByKey });

export const PlausibilityBoundsSchema = Type.Unsafe<PlausibilityBounds>(
  Type.Object({
    sites: Type.Record(Type.String(), ScopeBounds),
    organisation: ScopeBounds,
    groups: SpeciesBoundsByKey,
  }),
);
