import { normaliseText } from '@catch/domain/text';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Views } from './client';
import type { ClientContext } from './context';
import { getServerUrl } from './device';
import type { Catalogue, DeviceState, Profile, RecordList, SyncStatus } from './model';
import { listLocalRecords } from './records/local-record';
import type { StoredProfile } from './store/documents';
import type { TableName } from './store/memory-tables';
import type { Store } from './store/open-store';
import { findActiveProfile, getSyncState, listSignedInProfiles } from './store/profiles';
import { createView } from './store/view';

/** The tables that `findActiveProfile` reads. */
const ACTIVE_PROFILE_TABLES: TableName[] = ['activeProfile', 'profile', 'config'];

const NO_RECORDS: RecordList = { records: [], hasMore: false };
const NO_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  pendingCount: 0,
  rejectedCount: 0,
  unreadableCount: 0,
};

export function createViews(context: ClientContext): Views {
  const { store } = context;

  function createProfileView<Value>(
    tables: TableName[],
    lockedValue: Value,
    readValue: (store: Store, profile: StoredProfile) => Value,
  ) {
    return createView(store, [...ACTIVE_PROFILE_TABLES, ...tables], () => {
      const profile = findActiveProfile(store);
      return profile ? readValue(store, profile) : lockedValue;
    });
  }

  return {
    device: createView(store, [...ACTIVE_PROFILE_TABLES, 'device', 'connectivity'], () =>
      readDeviceState(context),
    ),
    profiles: createView(store, ['profile'], () => listSignedInProfiles(store).map(convertProfile)),
    activeProfile: createProfileView([], undefined, (_, profile) => convertProfile(profile)),
    catalogue: createProfileView(['sites', 'species'], undefined, readCatalogue),
    records: createProfileView(['record', 'uploading', 'paging'], NO_RECORDS, readRecordList),
    drafts: createProfileView(['draft'], [], (_, { id }) =>
      store.listRows('draft', { profileId: id }),
    ),
    syncStatus: createProfileView(
      ['record', 'unreadable', 'syncState', 'syncActivity'],
      NO_SYNC_STATUS,
      readSyncStatus,
    ),
    bounds: createProfileView(
      ['bounds'],
      undefined,
      (_, { id }) => store.getRow('bounds', { profileId: id })?.content,
    ),
    results: createProfileView(
      ['results'],
      undefined,
      (_, { id }) => store.getRow('results', { profileId: id })?.content,
    ),
  };
}

function readDeviceState(context: ClientContext): DeviceState {
  const { store } = context;
  return {
    language: findActiveProfile(store)?.language ?? store.getRow('device')?.language,
    serverUrl: getServerUrl(context),
    isOnline: store.getRow('connectivity')?.isOnline ?? false,
  };
}

function convertProfile(profile: StoredProfile): Profile {
  const { id, serverUrl, member, organisation, hasPin, sessionState } = profile;
  return { id, serverUrl, member, organisation, hasPin, sessionState };
}

function readCatalogue(store: Store, profile: StoredProfile): Catalogue | undefined {
  const key = { profileId: profile.id };
  const config = store.getRow('config', { ...key, id: profile.configId });
  const sites = sortSitesByName(store.getRow('sites', key)?.content ?? []);
  return config && { config, sites, species: store.getRow('species', key)?.content ?? [] };
}

/** Avoids `localeCompare`, each call of which crosses into Java on Android. */
function sortSitesByName(sites: LandingSite[]): LandingSite[] {
  return sites
    .map((site) => ({ site, name: normaliseText(site.name) }))
    .sort((first, second) => Number(first.name > second.name) - Number(first.name < second.name))
    .map(({ site }) => site);
}

function readRecordList(store: Store, { id: profileId }: StoredProfile): RecordList {
  return {
    records: listLocalRecords(store, profileId),
    hasMore: store.getRow('paging', { profileId })?.hasMore ?? false,
  };
}

function readSyncStatus(store: Store, { id: profileId }: StoredProfile): SyncStatus {
  const { lastSyncAt, lastConfigCheckAt } = getSyncState(store, profileId);
  const activity = store.getRow('syncActivity', { profileId });
  return {
    isSyncing: activity?.isSyncing ?? false,
    failure: activity?.failure,
    lastSyncAt,
    lastConfigCheckAt,
    pendingCount: store.countRows('record', { profileId, category: 'outbox' }),
    rejectedCount: store.countRows('record', { profileId, category: 'rejected' }),
    unreadableCount: store.countRows('unreadable', { profileId }),
  };
}
