/** Everything but records is stored as a JSON document, keyed by kind, profile and id. */
import type { Membership } from '@catch/domain/api/members';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species, Taxon } from '@catch/domain/api/species';
import type { SiteResults } from '@catch/domain/api/summary';
import type { RecordsRevision } from '@catch/domain/api/sync';
import type { FormConfig } from '@catch/domain/forms/form';
import { parseJson } from '@catch/domain/json';
import type { Language } from '@catch/domain/languages';
import type { PlausibilityBounds } from '@catch/domain/plausibility/bounds';
import type { ClockState } from '../clock/clock-state';
import { isJsonObject } from '../json';
import type { Profile, StoredDraft } from '../model';

export interface DeviceSettings {
  language?: Language;
  /** `language` was chosen while no profile was active, so it applies to the next one. */
  appliesLanguageToNextProfile?: boolean;
  serverUrl?: string;
  unlockedProfileId?: string;
}

export interface StoredProfile extends Profile, Membership {
  membershipRevision: string;
  configId: string;
  /** A signed-out profile is hidden, and keeps its data for its member's return. */
  isSignedOut: boolean;
  language?: Language;
  /** The server has not been told of `language`. */
  isLanguageUnsent?: boolean;
}

export interface SyncState {
  lastSyncAt?: string;
  lastConfigCheckAt?: string;
  /** The newest revision received. It covers every record that this device has marked sent. */
  knownRevision?: RecordsRevision;
  /** The revision up to which the server's changes have been applied here. */
  pulledRevision?: RecordsRevision;
  /** Where an interrupted pull resumes. */
  pullCursor?: string;
  /** The server was restored, and the sent records have not all been checked against it. */
  isReconciling?: boolean;
}

interface CachedResource<Content> {
  revision: string;
  content: Content;
}

export interface Documents {
  device: DeviceSettings;
  clock: ClockState;
  profile: StoredProfile;
  syncState: SyncState;
  config: FormConfig;
  sites: CachedResource<LandingSite[]>;
  species: CachedResource<Species[]>;
  bounds: CachedResource<PlausibilityBounds>;
  results: CachedResource<SiteResults>;
  taxon: Taxon;
  draft: StoredDraft;
  /** The only kind that is read on demand rather than at launch. */
  cache: { value: unknown };
}

export type DocumentKind = keyof Documents;

/** `profileId` is absent for a document of the device, and `id` for the only one of its kind. */
export interface RowKey {
  profileId?: string;
  id?: string;
}

const REQUIRED_PROPERTIES: { [Kind in DocumentKind]: (keyof Documents[Kind])[] } = {
  device: [],
  clock: ['wallMs', 'offsetMs', 'jumpTotalMs'],
  profile: ['id', 'serverUrl', 'member', 'organisation', 'configId'],
  syncState: [],
  config: ['id', 'version', 'fields'],
  sites: ['revision', 'content'],
  species: ['revision', 'content'],
  bounds: ['revision', 'content'],
  results: ['revision', 'content'],
  taxon: ['valid_AphiaID', 'valid_name'],
  draft: ['id', 'configId'],
  cache: ['value'],
};

export const PRELOADED_KINDS: DocumentKind[] = (
  Object.keys(REQUIRED_PROPERTIES) as DocumentKind[]
).filter((kind) => kind !== 'cache');

/** Returns undefined if `body` is unreadable. */
export function parseDocument<Kind extends DocumentKind>(
  kind: Kind,
  body: string,
): Documents[Kind] | undefined {
  const document = parseJson(body);
  const isReadable =
    isJsonObject(document) && REQUIRED_PROPERTIES[kind].every((property) => property in document);
  return isReadable ? (document as Documents[Kind]) : undefined;
}
