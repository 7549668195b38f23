import { Circle, G, Path, Rect } from 'react-native-svg';

import { formatCount } from '@/domain/formatting';
import { gradients, lightColors } from '@/theme';

import { ArtworkText } from '../../components/ArtworkText';
import type { GameDefinition } from '../../types';
import { Board } from './Board';
import { LEVELS } from './levels';
import { getBoxName, STAR_RULE } from './rules';

function Artwork() {
  return (
    <G>
      <Path
        d="M36 46Q80-4 124 46"
        fill="none"
        stroke={lightColors.onFill}
        strokeWidth={3}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      <Circle
        cx={80}
        cy={23}
        r={14}
        fill={gradients.amber[1]}
        stroke={lightColors.onFill}
        strokeWidth={2}
      />
      <ArtworkText x={80} y={23} size={18}>
        7
      </ArtworkText>
      {[36, 80, 124].map((x, index) => (
        <G key={x} transform={`translate(${x} 73)`}>
          <Rect x={-17} y={-17} width={34} height={34} rx={6} fill={lightColors.onFill} />
          <Rect x={-19} y={-20} width={38} height={7} rx={3} fill={gradients.slate[0]} />
          <ArtworkText y={1} size={18}>
            {getBoxName(index)}
          </ArtworkText>
        </G>
      ))}
    </G>
  );
}

function getGoal(levelNumber: number): string {
  const { boxCount, statementCount, copyCount } = LEVELS[levelNumber - 1];
  const swaps = formatCount(statementCount - copyCount, 'swap');
  const copies = copyCount > 0 ? ` and ${formatCount(copyCount, 'copy', 'copies')}` : '';
  return `Follow ${boxCount} values through ${swaps}${copies}, then say what is in each box.`;
}

export const trackTheVariable: GameDefinition = {
  id: 'track-the-variable',
  title: 'Track the Variable',
  category: 'Memory',
  tagline: 'Follow values from box to box',
  gradient: 'teal',
  howToSteps: [
    { icon: 'package', text: 'Remember the value in each box. Then the lids close.' },
    {
      icon: 'shuffle',
      text: 'Watch closely. swap(a, b) swaps two values, and a = b copies b into a.',
    },
    { icon: 'check', text: 'Choose the value that is in each box now, and tap Check.' },
    { icon: 'zap', text: 'A hint replays the moves with the values showing.' },
  ],
  getGoal,
  getStarRule: () => STAR_RULE,
  Artwork,
  Board,
};
