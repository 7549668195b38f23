import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // By default NetInfo probes a third-party address, and no such request may leave the app.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let isConnected = true;
  NetInfo.addEventListener(state => {
    isConnected = state.isConnected !== false;
    listeners.forEach(listener => listener());
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
