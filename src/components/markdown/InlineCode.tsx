import { Text } from 'react-native';

import { createStyles, fonts } from '@/theme';

const NO_BREAK_SPACE = '\u00A0';

/** Code within a sentence. It inherits its size and colour from the enclosing `Text`. */
export function InlineCode({ code }: { code: string }) {
  const styles = useStyles();
  // Nested text has no padding on a phone, so spaces of the proportional font provide it.
  return (
    <Text style={styles.background}>
      {NO_BREAK_SPACE}
      <Text style={styles.code}>{code}</Text>
      {NO_BREAK_SPACE}
    </Text>
  );
}

/** Plain text in which only `backticks` are markup, so that a learner's code in it stays text. */
export function BacktickText({ text }: { text: string }) {
  return text
    .split(/`([^`]+)`/)
    .map((part, index) => (index % 2 === 1 ? <InlineCode key={index} code={part} /> : part));
}

const useStyles = createStyles(({ colors }) => ({
  background: { backgroundColor: colors.inlineCode },
  code: { fontFamily: fonts.code },
}));
