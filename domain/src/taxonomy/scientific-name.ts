import { normaliseText } from '../text';

const SUBGENUS_PATTERN = /^(\S+) \([a-z]+\) (?=\S)/;
/** A species' name, then an authority that ends in a year: "(Valenciennes, 1835)", "Gray, 1849". */
const AUTHORITY_PATTERN = /^(\S+ \S+) \(?[^()\d]+\d{4}\)?$/;
const OPEN_NOMENCLATURE_PATTERN = / spp?\.?$/;

/** Turns "penaeus (penaeus) monodon" into "penaeus monodon". Other brackets are kept. */
export function removeSubgenus(normalisedName: string): string {
  return normalisedName.replace(SUBGENUS_PATTERN, '$1 ');
}

/** Returns the key on which spellings of one name agree: no case, subgenus, authority or "spp.". */
export function normaliseScientificName(name: string): string {
  return removeSubgenus(normaliseText(name.replace(/_/g, ' ')))
    .replace(AUTHORITY_PATTERN, '$1')
    .replace(OPEN_NOMENCLATURE_PATTERN, '');
}
