import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { gradients, radius, spacing, type GradientName } from '@/theme';

import { Icon, type IconName } from './Icon';

type GradientProps = ViewProps & { gradient: GradientName };

export function Gradient({ gradient, ...props }: GradientProps) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}

/** Small text reaches 4.5:1 contrast only on `accent` and `slate`. */
export function GradientCard({ style, ...props }: GradientProps) {
  return <Gradient style={[styles.card, style]} {...props} />;
}

type GradientIconProps = { icon: IconName; gradient: GradientName; size?: number };

export function GradientIcon({ icon, gradient, size = 42 }: GradientIconProps) {
  return (
    <Gradient
      gradient={gradient}
      style={[styles.icon, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color="onFill" />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
