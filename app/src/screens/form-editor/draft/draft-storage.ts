import type { ServerApi } from '@catch/client/client';
import { createSerialQueue } from '@catch/client/serial-queue';
import { extendFieldHistory, type PublishedField } from '@catch/domain/forms/field-history';
import type { FormDraft } from './form-draft';

/** Keeps a draft on the device. Its history has its own entry, since no keystroke changes it. */
export function createDraftStorage(api: ServerApi, profileId: string) {
  const draftKey = `form-draft:${profileId}`;
  const historyKey = `form-history:${profileId}`;
  const enqueueWrite = createSerialQueue();
  let pendingDraft: FormDraft | undefined;
  let storedHistory: PublishedField[] | undefined;

  async function readDraft(): Promise<FormDraft | undefined> {
    const draft = await api.readCache<Omit<FormDraft, 'history'>>(draftKey);
    const history = (await api.readCache<PublishedField[]>(historyKey)) ?? [];
    return draft && { ...draft, history: extendFieldHistory(history, draft.base.fields) };
  }

  /** A draft that a newer one replaces while it is queued is not written. */
  function writeDraft(draft: FormDraft): Promise<void> {
    pendingDraft = draft;
    return enqueueWrite(async () => {
      if (draft !== pendingDraft) return;
      const { history, ...edits } = draft;
      await api.writeCache(draftKey, edits);
      if (history !== storedHistory) await api.writeCache(historyKey, history);
      storedHistory = history;
    });
  }

  return { readDraft, writeDraft };
}
