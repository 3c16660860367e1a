import { normaliseText } from '../text';

const SUBGENUS_PATTERN = /^(\S+) \([a-z]+\) (?=\S)/;
/** An authority ends in a year: "(Valenciennes, 1835)" or "Gray, 1849". */
const AUTHORITY_PATTERN = / \(?[A-Z][^()\d]{1,60}\d{4}\)?$/;
const OPEN_NOMENCLATURE_PATTERN = / spp?\.?$/;

/** Turns "penaeus (penaeus) monodon" into "penaeus monodon". Other brackets are kept. */
export function removeSubgenus(normalisedName: string): string {
  return normalisedName.replace(SUBGENUS_PATTERN, '$1 ');
}

/** Returns the key on which spellings of one name agree: no case, subgenus, authority or "spp.". */
export function normaliseScientificName(name: string): string {
  const bareName = name.replace(/_/g, ' ').trim().replace(AUTHORITY_PATTERN, '');
  return removeSubgenus(normaliseText(bareName)).replace(OPEN_NOMENCLATURE_PATTERN, '');
}
