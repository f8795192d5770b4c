import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from '@/services';

// The reachability check polls a third-party URL, and the app does not read its result.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivityMonitor: ConnectivityMonitor = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
