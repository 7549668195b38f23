import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { durationMs, fonts, useTheme, type ColorRole } from '@/theme';

import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
  /** Short text in the centre. Pass `children` for anything else. */
  text?: string;
  size?: number;
  color?: ColorRole;
  trackColor?: ColorRole;
  textColor?: ColorRole;
  children?: ReactNode;
};

export function ProgressRing({ fraction, label, text, size = 40, children, ...props }: Props) {
  const { colors } = useTheme();
  const strokeWidth = Math.max(3.5, size * 0.09);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  const shownFraction = useSharedValue(0);
  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: durationMs.long }));
  }, [fraction, shownFraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} fill="none" stroke={colors[props.trackColor ?? 'border']} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            fill="none"
            stroke={colors[props.color ?? 'progress']}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      {text !== undefined && (
        <Text
          color={props.textColor}
          allowFontScaling={false}
          style={[
            styles.text,
            { fontSize: size * (text.length > 3 ? 0.24 : 0.29), lineHeight: size * 0.4 },
          ]}
        >
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { fontFamily: fonts.bold },
});
