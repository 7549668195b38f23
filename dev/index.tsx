import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { openExpoSqlConnection } from '@/services/expoSqlConnection';

import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { applyPreviewSetup } from './previewSetup';
import { createDevVideoServices } from './videoServices';

const clock = createFakeClock();

const services = {
  clock,
  connectivity: createFakeConnectivity(),
  ...createDevVideoServices(),
  async openSqlConnection() {
    const connection = await openExpoSqlConnection();
    if (globalThis.previewSetup) {
      await applyPreviewSetup(connection, globalThis.previewSetup, clock.getTime());
    }
    return connection;
  },
};

declare global {
  /** Lets a browser test control the stand-ins. */
  var previewServices: typeof services;
}
globalThis.previewServices = services;

registerApp(services);
