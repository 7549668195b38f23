import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

/** How long a step stays on screen at 1× speed. */
export const STEP_DURATION_MS = 1200;

export type Playback = ReturnType<typeof usePlayback>;

/**
 * A position in `stepCount` recorded steps. Playback pauses at the last step, on any seek, and when
 * the screen loses focus or the app leaves the foreground.
 */
export function usePlayback(stepCount: number) {
  const [stepIndex, setStepIndex] = useState(0);
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const [speed, setSpeed] = useState(1);
  const stepStartTime = useRef(0);
  const lastIndex = stepCount - 1;
  const isPlaying = isPlayRequested && stepIndex < lastIndex;
  const pause = useCallback(() => setIsPlayRequested(false), []);

  useEffect(() => {
    stepStartTime.current = performance.now();
  }, [stepIndex]);

  // Time already spent on the step counts, so a new speed applies to the current step too.
  useEffect(() => {
    if (!isPlaying) return;
    const elapsedMs = performance.now() - stepStartTime.current;
    const delayMs = Math.max(0, STEP_DURATION_MS / speed - elapsedMs);
    const timer = setTimeout(() => setStepIndex(stepIndex + 1), delayMs);
    return () => clearTimeout(timer);
  }, [isPlaying, stepIndex, speed]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', pause);
      return () => {
        subscription.remove();
        pause();
      };
    }, [pause])
  );

  function play() {
    setStepIndex(stepIndex < lastIndex ? stepIndex + 1 : 0);
    setIsPlayRequested(true);
  }

  function seek(index: number) {
    pause();
    setStepIndex(Math.min(lastIndex, Math.max(0, index)));
  }

  return { stepIndex, lastIndex, isPlaying, speed, play, pause, seek, setSpeed };
}
