import { G, Rect } from 'react-native-svg';

import { gradients, lightColors } from '@/theme';

import { ArtworkText } from '../../components/ArtworkText';
import type { GameDefinition } from '../../types';
import { Board } from './Board';
import { LEVELS } from './levels';
import { getStarRule } from './rules';

const ARTWORK_CARDS = [
  {
    transform: 'translate(80 45)',
    fill: gradients.slate[0],
    text: '?',
    size: 22,
    color: lightColors.onFill,
  },
  {
    transform: 'translate(42 54) rotate(-12)',
    fill: lightColors.onFill,
    text: '2*3',
    size: 18,
    color: lightColors.text,
  },
  {
    transform: 'translate(118 54) rotate(12)',
    fill: lightColors.onFill,
    text: '6',
    size: 30,
    color: lightColors.purpleText,
  },
];

function Artwork() {
  return ARTWORK_CARDS.map(({ transform, fill, text, ...textProps }) => (
    <G key={text} transform={transform}>
      <Rect x={-23} y={-30} width={46} height={60} rx={9} fill={fill} />
      <ArtworkText {...textProps}>{text}</ArtworkText>
    </G>
  ));
}

export const cardPairs: GameDefinition = {
  id: 'card-pairs',
  title: 'Card Pairs',
  category: 'Memory',
  tagline: 'Match C++ sums with their values',
  gradient: 'purple',
  howToSteps: [
    { icon: 'copy', text: 'Tap two cards to turn them over.' },
    { icon: 'check', text: 'A C++ expression and its value make a pair, like 2 * 3 and 6.' },
    {
      icon: 'eye-off',
      text: 'Any other two are a miss and turn back, so remember where they were.',
    },
    { icon: 'zap', text: 'A hint matches one pair for you.' },
  ],
  getGoal: levelNumber => `${LEVELS[levelNumber - 1].topic}. Match each expression with its value.`,
  getStarRule: levelNumber => getStarRule(LEVELS[levelNumber - 1]),
  Artwork,
  Board,
};
