import { registerApp } from '@/registerApp';
import { systemClock } from '@/services/clock';
import { openExpoSqlConnection } from '@/services/expoSqlConnection';
import { createNetInfoConnectivity } from '@/services/netInfoConnectivity';

registerApp({
  clock: systemClock,
  connectivity: createNetInfoConnectivity(),
  openSqlConnection: openExpoSqlConnection,
});
