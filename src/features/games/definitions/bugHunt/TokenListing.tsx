import { View, type TextStyle } from 'react-native';

import { CodeTokens } from '@/components/code/CodeTokens';
import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { Row, Text, Touchable } from '@/components/ui';
import { createStyles, fonts, MIN_TARGET_SIZE, radius, spacing, useTheme } from '@/theme';

import { CHARACTER_WIDTH, ResultMark } from '../../components/boardParts';
import { Shake } from '../../components/motion';
import { useBoardSize } from '../../hooks/useBoardSize';
import type { Token } from './rules';

const MAX_FONT_SIZE = 18;
const GUTTER_WIDTH = 32;
/** What a chip adds to the width of its text. */
const CHIP_MARGIN = 13;

/** The largest font size at which every line fits `width`. */
function getFittingFontSize(lines: Token[][], width: number): number {
  const sizes = lines.map(tokens => {
    const chipCount = tokens.filter(token => token.isSelectable).length;
    const characterCount = tokens.map(token => token.text).join('').length;
    return (width - GUTTER_WIDTH - chipCount * CHIP_MARGIN) / (characterCount * CHARACTER_WIDTH);
  });
  return Math.floor(Math.min(MAX_FONT_SIZE, ...sizes));
}

type ChipProps = {
  token: Token;
  lineNumber: number;
  textStyle: TextStyle;
  fix?: string;
  isRuledOut: boolean;
  onPress: () => void;
};

function TokenChip({ token, lineNumber, textStyle, fix, isRuledOut, onPress }: ChipProps) {
  const styles = useStyles();
  const isFixed = token.isBug && fix !== undefined;
  return (
    <Shake trigger={isRuledOut ? 1 : 0}>
      <Touchable
        label={`Line ${lineNumber}: ${isFixed ? `${fix}, fixed` : token.text}${isRuledOut ? ', not the bug' : ''}`}
        disabled={isRuledOut || fix !== undefined}
        onPress={onPress}
        style={styles.target}
      >
        <View style={[styles.chip, isRuledOut && styles.ruledOut, isFixed && styles.fixed]}>
          <Text
            variant="code"
            color={isFixed ? 'onFill' : 'text'}
            style={[styles.chipText, textStyle]}
          >
            {isFixed ? fix : <CodeTokens tokens={[token]} />}
          </Text>
          {(isFixed || isRuledOut) && (
            <View style={styles.markAnchor}>
              <ResultMark isCorrect={isFixed} />
            </View>
          )}
        </View>
      </Touchable>
    </Shake>
  );
}

type Props = {
  lines: Token[][];
  ruledOutIds: string[];
  isBugLineMarked: boolean;
  /** Replaces the faulty token once it is found. */
  fix?: string;
  onPressToken: (token: Token) => void;
};

/** A listing in which each selectable token is a button. */
export function TokenListing({ lines, ruledOutIds, isBugLineMarked, fix, onPressToken }: Props) {
  const styles = useStyles();
  const { typography } = useTheme();
  const { width } = useBoardSize();
  const fontSize = Math.max(typography.code.fontSize, getFittingFontSize(lines, width));
  const textStyle = { fontSize, lineHeight: Math.round(fontSize * 1.5) };

  function renderToken(token: Token, index: number, tokens: Token[], lineNumber: number) {
    if (token.isSelectable) {
      return (
        <TokenChip
          key={token.id}
          token={token}
          lineNumber={lineNumber}
          textStyle={textStyle}
          fix={fix}
          isRuledOut={ruledOutIds.includes(token.id)}
          onPress={() => onPressToken(token)}
        />
      );
    }
    if (token.kind === 'whitespace') {
      const isBesideChip =
        index > 0 && (tokens[index - 1].isSelectable || tokens[index + 1].isSelectable);
      return isBesideChip ? null : (
        <View key={token.id} style={{ width: token.text.length * fontSize * CHARACTER_WIDTH }} />
      );
    }
    return (
      <Text key={token.id} variant="code" style={textStyle}>
        <CodeTokens tokens={[token]} />
      </Text>
    );
  }

  return (
    <HorizontalScroll style={styles.listing}>
      {lines.map((tokens, lineIndex) => (
        <Row
          key={lineIndex}
          gap={0}
          style={[
            styles.line,
            isBugLineMarked && tokens.some(token => token.isBug) && styles.marked,
          ]}
        >
          <Text variant="code" color="codeLineNumber" aria-hidden style={styles.lineNumber}>
            {String(lineIndex + 1).padStart(2, '\u00A0')}
          </Text>
          {tokens.map((token, index) => renderToken(token, index, tokens, lineIndex + 1))}
        </Row>
      ))}
    </HorizontalScroll>
  );
}

const useStyles = createStyles(({ colors }) => ({
  listing: { paddingVertical: spacing.xs },
  line: { minHeight: 28, paddingHorizontal: 2, borderLeftWidth: 3, borderLeftColor: 'transparent' },
  marked: { backgroundColor: colors.warningTint, borderLeftColor: colors.incorrect },
  lineNumber: { marginRight: 6 },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 2 },
  chip: {
    minWidth: 24,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.small,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  markAnchor: { position: 'absolute', top: -5, right: -5 },
  chipText: { fontFamily: fonts.codeBold },
  ruledOut: { borderColor: colors.errorTint, backgroundColor: colors.errorTint },
  fixed: { borderColor: colors.correct, backgroundColor: colors.correct },
}));
