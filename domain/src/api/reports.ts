import { Type, type Static } from 'typebox';
import { allowNull, Instant, LocalDate, Name, TranslationsSchema, Uuid } from './common';
import { Species } from './species';
import { DateRange, LocalMonth } from './summary';

const MAX_FILTER_LENGTH = 200;
const FilterValue = Type.String({ minLength: 1, maxLength: MAX_FILTER_LENGTH });

export const ReportFilters = Type.Object({
  ...DateRange.properties,
  landingSiteId: Type.Optional(Uuid),
  gear: Type.Optional(FilterValue),
  speciesId: Type.Optional(FilterValue),
});
export type ReportFilters = Static<typeof ReportFilters>;

const RateSum = Type.Optional(Type.Number({ description: 'Absent in a shared report.' }));

export const Rate = Type.Object(
  {
    value: Type.Number(),
    tripCount: Type.Integer({ description: 'The trips in both sums.' }),
    numerator: RateSum,
    denominator: RateSum,
  },
  {
    description:
      'A ratio of sums, to four decimal places. In a shared report, to two significant digits.',
  },
);
export type Rate = Static<typeof Rate>;

/** A species filter narrows the catch. Trips and effort stay those of all trips. */
export const ReportFigures = Type.Object({
  tripCount: Type.Integer({ description: 'Empty and unweighed trips included.' }),
  speciesTripCount: allowNull(
    Type.Integer({ description: 'Trips that hold the filtered species.' }),
  ),
  emptyTripCount: allowNull(Type.Integer({ description: 'Null in a shared report.' })),
  unweighedTripCount: allowNull(
    Type.Integer({ description: 'Trips with an unweighed line. Null in a shared report.' }),
  ),
  weightKg: Type.Number({ description: 'Recorded catch: the sum of the known weights.' }),
  kgPerTrip: allowNull(Rate),
  kgPerFisherTrip: allowNull(Rate),
  kgPerFisherHour: allowNull(Rate),
  value: allowNull(Type.Number({ description: 'Of priced catch. Null in a shared report.' })),
  pricePerKg: allowNull(Rate),
});
export type ReportFigures = Static<typeof ReportFigures>;

export const SpeciesFigures = Type.Object({
  speciesId: allowNull(Type.String({ description: 'Null for lines without a species.' })),
  tripCount: Type.Integer({ description: 'Trips that hold the species.' }),
  weightKg: Type.Number(),
  value: ReportFigures.properties.value,
  pricePerKg: allowNull(Rate),
});
export type SpeciesFigures = Static<typeof SpeciesFigures>;

export const LengthClass = Type.Object({
  lengthCm: Type.Integer({ description: 'The lower limit of a class that is 1 cm wide.' }),
  individualCount: Type.Integer(),
  tripCount: Type.Integer(),
});
export type LengthClass = Static<typeof LengthClass>;

export const ReportNames = Type.Object({
  sites: Type.Array(Type.Object({ id: Uuid, name: Type.String() })),
  gears: Type.Array(Type.Object({ value: Type.String(), labels: TranslationsSchema })),
  species: Type.Array(Type.Pick(Species, ['id', 'scientificName', 'localNames', 'icon'])),
});
export type ReportNames = Static<typeof ReportNames>;

const figures = ReportFigures.properties;

export const Report = Type.Object({
  organisationName: Type.String(),
  currency: Type.String(),
  computedOn: LocalDate,
  filters: ReportFilters,
  total: allowNull(ReportFigures),
  byMonth: Type.Array(Type.Object({ month: LocalMonth, ...figures })),
  bySite: Type.Array(Type.Object({ landingSiteId: Uuid, ...figures })),
  bySiteAndMonth: Type.Array(Type.Object({ landingSiteId: Uuid, month: LocalMonth, ...figures })),
  byGear: Type.Array(Type.Object({ gear: allowNull(Type.String()), ...figures })),
  bySpecies: Type.Array(SpeciesFigures, { description: 'Heaviest first.' }),
  lengths: Type.Array(
    Type.Object({ speciesId: allowNull(Type.String()), classes: Type.Array(LengthClass) }),
    { description: 'The ten most measured species. Filter by species for any other.' },
  ),
  names: ReportNames,
});
export type Report = Static<typeof Report>;

export const ReportShare = Type.Object({
  id: Uuid,
  name: Type.String({ description: 'Shown to admins only.' }),
  filters: ReportFilters,
  createdAt: Instant,
});
export type ReportShare = Static<typeof ReportShare>;

export const ReportShareRequest = Type.Object({
  name: Name,
  filters: Type.Object(ReportFilters.properties, { additionalProperties: false }),
  allowOverlap: Type.Optional(
    Type.Boolean({ description: "Without it, filters that overlap an active link's get a 409." }),
  ),
});
export type ReportShareRequest = Static<typeof ReportShareRequest>;

export const CreatedReportShare = Type.Object({
  ...ReportShare.properties,
  url: Type.String({ description: 'Returned only once: the server stores its hash.' }),
});
export type CreatedReportShare = Static<typeof CreatedReportShare>;

export const SharedReportRequest = Type.Object({
  token: Type.String({ description: "The last segment of the link's address." }),
});
