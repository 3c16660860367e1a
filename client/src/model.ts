/** The data that the client presents to screens. */
import type { Member, Organisation } from '@catch/domain/api/members';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species } from '@catch/domain/api/species';
import type { FormConfig } from '@catch/domain/forms/form';
import type { Language } from '@catch/domain/languages';
import type { MistakeReport, RecordStatus, RecordUpload } from '@catch/domain/records/record';
import type { Rejection } from '@catch/domain/records/rejection';
import type { ClientErrorCode } from './errors';

export interface DeviceState {
  /** Undefined until someone chooses one. */
  language: Language | undefined;
  /** The server of the next sign-in. Each profile keeps its own. */
  serverUrl: string;
  isOnline: boolean;
}

/** A member who has signed in on this device. */
export interface Profile {
  id: string;
  serverUrl: string;
  member: Member;
  organisation: Organisation;
  hasPin: boolean;
  /** Recording continues in every state; only `active` uploads. */
  sessionState: 'active' | 'expired' | 'deactivated';
}

export interface Catalogue {
  config: FormConfig;
  /** By name, with retired ones. */
  sites: LandingSite[];
  /** The organisation's list in tile order, with retired ones. */
  species: Species[];
}

export interface LocalRecord extends RecordUpload {
  status: Exclude<RecordStatus, 'draft'>;
  rejection?: Rejection;
  /** The server's English sentence, for a code that this app does not know. */
  rejectReason?: string;
  /** An edit was rejected and the server keeps the version before it. */
  earlierVersionStands?: boolean;
  /** A restored server lacks its form, site, species or author, and holds it for an admin. */
  isHeld?: boolean;
  /** For a record rejected for the device's clock: what `correctRecordTime` would set. */
  correctedOccurredAt?: string;
  serverReceivedAt?: string;
  corrected?: boolean;
  excluded?: boolean;
  reports?: (MistakeReport & { isSent: boolean })[];
}

/** What a monitor enters. The client adds the timestamps and the form's version. */
export type RecordInput = Omit<RecordUpload, 'capturedAt' | 'updatedAt' | 'configVersion'>;

export interface RecordList {
  /** Newest first: every unsent record, and the sent ones loaded so far. */
  records: LocalRecord[];
  hasMore: boolean;
}

/** An unfinished record, or an unfinished edit. It has the id of the record that it becomes. */
export interface StoredDraft {
  id: string;
  configId: string;
}

export interface SyncStatus {
  isSyncing: boolean;
  /** The end of the last sync in which every step succeeded. */
  lastSyncAt?: string;
  lastConfigCheckAt?: string;
  /** Pending and uploading records, and queued withdrawals and mistake reports. */
  pendingCount: number;
  rejectedCount: number;
  /** Rows that could not be read. They stay on disk. */
  unreadableCount: number;
  failure?: { code: ClientErrorCode; step: 'upload' | 'download' };
}

export interface Tally {
  recordCount: number;
  totalWeightKg: number;
}
