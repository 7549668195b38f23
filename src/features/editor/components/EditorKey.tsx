import type { ReactNode } from 'react';
import { Pressable, ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, playSelectionHaptic, Text, type IconName } from '@/components/ui';
import { createStyles, fonts, MIN_TARGET_SIZE, radius } from '@/theme';

export const KEY_GAP = 4;

const KEY_HEIGHT = 38;
const KEY_MARGIN = (MIN_TARGET_SIZE - KEY_HEIGHT) / 2;

type Props = {
  label: string;
  /** What the key shows, unless it has an `icon`. */
  text?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A keyboard key. It darkens instead of animating, because a bar has dozens of them. */
export function EditorKey({ label, text, icon, isDisabled, onPress, style }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={{ top: KEY_MARGIN, bottom: KEY_MARGIN, left: KEY_GAP / 2, right: KEY_GAP / 2 }}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={({ pressed }) => [styles.key, style, (pressed || isDisabled) && styles.dimmed]}
    >
      {icon ? (
        <Icon name={icon} size={18} />
      ) : (
        <Text allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      )}
    </Pressable>
  );
}

export function KeyRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  row: { gap: KEY_GAP, paddingHorizontal: KEY_GAP, paddingVertical: KEY_MARGIN },
  key: {
    height: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: scheme === 'dark' ? colors.control : colors.card,
  },
  dimmed: { opacity: 0.4 },
  text: { fontFamily: fonts.code, fontSize: 16 },
}));
