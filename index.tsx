import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { systemClock } from '@/services/clock';
import { openExpoSqlConnection } from '@/services/expoSqlConnection';
import { expoVideoStorage } from '@/services/expoVideoStorage';
import { createNetInfoConnectivity } from '@/services/netInfoConnectivity';
import { createVideoHost } from '@/services/videoHost';

registerApp({
  clock: systemClock,
  connectivity: createNetInfoConnectivity(),
  videoHost: createVideoHost(Constants.expoConfig?.extra?.videoBaseUrl),
  videoStorage: expoVideoStorage,
  openSqlConnection: openExpoSqlConnection,
});
