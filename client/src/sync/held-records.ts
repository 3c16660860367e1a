/** Sends a restored server the records whose form, site, species or author it lacks. */
import type { HeldRecordsReply, HeldRecordsRequest } from '@catch/domain/api/sync';
import { splitIntoChunks } from '@catch/domain/arrays';
import type { RecordUpload } from '@catch/domain/records/record';
import type { RejectionCode } from '@catch/domain/records/rejection';
import { listKnownSpecies } from '../catalogue/known-species';
import { isHeldRecordsReply } from '../http/reply-guards';
import { getProfile, getSyncState, updateSyncState } from '../store/profiles';
import type { StoredRecord } from '../store/stored-record';
import type { SyncContext } from './sync-context';

/** Smaller than an upload's, because each request also carries whole forms. */
const HELD_BATCH_SIZE = 25;
const MISSING_REFERENCE_CODES: (RejectionCode | undefined)[] = [
  'unknown_config',
  'unknown_site',
  'unknown_species',
];
const UNKNOWN_AUTHOR_REASON = "The server does not know the record's author.";

export function lacksServerReference({ refusal }: StoredRecord): boolean {
  return refusal?.isHeld === true || MISSING_REFERENCE_CODES.includes(refusal?.rejection?.code);
}

export function holdRejectedRecords(context: SyncContext): Promise<void> {
  const { store, profileId } = context;
  const rejected = store.listRows('record', { profileId, category: 'rejected' });
  return holdRecords(context, rejected.filter(lacksServerReference));
}

/** A session also ends when a restore removes its member, who then cannot sign in again. */
export async function holdRecordsOfUnknownAuthor(context: SyncContext): Promise<void> {
  const { store, transport, profileId } = context;
  const sendRequest = transport.createSender(getProfile(store, profileId).serverUrl);
  const anonymousContext = { ...context, sendRequest };
  const { isAuthorKnown } = await postHeldRecords(anonymousContext, []);
  if (isAuthorKnown) return;
  await store.visitRecords(profileId, (records) => {
    const recordsToHold = records.filter(
      (record) => ['pending', 'sent'].includes(record.state) || lacksServerReference(record),
    );
    return holdRecords(anonymousContext, recordsToHold);
  });
}

async function holdRecords(context: SyncContext, records: StoredRecord[]): Promise<void> {
  const ids = records.filter((record) => !record.refusal?.isHeld).map(({ upload }) => upload.id);
  for (const batchIds of splitIntoChunks(ids, HELD_BATCH_SIZE)) await holdBatch(context, batchIds);
}

async function holdBatch(context: SyncContext, ids: string[]): Promise<void> {
  const { store, profileId } = context;
  const batch = await claimRecords(context, ids);
  const { held, revision } = await postHeldRecords(
    context,
    batch.map((record) => record.correctedVersion ?? record.upload),
  );
  await store.commitOrDefer(async (transaction) => {
    if (revision) updateSyncState(store, transaction, profileId, { knownRevision: revision });
    const currentRecords = await transaction.findRecords(profileId, held);
    for (const { upload, state } of batch) {
      const current = currentRecords.get(upload.id);
      if (current?.state !== state || current.upload.updatedAt !== upload.updatedAt) continue;
      const refusal = { rejectReason: UNKNOWN_AUTHOR_REASON, ...current.refusal, isHeld: true };
      transaction.putRecord(profileId, { ...current, state: 'rejected', refusal });
    }
  });
}

/** Marks attempted, and returns, those of `ids` that have not been deleted meanwhile. */
function claimRecords({ store, profileId }: SyncContext, ids: string[]): Promise<StoredRecord[]> {
  return store.commitOrDefer(async (transaction) => {
    const found = await transaction.findRecords(profileId, ids);
    const records = [...found.values()].filter(
      ({ state }) => state !== 'withdrawing' && state !== 'withdrawn',
    );
    for (const record of records) {
      if (!record.wasAttempted) transaction.putRecord(profileId, { ...record, wasAttempted: true });
    }
    return records;
  });
}

function postHeldRecords(context: SyncContext, records: RecordUpload[]): Promise<HeldRecordsReply> {
  const { store, profileId, sendRequest } = context;
  const profile = getProfile(store, profileId);
  const referencedIds = new Set(records.flatMap(listPossibleReferences));
  const isReferenced = ({ id }: { id: string }) => referencedIds.has(id);
  const body: HeldRecordsRequest = {
    authorProof: profile.authorProof,
    records,
    configs: store.listRows('config', { profileId }).filter(isReferenced),
    sites: (store.getRow('sites', { profileId })?.content ?? []).filter(isReferenced),
    species: listKnownSpecies(store, profile).filter(isReferenced),
  };
  return sendRequest({
    method: 'POST',
    path: '/held-records',
    query: { revision: getSyncState(store, profileId).knownRevision },
    body,
    isReply: isHeldRecordsReply,
  });
}

/** Any answer may be a species id, since a form can ask for a species at every level. */
function listPossibleReferences({ configId, landingSiteId, values, lines }: RecordUpload) {
  const answerSets = [
    values,
    ...lines.flatMap((line) => [line.values, ...(line.individuals ?? [])]),
  ];
  return [configId, landingSiteId, ...answerSets.flatMap((answers) => Object.values(answers))];
}
