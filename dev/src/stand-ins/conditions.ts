/** The field conditions that the panel sets and the app's frame reads, through localStorage. */

const STORAGE_KEY = 'dev.conditions';

export interface Conditions {
  network: 'online' | 'airplane' | 'lostReplies' | 'captivePortal';
  gps: 'accurate' | 'inaccurate' | 'slow' | 'stale' | 'noFix' | 'denied';
  /** Days by which the phone's clock is ahead. */
  clockOffsetDays: string;
}

const DEFAULT_CONDITIONS: Conditions = { network: 'online', gps: 'accurate', clockOffsetDays: '0' };

export function readConditions(): Conditions {
  return { ...DEFAULT_CONDITIONS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function writeConditions(conditions: object): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(conditions));
}

/** Calls `listener` now, and whenever the panel changes a condition. */
export function watchConditions(listener: (conditions: Conditions) => void): () => void {
  function handleStorage({ key }: StorageEvent) {
    if (key === STORAGE_KEY) listener(readConditions());
  }
  addEventListener('storage', handleStorage);
  listener(readConditions());
  return () => removeEventListener('storage', handleStorage);
}
