/** Stores one author's batch of uploads, withdrawals and mistake reports in one transaction. */
import type { BatchReply, RawBatch, RecordsRevision } from '@catch/domain/api/sync';
import type { MistakeReport } from '@catch/domain/records/record';
import { formatInstant } from '@catch/domain/time';
import type { Database, Queries } from '../database/connect';
import { reserveConnection } from '../database/reserve-connection';
import { applyReport, applyUpload, applyWithdrawal } from './author-changes';
import { ChangeSet, type ChangeContext } from './change-set';
import { checkUploads, type CheckedUpload } from './check-uploads';
import { isUuid, parseReport } from './parse-input';
import type { Author } from './record-rows';
import {
  ConcurrentInsertError,
  loadRows,
  lockAuthor,
  readRevisionIfNew,
  saveChanges,
  saveWithdrawals,
  tryInsertRows,
} from './record-store';
import type { RecordServices } from './record-services';
import { formatRevision, readRevision } from './revision-log';

interface CheckedBatch {
  uploads: CheckedUpload[];
  withdrawalIds: string[];
  reports: MistakeReport[];
  claimedRevision?: RecordsRevision;
}

type BatchOutcome = Omit<BatchReply, 'withdrawn' | 'serverTime'>;

export async function ingestBatch(
  services: RecordServices,
  author: Author,
  { records, withdrawals, reports, deviceTime }: RawBatch,
  claimedRevision?: RecordsRevision,
): Promise<BatchReply> {
  const nowMs = services.clock.now();
  const context = { author, actorId: author.memberId, changedAt: formatInstant(nowMs) };
  const batch: CheckedBatch = {
    uploads: await checkUploads(services, records, {
      author,
      nowMs,
      deviceTime,
      settings: services.settings,
    }),
    withdrawalIds: (withdrawals ?? []).map((id) => id.toLowerCase()),
    reports: (reports ?? []).flatMap((report) => parseReport(report) ?? []),
    claimedRevision,
  };
  const outcome =
    (await tryStoreNewRecords(services.database, context, batch)) ??
    (await commitBatch(services.queries, context, batch));
  return {
    ...outcome,
    withdrawn: withdrawals,
    reported: reports && outcome.reported,
    serverTime: formatInstant(services.clock.now()),
  };
}

/**
 * Stores the usual batch, which holds only new records, in two round trips instead of seven.
 * Returns undefined, having written nothing, for any other batch.
 */
async function tryStoreNewRecords(
  database: Database,
  context: ChangeContext,
  batch: CheckedBatch,
): Promise<BatchOutcome | undefined> {
  if (batch.withdrawalIds.length > 0) return undefined;
  const changes = new ChangeSet(context, []);
  const { results, reported } = applyBatch(changes, batch, []);
  if (changes.changedRows.size === 0 || changes.historyRows.length > 0) return undefined;

  const keys = { ids: listRecordIds(batch), contents: listContents(batch) };
  // On one connection, no failover or restore can come between the read and the write.
  return reserveConnection(database, async (runStatement) => {
    const previous = await readRevisionIfNew(
      runStatement,
      context.author,
      keys,
      batch.claimedRevision,
    );
    const next = previous && (await tryInsertRows(runStatement, changes, previous));
    if (!next) return undefined;
    return {
      results,
      reported,
      previousRevision: formatRevision(previous),
      revision: formatRevision(next),
    };
  });
}

function commitBatch(queries: Queries, context: ChangeContext, batch: CheckedBatch) {
  const runTransaction = () =>
    queries.transaction().execute((transaction) => storeBatch(transaction, context, batch));
  return runTransaction().catch((error: unknown) => {
    if (error instanceof ConcurrentInsertError) return runTransaction();
    throw error;
  });
}

async function storeBatch(
  transaction: Queries,
  context: ChangeContext,
  batch: CheckedBatch,
): Promise<BatchOutcome> {
  const { author } = context;
  await lockAuthor(transaction, author);
  const previousRevision = await readRevision(transaction, author, [batch.claimedRevision]);
  const contents = listContents(batch);
  const storedRows = await loadRows(transaction, author.orgId, listRecordIds(batch), contents);
  const changes = new ChangeSet(context, storedRows);
  const unstoredIds = contents.map(({ id }) => id).filter((id) => !changes.getRow(id));
  const idsToWithdraw = await saveWithdrawals(
    transaction,
    author,
    batch.withdrawalIds,
    unstoredIds,
  );

  const { results, reported } = applyBatch(changes, batch, idsToWithdraw);
  const mustPull = markUnexpectedRows(changes, batch.withdrawalIds);

  const hasChanges = idsToWithdraw.length > 0 || changes.changedRows.size > 0;
  const revision = hasChanges
    ? await saveChanges(transaction, changes, previousRevision)
    : previousRevision;
  return {
    results,
    reported,
    previousRevision: formatRevision(mustPull ? revision : previousRevision),
    revision: formatRevision(revision),
  };
}

function listContents({ uploads }: CheckedBatch) {
  return uploads.flatMap((upload) => upload.content ?? []);
}

function listRecordIds({ uploads, withdrawalIds, reports }: CheckedBatch): string[] {
  return [
    ...uploads.map((upload) => upload.submittedId).filter((id) => isUuid(id)),
    ...withdrawalIds,
    ...reports.map((report) => report.recordId),
  ];
}

function applyBatch(changes: ChangeSet, batch: CheckedBatch, idsToWithdraw: string[]) {
  const unstoredIds = idsToWithdraw.filter((id) => !changes.getRow(id));
  // Stored records are withdrawn first, so that one deleted and entered again is no duplicate.
  for (const id of idsToWithdraw) applyWithdrawal(changes, id);
  const results = batch.uploads.map((upload) => applyUpload(changes, upload));
  for (const id of unstoredIds) applyWithdrawal(changes, id);
  const storedReports = batch.reports.filter((report) => applyReport(changes, report));
  return { results, reported: storedReports.map((report) => report.id) };
}

/**
 * Puts in this revision each row whose state the device cannot infer from the reply: one that
 * stands despite its withdrawal, or is withdrawn by an earlier request. Returns whether any exists.
 */
function markUnexpectedRows(changes: ChangeSet, withdrawalIds: string[]): boolean {
  const unexpectedRows = [...withdrawalIds, ...changes.changedRows.keys()]
    .flatMap((id) => changes.getRow(id) ?? [])
    .filter((row) => row.withdrawn !== withdrawalIds.includes(row.id));
  for (const row of unexpectedRows) changes.putRow(row);
  return unexpectedRows.length > 0;
}
