import { View } from 'react-native';

import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { Row, Text } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { createStyles, radius, spacing } from '@/theme';

import type { Excerpt } from './excerpts';

export function ExcerptView({ label, excerpt }: { label: string; excerpt: Excerpt }) {
  const styles = useStyles();
  const { lines, omittedLineCount } = excerpt;
  const lastNumber = lines.at(-1)?.number ?? 0;
  const hasLineNumbers = lastNumber > 1;
  const digitCount = String(lastNumber).length;
  return (
    <View style={styles.panel}>
      <Text variant="caption" color="secondaryText" style={styles.inset}>
        {label}
        {omittedLineCount > 0 && ` (${formatCount(omittedLineCount, 'line')} not shown)`}
      </Text>
      {lines.length === 0 && (
        <Text variant="code" color="secondaryText" style={styles.inset}>
          (nothing)
        </Text>
      )}
      <HorizontalScroll>
        {lines.map(({ number, text, isDiffering }) => (
          <Row key={number} gap={spacing.md} style={[styles.line, isDiffering && styles.differing]}>
            {hasLineNumbers && (
              <View style={styles.gutter}>
                <Text variant="code" color="secondaryText" aria-hidden>
                  {String(number).padStart(digitCount, '\u00A0')}
                </Text>
              </View>
            )}
            <Text variant="code">{text}</Text>
          </Row>
        ))}
      </HorizontalScroll>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  inset: { paddingHorizontal: spacing.md },
  line: {
    paddingLeft: spacing.md - 3,
    paddingRight: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  gutter: {
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.codeLineNumber,
  },
  differing: { borderLeftColor: colors.incorrect, backgroundColor: colors.warningTint },
}));
