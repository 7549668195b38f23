import { View } from 'react-native';

import { Icon, Row } from '@/components/ui';
import { createRange } from '@/domain/range';
import { createStyles, radius, spacing } from '@/theme';

import { BoardText } from '../../components/boardParts';
import { Pop } from '../../components/motion';
import { ShapeGlyph } from '../../components/ShapeGlyph';
import { SHAPES } from '../../shapes';
import type { Code, Feedback } from './rules';

const PEG_SIZE = 17;
const PEG_INTERVAL_MS = 90;

type PegKind = 'exact' | 'near' | 'none';

/** A ticked disc, a ring or a small dot. */
export function Peg({ kind }: { kind: PegKind }) {
  const styles = useStyles();
  return (
    <View style={[styles.peg, kind !== 'none' && styles[kind]]}>
      {kind === 'exact' && <Icon name="check" size={12} color="onFill" />}
      {kind === 'none' && <View style={styles.dot} />}
    </View>
  );
}

function getPegKind({ exactCount, nearCount }: Feedback, pegIndex: number): PegKind {
  if (pegIndex < exactCount) return 'exact';
  return pegIndex < exactCount + nearCount ? 'near' : 'none';
}

type Props = { guessNumber: number; guess: Code; feedback: Feedback; shapeSize: number };

export function GuessRow({ guessNumber, guess, feedback, shapeSize }: Props) {
  const styles = useStyles();
  const shapeNames = guess.map(shapeIndex => SHAPES[shapeIndex]).join(', ');
  return (
    <Row
      accessible
      aria-label={`Guess ${guessNumber}: ${shapeNames}. ${feedback.exactCount} exact, ${feedback.nearCount} near`}
      style={styles.row}
    >
      <BoardText size={13} color="secondaryText">
        {String(guessNumber).padStart(2, '\u00A0')}
      </BoardText>
      <Row gap={shapeSize / 5} style={styles.shapes}>
        {guess.map((shapeIndex, index) => (
          <ShapeGlyph key={index} shape={SHAPES[shapeIndex]} size={shapeSize} />
        ))}
      </Row>
      <Row gap={2}>
        {createRange(guess.length).map(index => (
          <Pop key={index} delayMs={index * PEG_INTERVAL_MS}>
            <Peg kind={getPegKind(feedback, index)} />
          </Pop>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 42,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  shapes: { flex: 1 },
  peg: {
    width: PEG_SIZE,
    height: PEG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  exact: { backgroundColor: colors.correct },
  near: { borderWidth: 3.5, borderColor: colors.incorrect },
  dot: { width: 5, height: 5, borderRadius: radius.round, backgroundColor: colors.mutedStroke },
}));
