import type { ReportFigures } from './api/reports';

/** Figures that reach anyone but an admin come only from groups of this many landings or more. */
export const MIN_GROUP_SIZE = 10;

/** With a species filter, counts only the landings that hold the species. */
export function countLandings(row: ReportFigures): number {
  return row.speciesTripCount ?? row.tripCount;
}
