import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme, type ColorRole, type TextVariant } from '@/theme';

/** Beyond this factor, large system text would push controls off a small phone. */
export const MAX_FONT_SCALE = 1.6;

type Props = TextProps & { variant?: TextVariant; color?: ColorRole; isCentered?: boolean };

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
