import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRecordClockReading, useStoreRequest } from '@/database/entitlement';
import { useServices } from '@/services/services';

const CLOCK_READING_INTERVAL_MS = 60_000;

/**
 * Checks the entitlement with the store at launch, on foreground, on reconnection and on a store
 * update, and records the clock for the offline limit. Mount it once.
 */
export function useEntitlementRefresh(): void {
  const { billing, connectivity } = useServices();
  const { mutate: sendRequest } = useStoreRequest();
  const { mutate: recordClockReading } = useRecordClockReading();

  useEffect(() => {
    function refreshEntitlement() {
      recordClockReading();
      if (connectivity.isConnected()) sendRequest({ kind: 'refresh' });
    }

    refreshEntitlement();
    const timer = setInterval(() => recordClockReading(), CLOCK_READING_INTERVAL_MS);
    const unsubscribeStore = billing.subscribe(refreshEntitlement);
    const unsubscribeConnectivity = connectivity.subscribe(refreshEntitlement);
    const unsubscribeFocus = focusManager.subscribe(isFocused => {
      if (isFocused) refreshEntitlement();
    });
    return () => {
      clearInterval(timer);
      unsubscribeStore();
      unsubscribeConnectivity();
      unsubscribeFocus();
    };
  }, [billing, connectivity, recordClockReading, sendRequest]);
}
