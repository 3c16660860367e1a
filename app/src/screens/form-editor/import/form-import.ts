/** The requests of an XLSForm import. Only `applyImport` stores anything. */
import type { ServerApi } from '@catch/client/client';
import type { BatchCounts } from '@catch/domain/api/batch';
import type { FormImport, FormImportQuery } from '@catch/domain/api/imports';
import type { QuestionMapping, QuestionRole } from '@catch/domain/imports/roles';
import { buildPath } from '../../../state/server-data';

export const LIST_NAMES = ['sites', 'species'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export interface FormUpload {
  bytes: Uint8Array;
  query: FormImportQuery;
}

export interface ImportPreview {
  upload: FormUpload;
  form: FormImport;
  /** What storing each list would change. */
  listCounts: Record<ListName, BatchCounts>;
}

export function readForm(api: ServerApi, { bytes, query }: FormUpload): Promise<FormImport> {
  return api.sendRequest('POST', buildPath('/config/import', query), bytes);
}

export async function previewImport(api: ServerApi, upload: FormUpload): Promise<ImportPreview> {
  const form = await readForm(api, upload);
  const countChanges = (list: ListName) =>
    api.sendRequest<BatchCounts>('POST', `/${list}:batch?dryRun=true`, { rows: form[list] });
  const [sites, species] = await Promise.all([countChanges('sites'), countChanges('species')]);
  return { upload, form, listCounts: { sites, species } };
}

/** Stores `acceptedLists` and returns the final form. Safe to repeat after a failure. */
export async function applyImport(
  api: ServerApi,
  { upload, form }: ImportPreview,
  acceptedLists: ListName[],
): Promise<FormImport> {
  for (const list of acceptedLists) {
    await api.sendRequest('POST', `/${list}:batch`, { rows: form[list] });
  }
  // A condition on a site or species holds its id, which exists only once the list is stored.
  const needsIds = form.notes.some((note) => note.code === 'condition_needs_list');
  return needsIds && acceptedLists.length > 0 ? readForm(api, upload) : form;
}

/** Gives `role` to the question `name`, which loses any other role. */
export function assignRole(
  mapping: QuestionMapping,
  role: QuestionRole,
  name: string | undefined,
): QuestionMapping {
  const otherEntries = Object.entries(mapping).filter(([, mappedName]) => mappedName !== name);
  return { ...Object.fromEntries(otherEntries), [role]: name };
}
