/** Cards, with which monitors who have no email sign in. */
import { randomUUID } from 'node:crypto';
import type { Member, MemberWithCard, NewMonitors } from '@catch/domain/api/members';
import { DAY_MS, formatInstant } from '@catch/domain/time';
import { buildJoinLink, generateCode } from '../auth/codes';
import type { Queries } from '../database/connect';
import { runWithOrganisationLock } from '../database/organisation-lock';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { deleteMemberCodes, readMember, type MemberKey } from './member-queries';

const CARD_LIFETIME_MS = 90 * DAY_MS;

/** Adds all of `monitors` or none. One whose id exists already only gets a new card. */
export function addMonitors(
  services: ServerServices,
  orgId: string,
  { monitors, language }: Required<NewMonitors>,
): Promise<MemberWithCard[]> {
  const createdAt = formatInstant(services.clock.now());
  const rows = monitors.map(({ id = randomUUID(), displayName }) => ({
    orgId,
    id,
    displayName: displayName.trim(),
    role: 'monitor' as const,
    status: 'invited' as const,
    language,
    createdAt,
  }));
  return runWithOrganisationLock(services.database.queries, orgId, async (transaction) => {
    await transaction
      .insertInto('members')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const cards: MemberWithCard[] = [];
    for (const { id } of rows) {
      const member = await readMember(transaction, { orgId, memberId: id });
      cards.push(await replaceCard(services, transaction, member));
    }
    return cards;
  });
}

/** Returns a numbered name, such as "Monitor 7", for a monitor who was given none. */
export async function createMonitorName(queries: Queries, orgId: string): Promise<string> {
  const { memberCount } = await queries
    .selectFrom('members')
    .select((builder) => builder.fn.countAll().as('memberCount'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  return `Monitor ${memberCount}`;
}

/** Revokes the member's unused card. Their signed-in devices stay signed in. */
export function issueNewCard(services: ServerServices, key: MemberKey): Promise<MemberWithCard> {
  return runWithOrganisationLock(services.database.queries, key.orgId, async (transaction) =>
    replaceCard(services, transaction, await readMember(transaction, key)),
  );
}

async function replaceCard(
  services: ServerServices,
  transaction: Queries,
  member: Member,
): Promise<MemberWithCard> {
  if (member.email !== null)
    throw new ProblemError('conflict', 'A member who has an email address gets no card.');
  if (member.status === 'deactivated')
    throw new ProblemError('conflict', 'A deactivated member gets no card.');

  const key = { orgId: member.orgId, memberId: member.id };
  const { code, codeHash, expiresAt } = generateCode(services, CARD_LIFETIME_MS);
  await deleteMemberCodes(transaction, key).execute();
  await transaction
    .insertInto('codes')
    .values({ ...key, codeHash, expiresAt })
    .execute();
  const link = buildJoinLink(services.settings, { lang: member.language, code });
  return { ...member, code, link, expiresAt };
}
