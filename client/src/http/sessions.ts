/** Each profile's tokens, and requests made with them to that profile's own server. */
import type { Tokens } from '@catch/domain/api/auth';
import { parseJson } from '@catch/domain/json';
import { ClientError, hasProblemCode } from '../errors';
import type { Profile } from '../model';
import { createSerialQueue } from '../serial-queue';
import type { SecretStore } from '../services';
import type { Store } from '../store/open-store';
import { getProfile, updateProfile } from '../store/profiles';
import { isTokens } from './reply-guards';
import type { ApiRequest, SendRequest, Transport } from './transport';

export type Sessions = ReturnType<typeof createSessions>;

const REFRESH_REQUEST = { method: 'POST', path: '/auth/refresh', isReply: isTokens };

const getSecretKey = (profileId: string) => `tokens.${profileId}`;

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ClientError && error.problem?.status === 401;
}

export function createSessions(store: Store, secrets: SecretStore, transport: Transport) {
  const cachedTokens = new Map<string, Tokens>();
  const activeRefreshes = new Map<string, Promise<unknown>>();
  /** Orders all access to tokens, so that a slow refresh cannot undo a sign-in or a sign-out. */
  const enqueue = createSerialQueue();

  async function readTokens(profileId: string): Promise<Tokens | undefined> {
    if (!cachedTokens.has(profileId)) {
      const tokens = parseJson((await secrets.getSecret(getSecretKey(profileId))) ?? '');
      if (isTokens(tokens)) cachedTokens.set(profileId, tokens);
    }
    return cachedTokens.get(profileId);
  }

  async function writeTokens(profileId: string, tokens: Tokens): Promise<void> {
    cachedTokens.set(profileId, tokens);
    await secrets.setSecret(getSecretKey(profileId), JSON.stringify(tokens));
  }

  async function deleteTokens(profileId: string): Promise<Tokens | undefined> {
    const tokens = await readTokens(profileId);
    cachedTokens.delete(profileId);
    await secrets.deleteSecret(getSecretKey(profileId));
    return tokens;
  }

  function setSessionState(profileId: string, sessionState: Profile['sessionState']) {
    return store.commitOrDefer((transaction) => {
      if (getProfile(store, profileId).sessionState === sessionState) return;
      updateProfile(store, transaction, profileId, { sessionState });
    });
  }

  async function requireTokens(profileId: string): Promise<Tokens> {
    return (await readTokens(profileId)) ?? expireSession(profileId);
  }

  async function expireSession(profileId: string): Promise<never> {
    await setSessionState(profileId, 'expired');
    throw new ClientError('session_expired', `Profile ${profileId} has no valid tokens.`);
  }

  /**
   * Replaces `staleTokens`. If the server refuses them they are kept, because a server that
   * started on an empty database accepts them again once its backup is restored.
   */
  async function refreshTokens<Reply extends Tokens>(
    profileId: string,
    staleTokens: Tokens,
    request: ApiRequest<Reply>,
  ): Promise<Reply | undefined> {
    const sendRequest = transport.createSender(getProfile(store, profileId).serverUrl);
    const reply = await fetchFreshTokens(sendRequest, staleTokens, request);
    await enqueue(async () => {
      if (cachedTokens.get(profileId) !== staleTokens) return;
      if (!reply) return expireSession(profileId);
      const { accessToken, accessTokenExpiresAt } = reply;
      const freshTokens = { ...staleTokens, accessToken, accessTokenExpiresAt };
      // Refresh tokens do not rotate, so a failed write only costs a refresh at the next launch.
      await writeTokens(profileId, freshTokens).catch(() => undefined);
    });
    return reply;
  }

  /** Returns undefined if the access token needs no refresh at `nowMs`. */
  async function refreshIfExpired<Reply extends Tokens>(
    profileId: string,
    nowMs: number,
    request: ApiRequest<Reply>,
  ): Promise<Reply | undefined> {
    const tokens = await enqueue(() => requireTokens(profileId));
    if (nowMs < Date.parse(tokens.accessTokenExpiresAt)) return undefined;
    return detectDeactivation(profileId, refreshTokens(profileId, tokens, request));
  }

  function joinRefresh(profileId: string, staleTokens: Tokens): Promise<unknown> {
    const refresh =
      activeRefreshes.get(profileId) ??
      refreshTokens(profileId, staleTokens, REFRESH_REQUEST).finally(() =>
        activeRefreshes.delete(profileId),
      );
    activeRefreshes.set(profileId, refresh);
    return refresh;
  }

  async function sendWithRefresh<Reply>(profileId: string, request: ApiRequest<Reply>) {
    const { serverUrl } = getProfile(store, profileId);
    const tokens = await enqueue(() => requireTokens(profileId));
    try {
      return await transport.createSender(serverUrl, tokens.accessToken)(request);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
    }
    await joinRefresh(profileId, tokens);
    const freshTokens = await enqueue(() => requireTokens(profileId));
    return transport.createSender(serverUrl, freshTokens.accessToken)(request);
  }

  async function detectDeactivation<Reply>(profileId: string, reply: Promise<Reply>) {
    try {
      return await reply;
    } catch (error) {
      if (hasProblemCode(error, 'member_deactivated')) {
        await setSessionState(profileId, 'deactivated');
      }
      throw error;
    }
  }

  function createSender(profileId: string): SendRequest {
    return (request) => detectDeactivation(profileId, sendWithRefresh(profileId, request));
  }

  return {
    createSender,
    refreshIfExpired,
    storeTokens: (profileId: string, tokens: Tokens) =>
      enqueue(() => writeTokens(profileId, tokens)),
    /** Returns the removed tokens. */
    removeTokens: (profileId: string) => enqueue(() => deleteTokens(profileId)),
  };
}

async function fetchFreshTokens<Reply extends Tokens>(
  sendRequest: SendRequest,
  { refreshToken }: Tokens,
  request: ApiRequest<Reply>,
): Promise<Reply | undefined> {
  try {
    return await sendRequest({ ...request, body: { refreshToken } });
  } catch (error) {
    if (isUnauthenticated(error)) return undefined;
    throw error;
  }
}
