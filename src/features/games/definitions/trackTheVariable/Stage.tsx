import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';
import { gradients, radius, spacing } from '@/theme';

import { BoardPanel, BoardText } from '../../components/boardParts';
import { useBoardSize } from '../../hooks/useBoardSize';
import { MovingValue } from './MovingValue';
import { getBoxName, type Statement } from './rules';
import { COIN_RATIO, VariableBox } from './VariableBox';

const MAX_BOX_SIZE = 88;
const MIN_BOX_GAP = 8;
/** The caption, the name tags, the progress bar and the input keys. */
const RESERVED_HEIGHT = 175;
const ARC_HEIGHT = { min: 56, max: 150 };

export type Box = Omit<ComponentProps<typeof VariableBox>, 'name' | 'size'>;

type Movement = {
  statement: Statement;
  statementIndex: number;
  /** The values before the statement, when they may be shown. */
  values?: number[];
  duration: number;
};

type Props = { caption: string; boxes: Box[]; movement?: Movement };

/** The row of boxes under a caption, with the coins of the current statement in flight. */
export function Stage({ caption, boxes, movement }: Props) {
  const { width, height } = useBoardSize(RESERVED_HEIGHT);
  const pitch = width / boxes.length;
  const boxSize = Math.min(MAX_BOX_SIZE, pitch - MIN_BOX_GAP);
  const coinSize = boxSize * COIN_RATIO;
  const arcHeight = Math.min(ARC_HEIGHT.max, Math.max(ARC_HEIGHT.min, height - boxSize));
  const getCoinX = (boxIndex: number) => pitch * (boxIndex + 0.5) - coinSize / 2;

  function renderCoins({ statement, statementIndex, values, duration }: Movement) {
    const { kind, source, target } = statement;
    const outward = { start: source, end: target, arcHeight };
    const flights =
      kind === 'copy'
        ? [outward]
        : [outward, { start: target, end: source, arcHeight: arcHeight * 0.55 }];
    return flights.map(flight => (
      <MovingValue
        key={`${statementIndex}:${flight.start}`}
        value={values?.[flight.start]}
        size={coinSize}
        startX={getCoinX(flight.start)}
        endX={getCoinX(flight.end)}
        top={arcHeight + (boxSize - coinSize) / 2}
        arcHeight={flight.arcHeight}
        duration={duration}
      />
    ));
  }

  return (
    <BoardPanel isFilling>
      <View style={styles.caption}>
        <BoardText size={20} color="onFill">
          {caption}
        </BoardText>
      </View>
      <View style={[styles.flightArea, { width, paddingTop: arcHeight }]}>
        <Row gap={0} style={styles.boxes}>
          {boxes.map((box, index) => (
            <VariableBox key={index} name={getBoxName(index)} size={boxSize} {...box} />
          ))}
        </Row>
        {movement && renderCoins(movement)}
      </View>
    </BoardPanel>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'stretch',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: gradients.slate[0],
  },
  flightArea: { marginVertical: 'auto' },
  boxes: { justifyContent: 'space-around' },
});
