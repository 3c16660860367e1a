import type { Taxon } from '@catch/domain/api/species';
import type { Translations } from '@catch/domain/languages';
import type { Generated, JSONColumnType } from 'kysely';

export interface SpeciesTables {
  species: {
    orgId: string;
    id: string;
    aphiaId: number | null;
    scientificName: string | null;
    synonyms: Generated<string[]>;
    faoCode: string | null;
    localNames: JSONColumnType<Translations>;
    icon: string;
    sortIndex: number;
    active: Generated<boolean>;
  };
  taxonomy: {
    singleton: Generated<boolean>;
    revision: string;
    taxa: JSONColumnType<Taxon[]>;
  };
}
