import type { Species } from '@catch/domain/api/species';
import { expect, it } from 'vitest';
import { findSpeciesQualifier } from './species-qualifier';

function createSpecies(localNames: { en: string; sw: string }, scientificName?: string): Species {
  return {
    id: localNames.en,
    orgId: 'org',
    icon: 'emperor',
    active: true,
    localNames,
    scientificName,
  };
}

const PINK_EAR = createSpecies({ en: 'Pink ear emperor', sw: 'Changu' }, 'Lethrinus lentjan');
const THUMBPRINT = createSpecies({ en: 'Thumbprint emperor', sw: 'changu' }, 'Lethrinus harak');
const LOCAL_GROUP = createSpecies({ en: 'Small emperors', sw: 'Changu' });
const SPECIES_LIST = [PINK_EAR, THUMBPRINT, LOCAL_GROUP];

it('qualifies a shared name with the scientific name, whatever its case', () => {
  expect(findSpeciesQualifier(THUMBPRINT, SPECIES_LIST, 'sw')).toBe('Lethrinus harak');
});

it('does not qualify a name that is unique in the language', () => {
  expect(findSpeciesQualifier(THUMBPRINT, SPECIES_LIST, 'en')).toBeUndefined();
});

it('qualifies a local group with its name in another language', () => {
  expect(findSpeciesQualifier(LOCAL_GROUP, SPECIES_LIST, 'sw')).toBe('Small emperors');
});

it('qualifies a looked-up species that shares its name with a listed one', () => {
  expect(findSpeciesQualifier(THUMBPRINT, [PINK_EAR], 'sw')).toBe('Lethrinus harak');
});
