/** Reduces a report to what a share link may show. */
import type { Rate, Report, ReportFigures, ReportNames } from '@catch/domain/api/reports';
import { countLandings, MIN_GROUP_SIZE } from '@catch/domain/disclosure';

/** An exact ratio would disclose its sums, and so the catch of the few trips outside them. */
const RATE_SIGNIFICANT_DIGITS = 2;

/**
 * Leaves out every group of fewer than ten landings. Site-by-month rows, values, and the counts of
 * empty and unweighed trips go too, because each can be subtracted from another figure.
 */
export function suppressSmallGroups(report: Report): Report {
  const { total } = report;
  const suppressRows = <Row extends ReportFigures>(rows: Row[]) =>
    selectDisclosableRows(rows, countLandings, sumSizes).map(suppressFigures);
  const suppressed: Report = {
    ...report,
    total: total && countLandings(total) >= MIN_GROUP_SIZE ? suppressFigures(total) : null,
    byMonth: suppressRows(report.byMonth),
    bySite: suppressRows(report.bySite),
    byGear: suppressRows(report.byGear),
    bySiteAndMonth: [],
    // One landing may hold every hidden species, so together they count only as the commonest.
    bySpecies: selectDisclosableRows(report.bySpecies, (row) => row.tripCount, findMaxSize).map(
      (row) => ({ ...row, value: null, pricePerKg: suppressRate(row.pricePerKg) }),
    ),
    lengths: report.lengths
      .map(({ speciesId, classes }) => ({
        speciesId,
        classes: classes.filter(({ tripCount }) => tripCount >= MIN_GROUP_SIZE),
      }))
      .filter(({ classes }) => classes.length > 0),
  };
  return { ...suppressed, names: selectUsedNames(suppressed) };
}

const sumSizes = (sizes: number[]) => sizes.reduce((sum, size) => sum + size, 0);
const findMaxSize = (sizes: number[]) => Math.max(0, ...sizes);

/**
 * The total minus the shown rows gives the hidden rows together. If those are too few landings,
 * the smallest of the other rows is hidden with them.
 */
function selectDisclosableRows<Row>(
  rows: Row[],
  getSize: (row: Row) => number,
  combineSizes: (sizes: number[]) => number,
): Row[] {
  const largeRows = rows.filter((row) => getSize(row) >= MIN_GROUP_SIZE);
  const smallSizes = rows.map(getSize).filter((size) => size < MIN_GROUP_SIZE);
  if (smallSizes.length === 0 || combineSizes(smallSizes) >= MIN_GROUP_SIZE) return largeRows;
  const [smallestRow] = [...largeRows].sort((left, right) => getSize(left) - getSize(right));
  return largeRows.filter((row) => row !== smallestRow);
}

function suppressFigures<Row extends ReportFigures>(row: Row): Row {
  // A catch rate's trips may include every trip without the filtered species, and those do not
  // count towards MIN_GROUP_SIZE.
  const otherTripCount = row.tripCount - countLandings(row);
  return {
    ...row,
    emptyTripCount: null,
    unweighedTripCount: null,
    value: null,
    // Its denominator is its trip count, so it would give the weight of the partly weighed trips.
    kgPerTrip: null,
    kgPerFisherTrip: suppressRate(row.kgPerFisherTrip, otherTripCount),
    kgPerFisherHour: suppressRate(row.kgPerFisherHour, otherTripCount),
    pricePerKg: suppressRate(row.pricePerKg),
  };
}

function suppressRate(rate: Rate | null, otherTripCount = 0): Rate | null {
  if (!rate || rate.tripCount - otherTripCount < MIN_GROUP_SIZE) return null;
  return {
    tripCount: rate.tripCount,
    value: Number(rate.value.toPrecision(RATE_SIGNIFICANT_DIGITS)),
  };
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
