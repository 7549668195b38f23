import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing, useTheme, type ColorRole } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'control', content: 'text' },
  /** The secondary button of a header or footer. */
  bar: { fill: 'barControl', content: 'text' },
  accent: { fill: 'accent', content: 'onFill' },
  success: { fill: 'correct', content: 'onFill' },
  danger: { fill: 'danger', content: 'onFill' },
  /** On a gradient. */
  white: { fill: 'onFill', content: 'linkOnWhite' },
  link: { fill: undefined, content: 'link' },
} satisfies Record<string, { fill?: ColorRole; content: ColorRole }>;

export type ButtonVariant = keyof typeof VARIANTS;

type Props = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  /** Shares the free width of a row. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, variant = 'primary', icon, trailingIcon, ...props }: Props) {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  const handlePress = useSinglePress(props.onPress);

  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={() => handlePress()}
      disabled={props.isDisabled || props.isBusy}
      aria-busy={props.isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        props.isCompact && styles.compact,
        props.isFlexible && styles.flexible,
        props.isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {props.isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !props.isBusy && <Icon name={icon} size={18} color={content} />}
      <Text
        variant={props.isCompact ? 'label' : 'subheading'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  flexible: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
