/** Reduces a report to what a share link may show. */
import type {
  Rate,
  Report,
  ReportFigures,
  ReportNames,
  SpeciesFigures,
} from '@catch/domain/api/reports';
import { countLandings, MIN_GROUP_SIZE } from '@catch/domain/disclosure';

const RATE_SIGNIFICANT_DIGITS = 3;

type RateKey = 'kgPerFisherTrip' | 'kgPerFisherHour' | 'pricePerKg';
type Figures = Omit<SpeciesFigures, 'speciesId'> & Partial<ReportFigures>;

/** Returns a lower bound on the size of one group of `row`'s landings, or undefined if it has none. */
type GetGroupSize = (row: Figures) => number | undefined;
/** Returns a lower bound on the size of several rows' groups together. */
type CombineSizes = (sizes: number[]) => number;

/**
 * The groups whose catch a rate discloses. The rates of a total and its rows are simultaneous
 * equations for the catch inside each rate, and `weightKg` minus that is the catch outside it.
 */
const DISCLOSED_GROUPS: Record<RateKey, GetGroupSize[]> = {
  kgPerFisherTrip: listCatchRateGroups('kgPerFisherTrip'),
  kgPerFisherHour: [...listCatchRateGroups('kgPerFisherHour'), countUntimedTrips],
  pricePerKg: [(row) => row.pricePerKg?.tripCount, countUnpricedLandings],
};

const sumSizes: CombineSizes = (sizes) => sizes.reduce((sum, size) => sum + size, 0);
const findMaxSize: CombineSizes = (sizes) => Math.max(0, ...sizes);

/**
 * Leaves out every group of fewer than ten landings. Site-by-month rows, values, and the counts of
 * empty and unweighed trips go too, because each can be subtracted from another figure.
 */
export function suppressSmallGroups(report: Report): Report {
  const suppressed: Report = {
    ...report,
    total: report.total && (suppressBreakdown([report.total])[0] ?? null),
    byMonth: suppressBreakdown(report.byMonth),
    bySite: suppressBreakdown(report.bySite),
    byGear: suppressBreakdown(report.byGear),
    bySiteAndMonth: [],
    bySpecies: suppressSpecies(report.bySpecies),
    lengths: report.lengths
      .map(({ speciesId, classes }) => ({
        speciesId,
        classes: classes.filter(({ tripCount }) => tripCount >= MIN_GROUP_SIZE),
      }))
      .filter(({ classes }) => classes.length > 0),
  };
  return { ...suppressed, names: selectUsedNames(suppressed) };
}

function suppressBreakdown<Row extends ReportFigures>(rows: Row[]): Row[] {
  const getTripRate = createRateGetter(rows, 'kgPerFisherTrip', sumSizes);
  const getHourRate = createRateGetter(rows, 'kgPerFisherHour', sumSizes);
  const getPrice = createRateGetter(rows, 'pricePerKg', sumSizes);
  return selectDisclosableRows(rows, [countLandings], sumSizes).map((row) => ({
    ...row,
    emptyTripCount: null,
    unweighedTripCount: null,
    value: null,
    // Its denominator is its trip count, so it would give the weight of the partly weighed trips.
    kgPerTrip: null,
    kgPerFisherTrip: getTripRate(row),
    kgPerFisherHour: getHourRate(row),
    pricePerKg: getPrice(row),
  }));
}

/** One landing may hold every hidden species, so together they count only as the commonest. */
function suppressSpecies(rows: SpeciesFigures[]): SpeciesFigures[] {
  const getPrice = createRateGetter(rows, 'pricePerKg', findMaxSize);
  return selectDisclosableRows(rows, [countLandings], findMaxSize).map((row) => ({
    ...row,
    value: null,
    pricePerKg: getPrice(row),
  }));
}

