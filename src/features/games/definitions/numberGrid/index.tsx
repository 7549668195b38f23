import { G, Rect } from 'react-native-svg';

import { lightColors } from '@/theme';

import { ArtworkText } from '../../components/ArtworkText';
import type { GameDefinition } from '../../types';
import { Board } from './Board';
import { LEVELS } from './levels';
import { parsePuzzle, STAR_RULE } from './rules';

const ARTWORK_CELLS = ['1', '', '3', '4', '', '4', '?', '2'];

function Artwork() {
  return ARTWORK_CELLS.map((text, index) => {
    const column = index % 4;
    const isUnknown = text === '?';
    return (
      <G
        key={index}
        transform={`translate(${28 + column * 33 + (column > 1 ? 5 : 0)} ${index < 4 ? 33 : 66})`}
      >
        <Rect
          x={-15}
          y={-15}
          width={30}
          height={30}
          rx={7}
          fill={isUnknown ? lightColors.accent : lightColors.onFill}
          opacity={text ? 1 : 0.55}
        />
        <ArtworkText size={19} color={isUnknown ? lightColors.onFill : lightColors.text}>
          {text}
        </ArtworkText>
      </G>
    );
  });
}

export const numberGrid: GameDefinition = {
  id: 'number-grid',
  title: 'Number Grid',
  category: 'Reasoning',
  tagline: 'Fit every number in its place',
  gradient: 'amber',
  howToSteps: [
    { icon: 'grid', text: 'Every row, column and box needs each number exactly once.' },
    {
      icon: 'target',
      text: 'Tap a square, then a number. There is one answer, and you never need to guess.',
    },
    { icon: 'edit-3', text: 'Turn on Notes to jot down numbers that might fit.' },
    { icon: 'zap', text: 'A hint fills in the square that you chose.' },
  ],
  getGoal: levelNumber =>
    `Put the numbers 1 to ${parsePuzzle(LEVELS[levelNumber - 1]).size} once in every row, column and box.`,
  getStarRule: () => STAR_RULE,
  Artwork,
  Board,
};
