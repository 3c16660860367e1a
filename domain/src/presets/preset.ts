import type { FieldDef } from '../forms/form';
import type { Language, Translations } from '../languages';
import type { PictureName } from '../pictures';

interface PresetSite {
  name: string;
  lat: number;
  lon: number;
}

/** An entry without `aphiaId` is not a taxon: a mixed basket or an unknown animal. */
export interface PresetSpecies {
  aphiaId?: number;
  scientificName?: string;
  icon: PictureName;
  localNames: Translations;
}

/** What a new organisation starts with. `species` is in tile order. */
export interface Preset {
  timeZone: string;
  utcOffsetMinutes: number;
  currency: string;
  languages: Language[];
  fields: FieldDef[];
  sites: PresetSite[];
  species: PresetSpecies[];
}

export type SpeciesRow = [
  aphiaId: number,
  scientificName: string,
  icon: PictureName,
  localNames: Translations,
];

export type ChoiceRow = [value: string, icon: PictureName, labels: Translations, faoCode?: string];

const MIXED_NAMES = {
  en: 'Mixed',
  sw: 'Mchanganyiko',
  mg: 'Mifangaro',
  pt: 'Mistura',
  fr: 'Mélange',
  af: 'Gemeng',
  xh: 'Umxube',
  zu: 'Ingxube',
};

const UNKNOWN_NAMES = {
  en: 'Unknown',
  sw: 'Haijulikani',
  mg: 'Tsy fantatra',
  pt: 'Desconhecida',
  fr: 'Inconnue',
  af: 'Onbekend',
  xh: 'Ayaziwa',
  zu: 'Akwaziwa',
};

export function pickTranslations(translations: Translations, languages: Language[]): Translations {
  return Object.fromEntries(
    Object.entries(translations).filter(([tag]) => languages.some((language) => language === tag)),
  );
}

/** Appends the entries for a mixed basket and an unknown animal to `rows`. */
export function createPresetSpecies(rows: SpeciesRow[], languages: Language[]): PresetSpecies[] {
  return [
    ...rows.map(([aphiaId, scientificName, icon, localNames]) => ({
      aphiaId,
      scientificName,
      icon,
      localNames,
    })),
    { icon: 'mixed', localNames: pickTranslations(MIXED_NAMES, languages) },
    { icon: 'question', localNames: pickTranslations(UNKNOWN_NAMES, languages) },
  ];
}