/** The getter returns a row's rate rounded and without its sums, or null if it must be hidden. */
function createRateGetter(rows: Figures[], key: RateKey, combineSizes: CombineSizes) {
  const shownRows = selectDisclosableRows(rows, [countLandings], combineSizes);
  const ratedRows = new Set(
    selectDisclosableRows(rows, DISCLOSED_GROUPS[key], combineSizes, shownRows),
  );
  return (row: Figures): Rate | null => {
    const rate = row[key];
    if (!rate || !ratedRows.has(row)) return null;
    const value = Number(rate.value.toPrecision(RATE_SIGNIFICANT_DIGITS));
    return { value, tripCount: rate.tripCount };
  };
}

/**
 * Returns the `candidates` that have no small group. The total minus the shown rows gives the
 * hidden rows together, so if a group of those is small, the next smallest is hidden with it.
 */
function selectDisclosableRows<Row extends Figures>(
  rows: Row[],
  groups: GetGroupSize[],
  combineSizes: CombineSizes,
  candidates = rows,
): Row[] {
  function isSmall(getSize: GetGroupSize, groupedRows: Row[]): boolean {
    const sizes = groupedRows.flatMap((row) => getSize(row) ?? []);
    return sizes.length > 0 && combineSizes(sizes) < MIN_GROUP_SIZE;
  }

  const shownRows = new Set(
    candidates.filter((row) => !groups.some((getSize) => isSmall(getSize, [row]))),
  );
  for (const getSize of groups) {
    const hiddenRows = rows.filter((row) => !shownRows.has(row));
    if (!isSmall(getSize, hiddenRows)) continue;
    const [smallestRow] = [...shownRows]
      .filter((row) => getSize(row) !== undefined)
      .sort((left, right) => getSize(left)! - getSize(right)!);
    if (smallestRow) shownRows.delete(smallestRow);
  }
  return [...shownRows];
}

function listCatchRateGroups(key: RateKey): GetGroupSize[] {
  return [(row) => countInsideCatchRate(row, key), (row) => countOutsideCatchRate(row, key)];
}

/** The rate's trips may include every trip without the filtered species, and those do not count. */
function countInsideCatchRate(row: Figures, key: RateKey): number | undefined {
  const rate = row[key];
  if (!rate) return undefined;
  const otherTripCount = row.tripCount - countLandings(row);
  return Math.max(0, rate.tripCount - otherTripCount);
}

/** Landings without a weight have no catch to disclose, so they alone form no group. */
function countOutsideCatchRate(row: Figures, key: RateKey): number | undefined {
  const { numerator: ratedKg = 0, tripCount = 0 } = row[key] ?? {};
  return ratedKg === row.weightKg ? undefined : row.tripCount - tripCount;
}

function countUnpricedLandings(row: Figures): number | undefined {
  const { denominator: pricedKg = 0, tripCount = 0 } = row.pricePerKg ?? {};
  return pricedKg === row.weightKg ? undefined : countLandings(row) - tripCount;
}

/** Counts the trips by which the numerators of the two catch rates differ. */
function countUntimedTrips({ kgPerFisherTrip, kgPerFisherHour }: Figures): number | undefined {
  const tripCount = (kgPerFisherTrip?.tripCount ?? 0) - (kgPerFisherHour?.tripCount ?? 0);
  return tripCount > 0 ? tripCount : undefined;
}

function selectUsedNames({
  names,
  filters,
  bySite,
  byGear,
  bySpecies,
  lengths,
}: Report): ReportNames {
  const siteIds = new Set([filters, ...bySite].map((row) => row.landingSiteId));
  const gears = new Set([filters, ...byGear].map((row) => row.gear));
  const speciesIds = new Set([filters, ...bySpecies, ...lengths].map((row) => row.speciesId));
  return {
    sites: names.sites.filter(({ id }) => siteIds.has(id)),
    gears: names.gears.filter(({ value }) => gears.has(value)),
    species: names.species.filter(({ id }) => speciesIds.has(id)),
  };
}
