import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useMountProgress } from '../../components/motion';
import { ValueCoin } from './VariableBox';

type Props = {
  value?: number;
  size: number;
  /** The coin's left edge at the start and the end. */
  startX: number;
  endX: number;
  top: number;
  arcHeight: number;
  duration: number;
};

/** A coin that leaves one box, arcs through the air and drops into another. */
export function MovingValue({ value, size, startX, endX, top, arcHeight, duration }: Props) {
  const progress = useMountProgress(duration);
  const flightStyle = useAnimatedStyle(() => {
    const angle = Math.PI * progress.get();
    return {
      opacity: interpolate(progress.get(), [0, 0.08, 0.92, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: interpolate(Math.cos(angle), [-1, 1], [endX, startX]) },
        { translateY: -arcHeight * Math.sin(angle) },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.coin, { top }, flightStyle]}>
      <ValueCoin value={value} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  coin: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
