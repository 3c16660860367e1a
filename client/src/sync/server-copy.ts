/** How the server's receipts and copies change the device's copy of a record. */
import type { BatchReply, Receipt } from '@catch/domain/api/sync';
import { lacksCorrection, type CatchRecord, type RecordUpload } from '@catch/domain/records/record';
import { estimateClockCorrection } from '../clock/capture-error';
import type { ClockReading } from '../clock/corrected-clock';
import { findCorrectedVersion, type Refusal, type StoredRecord } from '../store/stored-record';

/**
 * Applies what `reply` says about `submitted` to `current`, which is the same record as it is now.
 * Returns undefined if the reply does not name it, or it has changed since it was submitted.
 */
export function applyBatchReply(
  { submitted, current }: { submitted: StoredRecord; current: StoredRecord },
  reply: BatchReply,
  reading: ClockReading,
): StoredRecord | undefined {
  const { id, updatedAt } = submitted.upload;
  if (current.state !== submitted.state || current.upload.updatedAt !== updatedAt) return undefined;

  const receipt = findReceipt(reply, id);
  if (current.state === 'withdrawing' && receipt?.status !== 'rejected') {
    return reply.withdrawn?.includes(id) ? { ...current, state: 'withdrawn' } : undefined;
  }
  if (current.state === 'sent') return markReportsSent(current, reply.reported ?? []);
  return receipt && applyReceipt(current, receipt, reply.serverTime, reading);
}

/** A corrected version has its own, earlier receipt, which counts only if it is a rejection. */
function findReceipt({ results }: BatchReply, id: string): Receipt | undefined {
  const receipts = results.filter((receipt) => receipt.id === id);
  return receipts.find(({ status }) => status === 'rejected') ?? receipts.at(-1);
}

function markReportsSent(record: StoredRecord, reportIds: string[]): StoredRecord | undefined {
  if (!record.reports?.some((report) => reportIds.includes(report.id))) return undefined;
  const reports = record.reports.map((report) =>
    reportIds.includes(report.id) ? { ...report, isSent: true } : report,
  );
  return { ...record, reports };
}

function applyReceipt(
  record: StoredRecord,
  receipt: Receipt,
  serverTime: string,
  reading: ClockReading,
): StoredRecord {
  if (receipt.status === 'rejected') {
    return { ...record, state: 'rejected', refusal: buildRefusal(record, receipt, reading) };
  }
  if (receipt.record) return adoptServerCopy(receipt.record, record);
  return { ...record, state: 'sent', serverReceivedAt: record.serverReceivedAt ?? serverTime };
}

function buildRefusal(record: StoredRecord, receipt: Receipt, reading: ClockReading): Refusal {
  const { code, field, params, lineIndex, individualIndex } = receipt;
  return {
    rejection: code && { code, field, params, lineIndex, individualIndex },
    rejectReason: receipt.reason,
    earlierVersionStands: receipt.record && !isWithdrawn(receipt.record),
    clockCorrectionMs:
      code === 'clock_ahead' ? estimateClockCorrection(record, reading) : undefined,
  };
}

/** A change that the server has not accepted is never overwritten. */
export function mergeServerCopy(serverCopy: CatchRecord, local?: StoredRecord): StoredRecord {
  // It was uploaded while the disk was full, so its deletion queued no withdrawal.
  if (local?.state === 'withdrawn' && !local.wasAttempted) {
    return { ...local, state: 'withdrawing', wasAttempted: true };
  }
  if (!local || local.state === 'sent' || local.state === 'withdrawn') {
    return adoptServerCopy(serverCopy, local);
  }
  const unsent = { ...local, wasAttempted: true, reports: mergeReports(serverCopy, local) };
  if (local.state !== 'rejected') return unsent;
  if (!lacksCorrection(serverCopy, findCorrectedVersion(local)?.correctionProof?.correctedAt)) {
    if (!isNewer(local.upload, serverCopy)) return adoptServerCopy(serverCopy, local);
    // Its held correction has been accepted, so the edit can now enter the history.
    if (local.correctedVersion) return { ...unsent, state: 'pending', refusal: undefined };
  }
  const earlierVersionStands = !isWithdrawn(serverCopy);
  return { ...unsent, refusal: { ...local.refusal, earlierVersionStands } };
}

function adoptServerCopy(serverCopy: CatchRecord, local?: StoredRecord): StoredRecord {
  // After a correction the server's copy can be the older one, and `updatedAt` must never fall.
  const { updatedAt } = local && isNewer(local.upload, serverCopy) ? local.upload : serverCopy;
  return {
    upload: { ...convertToUpload(serverCopy), updatedAt },
    state: isWithdrawn(serverCopy) ? 'withdrawn' : 'sent',
    wasAttempted: true,
    capturedSteadyMs: local?.capturedSteadyMs,
    serverReceivedAt: serverCopy.serverReceivedAt,
    corrected: serverCopy.corrected,
    excluded: serverCopy.excluded,
    reports: mergeReports(serverCopy, local),
  };
}

function convertToUpload(serverCopy: CatchRecord): RecordUpload {
  const { id, configId, configVersion, landingSiteId, values, lines, flags } = serverCopy;
  const { occurredAt, capturedAt, updatedAt, gpsStatus, lat, lon, gpsAccuracyM } = serverCopy;
  return {
    id,
    configId,
    configVersion,
    landingSiteId,
    occurredAt,
    capturedAt,
    updatedAt,
    gpsStatus,
    lat,
    lon,
    gpsAccuracyM,
    values,
    lines,
    clockSuspect: flags.includes('clockSuspect') || undefined,
    unusual: flags.includes('unusual') || undefined,
    correctionProof: serverCopy.correctionProof,
  };
}

/** A report that the server's copy lacks is unsent, even if an earlier reply acknowledged it. */
function mergeReports({ reports = [] }: CatchRecord, local?: StoredRecord) {
  const storedIds = new Set(reports.map((report) => report.id));
  const missingReports = (local?.reports ?? []).filter((report) => !storedIds.has(report.id));
  const mergedReports = [
    ...reports.map((report) => ({ ...report, isSent: true })),
    ...missingReports.map((report) => ({ ...report, isSent: false })),
  ];
  return mergedReports.length > 0 ? mergedReports : undefined;
}

function isWithdrawn(serverCopy: CatchRecord): boolean {
  return serverCopy.flags.includes('withdrawn');
}

function isNewer(first: { updatedAt: string }, second: { updatedAt: string }): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}
