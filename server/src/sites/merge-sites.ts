/** Matches submitted rows to an organisation's sites, so that adding a list twice doubles nothing. */
import { randomUUID } from 'node:crypto';
import type { LandingSite, NewSite } from '@catch/domain/api/sites';
import { groupByKey } from '@catch/domain/arrays';
import { normaliseText } from '@catch/domain/text';
import { ProblemError } from '../http/problems';

/**
 * Returns the sites that `rows` describe, each once. A row is the listed site of the same name,
 * whatever its case and accents, and sets its position. Rows that share a name but not a position
 * are different sites.
 */
export function mergeSites(
  rows: NewSite[],
  orgId: string,
  listedSites: LandingSite[],
): LandingSite[] {
  const listedByName = groupByName(listedSites);
  const submittedByName = groupByName(rows.map((row) => createSite(row, orgId)));
  return [...submittedByName].flatMap(([name, submitted]) =>
    mergeSitesOfOneName(submitted, listedByName.get(name) ?? []),
  );
}

export function assertWholePosition({ name, lat, lon }: LandingSite): void {
  if ((lat === undefined) === (lon === undefined)) return;
  throw new ProblemError(
    'unprocessable',
    `The site "${name}" needs both lat and lon, or neither.`,
    {
      field: lat === undefined ? 'lat' : 'lon',
    },
  );
}

export function createSite({ name, lat, lon }: NewSite, orgId: string): LandingSite {
  const site = {
    id: randomUUID(),
    orgId,
    name: name.trim(),
    lat: lat ?? undefined,
    lon: lon ?? undefined,
    active: true,
  };
  assertWholePosition(site);
  return site;
}

function mergeSitesOfOneName(submitted: LandingSite[], listed: LandingSite[]): LandingSite[] {
  const submittedByPosition = indexByPosition(submitted.filter((site) => site.lat !== undefined));
  if (submittedByPosition.size === 0) return [...listed, ...submitted].slice(0, 1);

  const listedByPosition = indexByPosition(listed);
  const unmatchedSites = listed.filter((site) => !submittedByPosition.has(formatPosition(site)));
  return [...submittedByPosition].map(([position, site]) => {
    const listedSite = listedByPosition.get(position) ?? unmatchedSites.pop();
    return listedSite ? { ...listedSite, lat: site.lat, lon: site.lon } : site;
  });
}

function groupByName(sites: LandingSite[]): Map<string, LandingSite[]> {
  return groupByKey(sites, (site) => normaliseText(site.name));
}

function indexByPosition(sites: LandingSite[]): Map<string, LandingSite> {
  return new Map(sites.map((site) => [formatPosition(site), site]));
}

function formatPosition({ lat, lon }: LandingSite): string {
  return `${lat},${lon}`;
}
