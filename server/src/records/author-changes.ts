/** What an author's upload, withdrawal or mistake report does to a record. */
import type { Receipt } from '@catch/domain/api/sync';
import { isWithinDuplicateWindow } from '@catch/domain/records/duplicate';
import {
  lacksCorrection,
  MAX_REPORTS_PER_RECORD,
  type MistakeReport,
} from '@catch/domain/records/record';
import { describeRejection, type Rejection } from '@catch/domain/records/rejection';
import { reapplyCorrection } from './admin-changes';
import type { ChangeSet } from './change-set';
import type { CheckedUpload, WellFormedUpload } from './check-uploads';
import { updateFlags } from './flags';
import {
  hasReceivedVersion,
  toCatchRecord,
  toRecordVersion,
  type ContentColumns,
  type RecordRow,
} from './record-rows';

export function applyUpload(changes: ChangeSet, upload: CheckedUpload): Receipt {
  const id = upload.submittedId;
  if (changes.belongsToOtherMember(id.toLowerCase())) {
    return createRejectedReceipt(id, { code: 'id_conflict', field: 'id' });
  }
  const row = changes.getRow(id.toLowerCase());
  if (!upload.content) return createRejectedReceipt(id, upload.rejection, row);

  if (upload.correctionProof && lacksCorrection(row, upload.correctionProof.correctedAt)) {
    if (upload.rejection) return createRejectedReceipt(id, upload.rejection, row);
    const storedRow = row ?? insertRecord(changes, upload);
    const correctedRow = reapplyCorrection(
      changes,
      storedRow,
      upload.content,
      upload.correctionProof,
    );
    return createSentReceipt(upload, correctedRow);
  }
  if (row && hasReceivedVersion(row, upload.content.updatedAt)) {
    return createSentReceipt(upload, row);
  }
  if (row && (row.corrected || (row.withdrawn && upload.rejection))) {
    return createSentReceipt(upload, logLateUpload(changes, row, upload.content));
  }
  if (upload.rejection) return createRejectedReceipt(id, upload.rejection, row);
  const newRow = row ? amendRecord(changes, row, upload) : insertRecord(changes, upload);
  return createSentReceipt(upload, newRow);
}

function createSentReceipt({ submittedId, content }: WellFormedUpload, row: RecordRow): Receipt {
  const isStanding = row.updatedAt === content.updatedAt && !row.corrected && !row.withdrawn;
  return { id: submittedId, status: 'sent', record: isStanding ? undefined : toCatchRecord(row) };
}

function createRejectedReceipt(id: string, rejection: Rejection, row?: RecordRow): Receipt {
  const reason = describeRejection(rejection);
  return { id, status: 'rejected', reason, ...rejection, record: row && toCatchRecord(row) };
}

function insertRecord(changes: ChangeSet, upload: WellFormedUpload): RecordRow {
  const { author, changedAt } = changes.context;
  const duplicateOf = findDuplicatedId(changes, upload.content);
  const flags = updateFlags(upload.flags, { possibleDuplicate: duplicateOf !== null });
  return changes.putRow({
    orgId: author.orgId,
    memberId: author.memberId,
    serverReceivedAt: changedAt,
    flags,
    duplicateOf,
    needsReview: flags.length > 0,
    withdrawn: false,
    excluded: false,
    corrected: false,
    changeCount: 0,
    lateUpdatedAt: null,
    reports: null,
    correctionProof: null,
    ...upload.content,
  });
}

function amendRecord(changes: ChangeSet, row: RecordRow, upload: WellFormedUpload): RecordRow {
  const { content } = upload;
  const duplicateOf = findDuplicatedId(changes, content);
  const flags = updateFlags([...row.flags, ...upload.flags], {
    amended: true,
    possibleDuplicate: duplicateOf !== null,
    unusual: upload.flags.includes('unusual'),
  });
  return changes.updateRow(
    row,
    { ...content, flags, duplicateOf, needsReview: !row.withdrawn, lateUpdatedAt: null },
    { action: 'amended', before: toRecordVersion(row), after: toRecordVersion(content) },
  );
}

function logLateUpload(changes: ChangeSet, row: RecordRow, content: ContentColumns): RecordRow {
  const flags = updateFlags(row.flags, { amended: true });
  return changes.updateRow(
    row,
    { flags, needsReview: !row.withdrawn, lateUpdatedAt: content.updatedAt },
    { action: 'lateUpload', before: toRecordVersion(row), after: toRecordVersion(content) },
  );
}

/** Of two matching records only the later upload is flagged, even if the earlier is then amended. */
function findDuplicatedId(changes: ChangeSet, content: ContentColumns): string | null {
  const original = changes.findRow(
    (row) =>
      row.contentHash === content.contentHash &&
      row.id !== content.id &&
      row.duplicateOf !== content.id &&
      !row.withdrawn &&
      isWithinDuplicateWindow(row.occurredAt, content.occurredAt),
  );
  return original?.id ?? null;
}

/** Not idempotent: `saveWithdrawals` says which withdrawals to apply. */
export function applyWithdrawal(changes: ChangeSet, id: string): void {
  const row = changes.getRow(id);
  if (!row) return;
  if (row.corrected) {
    changes.updateRow(row, { needsReview: true }, { action: 'lateWithdrawal' });
    return;
  }
  const flags = updateFlags(row.flags, { withdrawn: true });
  changes.updateRow(row, { flags, withdrawn: true, needsReview: false }, { action: 'withdrawn' });
}

/** Returns whether the report is now stored. */
export function applyReport(changes: ChangeSet, report: MistakeReport): boolean {
  const row = changes.getRow(report.recordId);
  if (!row) return false;
  const reports = row.reports ?? [];
  if (reports.some(({ id }) => id === report.id)) return true;
  if (reports.length >= MAX_REPORTS_PER_RECORD) return false;

  const flags = updateFlags(row.flags, { reported: true });
  changes.updateRow(
    row,
    { flags, reports: [...reports, report], needsReview: !row.withdrawn },
    { action: 'reported', reason: report.message },
  );
  return true;
}
