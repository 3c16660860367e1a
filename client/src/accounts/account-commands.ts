import { PIN_LENGTH } from '@catch/domain/accounts';
import type { Accounts, UnlockResult } from '../client';
import type { ClientContext } from '../context';
import { getServerUrl } from '../device';
import { normaliseServerUrl } from '../http/server-url';
import { createSerialQueue } from '../serial-queue';
import {
  findActiveProfile,
  getActiveProfile,
  getProfile,
  updateDeviceSettings,
  updateProfile,
} from '../store/profiles';
import { putUnlockedProfile, setActiveProfile } from './activate-profile';
import { createPins } from './pins';
import { redeemCode, registerOrganisation, signIn } from './sign-in';

const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);

export function createAccountCommands(
  context: ClientContext,
  requestSync: (profileId: string) => Promise<void>,
): Accounts {
  const { store, services, transport, sessions } = context;
  const pins = createPins(services);
  /** Without these, a double tap could redeem a code twice, or try two PINs as one. */
  const enqueueSignIn = createSerialQueue();
  const enqueueUnlock = createSerialQueue();

  /** A member who signs in again must not send their password to another member's server. */
  function resolveServerUrl(linkedServerUrl?: string): string {
    const serverUrl =
      linkedServerUrl ?? findActiveProfile(store)?.serverUrl ?? getServerUrl(context);
    return normaliseServerUrl(serverUrl, services.settings.allowsPlainHttp);
  }

  async function startSession(openProfile: () => Promise<string>): Promise<void> {
    void requestSync(await enqueueSignIn(openProfile));
  }

  async function setPin(pin: string): Promise<void> {
    if (!PIN_PATTERN.test(pin)) throw new RangeError(`pin must have ${PIN_LENGTH} digits.`);
    const profileId = getActiveProfile(store).id;
    await pins.storePin(profileId, pin);
    await store.commit((transaction) =>
      updateProfile(store, transaction, profileId, { hasPin: true }),
    );
  }

  async function lockDevice(): Promise<void> {
    setActiveProfile(store, undefined);
    await store.commit((transaction) =>
      updateDeviceSettings(store, transaction, { unlockedProfileId: undefined }),
    );
  }

  async function unlockProfile(profileId: string, pin: string): Promise<UnlockResult> {
    const { hasPin } = getProfile(store, profileId);
    const result = hasPin ? await pins.verifyPin(profileId, pin) : undefined;
    if (result && result.outcome !== 'unlocked') return result;
    await store
      .commit((transaction) => {
        const profile = { ...getProfile(store, profileId), hasPin: result !== undefined };
        putUnlockedProfile(store, transaction, profile);
      })
      // A full disk must not keep a member from their records.
      .catch(() => undefined);
    setActiveProfile(store, profileId);
    return { outcome: 'unlocked' };
  }

  async function signOut(): Promise<{ pendingCount: number }> {
    const { id: profileId, member, serverUrl } = getActiveProfile(store);
    // A card's code is single-use, so its holder could not sign in again.
    const keepsSession = member.email === null;
    const pendingCount = await store.commit((transaction) => {
      const outboxCount = store.countRows('record', { profileId, category: 'outbox' });
      if (outboxCount > 0) return outboxCount;
      if (!keepsSession) updateProfile(store, transaction, profileId, { isSignedOut: true });
      updateDeviceSettings(store, transaction, { unlockedProfileId: undefined });
      return 0;
    });
    if (pendingCount > 0) return { pendingCount };

    setActiveProfile(store, undefined);
    // Offline, the server's session is left to expire. Its token is gone from the device by then.
    if (!keepsSession) await endSession(profileId, serverUrl).catch(() => undefined);
    return { pendingCount };
  }

  async function endSession(profileId: string, serverUrl: string): Promise<void> {
    const tokens = await sessions.removeTokens(profileId);
    await pins.deletePin(profileId);
    if (!tokens) return;
    const body = { refreshToken: tokens.refreshToken };
    await transport.createSender(serverUrl)({ method: 'POST', path: '/auth/logout', body });
  }

  return {
    signIn: (credentials) => startSession(() => signIn(context, resolveServerUrl(), credentials)),
    registerOrganisation: (input) =>
      startSession(() => registerOrganisation(context, resolveServerUrl(), input)),
    redeemCode: (input) =>
      startSession(() => redeemCode(context, resolveServerUrl(input.serverUrl), input)),
    async requestPasswordReset(email) {
      const sendRequest = transport.createSender(resolveServerUrl());
      const body = { email: email.trim() };
      await sendRequest({ method: 'POST', path: '/auth/password-reset', body });
    },
    signOut,
    setPin,
    lockDevice,
    unlockProfile: (profileId, pin) => enqueueUnlock(() => unlockProfile(profileId, pin)),
  };
}
