import type { Connectivity } from '@/services/connectivity';

export type FakeConnectivity = Connectivity & { setIsConnected(isConnected: boolean): void };

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<() => void>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener());
    },
  };
}
