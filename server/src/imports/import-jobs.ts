/** The work that runs in a worker thread, and the messages that cross the boundary. */
import type { FormImportQuery, ListImportQuery } from '@catch/domain/api/imports';
import { MAX_ROW_COUNT } from '@catch/domain/imports/limits';
import type { ImportNote } from '@catch/domain/imports/notes';
import { readSiteList } from './lists/site-list';
import { readSpeciesList } from './lists/species-list';
import { readTable } from './read-table';
import type { OrganisationContext } from './xlsform/convert-questions';
import { readForm } from './xlsform/read-form';

export type ImportJob = { bytes: Uint8Array } & (
  | { kind: 'sites'; query: ListImportQuery }
  | { kind: 'species'; query: ListImportQuery; defaultLanguage: string }
  | { kind: 'form'; query: FormImportQuery; context: OrganisationContext }
);

export interface ImportResults {
  sites: ReturnType<typeof readSiteList>;
  species: ReturnType<typeof readSpeciesList>;
  form: ReturnType<typeof readForm>;
}

export type WorkerReply<Result> = { result: Result } | { refusal: ImportNote };

export async function executeJob(job: ImportJob): Promise<ImportResults[ImportJob['kind']]> {
  const sheets = await readTable(job.bytes, MAX_ROW_COUNT);
  switch (job.kind) {
    case 'sites':
      return readSiteList(sheets, job.query);
    case 'species':
      return readSpeciesList(sheets, job.query, job.defaultLanguage);
    case 'form':
      return readForm(sheets, job.query, job.context);
  }
}
