import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { gradients, useTheme } from '@/theme';

import { BoardPanel } from '../../components/boardParts';
import { Shake, useAnimatedNumber } from '../../components/motion';
import { useCellSize } from '../../hooks/useBoardSize';
import { FlagDrawing, GemDrawing, RobotDrawing } from './drawings';
import { CELLS, createRobot, getPosition, type Level, type Step } from './rules';

export const STEP_MS = 300;

const GAP = 5;
const DRAWING_SIZE = 40;
/** The program and the input keys. */
const RESERVED_HEIGHT = 175;

const CELL_NAMES: Record<string, string> = {
  [CELLS.floor]: 'path',
  [CELLS.wall]: 'wall',
  [CELLS.start]: 'robot',
  [CELLS.flag]: 'flag',
  [CELLS.gem]: 'gem',
};

function describeMap({ rows }: Level): string {
  const describeRow = (row: string) => [...row].map(cell => CELL_NAMES[cell]).join(', ');
  return rows.map((row, index) => `Row ${index + 1}: ${describeRow(row)}.`).join(' ');
}

type Props = { level: Level; /** The steps taken so far. */ steps: Step[]; isCrashed: boolean };

export function RouteMap({ level, steps, isCrashed }: Props) {
  const { colors } = useTheme();
  const grid = { columnCount: level.rows[0].length, rowCount: level.rows.length };
  const cellSize = useCellSize({
    ...grid,
    gap: GAP,
    reservedHeight: RESERVED_HEIGHT,
    minCellSize: 26,
  });
  const pitch = cellSize + GAP;

  const lastStep = steps.at(-1);
  const robot = lastStep ?? createRobot(level);
  const position = getPosition(level, robot.cellIndex);
  const x = useAnimatedNumber(position.column * pitch, STEP_MS);
  const y = useAnimatedNumber(position.row * pitch, STEP_MS);
  const robotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));

  // The robot is still arriving at the last step's cell, so that cell keeps its gem.
  const earlierSteps = steps.slice(0, -1);
  const { gemIndexes } = earlierSteps.at(-1) ?? createRobot(level);

  return (
    <BoardPanel>
      <View accessible role="img" aria-label={describeMap(level)}>
        <Svg width={grid.columnCount * pitch - GAP} height={grid.rowCount * pitch - GAP}>
          {[...level.rows.join('')].map((cell, index) => {
            const { column, row } = getPosition(level, index);
            const isWall = cell === CELLS.wall;
            const isVisited =
              cell === CELLS.start || earlierSteps.some(step => step.cellIndex === index);
            return (
              <G
                key={index}
                transform={`translate(${column * pitch} ${row * pitch}) scale(${cellSize / DRAWING_SIZE})`}
              >
                <Rect
                  width={DRAWING_SIZE}
                  height={DRAWING_SIZE}
                  rx={8}
                  fill={isWall ? colors.shadow : colors.onFill}
                  opacity={isWall ? 0.2 : 0.92}
                />
                {isVisited && <Circle cx={20} cy={20} r={4} fill={gradients.blue[1]} />}
                {cell === CELLS.flag && <FlagDrawing />}
                {gemIndexes.includes(index) && <GemDrawing />}
              </G>
            );
          })}
        </Svg>
        <Animated.View style={[styles.robot, robotStyle]}>
          <Shake trigger={isCrashed ? 1 : 0}>
            <Svg width={cellSize} height={cellSize} viewBox="-2 -2 44 44">
              <RobotDrawing direction={lastStep?.direction} isCrashed={isCrashed} />
            </Svg>
          </Shake>
        </Animated.View>
      </View>
    </BoardPanel>
  );
}

const styles = StyleSheet.create({ robot: { position: 'absolute', top: 0, left: 0 } });
