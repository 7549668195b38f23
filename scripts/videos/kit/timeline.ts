const TRANSITION_SEC = 0.5;

const clampToUnit = (value: number) => Math.min(1, Math.max(0, value));
const applyEasing = (progress: number) => (1 - Math.cos(Math.PI * progress)) / 2;

export type Timeline = ReturnType<typeof createTimeline>;

/**
 * Converts `timeSec` to animation values and appends each one to `samples`.
 * Two frames with equal `samples` are identical, so the second need not be encoded.
 */
export function createTimeline(timeSec: number, samples: number[]) {
  function recordSample(value: number) {
    samples.push(value);
    return value;
  }

  /** Rises from 0 to 1 at a constant rate. */
  const getLinearProgress = (startSec: number, durationSec: number) =>
    recordSample(clampToUnit((timeSec - startSec) / durationSec));

  /** Rises from 0 to 1 with easing. */
  const getProgress = (startSec: number, durationSec = TRANSITION_SEC) =>
    applyEasing(getLinearProgress(startSec, durationSec));

  /** Rises to 1 at `startSec` and is 0 again at `endSec`. */
  const getPulse = (startSec: number, endSec: number) =>
    getProgress(startSec) - getProgress(endSec - TRANSITION_SEC);

  /** How many of `stepCount` steps have started, given that the first starts at `startSec`. */
  const countSteps = (startSec: number, intervalSec: number, stepCount: number) =>
    recordSample(
      Math.min(stepCount, Math.max(0, Math.floor((timeSec - startSec) / intervalSec) + 1))
    );

  const hasReached = (startSec: number) => countSteps(startSec, 1, 1) === 1;

  return { getLinearProgress, getProgress, getPulse, countSteps, hasReached };
}
