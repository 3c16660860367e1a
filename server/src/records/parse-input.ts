/** Checks the shape of a batch's items one by one, and gives ids and instants a canonical form. */
import { MistakeReportSchema, RawUpload } from '@catch/domain/api/catch-record';
import { Uuid } from '@catch/domain/api/common';
import type { MistakeReport } from '@catch/domain/records/record';
import { createMalformedRejection, type Rejection } from '@catch/domain/records/rejection';
import { validateSize } from '@catch/domain/records/validate-record';
import { formatInstant } from '@catch/domain/time';
import { createAjv } from '../http/validation';

const INSTANT_KEYS = ['occurredAt', 'capturedAt', 'updatedAt'] as const;

/** Between these, an instant has a four-digit year in every time zone. */
const MIN_INSTANT_MS = Date.UTC(1001, 0);
const MAX_INSTANT_MS = Date.UTC(9999, 0);
/** Canonical, within those years, and not a leap second. */
const USUAL_INSTANT_PATTERN = /^2\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d\.\d{3}Z$/;

const ajv = createAjv();
const isRawUpload = ajv.compile<RawUpload>(RawUpload);
const isMistakeReport = ajv.compile<MistakeReport>(MistakeReportSchema);
export const isUuid = ajv.compile<string>(Uuid);

export type ParsedUpload =
  { rawUpload: RawUpload; rejection?: undefined } | { rawUpload?: undefined; rejection: Rejection };

export function parseUpload(input: unknown): ParsedUpload {
  if (!isRawUpload(input)) {
    const detail = ajv.errorsText(isRawUpload.errors?.slice(0, 1), { dataVar: 'record' });
    return { rejection: createMalformedRejection(detail) };
  }
  const sizeRejection = validateSize(input.lines ?? []);
  if (sizeRejection) return { rejection: sizeRejection };

  const rawUpload = {
    ...input,
    id: input.id.toLowerCase(),
    configId: input.configId.toLowerCase(),
    landingSiteId: input.landingSiteId.toLowerCase(),
  };
  for (const key of INSTANT_KEYS) {
    const instant = parseInstant(input[key]);
    if (!instant) return { rejection: createMalformedRejection(`record/${key} is out of range`) };
    rawUpload[key] = instant;
  }
  return { rawUpload };
}

/** Returns the id as its sender wrote it, so that the sender can match the receipt. */
export function getSubmittedId(input: unknown): string {
  const hasId = typeof input === 'object' && input !== null && 'id' in input;
  return hasId && typeof input.id === 'string' ? input.id : '';
}

export function parseReport(input: unknown): MistakeReport | undefined {
  if (!isMistakeReport(input)) return undefined;
  const reportedAt = parseInstant(input.reportedAt);
  if (!reportedAt) return undefined;
  const message = toStorableText(input.message);
  return { id: input.id, recordId: input.recordId.toLowerCase(), message, reportedAt };
}

/** Returns the valid date-time `text` in UTC, or undefined for a leap second or an extreme year. */
export function parseInstant(text: string): string | undefined {
  if (USUAL_INSTANT_PATTERN.test(text)) return text;
  const epochMs = Date.parse(text);
  if (!(epochMs >= MIN_INSTANT_MS && epochMs < MAX_INSTANT_MS)) return undefined;
  return formatInstant(epochMs);
}

/** Replaces each NUL and unpaired surrogate, which jsonb refuses, with U+FFFD. */
export function toStorableText(text: string): string {
  return Buffer.from(text).toString().replaceAll('\0', '\ufffd');
}
