import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, playResultHaptic, playSelectionHaptic, Row } from '@/components/ui';
import { createRange } from '@/domain/range';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

import { BoardLayout } from '../../components/BoardLayout';
import { BoardPanel, BoardText, CellGrid, InputKey } from '../../components/boardParts';
import { useCellSize } from '../../hooks/useBoardSize';
import { useUndoableState } from '../../hooks/useUndoableState';
import type { BoardProps } from '../../types';
import { GridCell } from './GridCell';
import { LEVELS } from './levels';
import {
  arePeers,
  BOX_HEIGHT,
  createCells,
  EMPTY,
  enterValue,
  listUnsolvedIndexes,
  locateCell,
  parsePuzzle,
  toggleNote,
} from './rules';

const CELL_GAP = 2;
const BOX_GAP = 6;
/** The input keys, and the gaps between rows of boxes. */
const RESERVED_HEIGHT = 68;

export function Board({ levelNumber }: BoardProps) {
  const puzzle = useMemo(() => parsePuzzle(LEVELS[levelNumber - 1]), [levelNumber]);
  const { size } = puzzle;
  const { value: cells, ...history } = useUndoableState(createCells(puzzle));
  const [selectedIndex, setSelectedIndex] = useState(puzzle.givens.indexOf(EMPTY));
  const [isNoting, setIsNoting] = useState(false);
  const [wrongEntryCount, setWrongEntryCount] = useState(0);
  const fittingCellSize = useCellSize({
    columnCount: size,
    rowCount: size,
    gap: CELL_GAP,
    reservedHeight: RESERVED_HEIGHT,
  });
  // On a 320 pt screen, six cells of MIN_TARGET_SIZE fit only because `styles.panel` has less padding.
  const cellSize = Math.max(MIN_TARGET_SIZE, fittingCellSize);

  const unsolvedIndexes = listUnsolvedIndexes(puzzle, cells);
  const isWon = unsolvedIndexes.length === 0;
  const isSelectionUnsolved = unsolvedIndexes.includes(selectedIndex);
  const boxWidth = size / BOX_HEIGHT;

  function pressNumber(value: number) {
    const nextCells = (isNoting ? toggleNote : enterValue)(puzzle, cells, selectedIndex, value);
    if (nextCells === cells) return;
    history.setValue(nextCells);
    if (isNoting || value === puzzle.solution[selectedIndex]) {
      playSelectionHaptic();
    } else {
      playResultHaptic(false);
      setWrongEntryCount(wrongEntryCount + 1);
    }
  }

  function showHint() {
    const cellIndex = isSelectionUnsolved ? selectedIndex : unsolvedIndexes[0];
    setSelectedIndex(cellIndex);
    history.setValue(enterValue(puzzle, cells, cellIndex, puzzle.solution[cellIndex]));
  }

  function getHighlight(cellIndex: number) {
    if (isWon) return 'solved';
    if (cellIndex === selectedIndex) return 'selected';
    return arePeers(size, cellIndex, selectedIndex) ? 'peer' : undefined;
  }

  function getMessage() {
    if (isWon) return 'Every row, column and box is complete!';
    if (isNoting) return 'Notes are on. Tap numbers to jot down what might fit.';
    const isSelectionWrong = isSelectionUnsolved && cells[selectedIndex].value !== EMPTY;
    return isSelectionWrong
      ? 'That number belongs somewhere else. Check the row, column and box.'
      : undefined;
  }

  return (
    <BoardLayout
      cost={wrongEntryCount}
      isWon={isWon}
      hasProgress={history.canUndo}
      message={getMessage()}
      onHint={showHint}
      undo={{ isEnabled: history.canUndo, onPress: history.undoChange }}
      inputKeys={createRange(size).map(index => (
        <InputKey
          key={index}
          label={`Number ${index + 1}`}
          disabled={!isSelectionUnsolved}
          onPress={() => pressNumber(index + 1)}
        >
          <BoardText size={isNoting ? 15 : 24} color={isNoting ? 'secondaryText' : 'link'}>
            {index + 1}
          </BoardText>
        </InputKey>
      ))}
      mainAction={
        <Button
          label={isNoting ? 'Notes on' : 'Notes off'}
          variant={isNoting ? 'accent' : 'bar'}
          isFlexible
          isCompact
          isDisabled={isWon}
          onPress={() => setIsNoting(!isNoting)}
        />
      }
    >
      <BoardPanel isFilling style={styles.panel}>
        {createRange(size / BOX_HEIGHT).map(boxRow => (
          <Row key={boxRow} gap={BOX_GAP}>
            {createRange(BOX_HEIGHT).map(boxColumn => (
              <CellGrid key={boxColumn} columnCount={boxWidth} cellSize={cellSize} gap={CELL_GAP}>
                {createRange(cells.length)
                  .filter(index => locateCell(size, index).box === boxRow * BOX_HEIGHT + boxColumn)
                  .map(index => (
                    <GridCell
                      key={index}
                      puzzle={puzzle}
                      cell={cells[index]}
                      cellIndex={index}
                      cellSize={cellSize}
                      highlight={getHighlight(index)}
                      onPress={() => setSelectedIndex(index)}
                    />
                  ))}
              </CellGrid>
            ))}
          </Row>
        ))}
      </BoardPanel>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({ panel: { gap: BOX_GAP, paddingHorizontal: spacing.xs } });
