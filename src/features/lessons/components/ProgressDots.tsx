import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

export function ProgressDots({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${stepIndex + 1} of ${stepCount}`}
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < stepIndex && styles.done,
            index === stepIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  done: { backgroundColor: colors.progress },
  current: { width: 22, backgroundColor: colors.accent },
}));
