/** The three ways to get tokens, and what follows each. Every one can be repeated after a failure. */
import { normaliseCode } from '@catch/domain/accounts';
import type { Tokens } from '@catch/domain/api/auth';
import type { Accounts, Credentials } from '../client';
import type { ClientContext } from '../context';
import { hasProblemCode } from '../errors';
import { isMembership, isOrganisation, isSyncManifest, isTokens } from '../http/reply-guards';
import { createUuid, deriveId } from '../identifiers';
import { RECORD_PAGE_SIZE } from '../store/disk-reader';
import { downloadConfig, downloadResource } from '../sync/download-catalogue';
import { putUnlockedProfile, setActiveProfile } from './activate-profile';

type Registration = Parameters<Accounts['registerOrganisation']>[0];

const MEMBERSHIP_REQUEST = { method: 'GET', path: '/me', isReply: isMembership };

function requestTokens(
  { transport, services }: ClientContext,
  serverUrl: string,
  path: string,
  fields: object,
): Promise<Tokens> {
  const body = { ...fields, deviceName: services.settings.deviceName };
  return transport.createSender(serverUrl)({ method: 'POST', path, body, isReply: isTokens });
}

/** Returns the profile's id. */
export async function signIn(context: ClientContext, serverUrl: string, credentials: Credentials) {
  const fields = { email: credentials.email.trim(), password: credentials.password };
  const tokens = await requestTokens(context, serverUrl, '/auth/login', fields);
  return openProfile(context, serverUrl, tokens);
}

/** Returns the profile's id. */
export async function registerOrganisation(
  context: ClientContext,
  serverUrl: string,
  registration: Registration,
) {
  const tokens = await registerAccount(context, serverUrl, registration);
  const sendRequest = context.transport.createSender(serverUrl, tokens.accessToken);
  const body = {
    name: registration.name.trim(),
    countryPreset: registration.countryPreset,
    language: context.store.getRow('device')?.language,
  };
  try {
    await sendRequest({ method: 'POST', path: '/orgs', body, isReply: isOrganisation });
  } catch (error) {
    if (!hasProblemCode(error, 'already_member')) throw error;
    const { organisation } = await sendRequest(MEMBERSHIP_REQUEST);
    const isFromEarlierAttempt = organisation.name === body.name;
    if (!isFromEarlierAttempt) throw error;
  }
  return openProfile(context, serverUrl, tokens);
}

async function registerAccount(
  context: ClientContext,
  serverUrl: string,
  { email, password, displayName }: Registration,
): Promise<Tokens> {
  const credentials = { email: email.trim(), password };
  try {
    const fields = { ...credentials, displayName: displayName?.trim() || undefined };
    return await requestTokens(context, serverUrl, '/auth/register', fields);
  } catch (error) {
    if (!hasProblemCode(error, 'email_taken')) throw error;
    // The account may be from an earlier attempt whose reply was lost.
    return requestTokens(context, serverUrl, '/auth/login', credentials).catch((loginError) => {
      throw hasProblemCode(loginError, 'credentials_incorrect') ? error : loginError;
    });
  }
}

/** Returns the profile's id. The attempt id outlives a crash, but not a success. */
export async function redeemCode(
  context: ClientContext,
  serverUrl: string,
  { code, password }: { code: string; password?: string },
) {
  const { secrets } = context.services;
  const attemptKey = `redemption.${deriveId(serverUrl, normaliseCode(code))}`;
  const attemptId = (await secrets.getSecret(attemptKey)) ?? createUuid(context.services);
  await secrets.setSecret(attemptKey, attemptId);

  const fields = { code, password: password || undefined, attemptId };
  const tokens = await requestTokens(context, serverUrl, '/auth/redeem', fields);
  const profileId = await openProfile(context, serverUrl, tokens);
  // The member is signed in by now, which a failed clean-up must not contradict.
  await secrets.deleteSecret(attemptKey).catch(() => undefined);
  return profileId;
}

/** The profile is stored last, so that it never exists without its catalogue and tokens. */
async function openProfile(context: ClientContext, serverUrl: string, tokens: Tokens) {
  const { store, clock, transport, sessions } = context;
  const sendRequest = transport.createSender(serverUrl, tokens.accessToken);
  const manifest = await clock.learnOffset(() =>
    sendRequest({ method: 'GET', path: '/sync', isReply: isSyncManifest }),
  );
  const { member, organisation, authorProof } = await sendRequest(MEMBERSHIP_REQUEST);
  // Neither another server nor another organisation can claim a profile by using its member's id.
  const profileId = deriveId(serverUrl, organisation.id, member.id);

  const downloadContext = { store, profileId, sendRequest };
  await Promise.all([
    downloadConfig(downloadContext, manifest.configId),
    downloadResource(downloadContext, manifest, 'sites'),
    downloadResource(downloadContext, manifest, 'species'),
  ]);
  await sessions.storeTokens(profileId, tokens);
  await store.commit(async (transaction) => {
    await transaction.loadSentRecords(profileId, RECORD_PAGE_SIZE);
    putUnlockedProfile(store, transaction, {
      ...store.getRow('profile', { profileId }),
      id: profileId,
      serverUrl,
      member,
      organisation,
      authorProof,
      membershipRevision: manifest.revisions.membership,
      configId: manifest.configId,
      hasPin: false,
      sessionState: 'active',
      isSignedOut: false,
    });
  });
  setActiveProfile(store, profileId);
  return profileId;
}
