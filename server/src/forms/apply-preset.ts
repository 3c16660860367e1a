import { randomUUID } from 'node:crypto';
import type { CountryPreset } from '@catch/domain/accounts';
import { PRESETS } from '@catch/domain/presets/presets';
import type { Queries } from '../database/connect';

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
  await queries
    .insertInto('formConfigs')
    .values({ orgId, id: configId, version: 1, publishedAt, fields: JSON.stringify(fields) })
    .execute();
  await queries
    .insertInto('landingSites')
    .values(sites.map((site) => ({ ...site, orgId, id: randomUUID() })))
    .execute();
  await queries
    .insertInto('species')
    .values(
      species.map((entry, sortIndex) => ({
        ...entry,
        orgId,
        id: String(entry.aphiaId ?? randomUUID()),
        localNames: JSON.stringify(entry.localNames),
        sortIndex,
      })),
    )
    .execute();
}
