import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationMs } from '@/theme';

/** A shared value that follows `target` over `duration` milliseconds. */
export function useAnimatedNumber(target: number, duration: number = durationMs.long) {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, { duration }));
  }, [value, target, duration]);
  return value;
}

/** A shared value that goes linearly from 0 to 1 after the component mounts. */
export function useMountProgress(duration: number, delayMs = 0) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration, easing: Easing.linear })));
  }, [progress, duration, delayMs]);
  return progress;
}

type Props = { style?: StyleProp<ViewStyle>; children?: ReactNode };

/** Scales `children` in, with a small overshoot. */
export function Pop({ delayMs = 0, style, children }: Props & { delayMs?: number }) {
  const scale = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.back(1.8));
    scale.set(withDelay(delayMs, withTiming(1, { duration: durationMs.long, easing })));
  }, [scale, delayMs]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}

const SHAKE_DISTANCE = 6;

/** Shakes `children` sideways whenever the integer `trigger` changes. */
export function Shake({ trigger, style, children }: Props & { trigger: number }) {
  const phase = useAnimatedNumber(trigger);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: SHAKE_DISTANCE * Math.sin(4 * Math.PI * phase.get()) }],
  }));
  return <Animated.View style={[style, shakeStyle]}>{children}</Animated.View>;
}
