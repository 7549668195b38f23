import { G, Path, Rect } from 'react-native-svg';

import { gradients, lightColors } from '@/theme';

import { ArtworkText } from '../../components/ArtworkText';
import { SHAPE_PATHS } from '../../components/ShapeGlyph';
import type { GameDefinition } from '../../types';
import { Board } from './Board';
import { LEVELS } from './levels';
import { getStarRule } from './rules';

function Artwork() {
  return (
    <G>
      <Path
        d="M60 44V32a20 20 0 0 1 40 0v12"
        fill="none"
        stroke={lightColors.onFill}
        strokeWidth={8}
      />
      <Rect x={26} y={41} width={108} height={48} rx={12} fill={gradients.slate[0]} />
      {[34, 66, 98].map(x => (
        <Rect key={x} x={x} y={49} width={28} height={32} rx={7} fill={lightColors.onFill} />
      ))}
      <Path d={SHAPE_PATHS.heart} transform="translate(36 53)" fill={gradients.red[0]} />
      <Path d={SHAPE_PATHS.star} transform="translate(68 53)" fill={gradients.amber[0]} />
      <ArtworkText x={112} y={65} size={22}>
        ?
      </ArtworkText>
    </G>
  );
}

function getGoal(levelNumber: number): string {
  const { codeLength, hasRepeats } = LEVELS[levelNumber - 1];
  const repeatRule = hasRepeats ? 'A shape may be used more than once.' : 'They are all different.';
  return `Find the secret code of ${codeLength} shapes. ${repeatRule}`;
}

export const codeBreaker: GameDefinition = {
  id: 'code-breaker',
  title: 'Code Breaker',
  category: 'Reasoning',
  tagline: 'Use the clues to crack the lock',
  gradient: 'blue',
  howToSteps: [
    { icon: 'key', text: 'Tap shapes to fill the slots, then tap Try it.' },
    {
      icon: 'check-circle',
      text: 'Each tick means one shape is in the right place. It doesn’t say which.',
    },
    { icon: 'circle', text: 'Each ring means one shape is in the code, but in another place.' },
    { icon: 'zap', text: 'A hint shows one shape of the code.' },
  ],
  getGoal,
  getStarRule: levelNumber => getStarRule(LEVELS[levelNumber - 1]),
  Artwork,
  Board,
};
