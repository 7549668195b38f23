import { useCallback, useLayoutEffect, useRef } from 'react';

import { useServices } from '@/services/services';

/** Adds up the time during which `isRunning` is true. Reading it does not cause a render. */
export function useStopwatch(isRunning: boolean) {
  const { clock } = useServices();
  const accumulatedMs = useRef(0);
  const startTime = useRef<number>(undefined);

  const getElapsedMs = useCallback(() => {
    const runningMs = startTime.current === undefined ? 0 : clock.getTime() - startTime.current;
    return accumulatedMs.current + Math.max(0, runningMs);
  }, [clock]);

  useLayoutEffect(() => {
    if (!isRunning) return;
    startTime.current = clock.getTime();
    return () => {
      accumulatedMs.current = getElapsedMs();
      startTime.current = undefined;
    };
  }, [isRunning, clock, getElapsedMs]);

  const getElapsedSeconds = useCallback(() => Math.floor(getElapsedMs() / 1000), [getElapsedMs]);

  function resetStopwatch() {
    accumulatedMs.current = 0;
    if (startTime.current !== undefined) startTime.current = clock.getTime();
  }

  return { getElapsedSeconds, resetStopwatch };
}
