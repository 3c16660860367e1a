/** An organisation with a small form and one monitor, for tests of the record API and screens. */
import { randomUUID } from 'node:crypto';
import type {
  Correction,
  RecordDetail,
  RecordPage,
  ReviewRequest,
} from '@catch/domain/api/records';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species } from '@catch/domain/api/species';
import type { BatchReply, RawBatch } from '@catch/domain/api/sync';
import type { FormConfig } from '@catch/domain/forms/form';
import type { CatchLine, MistakeReport, RecordUpload } from '@catch/domain/records/record';
import { DAY_MS, formatInstant, MINUTE_MS, type Clock } from '@catch/domain/time';
import { enrolMonitor, type ApiSession, type MemberSession } from './api-session';
import { createUploadMetadata, storeBatch } from './uploads';

const FIELDS = [
  { key: 'fishers', type: 'integer', required: true, labels: { en: 'Fishers' } },
  { key: 'note', type: 'text', labels: { en: 'Note' } },
  { key: 'species', type: 'species', required: true, labels: { en: 'Species' } },
  { key: 'weight', type: 'decimal', labels: { en: 'Weight' } },
  { key: 'length', type: 'decimal', labels: { en: 'Length' } },
];

/** Longer than the duplicate window, so that successive records are not flagged. */
const RECORD_INTERVAL_MS = 3 * MINUTE_MS;

export type RecordFixture = Awaited<ReturnType<typeof createRecordFixture>>;

export async function createRecordFixture(admin: MemberSession, clock: Clock) {
  const addSite = (name: string) => admin.fetchBody<LandingSite>('POST', '/sites', { name });
  const addSpecies = (name: string) =>
    admin.fetchBody<Species>('POST', '/species', { localNames: { en: name } });
  const monitor = await enrolMonitor(admin);
  const config = await admin.fetchBody<FormConfig>('POST', '/config', { fields: FIELDS });
  const site = await addSite('North beach');
  const species = await addSpecies('Reef mix');
  let lastRecordMs = clock.now() - 10 * DAY_MS;

  const buildLines = (...weights: number[]): CatchLine[] =>
    weights.map((weight) => ({ values: { species: species.id, weight } }));

  /** Returns a valid record of 12 kg, later than the one before. */
  function buildUpload(overrides: Partial<RecordUpload> = {}): RecordUpload {
    lastRecordMs += RECORD_INTERVAL_MS;
    const instant = overrides.occurredAt ?? formatInstant(lastRecordMs);
    return {
      ...createUploadMetadata(config, site.id, instant),
      gpsStatus: 'unavailable',
      values: { fishers: 2 },
      lines: buildLines(12),
      ...overrides,
    };
  }

  function buildEdit(upload: RecordUpload, weight: number): RecordUpload {
    const updatedAt = formatInstant(Date.parse(upload.updatedAt) + 1);
    return { ...upload, updatedAt, lines: buildLines(weight) };
  }

  function buildReport(recordId: string, message = 'It was 21 kg'): MistakeReport {
    return { id: randomUUID(), recordId, message, reportedAt: formatInstant(clock.now()) };
  }

  async function storeRecord(overrides?: Partial<RecordUpload>, author: ApiSession = monitor) {
    const upload = buildUpload(overrides);
    await storeBatch(author, { records: [upload] });
    return upload;
  }

  return {
    ...createRecordRequests(admin, monitor),
    admin,
    monitor,
    config,
    site,
    species,
    addSite,
    addSpecies,
    buildLines,
    buildUpload,
    buildEdit,
    buildReport,
    storeRecord,
  };
}

function createRecordRequests(admin: ApiSession, monitor: ApiSession) {
  const sendBatch = (batch: Partial<RawBatch>, author = monitor) =>
    author.fetchBody<BatchReply>('POST', '/records:batch', { records: [], ...batch });
  const readRecord = (id: string) => admin.fetchBody<RecordDetail>('GET', `/records/${id}`);
  return {
    sendBatch,
    readRecord,
    sendRecord: async (record: unknown, author = monitor) =>
      (await sendBatch({ records: [record] }, author)).results[0],
    listIds: async (query = '') =>
      (await admin.fetchBody<RecordPage>('GET', `/records?${query}`)).records.map(({ id }) => id),
    listActions: async (id: string) => (await readRecord(id)).history.map(({ action }) => action),
    correctRecord: (id: string, correction: Partial<Correction>) =>
      admin.sendRequest('PATCH', `/records/${id}`, { reason: 'Checked', ...correction }),
    reviewRecords: (decision: ReviewRequest['decision'], records: ReviewRequest['records']) =>
      admin.sendRequest('POST', '/review', { decision, reason: 'Checked', records }),
  };
}
