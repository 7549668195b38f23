import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, fonts, radius, spacing } from '@/theme';

type Props = {
  /** Names the value for screen readers, and above the text when `isNameShown`. */
  name: string;
  text: string;
  isChanged: boolean;
  isNameShown?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A variable or an element. A change is marked by an outline as well as by colour. */
export function ValueCell({ name, text, isChanged, isNameShown, style }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} is ${text}${isChanged ? ', changed' : ''}`}
      style={[styles.cell, isChanged && styles.changed, style]}
    >
      {isNameShown && (
        <Text color="secondaryText" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
      <Text numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    minWidth: 38,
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
  name: { fontFamily: fonts.code, fontSize: 12, lineHeight: 15 },
  text: { fontFamily: fonts.codeBold, fontSize: 15, lineHeight: 19 },
}));
