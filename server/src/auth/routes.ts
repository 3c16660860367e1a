import {
  LoginRequest,
  RedeemRequest,
  RefreshTokenRequest,
  RegisterRequest,
  Tokens,
} from '@catch/domain/api/auth';
import { normaliseEmail } from '@catch/domain/accounts';
import { Type } from 'typebox';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { createRateLimiter, getAddressKey } from '../http/rate-limits';
import { registerPasswordResetRoute } from './password-reset';
import { registerAccount, signIn } from './accounts';
import { redeemCode } from './redeem-code';
import { hashSecret } from './secrets';
import { endSession, refreshSessionOrThrow } from './sessions';

export function registerAuthRoutes(api: Api, services: ServerServices): void {
  const registrations = createRateLimiter(services.settings, 'registrationsByAddress');
  const signIns = createRateLimiter(services.settings, 'signInsByAddress');
  const wrongPasswords = createRateLimiter(services.settings, 'wrongPasswordsByAddressAndEmail');
  const wrongCodes = createRateLimiter(services.settings, 'wrongCodesByAddress');
  registerPasswordResetRoute(api, services);

  api.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: { summary: 'Creates an account', body: RegisterRequest, response: { 201: Tokens } },
    },
    async (request, reply) => {
      await registrations.countAttempt(getAddressKey(request));
      return reply.status(201).send(await registerAccount(services, request.body));
    },
  );

  api.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Signs in with email and password',
        body: LoginRequest,
        response: { 200: Tokens },
      },
    },
    async (request) => {
      const addressKey = getAddressKey(request);
      await signIns.countAttempt(addressKey);
      return wrongPasswords.countFailure(
        `${addressKey} ${normaliseEmail(request.body.email)}`,
        'credentials_incorrect',
        () => signIn(services, request.body),
      );
    },
  );

  api.post(
    '/auth/redeem',
    {
      config: { access: 'public' },
      schema: {
        summary: "Signs in with a card's or a mailed code",
        body: RedeemRequest,
        response: { 200: Tokens },
      },
    },
    (request) =>
      wrongCodes.countFailure(getAddressKey(request), 'code_invalid', () =>
        redeemCode(services, request.log, request.body),
      ),
  );

  api.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Renews the access token',
        body: RefreshTokenRequest,
        response: { 200: Tokens },
      },
    },
    (request) => refreshSessionOrThrow(services, request.body.refreshToken),
  );

  api.post(
    '/auth/logout',
    {
      config: { access: 'public' },
      schema: {
        summary: "Ends one device's session",
        body: RefreshTokenRequest,
        response: { 204: Type.Null() },
      },
    },
    async (request, reply) => {
      const tokenHash = hashSecret(request.body.refreshToken);
      await endSession(services.database.queries, request.log, { tokenHash });
      return reply.status(204).send(null);
    },
  );
}
