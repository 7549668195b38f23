import type { StarRule } from '../../stars';
import { countBlocks, listMoves, parseProgram, type Direction, type Program } from './program';

export const CELLS = { floor: '.', wall: '#', start: 'S', flag: 'F', gem: '*' } as const;

export type Level = {
  /** One string of `CELLS` per row, from the top. */
  rows: string[];
  /** Its block count is the three-star limit. */
  solution: string;
};

/** `cellIndex` and `gemIndexes` count cells in reading order. */
export type Robot = { cellIndex: number; gemIndexes: number[] };

export type Step = Robot & { blockIndex: number; direction: Direction };

export type Run = { steps: Step[]; outcome: 'won' | 'crashed' | 'stopped' };

export const OFFSETS: Record<Direction, { column: number; row: number }> = {
  left: { column: -1, row: 0 },
  up: { column: 0, row: -1 },
  down: { column: 0, row: 1 },
  right: { column: 1, row: 0 },
};

export function createRobot({ rows }: Level): Robot {
  const cells = [...rows.join('')];
  return {
    cellIndex: cells.indexOf(CELLS.start),
    gemIndexes: cells.flatMap((cell, index) => (cell === CELLS.gem ? [index] : [])),
  };
}

export function getPosition({ rows }: Level, cellIndex: number) {
  return { column: cellIndex % rows[0].length, row: Math.floor(cellIndex / rows[0].length) };
}

/** Returns undefined when a wall or the edge is in the way. */
export function moveRobot(level: Level, robot: Robot, direction: Direction): Robot | undefined {
  const position = getPosition(level, robot.cellIndex);
  const column = position.column + OFFSETS[direction].column;
  const row = position.row + OFFSETS[direction].row;
  const cell = level.rows[row]?.[column];
  if (cell === undefined || cell === CELLS.wall) return undefined;
  const cellIndex = row * level.rows[0].length + column;
  return { cellIndex, gemIndexes: robot.gemIndexes.filter(index => index !== cellIndex) };
}

export function isGoalReached(level: Level, robot: Robot): boolean {
  const { column, row } = getPosition(level, robot.cellIndex);
  return robot.gemIndexes.length === 0 && level.rows[row][column] === CELLS.flag;
}

/** Runs until the goal, a crash or the last block. A crash is a step that stays on its cell. */
export function runRoute(level: Level, program: Program): Run {
  const steps: Step[] = [];
  let robot = createRobot(level);
  for (const move of listMoves(program)) {
    const movedRobot = moveRobot(level, robot, move.direction);
    robot = movedRobot ?? robot;
    steps.push({ ...robot, ...move });
    if (!movedRobot) return { steps, outcome: 'crashed' };
    if (isGoalReached(level, robot)) return { steps, outcome: 'won' };
  }
  return { steps, outcome: 'stopped' };
}

export function getStarRule(level: Level): StarRule {
  const blockCount = countBlocks(parseProgram(level.solution));
  return {
    costName: { singular: 'block', plural: 'blocks' },
    threeStarLimit: blockCount,
    twoStarLimit: blockCount + 3,
  };
}
