/**
 * Signs each correction and exclusion. The author's device keeps the proof with its copy, so it can
 * return the decision to a restored server but cannot invent one.
 */
import { timingSafeEqual } from 'node:crypto';
import { getContentKey } from '@catch/domain/records/duplicate';
import type { CorrectionProof } from '@catch/domain/records/record';
import { formatInstant } from '@catch/domain/time';
import { computeHmac } from '../auth/secrets';
import type { MemberKey } from '../members/member-queries';
import type { ServerSettings } from '../services';
import type { ChangeSet } from './change-set';
import { toRecordVersion, type ContentColumns } from './record-rows';

type AuthoredContent = MemberKey & ContentColumns;
type Decision = Omit<CorrectionProof, 'signature'>;

/** Devices keep proofs across releases, so the signed message must never change. */
function createProof(
  { authSecret }: ServerSettings,
  record: AuthoredContent,
  { correctedAt, excluded, withdrawn }: Decision,
): CorrectionProof {
  const message = JSON.stringify([
    [record.orgId, record.memberId, record.id, record.configId],
    [record.occurredAt, record.capturedAt],
    [record.gpsStatus, record.lat, record.lon, record.gpsAccuracyM],
    getContentKey(toRecordVersion(record)),
    [correctedAt, excluded, withdrawn],
  ]);
  const signature = computeHmac(authSecret, 'correction', message).toString('base64url');
  return { correctedAt, excluded, withdrawn, signature };
}

/** Returns undefined unless `proof` was issued for exactly this record. */
export function verifyCorrectionProof(
  settings: ServerSettings,
  record: AuthoredContent,
  proof: CorrectionProof,
): CorrectionProof | undefined {
  const expected = createProof(settings, record, proof);
  const isValid = timingSafeEqual(Buffer.from(expected.signature), Buffer.from(proof.signature));
  return isValid ? expected : undefined;
}

/** Gives a new proof to each corrected row in `changes` that its present proof no longer matches. */
export function signCorrections(settings: ServerSettings, changes: ChangeSet): void {
  for (const row of changes.changedRows.values()) {
    const { corrected, excluded, withdrawn, correctionProof: previous } = row;
    const isSigned =
      previous && verifyCorrectionProof(settings, row, { ...previous, excluded, withdrawn });
    if (!corrected || isSigned) continue;
    // It rises whatever the clock does, so that an earlier proof never outranks this one.
    const minimumMs = previous ? Date.parse(previous.correctedAt) + 1 : 0;
    const correctedAt = formatInstant(Math.max(Date.parse(changes.context.changedAt), minimumMs));
    changes.putRow({
      ...row,
      correctionProof: createProof(settings, row, { correctedAt, excluded, withdrawn }),
    });
  }
}
