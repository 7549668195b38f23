import { memo } from 'react';
import { Path, Rect, Text } from 'react-native-svg';

import { fonts } from '@/theme';

import type { Shape } from '../scene/shapes';
import type { Palette } from './palette';
import { BASELINE_OFFSET_RATIO, getBoxProps, getLinePath } from './shapeProps';

/** Takes the shape's fields as props, so that a cell that a step leaves alone is not rendered. */
export const StaticShape = memo(function StaticShape(shape: Shape & { palette: Palette }) {
  const { palette } = shape;
  switch (shape.kind) {
    case 'box': {
      const { x, y, width, height, text } = shape;
      const { rectProps, textProps, textOffset } = getBoxProps(shape, palette);
      return (
        <>
          <Rect x={x} y={y} width={width} height={height} {...rectProps} />
          {text !== '' && (
            <Text x={x + width / 2} y={y + textOffset} {...textProps}>
              {text}
            </Text>
          )}
        </>
      );
    }
    case 'label':
      return (
        <Text
          x={shape.x}
          y={shape.y + shape.fontSize * BASELINE_OFFSET_RATIO}
          fontFamily={shape.tone ? fonts.codeBold : fonts.code}
          fontSize={shape.fontSize}
          textAnchor={shape.anchor}
          fill={palette[shape.tone ?? 'muted'].ink}
        >
          {shape.text}
        </Text>
      );
    case 'marker':
      return <Path d={`M${shape.x} ${shape.y} ${shape.path}`} fill={palette[shape.tone].ink} />;
    case 'line':
      return (
        <Path
          d={getLinePath(shape)}
          fill="none"
          stroke={palette[shape.tone].ink}
          strokeWidth={shape.thickness}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
  }
});
