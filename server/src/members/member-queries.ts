import type { Member } from '@catch/domain/api/members';
import type { Updateable } from 'kysely';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import type { MemberTables } from './tables';

export interface MemberKey {
  orgId: string;
  memberId: string;
}

export const MEMBER_COLUMNS = [
  'id',
  'orgId',
  'accountId as authUid',
  'email',
  'displayName',
  'role',
  'status',
  'language',
  'createdAt',
] as const;

export function selectMembers(queries: Queries, orgId: string) {
  return queries.selectFrom('members').select(MEMBER_COLUMNS).where('orgId', '=', orgId);
}

function selectMember(queries: Queries, { orgId, memberId }: MemberKey) {
  return selectMembers(queries, orgId).where('id', '=', memberId);
}

/** Throws `not_found` if the organisation has no such member. */
export function readMember(queries: Queries, key: MemberKey): Promise<Member> {
  return selectMember(queries, key).executeTakeFirstOrThrow(() => new ProblemError('not_found'));
}

export function updateMember(
  queries: Queries,
  { orgId, memberId }: MemberKey,
  columns: Updateable<MemberTables['members']>,
): Promise<Member> {
  return queries
    .updateTable('members')
    .set(columns)
    .where('orgId', '=', orgId)
    .where('id', '=', memberId)
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function deleteMemberCodes(queries: Queries, { orgId, memberId }: MemberKey) {
  return queries.deleteFrom('codes').where('orgId', '=', orgId).where('memberId', '=', memberId);
}

/** Like `readMember`, and holds the row until the transaction ends. */
export function lockMember(transaction: Queries, key: MemberKey): Promise<Member> {
  return selectMember(transaction, key)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ProblemError('not_found'));
}
