import { randomUUID } from 'node:crypto';
import { getDefaultDisplayName, normaliseEmail } from '@catch/domain/accounts';
import type { LoginRequest, RegisterRequest, Tokens } from '@catch/domain/api/auth';
import { formatInstant } from '@catch/domain/time';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { hashPassword, verifyPassword } from './passwords';
import { createSession } from './sessions';

/** `status` and `language` are null for an account that belongs to no organisation. */
export function findAccountByEmail(queries: Queries, email: string) {
  return queries
    .selectFrom('accounts')
    .leftJoin('members', 'members.accountId', 'accounts.id')
    .select(['accounts.id', 'passwordHash', 'status', 'language'])
    .where('accounts.email', '=', normaliseEmail(email))
    .executeTakeFirst();
}

/** Can be repeated with the same password until the account has an organisation. */
export async function registerAccount(
  services: ServerServices,
  { email, password, displayName, deviceName }: RegisterRequest,
): Promise<Tokens> {
  const { queries } = services.database;
  const newAccount = await queries
    .insertInto('accounts')
    .values({
      id: randomUUID(),
      email: normaliseEmail(email),
      passwordHash: await hashPassword(password),
      displayName: displayName?.trim() ?? getDefaultDisplayName(email),
      createdAt: formatInstant(services.clock.now()),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (newAccount) return createSession(services, queries, { accountId: newAccount.id, deviceName });

  const account = await findAccountByEmail(queries, email);
  const isRetry =
    account?.status === null && (await verifyPassword(account.passwordHash, password));
  if (!isRetry) throw new ProblemError('email_taken');
  return createSession(services, queries, { accountId: account.id, deviceName });
}

export async function signIn(
  services: ServerServices,
  { email, password, deviceName }: LoginRequest,
): Promise<Tokens> {
  const { queries } = services.database;
  const account = await findAccountByEmail(queries, email);
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) throw new ProblemError('credentials_incorrect');
  if (account.status === 'deactivated') throw new ProblemError('member_deactivated');
  return createSession(services, queries, { accountId: account.id, deviceName });
}
