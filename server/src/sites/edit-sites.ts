/** An admin's changes to the organisation's landing sites. */
import type { BatchCounts } from '@catch/domain/api/batch';
import type { LandingSite, NewSite, SiteChanges } from '@catch/domain/api/sites';
import { findSitesByName, isSiteNameTaken } from '@catch/domain/site-names';
import type { Queries } from '../database/connect';
import { findListChanges } from '../database/list-changes';
import { runWithOrganisationLock } from '../database/organisation-lock';
import { ProblemError } from '../http/problems';
import { assertWholePosition, createSite, mergeSites } from './merge-sites';
import { listSites, saveSites } from './site-store';

/**
 * Returns the listed site of that name, reactivated if it was retired, when `row` has its position
 * or none. At another position it adds a second site of that name, and never moves the first.
 */
export function addSite(queries: Queries, orgId: string, row: NewSite): Promise<LandingSite> {
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const listedSites = await listSites(transaction, orgId);
    const newSite = createSite(row, orgId);
    const existingSite = findSitesByName(listedSites, newSite.name).find(
      ({ lat, lon }) => newSite.lat === undefined || (lat === newSite.lat && lon === newSite.lon),
    );
    const site = { ...(existingSite ?? newSite), active: true };
    const { changedEntries } = findListChanges(listedSites, [site], 1);
    await saveSites(transaction, orgId, changedEntries);
    return site;
  });
}

/** A retired site stays retired, so that importing an old file again does not bring it back. */
export function importSites(
  queries: Queries,
  orgId: string,
  { rows, dryRun }: { rows: NewSite[]; dryRun?: boolean },
): Promise<BatchCounts> {
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const listedSites = await listSites(transaction, orgId);
    const sites = mergeSites(rows, orgId, listedSites);
    const { changedEntries, counts } = findListChanges(listedSites, sites, rows.length);
    if (!dryRun) await saveSites(transaction, orgId, changedEntries);
    return counts;
  });
}

export function updateSite(
  queries: Queries,
  orgId: string,
  siteId: string,
  changes: SiteChanges,
): Promise<LandingSite> {
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const listedSites = await listSites(transaction, orgId);
    const site = listedSites.find(({ id }) => id === siteId.toLowerCase());
    if (!site) throw new ProblemError('not_found');
    const updatedSite = applySiteChanges(site, changes);
    assertWholePosition(updatedSite);
    if (isSiteNameTaken(listedSites, updatedSite.name, site.id)) {
      const detail = `A site named "${updatedSite.name}" already exists. Use another name.`;
      throw new ProblemError('site_name_taken', detail, { field: 'name' });
    }
    await saveSites(transaction, orgId, [updatedSite]);
    return updatedSite;
  });
}

function applySiteChanges(site: LandingSite, changes: SiteChanges): LandingSite {
  const { name, active, lat, lon } = { ...site, ...changes };
  const position = lat === null || lon === null ? {} : { lat, lon };
  return { id: site.id, orgId: site.orgId, name: name.trim(), active, ...position };
}
