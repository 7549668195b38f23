import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

type Props = ViewProps & { gap?: number; isWrapping?: boolean; isSpread?: boolean };

/** A vertically centred row. `isSpread` pushes its first and last children to the ends. */
export function Row({ gap = spacing.sm, isWrapping, isSpread, style, ...props }: Props) {
  return (
    <View
      style={[styles.row, { gap }, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
