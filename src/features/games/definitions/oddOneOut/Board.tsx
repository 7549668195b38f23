import { useState } from 'react';
import { View } from 'react-native';

import { Icon, playResultHaptic, playSelectionHaptic, Row, Text, Touchable } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

import { BoardLayout } from '../../components/BoardLayout';
import { BoardPanel, CellGrid, ResultMark } from '../../components/boardParts';
import { Pop, Shake } from '../../components/motion';
import { useCellSize } from '../../hooks/useBoardSize';
import { useTimeout } from '../../hooks/useTimeout';
import type { BoardProps } from '../../types';
import { LEVELS } from './levels';
import { createRounds } from './rules';
import { describeTile, TileDrawing } from './TileDrawing';

const GAP = 6;
const ROUND_COUNTER_HEIGHT = 36;
const FOUND_TILE_MS = 700;
const DEAL_INTERVAL_MS = 14;

const NEW_ROUND = { wrongIndexes: [] as number[], isHintShown: false, isFound: false };

export function Board({ levelNumber, seed }: BoardProps) {
  const styles = useStyles();
  const level = LEVELS[levelNumber - 1];
  const [rounds] = useState(() => createRounds(level, seed));
  const [state, setState] = useState({ ...NEW_ROUND, roundIndex: 0, wrongTapCount: 0 });
  const cellSize = useCellSize({ ...level, gap: GAP, reservedHeight: ROUND_COUNTER_HEIGHT });
  const { roundIndex, wrongIndexes, isHintShown, isFound, wrongTapCount } = state;
  const round = rounds[roundIndex];
  const foundCount = roundIndex + (isFound ? 1 : 0);
  const isWon = foundCount === rounds.length;

  useTimeout(
    () => setState({ ...state, ...NEW_ROUND, roundIndex: roundIndex + 1 }),
    isFound && !isWon ? FOUND_TILE_MS : undefined
  );

  function pressTile(index: number) {
    if (index === round.oddIndex) {
      playSelectionHaptic();
      setState({ ...state, isFound: true });
    } else {
      playResultHaptic(false);
      setState({
        ...state,
        wrongIndexes: [...wrongIndexes, index],
        wrongTapCount: wrongTapCount + 1,
      });
    }
  }

  return (
    <BoardLayout
      cost={wrongTapCount}
      isWon={isWon}
      hasProgress={foundCount > 0}
      message={isFound ? 'Well spotted!' : round.clue}
      canHint={!isHintShown && !isFound}
      onHint={() => setState({ ...state, isHintShown: true })}
    >
      <BoardPanel isFilling>
        <CellGrid key={roundIndex} columnCount={level.columnCount} cellSize={cellSize} gap={GAP}>
          {round.tiles.map((tile, index) => {
            const isWrong = wrongIndexes.includes(index);
            const isAnswer = isFound && index === round.oddIndex;
            const isRuledOut = isFound
              ? !isAnswer
              : isHintShown && round.hintIndexes.includes(index);
            return (
              <Pop key={index} delayMs={index * DEAL_INTERVAL_MS}>
                <Shake trigger={isWrong ? 1 : 0}>
                  <Touchable
                    label={`Tile ${index + 1}: ${describeTile(tile)}`}
                    disabled={isFound || isWrong || isRuledOut}
                    onPress={() => pressTile(index)}
                    style={[
                      styles.tile,
                      { width: cellSize, height: cellSize },
                      isRuledOut && styles.ruledOut,
                      isAnswer && styles.answer,
                    ]}
                  >
                    <TileDrawing tile={tile} size={cellSize * 0.64} />
                    {(isWrong || isAnswer) && <ResultMark isCorrect={isAnswer} />}
                  </Touchable>
                </Shake>
              </Pop>
            );
          })}
        </CellGrid>
      </BoardPanel>
      <Row style={styles.counter}>
        {rounds.map((_, index) => (
          <View key={index} style={[styles.roundDot, index < foundCount && styles.foundDot]}>
            {index < foundCount && <Icon name="check" size={13} color="onFill" />}
          </View>
        ))}
        <Text variant="captionStrong" color="secondaryText">
          Round {roundIndex + 1} of {rounds.length}
        </Text>
      </Row>
    </BoardLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  ruledOut: { opacity: 0.4 },
  answer: { borderWidth: 3, borderColor: colors.correct },
  counter: { justifyContent: 'center', marginTop: spacing.xs },
  roundDot: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.mutedStroke,
  },
  foundDot: { borderColor: colors.correct, backgroundColor: colors.correct },
}));
