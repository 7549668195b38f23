import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getRemainingSeconds, isAttemptOpen, type AttemptTiming } from '@/domain/examTiming';
import { useServices } from '@/services/services';

/** Well under a second, so that timer drift never makes the countdown skip a value. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Follows the clock, and renders again only when the result of `select` changes. */
export function useClockSelector<Value extends number | boolean>(select: (now: number) => Value) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => select(clock.getTime()));
}

export function useRemainingSeconds(attempt: AttemptTiming): number {
  return useClockSelector(now => getRemainingSeconds(attempt, now));
}

/** Turns false when the attempt is submitted or abandoned, or a mock's time runs out. */
export function useIsAttemptOpen(attempt: AttemptTiming): boolean {
  return useClockSelector(now => isAttemptOpen(attempt, now));
}
