import { Circle, G, Path, Rect } from 'react-native-svg';

import { gradients, lightColors } from '@/theme';

import type { GameDefinition } from '../../types';
import { Board } from './Board';
import { BugDrawing } from './BugDrawing';
import { LEVELS } from './levels';
import { STAR_RULE } from './rules';

function Artwork() {
  return (
    <G strokeLinecap="round">
      <Rect x={18} y={15} width={96} height={70} rx={10} fill={lightColors.onFill} opacity={0.95} />
      <Path d="M31 30h16M39 44h12M31 72h10" stroke={gradients.blue[0]} strokeWidth={6} />
      <Path d="M57 30h26M61 44h20M39 58h36" stroke={lightColors.border} strokeWidth={6} />
      <Path d="M126 68l16 16" stroke={gradients.slate[0]} strokeWidth={8} />
      <Circle
        cx={108}
        cy={50}
        r={25}
        fill={lightColors.onFill}
        stroke={gradients.slate[0]}
        strokeWidth={5}
      />
      <G transform="translate(108 50) rotate(-25) scale(0.9) translate(-20 -20)">
        <BugDrawing />
      </G>
    </G>
  );
}

export const bugHunt: GameDefinition = {
  id: 'bug-hunt',
  title: 'Bug Hunt',
  category: 'Observation',
  tagline: 'Spot the one slip in the code',
  gradient: 'red',
  howToSteps: [
    { icon: 'terminal', text: 'Compare what the program should print with what it really prints.' },
    { icon: 'search', text: 'Just one name, number or sign is wrong. Follow the code to find it.' },
    { icon: 'crosshair', text: 'Tap that piece to fix it.' },
    { icon: 'zap', text: 'A hint shows the line that the bug is on.' },
  ],
  getGoal: levelNumber => `${LEVELS[levelNumber - 1].purpose} Tap the one piece that is wrong.`,
  getStarRule: () => STAR_RULE,
  Artwork,
  Board,
};
