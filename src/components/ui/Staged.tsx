import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationMs, spacing } from '@/theme';

type Props = { stage?: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Fades `children` in from below. A completion screen reveals stage 0, then 1, and so on. */
export function Staged({ stage = 0, style, children }: Props) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(stage * durationMs.short, withTiming(1, { duration: durationMs.long })));
  }, [progress, stage]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
