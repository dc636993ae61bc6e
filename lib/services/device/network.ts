import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

export function createDeviceNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default reachability probe calls a third party, and says nothing about our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while unknown; requests are then worth trying.
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
