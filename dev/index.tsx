import '@expo/metro-runtime';
import 'expo-sqlite/localStorage/install';

import { registerApp } from '@/registerApp';
import { openExpoSqlConnection } from '@/services/expoSqlConnection';

import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { applyPreviewSetup } from './previewSetup';
import { createDevVideoServices } from './videoServices';

const clock = createFakeClock();
const connectivity = createFakeConnectivity();
const isSubscriber = globalThis.previewSetup?.isSubscriber;

const services = {
  billing: createFakeBilling({ clock, connectivity, isSubscriber, storage: localStorage }),
  clock,
  connectivity,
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
