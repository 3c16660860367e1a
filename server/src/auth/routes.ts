import {
  LoginRequest,
  RedeemRequest,
  RefreshTokenRequest,
  RegisterRequest,
  Tokens,
} from '@catch/domain/api/auth';
import { Type } from 'typebox';
import type { Api } from '../http/api';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { registerAccount, signIn } from './accounts';
import { redeemCode } from './redeem-code';
import { deleteSession, refreshSession } from './sessions';

export function registerAuthRoutes(api: Api, services: ServerServices): void {
  api.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: { summary: 'Creates an account', body: RegisterRequest, response: { 201: Tokens } },
    },
    async (request, reply) => reply.status(201).send(await registerAccount(services, request.body)),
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
    (request) => signIn(services, request.body),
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
    (request) => redeemCode(services, request.body),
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
    async (request) => {
      const tokens = await refreshSession(services, request.body.refreshToken);
      if (!tokens)
        throw new ProblemError('unauthenticated', 'refreshToken is unknown, revoked or expired.');
      return tokens;
    },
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
      await deleteSession(services.database.queries, request.body.refreshToken);
      return reply.status(204).send(null);
    },
  );
}
