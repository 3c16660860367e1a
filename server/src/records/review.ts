/** Runs an admin's changes to records, all or none, and only on the state that the admin saw. */
import type { Correction, ReviewRequest } from '@catch/domain/api/records';
import { normaliseAnswers } from '@catch/domain/records/normalise-answers';
import { describeRejection, type Rejection } from '@catch/domain/records/rejection';
import { MAX_FUTURE_MS } from '@catch/domain/records/validate-time';
import { formatInstant } from '@catch/domain/time';
import type { CallerMember } from '../auth/identify-caller';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import { correctContent, excludeRecord, includeRecord, keepRecord } from './admin-changes';
import { ChangeSet } from './change-set';
import { signCorrections } from './correction-proofs';
import { parseInstant } from './parse-input';
import { buildContentColumns, toRecordVersion, type RecordRow } from './record-rows';
import type { RecordServices } from './record-services';
import { loadRows, lockAuthor, saveChanges } from './record-store';
import { loadReferences, type ReferenceSource } from './references';
import { readRevision } from './revision-log';

type Target = ReviewRequest['records'][number];
type RowChange = (changes: ChangeSet, row: RecordRow, transaction: Queries) => unknown;

export async function changeRecords(
  { queries, clock, settings }: RecordServices,
  admin: CallerMember,
  targets: Target[],
  changeRow: RowChange,
): Promise<void> {
  const basedOnById = new Map(targets.map(({ id, basedOn }) => [id.toLowerCase(), basedOn]));
  const idsByAuthor = await groupByAuthor(queries, admin.orgId, [...basedOnById.keys()]);
  const changedAt = formatInstant(clock.now());

  await queries.transaction().execute(async (transaction) => {
    for (const { memberId, ids } of idsByAuthor) {
      const author = { ...admin, memberId };
      await lockAuthor(transaction, author);
      const rows = await loadRows(transaction, admin.orgId, ids);
      const changes = new ChangeSet({ author, actorId: admin.memberId, changedAt }, rows);
      for (const row of rows) {
        assertUnchanged(row, basedOnById.get(row.id));
        await changeRow(changes, row, transaction);
      }
      if (changes.changedRows.size === 0) continue;
      signCorrections(settings, changes);
      await saveChanges(transaction, changes, await readRevision(transaction, author));
    }
  });
}

/** Sorted by author, so that concurrent bulk changes take their locks in the same order. */
async function groupByAuthor(queries: Queries, orgId: string, ids: string[]) {
  const rows = await loadRows(queries, orgId, ids);
  if (rows.length < ids.length) throw new ProblemError('not_found');
  return [...new Set(rows.map((row) => row.memberId))].sort().map((memberId) => ({
    memberId,
    ids: rows.filter((row) => row.memberId === memberId).map((row) => row.id),
  }));
}

function assertUnchanged({ id, changeCount }: RecordRow, basedOn: number | undefined): void {
  if (basedOn === undefined || basedOn === changeCount) return;
  const detail = `Record ${id} has changeCount ${changeCount}, but basedOn is ${basedOn}.`;
  throw new ProblemError('conflict', detail, { recordId: id });
}

export function correctRecord(
  services: RecordServices,
  admin: CallerMember,
  id: string,
  correction: Correction,
): Promise<void> {
  const { reason, basedOn, excluded, values, lines, landingSiteId, occurredAt } = correction;
  return changeRecords(services, admin, [{ id, basedOn }], async (changes, storedRow, queries) => {
    let row = storedRow;
    if (values || lines || landingSiteId || occurredAt) {
      const content = await buildCorrection({ ...services, queries }, changes, row, correction);
      row = correctContent(changes, row, content, reason);
    }
    if (excluded === undefined) return keepRecord(changes, row, reason);
    return excluded ? excludeRecord(changes, row, reason) : includeRecord(changes, row, reason);
  });
}

/** Throws `record_invalid` unless the result fits the record's own form version. */
async function buildCorrection(
  source: ReferenceSource,
  { context }: ChangeSet,
  row: RecordRow,
  { values = row.answers, lines, landingSiteId, occurredAt }: Correction,
) {
  const draft = {
    ...toRecordVersion(row),
    landingSiteId: landingSiteId?.toLowerCase() ?? row.landingSiteId,
    occurredAt: occurredAt ? parseCorrectedTime(occurredAt, context.changedAt) : row.occurredAt,
    values,
    lines: lines ?? row.lines,
  };
  const references = await loadReferences(source, row.orgId, [draft]);
  const fields = references.forms.get(row.configId)?.fields ?? [];
  const isFlat =
    !lines &&
    fitsFlatShape(row) &&
    fields.some(({ key, level }) => level === 'line' && key in values);
  const version = { ...draft, ...normaliseAnswers(isFlat ? { values } : draft, fields) };
  const rejection = references.validateAnswers(version);
  if (rejection) throw createInvalidRecordError(rejection);
  return buildContentColumns(version, fields, context.author);
}

/** A flat correction of any other record would discard lines or individuals. */
function fitsFlatShape({ lines }: RecordRow): boolean {
  return lines.length <= 1 && !lines[0]?.individuals;
}

/** The limit of 30 days before `capturedAt` does not apply: a wrong clock may have set that too. */
function parseCorrectedTime(text: string, changedAt: string): string {
  const occurredAt = parseInstant(text);
  if (!occurredAt) throw new ProblemError('malformed_request', 'occurredAt is out of range.');
  if (Date.parse(occurredAt) > Date.parse(changedAt) + MAX_FUTURE_MS) {
    throw createInvalidRecordError({ code: 'time_in_future', field: 'occurredAt' });
  }
  return occurredAt;
}

function createInvalidRecordError(rejection: Rejection): ProblemError {
  const extensions = { field: rejection.field, rejection };
  return new ProblemError('record_invalid', describeRejection(rejection), extensions);
}
