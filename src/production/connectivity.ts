import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/lib/dependencies';

// NetInfo would poll a third-party address. The session asks Couplet's own backend instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoConnectivity: Connectivity = {
  // `isConnected` is null while unknown, and an attempt is then worth making.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
