/** Holds the draft that the editor's screens share, stores each change, and publishes it. */
import type { ServerApi, View } from '@catch/client/client';
import { hasProblemCode } from '@catch/client/errors';
import type { Profile } from '@catch/client/model';
import { createObservable } from '@catch/client/observable';
import { createSerialQueue } from '@catch/client/serial-queue';
import type { PublishedField } from '@catch/domain/forms/field-history';
import type { FormConfig } from '@catch/domain/forms/form';
import { createDraftStorage } from './draft-storage';
import {
  createFormDraft,
  isSameForm,
  prepareFields,
  rebaseDraft,
  type FormDraft,
} from './form-draft';

interface EditorState {
  draft: FormDraft;
  isSaving: boolean;
  /** The failure of the latest write. `draft` keeps every edit, so a retry loses nothing. */
  writeError?: unknown;
}

export interface EditorSession extends View<EditorState> {
  /** Applies `update` at once, and stores the result in the background. */
  updateDraft: (update: (draft: FormDraft) => FormDraft) => void;
  /** Never rejects: a failure goes to `writeError`. */
  saveDraft: () => Promise<void>;
  /** Fetches the newest version and rebases the draft on it. */
  refreshDraft: () => Promise<void>;
  /** `outdated`: another admin published first, and the draft now includes their version. */
  publishDraft: () => Promise<'published' | 'outdated'>;
}

/** Needs no connection. `syncedConfig` is the version that the device records with. */
export async function openEditorSession(
  api: ServerApi,
  profile: Profile,
  syncedConfig: FormConfig,
): Promise<EditorSession> {
  const { currency } = profile.organisation;
  const storage = createDraftStorage(api, profile.id);
  // One request at a time, so that a late reply never rebases the draft on an older version.
  const enqueueRequest = createSerialQueue();
  const { getSnapshot, setSnapshot, subscribe } = createObservable<EditorState>({
    draft: (await storage.readDraft()) ?? createFormDraft(syncedConfig),
    isSaving: false,
  });

  function updateDraft(update: (draft: FormDraft) => FormDraft) {
    setSnapshot({ ...getSnapshot(), draft: update(getSnapshot().draft), isSaving: true });
    void saveDraft();
  }

  async function saveDraft() {
    const { draft } = getSnapshot();
    let writeError: unknown;
    try {
      await storage.writeDraft(draft);
    } catch (error) {
      writeError = error;
    }
    if (draft === getSnapshot().draft) setSnapshot({ draft, isSaving: false, writeError });
  }

  function acceptConfig(config: FormConfig, history?: PublishedField[]) {
    updateDraft((draft) => rebaseDraft(draft, config, history ?? draft.history, currency));
  }

  async function fetchNewestConfig(): Promise<FormConfig> {
    const [config, history] = await Promise.all([
      api.sendRequest<FormConfig>('GET', '/config'),
      api.sendRequest<PublishedField[]>('GET', '/config/keys'),
    ]);
    acceptConfig(config, history);
    return config;
  }

  async function submitDraft({ fields, base }: FormDraft) {
    const body = { fields: prepareFields(fields, currency), basedOn: base.id };
    const earlierSubmission = getSnapshot().draft.submittedFields;
    updateDraft((draft) => ({ ...draft, submittedFields: fields }));
    try {
      acceptConfig(await api.sendRequest<FormConfig>('POST', '/config', body));
      return 'published';
    } catch (error) {
      if (!hasProblemCode(error, 'config_outdated')) throw error;
      // The newer version may be this admin's earlier submission, whose reply was lost.
      updateDraft((draft) => ({ ...draft, submittedFields: earlierSubmission }));
      const newestConfig = await fetchNewestConfig();
      return isSameForm(fields, newestConfig.fields, currency) ? 'published' : 'outdated';
    }
  }

  if (syncedConfig.version > getSnapshot().draft.base.version) acceptConfig(syncedConfig);

  return {
    getSnapshot,
    subscribe,
    updateDraft,
    saveDraft,
    async refreshDraft() {
      await enqueueRequest(fetchNewestConfig);
    },
    publishDraft() {
      // Read before queueing, so that only the draft that the admin reviewed can be published.
      const { draft } = getSnapshot();
      return enqueueRequest(() => submitDraft(draft));
    },
  };
}
