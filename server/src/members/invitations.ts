import { randomUUID } from 'node:crypto';
import { getDefaultDisplayName, normaliseEmail } from '@catch/domain/accounts';
import type { Member, NewMember } from '@catch/domain/api/members';
import { DAY_MS, formatInstant } from '@catch/domain/time';
import { buildJoinLink, generateCode } from '../auth/codes';
import { ProblemError } from '../http/problems';
import { composeInvitation } from '../mail/compose-mail';
import type { ServerServices } from '../services';
import { deleteMemberCodes, MEMBER_COLUMNS } from './member-queries';
import { readOrganisation } from './organisations';

const INVITATION_LIFETIME_DAYS = 14;

/** Inviting an address that is still `invited` updates that member, so the request can be repeated. */
export function upsertInvitedMember(
  { database, clock }: ServerServices,
  orgId: string,
  { email, displayName, role, language }: NewMember & { email: string; language: string },
): Promise<Member> {
  return database.queries
    .insertInto('members')
    .values({
      orgId,
      id: randomUUID(),
      email: normaliseEmail(email),
      displayName: displayName?.trim() ?? getDefaultDisplayName(email),
      role,
      status: 'invited',
      language,
      createdAt: formatInstant(clock.now()),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'email'])
        .doUpdateSet({ role, language, displayName: displayName?.trim() })
        .where('members.status', '=', 'invited'),
    )
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow(
      () => new ProblemError('email_taken', 'A member of the organisation has this email address.'),
    );
}

/** Mails a new code. The member's earlier code stays valid unless the mail is accepted. */
export async function sendInvitation(services: ServerServices, member: Member): Promise<void> {
  if (member.email === null || member.status !== 'invited')
    throw new ProblemError(
      'conflict',
      'Only an invited member with an email address gets an invitation.',
    );

  const { queries } = services.database;
  const key = { orgId: member.orgId, memberId: member.id };
  const { code, codeHash, expiresAt } = generateCode(services, INVITATION_LIFETIME_DAYS * DAY_MS);
  const organisation = await readOrganisation(queries, member.orgId);
  const mail = composeInvitation({
    to: member.email,
    language: member.language,
    code,
    link: buildJoinLink(services.settings, { kind: 'mail', lang: member.language, code }),
    organisationName: organisation.name,
    lifetimeDays: INVITATION_LIFETIME_DAYS,
  });

  await queries
    .insertInto('codes')
    .values({ ...key, codeHash, expiresAt })
    .execute();
  try {
    await services.mailer.sendMail(mail);
  } catch (cause) {
    const detail = 'The member is stored as invited. Repeat the request to send the mail.';
    throw new ProblemError('mail_failed', detail, { memberId: member.id }, { cause });
  }
  await deleteMemberCodes(queries, key).where('expiresAt', '<', expiresAt).execute();
}
