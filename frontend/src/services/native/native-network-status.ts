import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkStatus } from '../network-status';

export function createNetworkStatus(): NetworkStatus {
  // On iOS, NetInfo would otherwise poll a Google server. The backend is the only server that Keyloom contacts.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return {
    isOnline: isOnlineStore.getState,
    subscribe: (listener) => isOnlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
