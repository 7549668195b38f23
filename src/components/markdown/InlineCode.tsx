import { Text } from 'react-native';

import { createStyles, fonts } from '@/theme';

/** Code within a sentence. It inherits its size and colour from the enclosing `Text`. */
export function InlineCode({ code }: { code: string }) {
  // Nested text has no padding on a phone, so narrow spaces provide it.
  return <Text style={useStyles().code}>{`\u202F${code}\u202F`}</Text>;
}

/** Plain text in which only `backticks` are markup, so that a learner's code in it stays text. */
export function BacktickText({ text }: { text: string }) {
  return text
    .split(/`([^`]+)`/)
    .map((part, index) => (index % 2 === 1 ? <InlineCode key={index} code={part} /> : part));
}

const useStyles = createStyles(({ colors }) => ({
  code: { fontFamily: fonts.code, backgroundColor: colors.inlineCode },
}));
