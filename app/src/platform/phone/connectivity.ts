import type { Connectivity } from '@catch/client/services';
import { addEventListener, configure } from '@react-native-community/netinfo';

export function createPhoneConnectivity(): Connectivity {
  // By default NetInfo polls a Google address, on the user's airtime.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which is worth an attempt to sync.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
