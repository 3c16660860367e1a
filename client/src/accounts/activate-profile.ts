import { isLanguage } from '@catch/domain/languages';
import type { StoredProfile } from '../store/documents';
import type { Store, Transaction } from '../store/open-store';
import { listSignedInProfiles, updateDeviceSettings } from '../store/profiles';

/** A device with several profiles starts locked. */
export function restoreActiveProfile(store: Store): void {
  const profileId = store.getRow('device')?.unlockedProfileId;
  if (listSignedInProfiles(store).length === 1) setActiveProfile(store, profileId);
}

export function setActiveProfile(store: Store, profileId: string | undefined): void {
  store.setTransient('activeProfile', {}, { profileId });
}

/** Stores `profile` as the unlocked one, and decides which language it and the device now use. */
export function putUnlockedProfile(
  store: Store,
  transaction: Transaction,
  profile: StoredProfile,
): void {
  const device = store.getRow('device') ?? {};
  const memberLanguage = isLanguage(profile.member.language) ? profile.member.language : undefined;
  const language = device.appliesLanguageToNextProfile
    ? device.language
    : (profile.language ?? memberLanguage ?? device.language);
  const isLanguageUnsent =
    profile.isLanguageUnsent || language !== (profile.language ?? memberLanguage);

  const key = { profileId: profile.id };
  transaction.putDocument('profile', key, { ...profile, language, isLanguageUnsent });
  // A link's server becomes the device's only if no other member's sign-in could then go there.
  const isOnlyProfile = store.listRows('profile').every(({ id }) => id === profile.id);
  updateDeviceSettings(store, transaction, {
    serverUrl: isOnlyProfile ? profile.serverUrl : device.serverUrl,
    language,
    appliesLanguageToNextProfile: undefined,
    unlockedProfileId: profile.id,
  });
}
