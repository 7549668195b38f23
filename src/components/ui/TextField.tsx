import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, fonts, radius, spacing, useTheme } from '@/theme';

import { MAX_FONT_SCALE, Text } from './Text';

/** Stops the keyboard from rewriting code as if it were prose. */
export const CODE_KEYBOARD_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

type Props = TextInputProps & { label: string; error?: string; isCode?: boolean };

export function TextField({ label, error, isCode, style, ...props }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, isCode && styles.code, error !== undefined && styles.invalid, style]}
        {...(isCode && CODE_KEYBOARD_PROPS)}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" color="errorText">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.control,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  code: { fontFamily: fonts.code },
  invalid: { borderColor: colors.errorText },
}));
