import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, fonts, radius, spacing } from '@/theme';

const MAX_LINE_COUNT = 4;

type Props = {
  /** Names the value for screen readers. */
  name: string;
  text: string;
  isChanged: boolean;
  /** Shown above the text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** A variable or an element. A change is marked by an outline as well as by colour. */
export function ValueCell({ name, text, isChanged, label, style }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} is ${text}${isChanged ? ', changed' : ''}`}
      style={[styles.cell, isChanged && styles.changed, style]}
    >
      {label !== undefined && (
        <Text color="secondaryText" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      <Text numberOfLines={MAX_LINE_COUNT} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    minWidth: 36,
    maxWidth: '100%',
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radius.small + 2,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  changed: { borderColor: colors.incorrect, backgroundColor: colors.warningTint },
  label: { fontFamily: fonts.code, fontSize: 12, lineHeight: 15 },
  text: { fontFamily: fonts.codeBold, fontSize: 15, lineHeight: 19 },
}));
