import { Text } from 'react-native-svg';

import { fonts, lightColors } from '@/theme';

type Props = { x?: number; y?: number; size: number; color?: string; children: string };

/** SVG text centred on `x`, `y`. */
export function ArtworkText({ x = 0, y = 0, size, color = lightColors.text, children }: Props) {
  return (
    <Text
      x={x}
      y={y + size * 0.36}
      textAnchor="middle"
      fontFamily={fonts.codeBold}
      fontSize={size}
      fill={color}
    >
      {children}
    </Text>
  );
}
