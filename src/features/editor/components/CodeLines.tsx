import { memo } from 'react';
import { Text, View } from 'react-native';

import { CodeTokens } from '@/components/code/CodeTokens';
import { createStyles, spacing } from '@/theme';

import { getCodeTextStyle, getLineHeight } from '../codeMetrics';
import type { HighlightedLine } from '../editing/highlighting';

const CodeLine = memo(function CodeLine({ line }: { line: HighlightedLine }) {
  return (
    <Text allowFontScaling={false} style={useStyles().line}>
      <CodeTokens tokens={line.tokens} />
    </Text>
  );
});

/** The coloured text under the transparent input. Only a changed line renders again. */
export const CodeLines = memo(function CodeLines({ lines }: { lines: HighlightedLine[] }) {
  return (
    <View aria-hidden>
      {lines.map(line => (
        <CodeLine key={line.id} line={line} />
      ))}
    </View>
  );
});

const LineNumber = memo(function LineNumber(props: { number: number; isMarked: boolean }) {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.line, styles.number, props.isMarked && styles.marked]}
    >
      {props.number}
    </Text>
  );
});

type GutterProps = { lineCount: number; markedLine?: number };

export const Gutter = memo(function Gutter({ lineCount, markedLine }: GutterProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.gutter}>
      {Array.from({ length: lineCount }, (_, index) => (
        <LineNumber key={index} number={index + 1} isMarked={index + 1 === markedLine} />
      ))}
    </View>
  );
});

const useStyles = createStyles(theme => ({
  line: { ...getCodeTextStyle(theme), height: getLineHeight(theme), color: theme.colors.text },
  gutter: { minWidth: 38, paddingLeft: spacing.sm, paddingRight: spacing.md },
  number: { textAlign: 'right', color: theme.colors.codeLineNumber },
  marked: { color: theme.colors.errorText },
}));
