import { View } from 'react-native';

import { Icon, playSelectionHaptic, Row, Text, Touchable } from '@/components/ui';
import { createStyles, radius } from '@/theme';

import { OPEN, WALL, type FixedCell } from '../input/fields';
import { isSameCell } from '../scene/layout';

const CELL_GAP = 3;

type Props = { text: string; fixedCells: FixedCell[]; onChangeText: (text: string) => void };

export function GridEditor({ text, fixedCells, onChangeText }: Props) {
  const styles = useStyles();
  const rows = text.split('\n').map(line => [...line]);

  function toggleWall(row: number, column: number) {
    const nextRows = rows.map(cells => [...cells]);
    nextRows[row][column] = rows[row][column] === WALL ? OPEN : WALL;
    playSelectionHaptic();
    onChangeText(nextRows.map(cells => cells.join('')).join('\n'));
  }

  function renderCell(row: number, column: number) {
    const fixedCell = fixedCells.find(cell => isSameCell(cell, { row, column }));
    if (fixedCell) {
      return (
        <View key={column} style={[styles.cell, styles.fixed]}>
          <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={1}>
            {fixedCell.label}
          </Text>
        </View>
      );
    }
    const isWall = rows[row][column] === WALL;
    return (
      <Touchable
        key={column}
        role="checkbox"
        label={`Wall at row ${row}, column ${column}`}
        aria-checked={isWall}
        onPress={() => toggleWall(row, column)}
        style={[styles.cell, isWall && styles.wall]}
      >
        {isWall && <Icon name="hash" color="card" />}
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {rows.map((cells, row) => (
        <Row key={row} gap={CELL_GAP}>
          {cells.map((_, column) => renderCell(row, column))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: CELL_GAP },
  cell: {
    flex: 1,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.control,
  },
  wall: { backgroundColor: colors.codeLineNumber },
  fixed: { backgroundColor: colors.correct },
}));
