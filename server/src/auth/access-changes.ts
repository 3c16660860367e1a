/** Changes of access go to the log too, because it is all that outlives a restore from a backup. */
import { Instant, Uuid } from '@catch/domain/api/common';
import { Member } from '@catch/domain/api/members';
import type { FastifyBaseLogger } from 'fastify';
import { Type, type Static } from 'typebox';

const MemberChanged = Type.Object({
  kind: Type.Literal('memberChanged'),
  orgId: Uuid,
  memberId: Uuid,
  role: Member.properties.role,
  status: Member.properties.status,
  changedAt: Instant,
});
export type MemberChanged = Static<typeof MemberChanged>;

const PasswordReplaced = Type.Object({
  kind: Type.Literal('passwordReplaced'),
  accountId: Uuid,
  changedAt: Instant,
});
export type PasswordReplaced = Static<typeof PasswordReplaced>;

const SessionEnded = Type.Object({ kind: Type.Literal('sessionEnded'), sessionId: Uuid });
export type SessionEnded = Static<typeof SessionEnded>;

export const AccessChange = Type.Union([MemberChanged, PasswordReplaced, SessionEnded]);
export type AccessChange = Static<typeof AccessChange>;

/** Call once the change has committed. */
export function logAccessChange(log: FastifyBaseLogger, accessChange: AccessChange): void {
  log.info({ accessChange }, 'Access changed');
}
