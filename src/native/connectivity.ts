import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '@/services/services';

export function createConnectivity(): Connectivity {
  // On iOS it would poll a Google address. The app probes its own server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // Null is "not known yet", which must not hold requests back.
    watch: report =>
      NetInfo.addEventListener(state => report(state.isConnected !== false)),
  };
}
