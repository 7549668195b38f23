import { Circle, G, Path, Rect } from 'react-native-svg';

import { gradients, lightColors } from '@/theme';

import type { Direction } from './program';
import { OFFSETS } from './rules';

type Props = { direction?: Direction; isCrashed?: boolean };

/** SVG elements for a 40 × 40 view box. The eyes look towards `direction`. */
export function RobotDrawing({ direction, isCrashed }: Props) {
  const gaze = direction ? OFFSETS[direction] : { column: 0, row: 0 };
  const [bodyColor, trimColor] = gradients.blue;
  return (
    <>
      <Path d="M20 10V5" stroke={trimColor} strokeWidth={2} />
      <Circle cx={20} cy={4.5} r={2.8} fill={lightColors.incorrect} />
      <Rect x={2} y={17} width={36} height={10} rx={3} fill={trimColor} />
      <Rect x={10} y={32} width={7} height={6} rx={2} fill={trimColor} />
      <Rect x={23} y={32} width={7} height={6} rx={2} fill={trimColor} />
      <Rect x={5} y={9} width={30} height={26} rx={9} fill={bodyColor} />
      <Rect x={9} y={14} width={22} height={15} rx={6} fill={lightColors.onFill} />
      <G
        transform={`translate(${gaze.column * 1.5} ${gaze.row * 1.2})`}
        stroke={lightColors.text}
        strokeLinecap="round"
        fill="none"
      >
        {isCrashed ? (
          <Path
            d="M14 18l3.5 3.5m0-3.5L14 21.5M22.5 18l3.5 3.5m0-3.5l-3.5 3.5M18 25.5h4"
            strokeWidth={1.4}
          />
        ) : (
          <>
            <Path d="M15.5 19v1.5M24.5 19v1.5" strokeWidth={3} />
            <Path d="M18 24.5q2 1.8 4 0" strokeWidth={1.4} />
          </>
        )}
      </G>
    </>
  );
}

/** SVG elements for a 40 × 40 view box. */
export function FlagDrawing() {
  return (
    <>
      <Path d="M12 8c6-4 11 4 19 0v14c-8 4-13-4-19 0z" fill={gradients.red[0]} />
      <Path d="M12 7v27" stroke={gradients.red[0]} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

/** SVG elements for a 40 × 40 view box. */
export function GemDrawing() {
  return (
    <>
      <Path d="M13 10h14l6 8-13 14L7 18z" fill={gradients.amber[1]} />
      <Path d="M7 18h26L20 32z" fill={gradients.amber[0]} />
      <Path d="M14 18l6-8 6 8-6 14z" fill={lightColors.onFill} opacity={0.35} />
    </>
  );
}
