import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

import { HorizontalScroll } from './HorizontalScroll';

/** A short program input or output, exactly as typed. */
export function ConsoleText({ label, text }: { label?: string; text: string }) {
  const styles = useStyles();
  const shownText = text.trimEnd();
  return (
    <View style={styles.panel}>
      {label !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.inset}>
          {label}
        </Text>
      )}
      <HorizontalScroll style={styles.inset}>
        <Text variant="code" color={shownText ? 'text' : 'secondaryText'}>
          {shownText || '(nothing)'}
        </Text>
      </HorizontalScroll>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: 2,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  inset: { paddingHorizontal: spacing.lg },
}));
