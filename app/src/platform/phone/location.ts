import { getTranslation } from '@catch/domain/languages';
import Geolocation from '@react-native-community/geolocation';
import { Alert, Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationService } from '../../services';
import { SYSTEM_CLOCK } from '../system-clock';
import { LOCATION_REASONS } from './location-reasons';
import { createPositionWatcher, type LocationAccess } from './position-watcher';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
/** Long enough for Core Location to report a stored denial. */
const IOS_DENIAL_TIMEOUT_MS = 500;

export function createPhoneLocation(getLanguage: () => string): LocationService {
  Geolocation.setRNConfiguration({
    // On Android the library's own request would start a watch that was cancelled meanwhile.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Android's own provider needs neither Play services nor a network.
    locationProvider: 'android',
  });
  return Platform.OS === 'android' ? createAndroidLocation(getLanguage) : createIosLocation();
}

function createIosLocation(): LocationService {
  return {
    watchPosition: createPositionWatcher(Geolocation, SYSTEM_CLOCK, requestIosAccess),
    openSettings: () => void Linking.openSettings(),
  };
}

/** A watch reports a denial only when it happens. A single request also reports an earlier one. */
function requestIosAccess(): Promise<LocationAccess> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: IOS_DENIAL_TIMEOUT_MS },
    );
  });
}

function createAndroidLocation(getLanguage: () => string): LocationService {
  let hasShownReason = false;

  async function requestAccess(): Promise<LocationAccess> {
    const access = await checkAndroidAccess();
    if (access === 'granted') return access;
    // Android's permission dialog has no place for the app's own reason.
    if (access === 'denied' && !hasShownReason) {
      hasShownReason = true;
      await showMessage(getTranslation(LOCATION_REASONS, getLanguage(), LOCATION_REASONS.en));
    }
    // From Android 12, a request for the fine permission alone is ignored.
    await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
    return checkAndroidAccess();
  }

  return {
    watchPosition: createPositionWatcher(Geolocation, SYSTEM_CLOCK, requestAccess),
    openSettings: () => void openAndroidSettings(),
  };
}

async function checkAndroidAccess(): Promise<LocationAccess> {
  if (await PermissionsAndroid.check(FINE_LOCATION)) return 'granted';
  return (await PermissionsAndroid.check(COARSE_LOCATION)) ? 'approximate' : 'denied';
}

/** With the permission granted, what is left to change is the phone's own location switch. */
async function openAndroidSettings(): Promise<void> {
  if ((await checkAndroidAccess()) === 'granted') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}

function showMessage(message: string): Promise<void> {
  return new Promise((resolve) => {
    Alert.alert('', message, [{ text: 'OK', onPress: () => resolve() }], { onDismiss: resolve });
  });
}
