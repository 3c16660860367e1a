import type { ReportNames } from '@catch/domain/api/reports';
import { getSpeciesName } from '@catch/domain/taxonomy/species';

/** Returns names by species id. Species that share a local name also get their scientific name. */
export function labelSpecies(
  species: ReportNames['species'],
  language: string,
): Map<string, string> {
  const names = species.map((item) => getSpeciesName(item, language));
  return new Map(
    species.map(({ id, scientificName }, index) => {
      const name = names[index]!;
      const isAmbiguous = names.indexOf(name) !== names.lastIndexOf(name);
      return [id, isAmbiguous && scientificName ? `${name} (${scientificName})` : name];
    }),
  );
}
