import type { CountryPreset } from '@catch/domain/accounts';
import { PRESETS } from '@catch/domain/presets/presets';
import type { Queries } from '../database/connect';
import { mergeSites } from '../sites/merge-sites';
import { saveSites } from '../sites/site-store';
import { mergeSpecies } from '../species/merge-species';
import { saveSpecies } from '../species/species-store';
import { loadTaxonomy } from '../species/taxonomy-store';
import { insertConfig } from './form-store';

interface PresetOptions {
  orgId: string;
  configId: string;
  countryPreset: CountryPreset;
  publishedAt: string;
}

/** Gives a new organisation its first form, sites and species. Call it in the creating transaction. */
export async function applyPreset(
  queries: Queries,
  { orgId, configId, countryPreset, publishedAt }: PresetOptions,
): Promise<void> {
  const { fields, sites, species } = PRESETS[countryPreset];
  const taxonomy = await loadTaxonomy(queries);
  await insertConfig(queries, { id: configId, orgId, version: 1, publishedAt, fields });
  await saveSites(queries, orgId, mergeSites(sites, orgId, []));
  await saveSpecies(queries, orgId, mergeSpecies(species, { orgId, taxonomy, listedSpecies: [] }));
}
