import '@expo/metro-runtime';
import { Platform } from 'react-native';
import 'expo-sqlite/localStorage/install';

import { registerApp } from '@/registerApp';
import { openExpoSqlConnection } from '@/services/expoSqlConnection';
import { createWorkletCodeRunner } from '@/services/workletCodeRunner';

import { createBrowserCodeRunner } from './browserCodeRunner';
import { addBrowserStyles } from './browserStyles';
import { createDevPanelWrapper } from './DevPanel';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { applyPreviewSetup } from './previewSetup';
import { loadRequestedSample } from './sampleProgressRequest';
import { createDevVideoServices } from './videoServices';

const isBrowser = Platform.OS === 'web';
if (isBrowser) addBrowserStyles();

const clock = createFakeClock();
const connectivity = createFakeConnectivity();
const isSubscriber = globalThis.previewSetup?.isSubscriber;

const services = {
  billing: createFakeBilling({ clock, connectivity, isSubscriber, storage: localStorage }),
  clock,
  codeRunner: isBrowser ? createBrowserCodeRunner() : createWorkletCodeRunner(),
  connectivity,
  ...createDevVideoServices(),
  async openSqlConnection() {
    const connection = await openExpoSqlConnection();
    if (globalThis.previewSetup) {
      await applyPreviewSetup(connection, globalThis.previewSetup, clock.getTime());
    }
    await loadRequestedSample(connection, clock.getTime());
    return connection;
  },
};

declare global {
  /** Lets a browser test control the stand-ins. */
  var previewServices: typeof services;
}
globalThis.previewServices = services;

registerApp(services, createDevPanelWrapper(services));
