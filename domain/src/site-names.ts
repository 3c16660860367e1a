import type { LandingSite } from './api/sites';
import { normaliseText } from './text';

/** Ignores case, accents and spacing. Includes retired sites. */
export function findSitesByName(sites: LandingSite[], name: string): LandingSite[] {
  const normalisedName = normaliseText(name);
  return sites.filter((site) => normaliseText(site.name) === normalisedName);
}

/** The site `siteId` may keep its name, even if an import gave another site the same one. */
export function isSiteNameTaken(sites: LandingSite[], name: string, siteId?: string): boolean {
  const matchingSites = findSitesByName(sites, name);
  return matchingSites.length > 0 && !matchingSites.some(({ id }) => id === siteId);
}
