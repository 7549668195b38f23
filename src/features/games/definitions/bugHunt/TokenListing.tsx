import { View } from 'react-native';

import { CodeTokens } from '@/components/code/CodeTokens';
import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { Row, Text, Touchable } from '@/components/ui';
import { createStyles, fonts, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

import { ResultMark } from '../../components/boardParts';
import { Shake } from '../../components/motion';
import type { Token } from './rules';

/** The width of one column of indentation, and of a space between two plain tokens. */
const SPACE_WIDTH = 7;

type ChipProps = {
  token: Token;
  lineNumber: number;
  fix?: string;
  isRuledOut: boolean;
  onPress: () => void;
};

function TokenChip({ token, lineNumber, fix, isRuledOut, onPress }: ChipProps) {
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
          <Text variant="code" color={isFixed ? 'onFill' : 'text'} style={styles.chipText}>
            {isFixed ? fix : <CodeTokens tokens={[token]} />}
          </Text>
          {(isFixed || isRuledOut) && <ResultMark isCorrect={isFixed} />}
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

  function renderToken(token: Token, index: number, tokens: Token[], lineNumber: number) {
    if (token.isSelectable) {
      return (
        <TokenChip
          key={token.id}
          token={token}
          lineNumber={lineNumber}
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
        <View key={token.id} style={{ width: token.text.length * SPACE_WIDTH }} />
      );
    }
    return (
      <Text key={token.id} variant="code">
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
            {lineIndex + 1}
          </Text>
          {tokens.map((token, index) => renderToken(token, index, tokens, lineIndex + 1))}
        </Row>
      ))}
    </HorizontalScroll>
  );
}

const useStyles = createStyles(({ colors }) => ({
  listing: { paddingVertical: spacing.xs },
  line: { minHeight: 28, paddingHorizontal: 6, borderLeftWidth: 3, borderLeftColor: 'transparent' },
  marked: { backgroundColor: colors.warningTint, borderLeftColor: colors.incorrect },
  lineNumber: { minWidth: 18, paddingRight: 2 },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 2 },
  chip: {
    minWidth: 26,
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
  chipText: { fontFamily: fonts.codeBold },
  ruledOut: { borderColor: colors.errorTint, backgroundColor: colors.errorTint },
  fixed: { borderColor: colors.correct, backgroundColor: colors.correct },
}));
