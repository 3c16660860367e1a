/** Matches submitted rows to the taxonomy and to the entries that an organisation already has. */
import { randomUUID } from 'node:crypto';
import type { NewSpecies, Species, Taxon } from '@catch/domain/api/species';
import type { Translations } from '@catch/domain/languages';
import { convertTaxonToSpecies, getSpeciesName } from '@catch/domain/taxonomy/species';
import type { Taxonomy } from '@catch/domain/taxonomy/taxonomy';
import { ProblemError } from '../http/problems';
import { createSpeciesIndex } from './species-index';

interface MergeContext {
  orgId: string;
  taxonomy: Taxonomy;
  listedSpecies: Species[];
}

/** Returns the entries that `rows` describe, each once, with the rows' names and pictures applied. */
export function mergeSpecies(rows: NewSpecies[], context: MergeContext): Species[] {
  const index = createSpeciesIndex(context.listedSpecies);
  const entriesById = new Map<string, Species>();

  for (const row of rows) {
    const localNames = trimNames(row.localNames ?? {});
    const newEntry = createEntry(row, localNames, context);
    const entry = index.findMatch(newEntry) ?? newEntry;
    const mergedEntry = {
      ...entry,
      localNames: { ...entry.localNames, ...localNames },
      icon: row.icon ?? entry.icon,
    };
    assertNamed(mergedEntry);
    index.addEntry(mergedEntry);
    entriesById.set(mergedEntry.id, mergedEntry);
  }
  return [...entriesById.values()];
}

/** Drops blank names. */
export function trimNames(names: Translations): Translations {
  const entries = Object.entries(names).map(([language, name]) => [language, name.trim()]);
  return Object.fromEntries(entries.filter(([, name]) => name));
}

export function assertNamed(entry: Species): void {
  if (getSpeciesName(entry, 'en')) return;
  throw new ProblemError(
    'unprocessable',
    'A species needs a scientificName, a name in localNames or an aphiaId that the taxonomy knows.',
    { field: 'localNames' },
  );
}

function createEntry(
  row: NewSpecies,
  localNames: Translations,
  { orgId, taxonomy }: MergeContext,
): Species {
  const taxon = findTaxon(row, taxonomy);
  if (taxon) return convertTaxonToSpecies(taxon, orgId);

  const scientificName = row.scientificName?.trim() || undefined;
  const genus = taxonomy.findByName(scientificName?.split(' ')[0] ?? '');
  return {
    id: String(row.aphiaId ?? randomUUID()),
    orgId,
    aphiaId: row.aphiaId ?? undefined,
    scientificName,
    localNames,
    icon: genus?.icon ?? 'fish',
    active: true,
  };
}

function findTaxon({ aphiaId, scientificName }: NewSpecies, taxonomy: Taxonomy): Taxon | undefined {
  const taxonById = aphiaId ? taxonomy.findById(aphiaId) : undefined;
  const taxonByName = scientificName ? taxonomy.findByName(scientificName) : undefined;
  if (taxonById && taxonByName && taxonById !== taxonByName) {
    throw new ProblemError(
      'unprocessable',
      `aphiaId ${aphiaId} is ${taxonById.valid_name}, but ${scientificName} is ${taxonByName.AphiaID}.`,
      { field: 'aphiaId' },
    );
  }
  return taxonById ?? taxonByName;
}
