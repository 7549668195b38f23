import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { tokenizeLine, type LineToken } from '@/interpreter/lexer/tokenizeLine';
import { createStyles, spacing } from '@/theme';

import { CodeTokens } from './CodeTokens';
import { HorizontalScroll } from './HorizontalScroll';

export const LISTING_PADDING = spacing.sm;

function tokenizeListing(code: string): LineToken[][] {
  let isInComment = false;
  return code
    .trimEnd()
    .split('\n')
    .map(line => {
      const { tokens, endsInComment } = tokenizeLine(line, isInComment);
      isInComment = endsInComment;
      return tokens;
    });
}

type LineProps = { tokens: LineToken[]; numberText: string; isHighlighted: boolean };

const ListingLine = memo(function ListingLine({ tokens, numberText, isHighlighted }: LineProps) {
  const styles = useStyles();
  return (
    <View aria-selected={isHighlighted} style={[styles.line, isHighlighted && styles.highlighted]}>
      <Text variant="code" color="codeLineNumber" aria-hidden>
        {numberText}
      </Text>
      <Text variant="code">
        <CodeTokens tokens={tokens} />
      </Text>
    </View>
  );
});

type Props = {
  code: string;
  /** A 1-based line number. */
  highlightedLine?: number;
  /** Renders only the lines from `startIndex` up to, but excluding, `endIndex`. Both are 0-based. */
  startIndex?: number;
  endIndex?: number;
};

/** Numbered, coloured C++ that scrolls sideways and never wraps. */
export function CodeListing({ code, highlightedLine, startIndex = 0, endIndex }: Props) {
  const styles = useStyles();
  const lines = useMemo(() => tokenizeListing(code), [code]);
  const digitCount = String(lines.length).length;
  return (
    <HorizontalScroll style={styles.listing}>
      {lines.slice(startIndex, endIndex).map((tokens, index) => {
        const lineNumber = startIndex + index + 1;
        return (
          <ListingLine
            key={lineNumber}
            tokens={tokens}
            numberText={String(lineNumber).padStart(digitCount, '\u00A0')}
            isHighlighted={lineNumber === highlightedLine}
          />
        );
      })}
    </HorizontalScroll>
  );
}

const useStyles = createStyles(({ colors }) => ({
  listing: { paddingVertical: LISTING_PADDING },
  line: {
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  highlighted: { backgroundColor: colors.warningTint, borderLeftColor: colors.incorrect },
}));
