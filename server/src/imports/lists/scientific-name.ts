import type { Translations } from '@catch/domain/languages';
import { getBundledTaxa } from '@catch/domain/taxonomy/bundled-taxa';
import { normaliseScientificName } from '@catch/domain/taxonomy/scientific-name';
import { collapseSpaces } from '@catch/domain/text';

const HIGHER_TAXON = /^[a-z]+(idae|inae|formes|oidea|oidei|poda)$/;
const GENUS_ONLY = /^[a-z]{3,} spp?\.?$/i;
const BINOMIAL =
  /^[a-z]{2,}(us|a|is|es|on|um|x|ys|ps|as|er|os) [a-z]{2,}(us|a|is|um|i|ae|ns|es|or|os|on|x|ps|fer|ger)$/;
const BRACKETED_PAIR = /^([^()]+) \(([^()]+)\)$/;
const DASHED_PAIR = /^([^–-]+) [–-] (.+)$/;

let bundledNames: Set<string> | undefined;

/** Removes what lists add to a name: codes and authors in brackets, asterisks and question marks. */
export function cleanSpeciesName(text: string): string {
  return collapseSpaces(text.replace(/\([^()]*\)|\[[^[\]]*\]|[*?_]/g, ' '));
}

export function formatScientificName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).toLowerCase();
}

export function isHigherTaxonName(cleanName: string): boolean {
  return HIGHER_TAXON.test(normaliseScientificName(cleanName));
}

/** Beyond the bundled list it judges by Latin endings, which is right for most names, not all. */
export function looksScientific(cleanName: string): boolean {
  const name = normaliseScientificName(cleanName);
  return (
    isBundledName(name) ||
    HIGHER_TAXON.test(name) ||
    BINOMIAL.test(name) ||
    GENUS_ONLY.test(cleanName)
  );
}

function isBundledName(name: string): boolean {
  bundledNames ??= new Set(
    getBundledTaxa().map((taxon) => normaliseScientificName(taxon.scientificname)),
  );
  return bundledNames.has(normaliseScientificName(name));
}

/** Separates the scientific name from `labels` such as "Tafi (Siganus sutor)". It may be empty. */
export function extractScientificName(labels: Translations) {
  const entries = Object.entries(labels).map(([language, label]) => ({
    language,
    ...splitLabel(label),
  }));
  return {
    scientificName: entries.find((entry) => entry.scientificName)?.scientificName ?? '',
    localNames: Object.fromEntries(entries.map(({ language, localName }) => [language, localName])),
  };
}

function splitLabel(label: string): { localName: string; scientificName?: string } {
  const [, first = '', second = ''] = BRACKETED_PAIR.exec(label) ?? DASHED_PAIR.exec(label) ?? [];
  if (isCertainlyScientific(second)) return { localName: first, scientificName: second };
  return isCertainlyScientific(first)
    ? { localName: second, scientificName: first }
    : { localName: label };
}

/** False for "Octopus", which is also a common name, and for "Meia agulha", which only looks Latin. */
function isCertainlyScientific(name: string): boolean {
  const [genus = '', epithet] = name.split(' ');
  if (!epithet) return isHigherTaxonName(name);
  return isBundledName(name) || (isBundledName(genus) && looksScientific(name));
}
