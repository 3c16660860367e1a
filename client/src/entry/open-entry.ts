/** Opens a new, resumed or edited record for entry. */
import type { FormConfig } from '@catch/domain/forms/form';
import { isEditableStatus } from '@catch/domain/records/record';
import type { Client } from '../client';
import { ClientError } from '../errors';
import type { Catalogue } from '../model';
import {
  createDraft,
  createEditDraft,
  createNextBoatDraft,
  type DraftOptions,
} from './create-draft';
import type { Draft } from './draft';
import { createDraftSession, type DraftSession } from './draft-session';
import { createEntryForm, type EntryForm } from './entry-form';

export interface Entry {
  /** Opened by "Save and next boat". */
  isNextBoat?: boolean;
  form: EntryForm;
  session: DraftSession;
}

/** Preselects the site of the member's latest record, which is a fact about the shift. */
export function startEntry(client: Client, catalogue: Catalogue): Entry {
  const latestSiteId = client.views.records.getSnapshot().records[0]?.landingSiteId;
  const draft = createDraft(createDraftOptions(client, catalogue, latestSiteId));
  const form = createEntryForm(catalogue.config.fields);
  return { form, session: createDraftSession(client.records, draft) };
}

export function startNextBoatEntry(client: Client, catalogue: Catalogue, siteId: string): Entry {
  const form = createEntryForm(catalogue.config.fields);
  const draft = createNextBoatDraft(form, createDraftOptions(client, catalogue, siteId));
  return { isNextBoat: true, form, session: createDraftSession(client.records, draft) };
}

/** Returns undefined if the active member has no draft `draftId`. */
export function resumeEntry(client: Client, draftId: string | undefined): Entry | undefined {
  const drafts = client.views.drafts.getSnapshot() as Draft[];
  const draft = drafts.find(({ id }) => id === draftId);
  if (!draft) return undefined;
  const form = createEntryForm(requireConfig(client, draft.configId).fields);
  return { form, session: createDraftSession(client.records, draft, true) };
}

export async function startEditEntry(client: Client, recordId: string): Promise<Entry> {
  const record = await client.records.findRecord(recordId);
  if (!record || !isEditableStatus(record.status)) {
    throw new ClientError('record_locked', `Record ${recordId} is absent or not editable.`);
  }
  const form = createEntryForm(requireConfig(client, record.configId).fields);
  const draft = createEditDraft(form, record);
  return { form, session: createDraftSession(client.records, draft) };
}

function createDraftOptions(
  client: Client,
  { config, sites }: Catalogue,
  siteId: string | undefined,
): DraftOptions {
  return {
    id: client.records.createRecordId(),
    configId: config.id,
    clock: client.device.readClock(),
    landingSiteId: sites.find(({ id, active }) => id === siteId && active)?.id,
  };
}

function requireConfig(client: Client, configId: string): FormConfig {
  const config = client.catalogue.getConfig(configId);
  if (!config) throw new ClientError('storage_read_failed', `Form ${configId} is not stored.`);
  return config;
}
