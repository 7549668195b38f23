import { View } from 'react-native';

import { createStyles, radius, useTheme, type ColorRole } from '@/theme';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
  color?: ColorRole;
};

export function ProgressBar({ fraction, label, color = 'progress' }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.round },
}));
