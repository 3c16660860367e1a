import type { RecordStatus } from '@catch/domain/records/record';
import { ClientError } from '../errors';
import type { RowKey } from '../store/documents';
import type { Store } from '../store/open-store';
import type { StoredRecord } from '../store/stored-record';
import { convertToLocalRecord, getUploadingIds } from './local-record';

/** Throws `record_locked` if `record` is absent, deleted, or in a status that is not allowed. */
export function assertStatus(
  store: Store,
  { profileId, id }: Required<RowKey>,
  record: StoredRecord | undefined,
  isAllowed: (status: RecordStatus) => boolean,
): asserts record is StoredRecord {
  const status = record && convertToLocalRecord(record, getUploadingIds(store, profileId))?.status;
  if (status && isAllowed(status)) return;
  throw new ClientError('record_locked', `Record ${id} is ${status ?? 'deleted'}.`);
}
