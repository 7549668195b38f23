import { Text } from 'react-native';

import type { LineToken, LineTokenKind } from '@/interpreter/lexer/tokenizeLine';
import { useTheme, type ColorRole } from '@/theme';

const TOKEN_COLORS: Partial<Record<LineTokenKind, ColorRole>> = {
  keyword: 'codeKeyword',
  directive: 'codeKeyword',
  string: 'codeString',
  number: 'codeNumber',
  comment: 'codeComment',
};

/** One line's tokens in their syntax colours. Render it inside a `Text` that sets the font. */
export function CodeTokens({ tokens }: { tokens: LineToken[] }) {
  const { colors } = useTheme();
  return tokens.map(({ kind, text }, index) => {
    const role = TOKEN_COLORS[kind];
    if (!role) return text;
    return (
      <Text key={index} style={{ color: colors[role] }}>
        {text}
      </Text>
    );
  });
}
