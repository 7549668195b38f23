import { createContext, use, useSyncExternalStore } from 'react';

import type { Billing, StoreUpdates } from './billing';
import type { Clock } from './clock';
import type { CodeRunner } from './codeRunner';
import type { Connectivity } from './connectivity';
import type { SqlConnection } from './sqlConnection';
import type { VideoHost } from './videoHost';
import type { VideoStorage } from './videoStorage';

/** Everything the app needs from the device. An entry point or a test hands these in. */
export type Services = {
  billing: Billing & StoreUpdates;
  clock: Clock;
  codeRunner: CodeRunner;
  connectivity: Connectivity;
  videoHost: VideoHost;
  videoStorage: VideoStorage;
  openSqlConnection(): Promise<SqlConnection>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useIsConnected(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isConnected);
}
