import type { FormConfig } from '@catch/domain/forms/form';
import { validatePosition } from '@catch/domain/records/position';
import { isEditableStatus, type RecordStatus } from '@catch/domain/records/record';
import {
  createMalformedRejection,
  describeRejection,
  type Rejection,
} from '@catch/domain/records/rejection';
import { createRecordValidator, type RecordValidator } from '@catch/domain/records/validate-record';
import { validateRecordTime } from '@catch/domain/records/validate-time';
import type { CatalogueCommands } from '../client';
import type { ClockReading } from '../clock/corrected-clock';
import type { ClientContext } from '../context';
import { ClientError } from '../errors';
import { isInstant } from '../json';
import type { RecordInput } from '../model';
import type { StoredRecord } from '../store/stored-record';
import { assertStatus } from './assert-status';
import { createRecord, editRecord, hasSameContent } from './record-versions';

const validators = new WeakMap<FormConfig, RecordValidator>();

export async function saveRecord(
  { store, clock }: ClientContext,
  catalogue: CatalogueCommands,
  profileId: string,
  input: RecordInput,
): Promise<void> {
  const config = catalogue.getConfig(input.configId);
  if (!config) throw createInvalidError({ code: 'unknown_config', field: 'configId' });
  assertValidInput(input, config, catalogue);
  const reading = clock.readClock();
  const key = { profileId, id: input.id };

  await store.commit(async (transaction) => {
    const existing = await transaction.findRecord(profileId, input.id);
    const hasDraft = store.getRow('draft', key) !== undefined;
    if (hasDraft) transaction.deleteDocument('draft', key);

    if (existing) {
      const isRepeat = existing.state !== 'rejected' && hasSameContent(existing, input);
      // The upload does not wait for an open edit, which the server then takes as an amendment.
      const isAllowed = (status: RecordStatus) => isRepeat || hasDraft || isEditableStatus(status);
      assertStatus(store, key, existing, isAllowed);
      if (isRepeat) return;
    }
    const record = existing
      ? editRecord(existing, input, reading.nowMs)
      : createRecord(input, config.version, reading);
    if (record.upload.occurredAt !== existing?.upload.occurredAt) assertValidTime(record, reading);
    transaction.putRecord(profileId, record);
  });
}

function assertValidInput(input: RecordInput, config: FormConfig, catalogue: CatalogueCommands) {
  if (!isInstant(input.occurredAt)) {
    throw createInvalidError(createMalformedRejection('occurredAt is not an instant'));
  }
  const validateAnswers = validators.get(config) ?? createRecordValidator(config.fields);
  validators.set(config, validateAnswers);
  const rejection =
    validatePosition(input) ??
    validateAnswers(input, (speciesId) => catalogue.getSpecies(speciesId) !== undefined);
  if (rejection) throw createInvalidError(rejection);
}

function assertValidTime({ upload }: StoredRecord, { nowMs, isSuspect }: ClockReading): void {
  const rejection = validateRecordTime(upload, isSuspect ? Infinity : nowMs);
  if (rejection) throw createInvalidError(rejection);
}

export function createInvalidError(rejection: Rejection): ClientError {
  return new ClientError('record_invalid', describeRejection(rejection), { rejection });
}
