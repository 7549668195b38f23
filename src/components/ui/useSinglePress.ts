import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Wraps `onPress` so that the second tap of a double tap does nothing. */
export function useSinglePress<Args extends unknown[]>(onPress: (...args: Args) => void) {
  const lastPressTime = useRef(-Infinity);
  return useCallback(
    (...args: Args) => {
      const time = performance.now();
      if (time - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastPressTime.current = time;
      onPress(...args);
    },
    [onPress]
  );
}
