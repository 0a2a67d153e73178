import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from './network-service';

export function createDeviceNetwork(): NetworkService {
  // The default reachability check requests a Google URL every minute.
  configure({ reachabilityShouldRun: () => false });

  let isConnected = true;
  return {
    isConnected: () => isConnected,
    onChange: (listener) =>
      addEventListener((state) => {
        // Null means unknown; sending is then allowed and can fail visibly.
        isConnected = state.isConnected !== false;
        listener();
      }),
  };
}
