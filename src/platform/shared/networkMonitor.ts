import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/device';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL on iOS and the page's origin in a browser. `configure`
  // drops existing listeners, so it must precede every other NetInfo call.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown; a request is then allowed to try.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
