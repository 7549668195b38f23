import Svg, { Path } from 'react-native-svg';

import { gradients } from '@/theme';

import type { Shape } from '../shapes';

/** In a 24 × 24 view box. */
export const SHAPE_PATHS: Record<Shape, string> = {
  circle: 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18z',
  triangle: 'M12 3.5L21.5 20H2.5z',
  square: 'M4 4h16v16H4z',
  star: 'M12 2.5l3 6.2 6.8 1-4.9 4.7 1.2 6.8L12 18l-6.1 3.2 1.2-6.8-4.9-4.7 6.8-1z',
  heart: 'M12 20.5l-8-8A5.1 5.1 0 0 1 12 6.3a5.1 5.1 0 0 1 8 6.2z',
  diamond: 'M12 2l8 10-8 10-8-10z',
};

const SHAPE_COLORS: Record<Shape, string> = {
  circle: gradients.blue[0],
  triangle: gradients.green[0],
  square: gradients.purple[1],
  star: gradients.amber[0],
  heart: gradients.red[0],
  diamond: gradients.teal[0],
};

type Props = { shape: Shape; size: number; color?: string; isOutlined?: boolean };

export function ShapeGlyph({ shape, size, color = SHAPE_COLORS[shape], isOutlined }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={SHAPE_PATHS[shape]}
        fill={isOutlined ? 'none' : color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
