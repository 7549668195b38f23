import { View } from 'react-native';

import { Row, Touchable } from '@/components/ui';
import { createRange } from '@/domain/range';
import { createStyles, radius } from '@/theme';

import { BoardText, ResultMark } from '../../components/boardParts';
import { Pop } from '../../components/motion';
import { BOX_HEIGHT, EMPTY, locateCell, type Cell, type Puzzle } from './rules';

type Props = {
  puzzle: Puzzle;
  cell: Cell;
  cellIndex: number;
  cellSize: number;
  highlight?: 'selected' | 'peer' | 'solved';
  onPress: () => void;
};

export function GridCell({ puzzle, cell, cellIndex, cellSize, highlight, onPress }: Props) {
  const styles = useStyles();
  const { value, notes } = cell;
  const { row, column } = locateCell(puzzle.size, cellIndex);
  const isGiven = puzzle.givens[cellIndex] !== EMPTY;
  const isWrong = value !== EMPTY && value !== puzzle.solution[cellIndex];
  const emptyText = notes.length > 0 ? `empty, notes ${notes.join(' ')}` : 'empty';
  const noteWidth = (cellSize * 0.8) / (puzzle.size / BOX_HEIGHT);

  return (
    <Touchable
      label={`Row ${row + 1}, column ${column + 1}: ${value === EMPTY ? emptyText : value}${isWrong ? ', wrong' : ''}`}
      aria-selected={highlight === 'selected'}
      onPress={onPress}
      style={[styles.cell, { width: cellSize, height: cellSize }, highlight && styles[highlight]]}
    >
      {value !== EMPTY && (
        <Pop key={value}>
          <BoardText
            size={cellSize * 0.5}
            color={isWrong ? 'errorText' : isGiven ? 'text' : 'link'}
          >
            {value}
          </BoardText>
        </Pop>
      )}
      {value === EMPTY && notes.length > 0 && (
        <Row isWrapping gap={0} style={{ width: cellSize * 0.8 + 1 }}>
          {createRange(puzzle.size).map(index => (
            <View key={index} style={{ width: noteWidth }}>
              <BoardText size={cellSize * 0.26} color="secondaryText">
                {notes.includes(index + 1) ? index + 1 : '\u00A0'}
              </BoardText>
            </View>
          ))}
        </Row>
      )}
      {isWrong && <ResultMark isCorrect={false} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  selected: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.accentTint },
  peer: { backgroundColor: colors.accentTint },
  solved: { backgroundColor: colors.correctTint },
}));
