import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, durationMs, MIN_TARGET_SIZE, radius } from '@/theme';

const THUMB_SIZE = 24;

type Props = {
  /** The accessibility label. */
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  /** Called during a drag, each time the thumb reaches another step. */
  onChange: (value: number) => void;
};

export function Slider({ label, valueText, value, minimum, maximum, step = 1, onChange }: Props) {
  const styles = useStyles();
  const [travel, setTravel] = useState(0);
  const range = maximum - minimum;
  const fraction = useSharedValue(range > 0 ? (value - minimum) / range : 0);
  const isDragging = useSharedValue(false);
  const reportedValue = useSharedValue(value);

  useEffect(() => {
    if (isDragging.get()) return;
    reportedValue.set(value);
    fraction.set(
      withTiming(range > 0 ? (value - minimum) / range : 0, { duration: durationMs.short })
    );
  }, [value, minimum, range, fraction, isDragging, reportedValue]);

  const moveThumb = (event: { x: number }) => {
    'worklet';
    if (travel <= 0) return;
    isDragging.set(true);
    fraction.set(Math.min(1, Math.max(0, (event.x - THUMB_SIZE / 2) / travel)));
    const nearestValue = minimum + Math.round((fraction.get() * range) / step) * step;
    if (nearestValue === reportedValue.get()) return;
    reportedValue.set(nearestValue);
    scheduleOnRN(onChange, nearestValue);
  };
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: moveThumb,
    onUpdate: moveThumb,
    onFinalize: () => {
      'worklet';
      isDragging.set(false);
      fraction.set(withTiming(range > 0 ? (reportedValue.get() - minimum) / range : 0));
    },
  });

  const fillStyle = useAnimatedStyle(() => ({ width: fraction.get() * travel + THUMB_SIZE / 2 }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * travel }],
  }));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const change = nativeEvent.actionName === 'increment' ? step : -step;
            onChange(Math.min(maximum, Math.max(minimum, value + change)));
          }}
          onLayout={event => setTravel(event.nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.target}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
