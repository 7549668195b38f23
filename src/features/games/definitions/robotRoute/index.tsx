import { G, Rect } from 'react-native-svg';

import { lightColors } from '@/theme';

import type { GameDefinition } from '../../types';
import { Board } from './Board';
import { FlagDrawing, GemDrawing, RobotDrawing } from './drawings';
import { LEVELS } from './levels';
import { CELLS, getStarRule } from './rules';

const ARTWORK_CELLS = [
  { x: 17, y: 52, Drawing: RobotDrawing },
  { x: 61, y: 52 },
  { x: 61, y: 8, Drawing: GemDrawing },
  { x: 105, y: 8, Drawing: FlagDrawing },
];

function Artwork() {
  return ARTWORK_CELLS.map(({ x, y, Drawing }, index) => (
    <G key={index} transform={`translate(${x} ${y})`}>
      <Rect width={40} height={40} rx={9} fill={lightColors.onFill} opacity={0.92} />
      <G transform="translate(3 3) scale(0.85)">{Drawing && <Drawing />}</G>
    </G>
  ));
}

function getGoal(levelNumber: number): string {
  const { rows, solution } = LEVELS[levelNumber - 1];
  const goal = rows.join('').includes(CELLS.gem)
    ? 'Collect every gem, then reach the flag.'
    : 'Reach the flag.';
  if (/\([^)]*\(/.test(solution)) return `${goal} Try a repeat inside a repeat.`;
  return solution.includes('(')
    ? `${goal} A repeat saves blocks.`
    : `${goal} Tap the arrows to build a program, then tap Go.`;
}

export const robotRoute: GameDefinition = {
  id: 'robot-route',
  title: 'Robot Route',
  category: 'Logic',
  tagline: 'Program a robot to the flag',
  gradient: 'green',
  howToSteps: [
    {
      icon: 'arrow-right',
      text: 'Tap the arrows to add moves. Tap a move in your program to remove it.',
    },
    {
      icon: 'repeat',
      text: 'Tap Repeat, add moves, then tap End. Tap the purple block to change its count.',
    },
    {
      icon: 'play',
      text: 'Tap Go to run it. Collect any gems, reach the flag and miss the walls.',
    },
    { icon: 'zap', text: 'A hint keeps the start of a short route and adds its next block.' },
  ],
  getGoal,
  getStarRule: levelNumber => getStarRule(LEVELS[levelNumber - 1]),
  Artwork,
  Board,
};
