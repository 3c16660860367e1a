/** Holds the draft that is on screen, and writes each change to the device's store. */
import isEqual from 'fast-deep-equal';
import type { Records, View } from '../client';
import type { RecordInput } from '../model';
import { createObservable } from '../observable';
import { hasAnswers, isEditDraft, type Draft } from './draft';
import { improvePosition, type LocationFix } from './gps';

interface DraftSessionState {
  draft: Draft;
  /** The draft has changed since it was created, or was resumed from the store. */
  isChanged: boolean;
  /** Discarding the draft would lose something that the monitor entered. */
  hasContent: boolean;
  /** Only `open` accepts changes, which would restore a saved draft. `parked` still accepts a fix. */
  phase: 'open' | 'closing' | 'parked' | 'closed';
  /** The failure of the latest write. `draft` keeps every answer, so a retry loses nothing. */
  error?: unknown;
}

/** Each closing command resolves to whether it closed the session, and never rejects. */
export interface DraftSession extends View<DraftSessionState> {
  updateDraft: (update: (draft: Draft) => Draft) => void;
  acceptFix: (fix: LocationFix) => void;
  saveRecord: (input: RecordInput) => Promise<boolean>;
  /** Stores the draft if `hasContent`, and otherwise discards it. */
  parkDraft: () => Promise<boolean>;
  discardDraft: () => Promise<boolean>;
}

const EDITABLE_KEYS = ['landingSiteId', 'occurredAt', 'values', 'lines'] as const;

type DraftStore = Pick<Records, 'saveDraft' | 'discardDraft' | 'saveRecord'>;

export function createDraftSession(
  store: DraftStore,
  initialDraft: Draft,
  isResumed = false,
): DraftSession {
  const { getSnapshot, setSnapshot, subscribe } = createObservable<DraftSessionState>({
    draft: initialDraft,
    isChanged: isResumed,
    hasContent: hasContent(initialDraft),
    phase: 'open',
  });

  function setState(changes: Partial<DraftSessionState>) {
    setSnapshot({ ...getSnapshot(), ...changes });
  }

  function setError(error: unknown) {
    if (error !== getSnapshot().error) setState({ error });
  }

  function hasContent(draft: Draft): boolean {
    if (!isEditDraft(draft)) return hasAnswers(draft);
    return isResumed || EDITABLE_KEYS.some((key) => !isEqual(draft[key], initialDraft[key]));
  }

  function replaceDraft(draft: Draft, isChanged: boolean) {
    if (draft === getSnapshot().draft) return;
    setState({ draft, isChanged, hasContent: hasContent(draft) });
    if (isChanged) store.saveDraft(draft).then(() => setError(undefined), setError);
  }

  async function closeSession(
    write: () => Promise<void>,
    phase: 'parked' | 'closed' = 'closed',
  ): Promise<boolean> {
    if (getSnapshot().phase !== 'open') return false;
    setState({ phase: 'closing' });
    try {
      await write();
      setState({ phase, error: undefined });
      return true;
    } catch (error) {
      setState({ phase: 'open', error });
      return false;
    }
  }

  function discardDraft() {
    return closeSession(async () => {
      const { draft, isChanged } = getSnapshot();
      if (isChanged) await store.discardDraft(draft.id);
    });
  }

  return {
    getSnapshot,
    subscribe,
    updateDraft(update) {
      const { draft, phase } = getSnapshot();
      if (phase === 'open') replaceDraft(update(draft), true);
    },
    acceptFix(fix) {
      const { draft, isChanged, phase } = getSnapshot();
      if (phase !== 'open' && phase !== 'parked') return;
      const position = improvePosition(draft.position, fix);
      if (position !== draft.position) replaceDraft({ ...draft, position }, isChanged);
    },
    saveRecord: (input) => closeSession(() => store.saveRecord(input)),
    parkDraft() {
      const { draft } = getSnapshot();
      return hasContent(draft)
        ? closeSession(() => store.saveDraft(draft), 'parked')
        : discardDraft();
    },
    discardDraft,
  };
}
