import { G, Path, Rect } from 'react-native-svg';

import { createRange } from '@/domain/range';
import { gradients, lightColors } from '@/theme';

import { SHAPE_PATHS } from '../../components/ShapeGlyph';
import type { GameDefinition } from '../../types';
import { Board } from './Board';
import { LEVELS } from './levels';
import { STAR_RULE } from './rules';

function Artwork() {
  return createRange(6).map(index => {
    const isOdd = index === 4;
    const position = `translate(${38 + (index % 3) * 42} ${29 + Math.floor(index / 3) * 42})`;
    return (
      <G key={index} transform={isOdd ? `${position} rotate(-10) scale(1.1)` : position}>
        <Rect
          x={-18}
          y={-18}
          width={36}
          height={36}
          rx={9}
          fill={lightColors.onFill}
          opacity={isOdd ? 1 : 0.85}
        />
        <Path
          d={SHAPE_PATHS[isOdd ? 'star' : 'circle']}
          transform="translate(-12 -12)"
          fill={isOdd ? gradients.purple[0] : gradients.orange[0]}
        />
      </G>
    );
  });
}

export const oddOneOut: GameDefinition = {
  id: 'odd-one-out',
  title: 'Odd One Out',
  category: 'Observation',
  tagline: 'Find the tile that doesn’t fit',
  gradient: 'orange',
  howToSteps: [
    {
      icon: 'message-circle',
      text: 'Read the clue. It tells you the pattern that the tiles follow.',
    },
    { icon: 'eye', text: 'One tile breaks the pattern. Tap it.' },
    {
      icon: 'layers',
      text: 'Find it in every round to finish. The tiles are new each time you replay.',
    },
    { icon: 'zap', text: 'A hint fades most of the tiles that fit.' },
  ],
  getGoal: levelNumber =>
    `Find the tile that breaks the pattern, in ${LEVELS[levelNumber - 1].patterns.length} rounds.`,
  getStarRule: () => STAR_RULE,
  Artwork,
  Board,
};
