import { COORDINATE_DECIMAL_PLACES } from '@catch/client/entry/gps';
import type { ImportedSite, ImportedSpecies } from '@catch/domain/api/imports';
import { getSpeciesName } from '@catch/domain/taxonomy/species';
import type { TFunction } from 'i18next';

export interface ItemText {
  title: string;
  subtitle: string;
}

export function describeSite({ name, lat, lon }: ImportedSite, t: TFunction): ItemText {
  if (lat === undefined || lon === undefined)
    return { title: name, subtitle: t('catalogue.sites.noPosition') };
  return {
    title: name,
    subtitle: [lat, lon].map((value) => value.toFixed(COORDINATE_DECIMAL_PLACES)).join(', '),
  };
}

export function describeSpecies(
  species: ImportedSpecies,
  language: string,
  otherLanguages: string[],
): ItemText {
  const title = getSpeciesName(species, language);
  const names = new Set([
    ...otherLanguages.map((tag) => species.localNames[tag]),
    species.scientificName,
  ]);
  return { title, subtitle: [...names].filter((name) => name && name !== title).join(' · ') };
}
