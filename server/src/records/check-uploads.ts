/** Validates uploads against the organisation's forms, sites and species. Writes no record. */
import type { RawUpload } from '@catch/domain/api/catch-record';
import { normaliseAnswers } from '@catch/domain/records/normalise-answers';
import { getFixStatus, validatePosition } from '@catch/domain/records/position';
import type { CorrectionProof, RecordFlag, RecordVersion } from '@catch/domain/records/record';
import type { Rejection } from '@catch/domain/records/rejection';
import { isClockSuspect, validateRecordTime } from '@catch/domain/records/validate-time';
import type { ServerSettings } from '../services';
import { assertAnswerSetCount } from './batch-limits';
import { verifyCorrectionProof } from './correction-proofs';
import type { CompiledForm } from './form-cache';
import { getSubmittedId, parseUpload } from './parse-input';
import { buildContentColumns, type Author, type ContentColumns } from './record-rows';
import { loadReferences, type References, type ReferenceSource } from './references';

export interface WellFormedUpload {
  submittedId: string;
  content: ContentColumns;
  flags: RecordFlag[];
  /** Present only if it is valid for `content`. */
  correctionProof: CorrectionProof | undefined;
  /** Does not apply if the server already has this version, or no longer takes edits. */
  rejection: Rejection | undefined;
}

export type CheckedUpload =
  WellFormedUpload | { submittedId: string; content?: undefined; rejection: Rejection };

export interface UploadContext {
  author: Author;
  nowMs: number;
  deviceTime?: string;
  settings: ServerSettings;
}

export async function checkUploads(
  source: ReferenceSource,
  inputs: unknown[],
  context: UploadContext,
): Promise<CheckedUpload[]> {
  if (inputs.length === 0) return [];
  const parsedUploads = inputs.map(parseUpload);
  const rawUploads = parsedUploads.flatMap(({ rawUpload }) => rawUpload ?? []);
  assertAnswerSetCount(rawUploads);
  const references = await loadReferences(source, context.author.orgId, rawUploads);
  return parsedUploads.map(({ rawUpload, rejection }, index) => {
    const submittedId = getSubmittedId(inputs[index]);
    if (!rawUpload) return { submittedId, rejection };
    return { submittedId, ...checkUpload(rawUpload, references, context) };
  });
}

function checkUpload(
  rawUpload: RawUpload,
  references: References,
  { author, nowMs, deviceTime, settings }: UploadContext,
) {
  const form = references.forms.get(rawUpload.configId);
  const version = normaliseUpload(rawUpload, form);
  const flags: RecordFlag[] = [];
  if (rawUpload.clockSuspect || isClockSuspect(version, nowMs, deviceTime)) {
    flags.push('clockSuspect');
  }
  if (rawUpload.unusual) flags.push('unusual');
  const content = buildContentColumns(version, form?.fields ?? [], author);
  const correctionProof =
    rawUpload.correctionProof &&
    verifyCorrectionProof(settings, { ...author, ...content }, rawUpload.correctionProof);
  // An admin may have set a time that a monitor cannot.
  const timeRejection = correctionProof ? undefined : validateRecordTime(version, nowMs);
  return {
    content,
    flags,
    correctionProof,
    rejection: validatePosition(version) ?? timeRejection ?? references.validateAnswers(version),
  };
}

function normaliseUpload(rawUpload: RawUpload, form: CompiledForm | undefined): RecordVersion {
  const { gpsStatus, gpsAccuracyM } = rawUpload;
  const { values, lines } = normaliseAnswers(rawUpload, form?.fields ?? []);
  return {
    id: rawUpload.id,
    configId: rawUpload.configId,
    configVersion: form?.version ?? rawUpload.configVersion,
    landingSiteId: rawUpload.landingSiteId,
    occurredAt: rawUpload.occurredAt,
    capturedAt: rawUpload.capturedAt,
    updatedAt: rawUpload.updatedAt,
    gpsStatus: gpsStatus === 'ok' ? getFixStatus(gpsAccuracyM ?? 0) : gpsStatus,
    lat: rawUpload.lat ?? undefined,
    lon: rawUpload.lon ?? undefined,
    gpsAccuracyM: gpsStatus === 'unavailable' ? undefined : (gpsAccuracyM ?? undefined),
    values,
    lines,
  };
}
