import type { Clock } from '@/services/clock';

export type FakeClock = Clock & { advanceTime(durationMs: number): void };

/** The system clock plus an offset. A negative `durationMs` sets the clock back. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
