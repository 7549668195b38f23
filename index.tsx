import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { createStoreBilling } from '@/services/billingStore';
import { systemClock } from '@/services/clock';
import { openExpoSqlConnection } from '@/services/expoSqlConnection';
import { expoVideoStorage } from '@/services/expoVideoStorage';
import { createNetInfoConnectivity } from '@/services/netInfoConnectivity';
import { createVideoHost } from '@/services/videoHost';
import { createWorkletCodeRunner } from '@/services/workletCodeRunner';

import { loadStoreBillingModule, type StoreSettings } from './modules/store-billing';

const storeSettings: StoreSettings = Constants.expoConfig?.extra?.store;
const connectivity = createNetInfoConnectivity();

registerApp({
  billing: createStoreBilling({
    store: loadStoreBillingModule(storeSettings),
    productIds: storeSettings.productIds,
    clock: systemClock,
    connectivity,
  }),
  clock: systemClock,
  codeRunner: createWorkletCodeRunner(),
  connectivity,
  videoHost: createVideoHost(Constants.expoConfig?.extra?.videoBaseUrl),
  videoStorage: expoVideoStorage,
  openSqlConnection: openExpoSqlConnection,
});
