/** Recreates, under their own ids, the member, forms, sites and species that held records need. */
import { NewFormConfig } from '@catch/domain/api/forms';
import { NewSite, type LandingSite } from '@catch/domain/api/sites';
import { NewSpecies, type Species } from '@catch/domain/api/species';
import { applyFieldDefaults } from '@catch/domain/forms/field-defaults';
import type { FormConfig } from '@catch/domain/forms/form';
import { validateForm } from '@catch/domain/forms/validate-form';
import { normaliseText } from '@catch/domain/text';
import type { Author } from '../../auth/author-proof';
import type { Queries } from '../../database/connect';
import { runWithOrganisationLock } from '../../database/organisation-lock';
import { createAjv } from '../../http/validation';
import { readOrganisation } from '../../members/organisations';
import { listSites, saveSites } from '../../sites/site-store';
import { saveSpecies } from '../../species/species-store';
import { isUuid } from '../parse-input';
import { readMissingDefinitions } from './definitions';

const ajv = createAjv();

/** A definition that an admin could not have submitted is skipped, so its records stay held. */
export function recreateMissing(queries: Queries, author: Author, createdAt: string) {
  const { orgId, memberId: id, displayName } = author;
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const { configs, sites, species } = await readMissingDefinitions(transaction, author);
    await recreateForms(transaction, orgId, configs);
    await recreateSites(transaction, orgId, sites.filter(isValidSite));
    await saveSpecies(transaction, orgId, species.filter(isValidSpecies));
    // An invited member without an email can be given a card, which resumes the same outbox.
    await transaction
      .insertInto('members')
      .values({
        orgId,
        id,
        displayName,
        role: 'monitor',
        status: 'invited',
        language: 'en',
        createdAt,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** A form is not compared with other versions: one published since may have reused its keys. */
async function recreateForms(transaction: Queries, orgId: string, configs: FormConfig[]) {
  const { currency } = await readOrganisation(transaction, orgId);
  for (const { id, version, publishedAt, fields: submittedFields } of configs) {
    const fields = submittedFields.map((field) => applyFieldDefaults(field, currency));
    const isValid =
      ajv.validate(NewFormConfig, { fields }) &&
      validateForm(fields, [], { currency }).length === 0;
    if (!isValid) continue;
    await transaction
      .insertInto('formConfigs')
      .values({ orgId, id, version, publishedAt, fields: JSON.stringify(fields), recovered: true })
      .execute();
  }
}

/** A site whose name has been added again returns retired, so that monitors are offered only one. */
async function recreateSites(transaction: Queries, orgId: string, sites: LandingSite[]) {
  const listedSites = await listSites(transaction, orgId);
  const listedNames = new Set(listedSites.map(({ name }) => normaliseText(name)));
  const recreatedSites = sites.map((site) => ({
    ...site,
    active: site.active && !listedNames.has(normaliseText(site.name)),
  }));
  await saveSites(transaction, orgId, recreatedSites);
}

function isValidSite(site: LandingSite): boolean {
  return (site.lat === undefined) === (site.lon === undefined) && ajv.validate(NewSite, site);
}

function isValidSpecies(species: Species): boolean {
  const { id, aphiaId } = species;
  const hasValidId = aphiaId === undefined ? isUuid(id) : id === String(aphiaId);
  return hasValidId && ajv.validate(NewSpecies, species);
}
