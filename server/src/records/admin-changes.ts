/** What an admin's decision does to a record. Each takes the record out of the review queue. */
import { isDeepStrictEqual } from 'node:util';
import type { CorrectionProof } from '@catch/domain/records/record';
import { ProblemError } from '../http/problems';
import type { ChangeSet } from './change-set';
import { updateFlags } from './flags';
import {
  hasReceivedVersion,
  toRecordVersion,
  type ContentColumns,
  type RecordRow,
} from './record-rows';

export function keepRecord(changes: ChangeSet, row: RecordRow, reason: string): RecordRow {
  if (!row.needsReview) return row;
  return changes.updateRow(row, { needsReview: false }, { action: 'kept', reason });
}

export function excludeRecord(changes: ChangeSet, row: RecordRow, reason: string): RecordRow {
  if (row.excluded) return keepRecord(changes, row, reason);
  const columns = { excluded: true, corrected: true, needsReview: false };
  return changes.updateRow(row, columns, { action: 'excluded', reason });
}

export function includeRecord(changes: ChangeSet, row: RecordRow, reason: string): RecordRow {
  if (!row.excluded) return keepRecord(changes, row, reason);
  const columns = { excluded: false, needsReview: false };
  return changes.updateRow(row, columns, { action: 'included', reason });
}

/** Makes a withdrawn or excluded record count again. */
export function restoreRecord(changes: ChangeSet, row: RecordRow, reason: string): RecordRow {
  if (!row.withdrawn) return includeRecord(changes, row, reason);
  const flags = updateFlags(row.flags, { withdrawn: false });
  const columns = { flags, withdrawn: false, excluded: false, needsReview: false };
  return changes.updateRow(row, columns, { action: 'restored', reason });
}

export function correctContent(
  changes: ChangeSet,
  row: RecordRow,
  content: ContentColumns,
  reason: string,
): RecordRow {
  const before = toRecordVersion(row);
  const after = toRecordVersion(content);
  if (isDeepStrictEqual(before, after)) return row;
  const columns = { ...content, corrected: true, needsReview: false };
  return changes.updateRow(row, columns, { action: 'corrected', reason, before, after });
}

/** Repeats a decision that a restore has lost. As before, it outranks its author's changes. */
export function reapplyCorrection(
  changes: ChangeSet,
  row: RecordRow,
  content: ContentColumns,
  correctionProof: CorrectionProof,
): RecordRow {
  const { withdrawn, excluded } = correctionProof;
  const isReceived = hasReceivedVersion(row, content.updatedAt);
  const columns = {
    ...content,
    updatedAt: isReceived ? row.updatedAt : content.updatedAt,
    lateUpdatedAt: isReceived ? row.lateUpdatedAt : null,
    flags: updateFlags(row.flags, { withdrawn }),
    withdrawn,
    excluded,
    corrected: true,
    correctionProof,
    needsReview: false,
  };
  const versions = { before: toRecordVersion(row), after: toRecordVersion(columns) };
  return changes.updateRow(row, columns, { action: 'correctionResent', ...versions });
}

/** An answer is not a decision, so the record stays in the queue. */
export function answerReport(
  changes: ChangeSet,
  row: RecordRow,
  reportId: string,
  answer: string,
): RecordRow {
  const reports = row.reports ?? [];
  const target = reports.find((report) => report.id.toLowerCase() === reportId.toLowerCase());
  if (!target) throw new ProblemError('not_found', `The record has no report ${reportId}.`);
  if (target.answer === answer) return row;
  return changes.updateRow(
    row,
    { reports: reports.map((report) => (report === target ? { ...report, answer } : report)) },
    { action: 'answered', reason: answer },
  );
}
