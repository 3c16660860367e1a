/** Imports an XLSForm for one organisation: its earlier keys, its currency and its lists. */
import type { FormImport, FormImportQuery } from '@catch/domain/api/imports';
import type { Taxonomy } from '@catch/domain/taxonomy/taxonomy';
import { normaliseText } from '@catch/domain/text';
import type { Queries } from '../database/connect';
import { listFieldMeanings } from '../forms/form-store';
import { readOrganisation } from '../members/organisations';
import { listSites } from '../sites/site-store';
import { createSpeciesIndex } from '../species/species-index';
import { listSpecies } from '../species/species-store';
import { loadTaxonomy } from '../species/taxonomy-store';
import type { ImportResults } from './import-jobs';
import type { ImportRunner } from './import-runner';
import { createIndexEntry, matchCandidate, matchSpecies } from './lists/match-species';
import { collectSites } from './lists/site-list';

interface FormUpload {
  orgId: string;
  bytes: Uint8Array;
  query: FormImportQuery;
}

export async function importForm(
  queries: Queries,
  runImport: ImportRunner,
  { orgId, ...upload }: FormUpload,
): Promise<FormImport> {
  const { currency } = await readOrganisation(queries, orgId);
  const context = { currency, earlierFields: await listFieldMeanings(queries, orgId) };
  const taxonomy = await loadTaxonomy(queries);

  let form = await runImport({ kind: 'form', ...upload, context });
  // A condition on the site or species holds an id, which only the first pass's choices can find.
  if (form.notes.some(({ code }) => code === 'condition_needs_list')) {
    const choiceIds = await findChoiceIds(queries, orgId, form, taxonomy);
    form = await runImport({ kind: 'form', ...upload, context: { ...context, choiceIds } });
  }

  const { siteCandidates, speciesCandidates, notes, ...draft } = form;
  const sites = collectSites(siteCandidates, notes);
  const species = await matchSpecies(
    speciesCandidates,
    taxonomy,
    await listSpecies(queries, orgId),
  );
  return { ...draft, sites, species: species.rows, notes: [...notes, ...species.notes] };
}

async function findChoiceIds(
  queries: Queries,
  orgId: string,
  form: ImportResults['form'],
  taxonomy: Taxonomy,
) {
  const sites = await listSites(queries, orgId);
  const siteIdsByName = new Map(sites.map(({ name, id }) => [normaliseText(name), id]));
  const speciesIndex = createSpeciesIndex(await listSpecies(queries, orgId));
  return {
    site: new Map(
      form.siteCandidates.map(({ choiceName, name }) => [
        choiceName,
        siteIdsByName.get(normaliseText(name)),
      ]),
    ),
    species: new Map(
      form.speciesCandidates.map((candidate) => {
        const entry = createIndexEntry(matchCandidate(candidate, taxonomy).species);
        return [candidate.choiceName, speciesIndex.findMatch(entry)?.id];
      }),
    ),
  };
}
