import {
  isEditableStatus,
  MAX_MESSAGE_LENGTH,
  MAX_REPORTS_PER_RECORD,
} from '@catch/domain/records/record';
import type { Rejection } from '@catch/domain/records/rejection';
import { formatInstant } from '@catch/domain/time';
import type { CatalogueCommands, Records } from '../client';
import type { ClientContext } from '../context';
import { ClientError } from '../errors';
import { createUuid } from '../identifiers';
import { RECORD_PAGE_SIZE } from '../store/disk-reader';
import { getActiveProfile } from '../store/profiles';
import { assertStatus } from './assert-status';
import { convertToLocalRecord, getUploadingIds } from './local-record';
import { reviseRecord, shiftTimes } from './record-versions';
import { createInvalidError, saveRecord } from './save-record';
import { readTallies } from './tallies';

export function createRecordCommands(
  context: ClientContext,
  catalogue: CatalogueCommands,
  requestSync: (profileId: string) => Promise<void>,
): Records {
  const { store, services } = context;

  async function changeOutbox(applyChange: (profileId: string) => Promise<void>): Promise<void> {
    const profileId = getActiveProfile(store).id;
    await applyChange(profileId);
    void requestSync(profileId);
  }

  return {
    createRecordId: () => createUuid(services),
    async saveDraft(draft) {
      const key = { profileId: getActiveProfile(store).id, id: draft.id };
      await store.commit((transaction) => transaction.putDocument('draft', key, draft));
    },
    async discardDraft(id) {
      const key = { profileId: getActiveProfile(store).id, id };
      await store.commit((transaction) => transaction.deleteDocument('draft', key));
    },
    saveRecord: (input) =>
      changeOutbox((profileId) => saveRecord(context, catalogue, profileId, input)),
    deleteRecord: (id) => changeOutbox((profileId) => deleteRecord(context, profileId, id)),
    correctRecordTime: (id) =>
      changeOutbox((profileId) => correctRecordTime(context, profileId, id)),
    reportMistake: (id, message) =>
      changeOutbox((profileId) => reportMistake(context, profileId, id, message.trim())),
    async findRecord(id) {
      const profileId = getActiveProfile(store).id;
      const record = await store.query((reader) => reader.findRecord(profileId, id));
      return record && convertToLocalRecord(record, getUploadingIds(store, profileId));
    },
    async loadMoreRecords() {
      const profileId = getActiveProfile(store).id;
      await store.query((reader) => {
        const loadedCount = store.countRows('record', { profileId, category: 'sent' });
        const unreadableCount = store.countRows('unreadable', { profileId });
        return reader.loadSentRecords(profileId, loadedCount + unreadableCount + RECORD_PAGE_SIZE);
      });
    },
    getTallies: async () => readTallies(context, getActiveProfile(store)),
  };
}

function deleteRecord({ store }: ClientContext, profileId: string, id: string): Promise<void> {
  return store.commit(async (transaction) => {
    const record = await transaction.findRecord(profileId, id);
    if (!record || record.state === 'withdrawing' || record.state === 'withdrawn') return;
    assertStatus(store, { profileId, id }, record, isEditableStatus);

    transaction.deleteDocument('draft', { profileId, id });
    const state = record.wasAttempted ? 'withdrawing' : 'withdrawn';
    transaction.putRecord(profileId, { ...record, state, refusal: undefined });
  });
}

/** Does nothing unless the record is rejected for its time, so a repeated tap shifts it once. */
function correctRecordTime({ store, clock }: ClientContext, profileId: string, id: string) {
  const { nowMs } = clock.readClock();
  return store.commit(async (transaction) => {
    const record = await transaction.findRecord(profileId, id);
    const shiftMs = record?.refusal?.clockCorrectionMs;
    if (!record || shiftMs === undefined) return;
    const times = shiftTimes(record.upload, shiftMs);
    transaction.putRecord(profileId, reviseRecord(record, times, nowMs));
  });
}

async function reportMistake(
  { store, clock, services }: ClientContext,
  profileId: string,
  recordId: string,
  message: string,
): Promise<void> {
  const rejection = validateMessage(message);
  if (rejection) throw createInvalidError(rejection);
  const reportedAt = formatInstant(clock.readClock().nowMs);

  await store.commit(async (transaction) => {
    const record = await transaction.findRecord(profileId, recordId);
    assertStatus(store, { profileId, id: recordId }, record, (status) => status === 'sent');
    const { reports = [] } = record;
    const isRepeat = reports.some((report) => report.message === message && !report.answer);
    if (isRepeat) return;
    if (reports.length >= MAX_REPORTS_PER_RECORD) {
      throw new ClientError('record_locked', `Record ${recordId} has ${reports.length} reports.`);
    }
    const report = { id: createUuid(services), recordId, message, reportedAt, isSent: false };
    transaction.putRecord(profileId, { ...record, reports: [...reports, report] });
  });
}

function validateMessage(message: string): Rejection | undefined {
  if (message === '') return { code: 'required', field: 'message' };
  if (message.length <= MAX_MESSAGE_LENGTH) return undefined;
  return { code: 'text_too_long', field: 'message', params: { max: MAX_MESSAGE_LENGTH } };
}
