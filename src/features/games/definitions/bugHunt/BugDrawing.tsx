import { Circle, Ellipse, Path } from 'react-native-svg';

import { gradients, lightColors } from '@/theme';

const SPOTS = [
  [14.5, 21],
  [25.5, 21],
  [15, 29],
  [25, 29],
];

/** A ladybird, as SVG elements for a 40 × 40 view box. */
export function BugDrawing({ limbColor = lightColors.text }: { limbColor?: string }) {
  return (
    <>
      <Path
        d="M10 19l-6-3M9 25H3M11 31l-5 4M30 19l6-3M31 25h6M29 31l5 4M17 8l-3-5M23 8l3-5"
        stroke={limbColor}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle cx={20} cy={13} r={7} fill={limbColor} />
      <Ellipse cx={20} cy={25} rx={12} ry={12.5} fill={gradients.red[0]} />
      <Path d="M20 13v24" stroke={lightColors.text} strokeWidth={1.5} />
      {SPOTS.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={2.3} fill={lightColors.text} />
      ))}
    </>
  );
}
