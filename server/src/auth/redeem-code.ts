import { normaliseCode } from '@catch/domain/accounts';
import type { RedeemRequest, Tokens } from '@catch/domain/api/auth';
import { formatInstant } from '@catch/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import { activateMember } from '../members/activate-member';
import type { ServerServices, ServerSettings } from '../services';
import { logAccessChange } from './access-changes';
import { hashCode } from './codes';
import { hashPassword } from './passwords';
import { computeHmac } from './secrets';
import { createSession, refreshSession } from './sessions';

/** The two shapes that the CHECK constraint of `codes` allows. */
type CodeOwner =
  | { accountId: string; orgId: null; memberId: null }
  | { accountId: null; orgId: string; memberId: string };

export async function redeemCode(
  services: ServerServices,
  log: FastifyBaseLogger,
  request: RedeemRequest,
): Promise<Tokens> {
  const refreshToken = deriveRefreshToken(services.settings, request);
  const newTokens = await consumeCode(services, log, request, refreshToken);
  if (newTokens) return newTokens;
  const earlierTokens = refreshToken && (await refreshSession(services, refreshToken));
  if (earlierTokens) return earlierTokens;
  throw new ProblemError('code_invalid');
}

/** A repeated attempt derives the same token, and so finds the session that the first one created. */
function deriveRefreshToken(
  { authSecret }: ServerSettings,
  { code, attemptId }: RedeemRequest,
): string | undefined {
  if (attemptId === undefined) return undefined;
  const message = `${normaliseCode(code)}\n${attemptId}`;
  return computeHmac(authSecret, 'refresh-token', message).toString('base64url');
}

/** Returns undefined if the code is unknown, used or expired. Any error leaves the code unused. */
async function consumeCode(
  services: ServerServices,
  log: FastifyBaseLogger,
  { code, password, deviceName }: RedeemRequest,
  refreshToken: string | undefined,
): Promise<Tokens | undefined> {
  const codeHash = hashCode(services.settings, code);
  const kind = await findCodeKind(services, codeHash);
  if (!kind) return undefined;
  const passwordHash = kind === 'mail' ? await hashRequiredPassword(password) : undefined;
  const changedAt = formatInstant(services.clock.now());

  const redemption = await services.database.queries.transaction().execute(async (transaction) => {
    const owner = await transaction
      .deleteFrom('codes')
      .where('codeHash', '=', codeHash)
      .returning(['accountId', 'orgId', 'memberId'])
      .$castTo<CodeOwner>()
      .executeTakeFirst();
    if (!owner) return undefined;
    const accountId =
      owner.accountId === null
        ? await activateMember(transaction, services.clock, owner)
        : owner.accountId;
    if (passwordHash)
      await replacePassword(transaction, accountId, { passwordHash, passwordChangedAt: changedAt });
    const session = { accountId, deviceName, refreshToken };
    return { accountId, tokens: await createSession(services, transaction, session) };
  });
  if (redemption && passwordHash) {
    logAccessChange(log, { kind: 'passwordReplaced', accountId: redemption.accountId, changedAt });
  }
  return redemption?.tokens;
}

async function findCodeKind(
  { database, clock }: ServerServices,
  codeHash: Buffer,
): Promise<'card' | 'mail' | undefined> {
  const row = await database.queries
    .selectFrom('codes')
    .leftJoin('members', (join) =>
      join.onRef('members.orgId', '=', 'codes.orgId').onRef('members.id', '=', 'codes.memberId'),
    )
    .select(['codes.accountId', 'members.email'])
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', formatInstant(clock.now()))
    .executeTakeFirst();
  if (!row) return undefined;
  return row.accountId === null && row.email === null ? 'card' : 'mail';
}

function hashRequiredPassword(password: string | undefined): Promise<string> {
  if (password === undefined) throw new ProblemError('password_required');
  return hashPassword(password);
}

/** Also ends the account's sessions and revokes its other reset codes. */
export async function replacePassword(
  transaction: Queries,
  accountId: string,
  columns: { passwordHash: string | null; passwordChangedAt: string },
): Promise<void> {
  await transaction.updateTable('accounts').set(columns).where('id', '=', accountId).execute();
  await transaction.deleteFrom('sessions').where('accountId', '=', accountId).execute();
  await transaction.deleteFrom('codes').where('accountId', '=', accountId).execute();
}
