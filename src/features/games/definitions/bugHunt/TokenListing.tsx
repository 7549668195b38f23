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
const CHIP_MARGIN = 14;
const TARGET_PADDING = 2;

/** A space beside a chip is not drawn, because the chip's margin separates the tokens. */
function isSpaceBesideChip(tokens: Token[], index: number): boolean {
  if (index === 0 || tokens[index].kind !== 'whitespace') return false;
  return tokens[index - 1].isSelectable || tokens[index + 1].isSelectable;
}

function measureLineWidth(tokens: Token[], fontSize: number): number {
  return tokens.reduce((width, { text, isSelectable }, index) => {
    if (isSpaceBesideChip(tokens, index)) return width;
    const textWidth = text.length * fontSize * CHARACTER_WIDTH;
    return width + (isSelectable ? Math.max(MIN_TARGET_SIZE, textWidth + CHIP_MARGIN) : textWidth);
  }, GUTTER_WIDTH);
}

/** The largest font size at which every line fits `width`, and at least `minFontSize`. */
function getFittingFontSize(lines: Token[][], width: number, minFontSize: number): number {
  for (let fontSize = MAX_FONT_SIZE; fontSize > minFontSize; fontSize--) {
    if (lines.every(tokens => measureLineWidth(tokens, fontSize) <= width)) return fontSize;
  }
  return minFontSize;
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
  const fontSize = getFittingFontSize(lines, width, typography.code.fontSize);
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
      return isSpaceBesideChip(tokens, index) ? null : (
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
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: TARGET_PADDING,
  },
  chip: {
    minWidth: MIN_TARGET_SIZE - 2 * TARGET_PADDING,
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
