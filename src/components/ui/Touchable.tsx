import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationMs } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;

type Props = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a labelled pressable that shrinks while it is held. */
export function Touchable({ label, role = 'button', style, ...props }: Props) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) =>
    scale.set(withTiming(value, { duration: durationMs.short }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
