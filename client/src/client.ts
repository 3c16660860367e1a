/** The client's interface: all that screens can read and do. Commands reject with `ClientError`. */
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species, Taxon } from '@catch/domain/api/species';
import type { SiteResults } from '@catch/domain/api/summary';
import type { CountryPreset } from '@catch/domain/accounts';
import type { FormConfig } from '@catch/domain/forms/form';
import type { Language } from '@catch/domain/languages';
import type { PlausibilityBounds } from '@catch/domain/plausibility/bounds';
import type {
  Catalogue,
  DeviceState,
  LocalRecord,
  Profile,
  RecordInput,
  RecordList,
  StoredDraft,
  SyncStatus,
  Tally,
} from './model';
import type { DeviceClock, Unsubscribe } from './services';

/** A value derived from the TinyBase store. Its snapshot keeps its identity until it changes. */
export interface View<Value> {
  getSnapshot: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** All but `device` and `profiles` show the active profile's data alone. */
export interface Views {
  device: View<DeviceState>;
  profiles: View<Profile[]>;
  /** Undefined while nobody is signed in, or the device is locked. */
  activeProfile: View<Profile | undefined>;
  /** Defined whenever `activeProfile` is. */
  catalogue: View<Catalogue | undefined>;
  records: View<RecordList>;
  /** Oldest first. */
  drafts: View<StoredDraft[]>;
  syncStatus: View<SyncStatus>;
  /** The cached reply of `GET /bounds`. Undefined until a sync has fetched it. */
  bounds: View<PlausibilityBounds | undefined>;
  /** The cached reply of `GET /results`. Undefined until a sync has fetched it. */
  results: View<SiteResults | undefined>;
}

export interface Credentials {
  email: string;
  password: string;
}

export type UnlockResult =
  { outcome: 'unlocked' } | { outcome: 'wrong_pin' | 'delayed'; retryAfterMs: number };

export interface Accounts {
  signIn(credentials: Credentials): Promise<void>;
  /** Safe to repeat after a lost connection. */
  registerOrganisation(
    input: Credentials & { name: string; countryPreset: CountryPreset; displayName?: string },
  ): Promise<void>;
  /** `serverUrl` comes from a card's or mail's link, and never applies to an existing profile. */
  redeemCode(input: { code: string; password?: string; serverUrl?: string }): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Changes nothing while `pendingCount` is above 0. A card member's profile is only locked. */
  signOut(): Promise<{ pendingCount: number }>;
  setPin(pin: string): Promise<void>;
  /** Leaves the active profile, whose outbox keeps syncing. Screens call `setPin` first. */
  lockDevice(): Promise<void>;
  /** `pin` is ignored for a profile that has none. */
  unlockProfile(profileId: string, pin: string): Promise<UnlockResult>;
}

export interface Records {
  createRecordId(): string;
  saveDraft(draft: StoredDraft): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  /**
   * Validates and stores a new or edited record as pending, and removes its draft, in one commit.
   * An edit that has a draft is accepted even if its record was sent in the meantime.
   */
  saveRecord(input: RecordInput): Promise<void>;
  deleteRecord(recordId: string): Promise<void>;
  correctRecordTime(recordId: string): Promise<void>;
  reportMistake(recordId: string, message: string): Promise<void>;
  /** Also finds a record that `views.records` has not loaded. */
  findRecord(recordId: string): Promise<LocalRecord | undefined>;
  loadMoreRecords(): Promise<void>;
  getTallies(): Promise<{ today: Tally; month: Tally }>;
}

export interface CatalogueCommands {
  getConfig(configId: string): FormConfig | undefined;
  /** Looks in the organisation's list, then in cached look-ups and the bundled list. */
  getSpecies(speciesId: string): Species | undefined;
  /** Searches the same three, best first. */
  searchSpecies(query: string): Species[];
  /** Stores a look-up's result, so that it can be recorded at once and offline. */
  cacheTaxon: (taxon: Taxon) => Promise<Species>;
  /** For admins, online. */
  addSite: (site: Pick<LandingSite, 'name' | 'lat' | 'lon'>) => Promise<LandingSite>;
}

/** Direct calls to the active profile's server, for data that the device does not sync. */
export interface ServerApi {
  /** Sends a Uint8Array as a file and any other body as JSON. A 204 gives undefined. */
  sendRequest<Reply>(method: string, path: string, body?: unknown): Promise<Reply>;
  /** Like `sendRequest`, but to the server of the next sign-in, and without credentials. */
  sendPublicRequest<Reply>(method: string, path: string, body?: unknown): Promise<Reply>;
  /** Durable storage of the active profile, for replies to show offline and unfinished admin work. */
  readCache<Value>(key: string): Promise<Value | undefined>;
  /** An undefined `value` deletes the entry. */
  writeCache(key: string, value: unknown): Promise<void>;
}

export interface Device extends Pick<DeviceClock, 'startTimer'> {
  setLanguage(language: Language): Promise<void>;
  setServerUrl(serverUrl: string): Promise<void>;
  /** `nowMs` is `deviceMs` corrected by the offset learned at sync. If suspect, ask for the date. */
  readClock(): { nowMs: number; deviceMs: number; isSuspect: boolean };
}

interface Sync {
  /** Syncs every profile, skipping any backoff. Never rejects: failures go to `syncStatus`. */
  syncNow(): Promise<void>;
  /** Periodic sync runs only in the foreground. */
  setForeground(isForeground: boolean): void;
}

export interface Client {
  views: Views;
  accounts: Accounts;
  records: Records;
  catalogue: CatalogueCommands;
  api: ServerApi;
  device: Device;
  sync: Sync;
  /** Cancels timers and requests, and waits for queued writes. */
  close(): Promise<void>;
}
