/** Reads and updates of the documents that describe profiles. */
import { ClientError } from '../errors';
import type { DeviceSettings, StoredProfile, SyncState } from './documents';
import type { Store, Transaction } from './open-store';

export function listSignedInProfiles(store: Store): StoredProfile[] {
  return store.listRows('profile').filter((profile) => !profile.isSignedOut);
}

export function getProfile(store: Store, profileId: string): StoredProfile {
  const profile = store.getRow('profile', { profileId });
  if (profile && !profile.isSignedOut) return profile;
  throw new ClientError('session_expired', `Profile ${profileId} is not signed in.`);
}

/** A profile whose form is unreadable is not active until a sync has fetched the form again. */
export function findActiveProfile(store: Store): StoredProfile | undefined {
  const profileId = store.getRow('activeProfile')?.profileId;
  const profile = store.getRow('profile', { profileId });
  if (!profile || profile.isSignedOut) return undefined;
  return store.getRow('config', { profileId, id: profile.configId }) && profile;
}

export function getActiveProfile(store: Store): StoredProfile {
  const profile = findActiveProfile(store);
  if (!profile) throw new ClientError('session_expired', 'No profile is active.');
  return profile;
}

export function updateProfile(
  store: Store,
  transaction: Transaction,
  profileId: string,
  changes: Partial<StoredProfile>,
): void {
  const profile = getProfile(store, profileId);
  transaction.putDocument('profile', { profileId }, { ...profile, ...changes });
}

export function getSyncState(store: Store, profileId: string): SyncState {
  return store.getRow('syncState', { profileId }) ?? {};
}

export function updateSyncState(
  store: Store,
  transaction: Transaction,
  profileId: string,
  changes: SyncState,
): void {
  const syncState = getSyncState(store, profileId);
  transaction.putDocument('syncState', { profileId }, { ...syncState, ...changes });
}

export function updateDeviceSettings(
  store: Store,
  transaction: Transaction,
  changes: DeviceSettings,
): void {
  transaction.putDocument('device', {}, { ...store.getRow('device'), ...changes });
}
