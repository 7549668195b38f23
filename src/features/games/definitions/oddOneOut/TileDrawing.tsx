import Svg, { Circle, Path } from 'react-native-svg';

import { Row } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { createRange } from '@/domain/range';
import { useTheme } from '@/theme';

import { BoardText } from '../../components/boardParts';
import { ShapeGlyph } from '../../components/ShapeGlyph';
import { TURN_COUNT, type Tile } from './patterns';

const DIRECTION_NAMES = [
  'up',
  'up right',
  'right',
  'down right',
  'down',
  'down left',
  'left',
  'up left',
];

function listPixelPositions(pixels: boolean[]) {
  const side = Math.sqrt(pixels.length);
  return pixels.flatMap((isSet, index) =>
    isSet ? [{ x: index % side, y: Math.floor(index / side) }] : []
  );
}

export function describeTile(tile: Tile): string {
  switch (tile.kind) {
    case 'shape':
      return formatCount(tile.count, `${tile.isOutlined ? 'hollow' : 'solid'} ${tile.shape}`);
    case 'arrow':
      return `arrow ${DIRECTION_NAMES[tile.turn]}`;
    case 'number':
      return String(tile.value);
    case 'dots':
      return formatCount(tile.pixels.filter(Boolean).length, 'dot');
    case 'sprite':
      return `pixels ${listPixelPositions(tile.pixels)
        .map(({ x, y }) => `${'ABCDE'[x]}${y + 1}`)
        .join(' ')}`;
  }
}

export function TileDrawing({ tile, size }: { tile: Tile; size: number }) {
  const { colors } = useTheme();
  switch (tile.kind) {
    case 'shape':
      return (
        <Row gap={0}>
          {createRange(tile.count).map(index => (
            <ShapeGlyph
              key={index}
              shape={tile.shape}
              isOutlined={tile.isOutlined}
              size={tile.count === 1 ? size : size * 0.62}
            />
          ))}
        </Row>
      );
    case 'arrow':
      return (
        <Svg width={size} height={size} viewBox="-12 -12 24 24">
          <Path
            d="M0-10L7.5-1H2.8V10H-2.8V-1H-7.5z"
            transform={`rotate(${(360 * tile.turn) / TURN_COUNT})`}
            fill={colors.link}
            stroke={colors.link}
            strokeLinejoin="round"
          />
        </Svg>
      );
    case 'number':
      return <BoardText size={size * 0.56}>{tile.value}</BoardText>;
    case 'dots':
      return (
        <Svg width={size} height={size} viewBox="0 0 3 3">
          {listPixelPositions(tile.pixels).map(({ x, y }, index) => (
            <Circle key={index} cx={x + 0.5} cy={y + 0.5} r={0.38} fill={colors.correctText} />
          ))}
        </Svg>
      );
    case 'sprite':
      return (
        <Svg width={size} height={size} viewBox="0 0 5 5">
          <Path
            d={listPixelPositions(tile.pixels)
              .map(({ x, y }) => `M${x} ${y}h1v1h-1z`)
              .join('')}
            fill={colors.purpleText}
          />
        </Svg>
      );
  }
}
