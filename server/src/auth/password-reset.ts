import { normaliseEmail } from '@catch/domain/accounts';
import { PasswordResetRequest } from '@catch/domain/api/auth';
import { HOUR_MS } from '@catch/domain/time';
import { Type } from 'typebox';
import type { Api } from '../http/api';
import { createRateLimiter, getAddressKey } from '../http/rate-limits';
import { composePasswordReset } from '../mail/compose-mail';
import type { ServerServices } from '../services';
import { findAccountByEmail } from './accounts';
import { buildJoinLink, generateCode } from './codes';

/** Longer than the window of `resetsByEmail`, so an attacker's requests leave the owner a valid code. */
const RESET_LIFETIME_HOURS = 2;

export function registerPasswordResetRoute(api: Api, services: ServerServices): void {
  const addressResets = createRateLimiter(services.settings, 'resetsByAddress');
  const emailResets = createRateLimiter(services.settings, 'resetsByEmail');
  const deliveries = new Set<Promise<void>>();
  api.addHook('onClose', () => Promise.all(deliveries));

  api.post(
    '/auth/password-reset',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mails a code if the address has an account. The reply is the same if it has none',
        body: PasswordResetRequest,
        response: { 202: Type.Object({ status: Type.Literal('accepted') }) },
      },
    },
    async (request, reply) => {
      const email = normaliseEmail(request.body.email);
      await addressResets.countAttempt(getAddressKey(request));
      await emailResets.countAttempt(email);
      // Not awaited, so that the reply's timing does not depend on whether the account exists.
      const delivery = sendPasswordReset(services, email)
        .catch((error: unknown) => request.log.error({ err: error }, 'Password reset failed'))
        .finally(() => deliveries.delete(delivery));
      deliveries.add(delivery);
      return reply.status(202).send({ status: 'accepted' });
    },
  );
}

async function sendPasswordReset(services: ServerServices, email: string): Promise<void> {
  const { queries } = services.database;
  const account = await findAccountByEmail(queries, email);
  if (!account) return;

  const { code, codeHash, expiresAt } = generateCode(services, RESET_LIFETIME_HOURS * HOUR_MS);
  await queries
    .insertInto('codes')
    .values({ accountId: account.id, codeHash, expiresAt })
    .execute();
  const language = account.language ?? 'en';
  await services.mailer.sendMail(
    composePasswordReset({
      to: email,
      language,
      code,
      link: buildJoinLink(services.settings, { kind: 'mail', lang: language, code }),
      lifetimeHours: RESET_LIFETIME_HOURS,
    }),
  );
}
