import { memo, useEffect, useRef } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Path, Rect, Text } from 'react-native-svg';

import type { BoxShape, MarkerShape } from '../scene/shapes';
import type { Palette } from './palette';
import { BASELINE_OFFSET_RATIO, BOLD_TEXT_PROPS, getBoxProps } from './shapeProps';

// Coordinates are animated rather than a group's transform, which react-native-svg converts to a
// matrix while rendering and therefore cannot take from the UI thread.
const AnimatedRect = Animated.createAnimatedComponent(Rect);
const AnimatedText = Animated.createAnimatedComponent(Text);
const AnimatedPath = Animated.createAnimatedComponent(Path);

const MARKER_FONT_SIZE = 11;

type MotionProps = { palette: Palette; durationMs: SharedValue<number> };

function useGlidingValue(target: number, durationMs: SharedValue<number>, initial = target) {
  const value = useSharedValue(initial);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs.get() }));
  }, [value, target, durationMs]);
  return value;
}

/** An offset that rises to `arcHeight` and falls back each time `x` changes. */
function useArcOffset({ x, arcHeight = 0 }: BoxShape, durationMs: SharedValue<number>) {
  const offset = useSharedValue(0);
  const previousX = useRef(x);
  useEffect(() => {
    const hasMoved = previousX.current !== x;
    previousX.current = x;
    if (!hasMoved || arcHeight === 0) return;
    const duration = durationMs.get() / 2;
    offset.set(
      withSequence(
        withTiming(arcHeight, { duration, easing: Easing.out(Easing.cubic) }),
        withTiming(0, { duration, easing: Easing.in(Easing.cubic) })
      )
    );
  }, [offset, x, arcHeight, durationMs]);
  return offset;
}

export const MovingBox = memo(function MovingBox(box: BoxShape & MotionProps) {
  const { durationMs, origin } = box;
  const { rectProps, textProps, textOffset } = getBoxProps(box, box.palette);
  const x = useGlidingValue(box.x, durationMs, origin?.x);
  const y = useGlidingValue(box.y, durationMs, origin?.y);
  const width = useGlidingValue(box.width, durationMs);
  const height = useGlidingValue(box.height, durationMs);
  const arcOffset = useArcOffset(box, durationMs);

  const rectGeometry = useAnimatedProps(() => ({
    x: x.get(),
    y: y.get() - arcOffset.get(),
    width: width.get(),
    height: height.get(),
  }));
  const textPosition = useAnimatedProps(() => ({
    x: [x.get() + width.get() / 2],
    y: [y.get() - arcOffset.get() + textOffset],
  }));

  return (
    <>
      <AnimatedRect animatedProps={rectGeometry} {...rectProps} />
      {box.text !== '' && (
        <AnimatedText animatedProps={textPosition} {...textProps}>
          {box.text}
        </AnimatedText>
      )}
    </>
  );
});

export const MovingMarker = memo(function MovingMarker(marker: MarkerShape & MotionProps) {
  const { durationMs, path } = marker;
  const fill = marker.palette[marker.tone].ink;
  const x = useGlidingValue(marker.x, durationMs);
  const y = useGlidingValue(marker.y, durationMs);
  const baselineOffset = marker.textOffset + MARKER_FONT_SIZE * BASELINE_OFFSET_RATIO;
  const textY = useGlidingValue(marker.y + baselineOffset, durationMs);

  const pathGeometry = useAnimatedProps(() => ({ d: `M${x.get()} ${y.get()} ${path}` }));
  const textPosition = useAnimatedProps(() => ({ x: [x.get()], y: [textY.get()] }));

  return (
    <>
      <AnimatedPath animatedProps={pathGeometry} fill={fill} />
      <AnimatedText
        animatedProps={textPosition}
        fill={fill}
        fontSize={MARKER_FONT_SIZE}
        {...BOLD_TEXT_PROPS}
      >
        {marker.text}
      </AnimatedText>
    </>
  );
});
