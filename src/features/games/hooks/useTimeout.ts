import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` after `delayMs`, unless that is undefined. A new `key` starts the wait again. */
export function useTimeout(onTimeout: () => void, delayMs: number | undefined, key?: unknown) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === undefined) return;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, key]);
}
