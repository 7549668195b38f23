import { pickInteger, shuffleValues, type Random } from '@/domain/random';
import { createRange } from '@/domain/range';

import { replaceAt } from '../../arrays';
import { SHAPES, type Shape } from '../../shapes';

export type Tile =
  | { kind: 'shape'; shape: Shape; isOutlined: boolean; count: number }
  /** Eighths of a turn, clockwise from up. */
  | { kind: 'arrow'; turn: number }
  | { kind: 'number'; value: number }
  /** Square bitmaps in reading order. */
  | { kind: 'dots' | 'sprite'; pixels: boolean[] };

type Pattern = {
  clue: string;
  createTiles(random: Random, tileCount: number, oddIndex: number): Tile[];
};

export const TURN_COUNT = 8;
const SPRITE_SIZE = 5;

/** Grids with more tiles than this get subtler differences. */
const SMALL_GRID_TILE_COUNT = 12;

/** Bitmaps that no rotation turns into their mirror image. */
const CHIRAL_SPRITES = [
  '.###. .#... .##.. .#... .#...',
  '..##. .##.. ..#.. ..#.. ..###',
  '.###. .#.#. .###. .#... .#...',
  '#.... ####. ..#.. ..#.. .##..',
];

function pickValue<Value>(random: Random, values: readonly Value[]): Value {
  return values[pickInteger(random, 0, values.length - 1)];
}

function transformSprite(pixels: boolean[], getSource: (row: number, column: number) => number) {
  return pixels.map(
    (_, index) => pixels[getSource(Math.floor(index / SPRITE_SIZE), index % SPRITE_SIZE)]
  );
}

export function mirrorSprite(pixels: boolean[]): boolean[] {
  return transformSprite(pixels, (row, column) => row * SPRITE_SIZE + SPRITE_SIZE - 1 - column);
}

export function rotateSprite(pixels: boolean[], quarterTurnCount: number): boolean[] {
  if (quarterTurnCount === 0) return pixels;
  const rotated = transformSprite(
    pixels,
    (row, column) => (SPRITE_SIZE - 1 - column) * SPRITE_SIZE + row
  );
  return rotateSprite(rotated, quarterTurnCount - 1);
}

function createSymmetricSprite(random: Random): boolean[] {
  const halfWidth = Math.ceil(SPRITE_SIZE / 2);
  const leftHalf = shuffleValues(
    random,
    createRange(SPRITE_SIZE * halfWidth).map(index => index < 9)
  );
  return createRange(SPRITE_SIZE).flatMap(row => {
    const [edge, inner, centre] = leftHalf.slice(row * halfWidth);
    return [edge, inner, centre, inner, edge];
  });
}

/** Inverts one pixel outside the centre column, which breaks a sprite's symmetry. */
function invertSidePixel(random: Random, pixels: boolean[]): boolean[] {
  const index =
    pickInteger(random, 0, SPRITE_SIZE - 1) * SPRITE_SIZE + pickValue(random, [0, 1, 3, 4]);
  return replaceAt(pixels, index, !pixels[index]);
}

export const PATTERNS = {
  shape: {
    clue: 'One shape is not like the others.',
    createTiles(random, tileCount, oddIndex) {
      const [usualShape, oddShape] = shuffleValues(random, SHAPES);
      return createRange(tileCount).map(index => ({
        kind: 'shape',
        shape: index === oddIndex ? oddShape : usualShape,
        isOutlined: false,
        count: 1,
      }));
    },
  },
  direction: {
    clue: 'One arrow points a different way.',
    createTiles(random, tileCount, oddIndex) {
      const turn = pickInteger(random, 0, TURN_COUNT - 1);
      const oddTurn = (turn + pickValue(random, [1, 2, 6, 7])) % TURN_COUNT;
      return createRange(tileCount).map(index => ({
        kind: 'arrow',
        turn: index === oddIndex ? oddTurn : turn,
      }));
    },
  },
  dots: {
    clue: 'One tile has a different number of dots.',
    createTiles(random, tileCount, oddIndex) {
      const dotCount = pickInteger(random, 0, 1) + (tileCount > SMALL_GRID_TILE_COUNT ? 5 : 3);
      const oddDotCount = dotCount + pickValue(random, [-1, 1]);
      return createRange(tileCount).map(index => {
        const count = index === oddIndex ? oddDotCount : dotCount;
        return {
          kind: 'dots',
          pixels: shuffleValues(
            random,
            createRange(9).map(dot => dot < count)
          ),
        };
      });
    },
  },
  sprite: {
    clue: 'These aliens are copies, but one has a pixel wrong.',
    createTiles(random, tileCount, oddIndex) {
      const pixels = createSymmetricSprite(random);
      return createRange(tileCount).map(index => ({
        kind: 'sprite',
        pixels: index === oddIndex ? invertSidePixel(random, pixels) : pixels,
      }));
    },
  },
  symmetry: {
    clue: 'Every alien’s left side mirrors its right side, except one.',
    createTiles(random, tileCount, oddIndex) {
      return createRange(tileCount).map(index => {
        const pixels = createSymmetricSprite(random);
        return {
          kind: 'sprite',
          pixels: index === oddIndex ? invertSidePixel(random, pixels) : pixels,
        };
      });
    },
  },
  mirror: {
    clue: 'The same piece has been turned round. One copy was flipped over too.',
    createTiles(random, tileCount, oddIndex) {
      const pixels = [...pickValue(random, CHIRAL_SPRITES).replaceAll(' ', '')].map(
        pixel => pixel === '#'
      );
      const turnCounts = shuffleValues(
        random,
        createRange(tileCount).map(index => index % 4)
      );
      return turnCounts.map((turnCount, index) => ({
        kind: 'sprite',
        pixels: rotateSprite(index === oddIndex ? mirrorSprite(pixels) : pixels, turnCount),
      }));
    },
  },
  /** Needs an odd `tileCount`. */
  twins: {
    clue: 'Every tile has an exact twin, except one.',
    createTiles(random, tileCount, oddIndex) {
      const counts = tileCount > SMALL_GRID_TILE_COUNT ? [1, 2] : [1];
      const designs = SHAPES.flatMap(shape =>
        counts.flatMap(count =>
          [false, true].map((isOutlined): Tile => ({ kind: 'shape', shape, isOutlined, count }))
        )
      );
      const [oddTile, ...otherDesigns] = shuffleValues(random, designs);
      const pairedTiles = otherDesigns.slice(0, (tileCount - 1) / 2);
      const tiles = shuffleValues(random, [...pairedTiles, ...pairedTiles]);
      return [...tiles.slice(0, oddIndex), oddTile, ...tiles.slice(oddIndex)];
    },
  },
  turning: {
    clue: 'Row by row, the arrow turns the same amount each time. One is out of step.',
    createTiles(random, tileCount, oddIndex) {
      const firstTurn = pickInteger(random, 0, TURN_COUNT - 1);
      const step = pickValue(random, tileCount > SMALL_GRID_TILE_COUNT ? [1, 7] : [2, 6]);
      const error = pickValue(random, [2, 6]);
      return createRange(tileCount).map(index => ({
        kind: 'arrow',
        turn: (firstTurn + index * step + (index === oddIndex ? error : 0)) % TURN_COUNT,
      }));
    },
  },
  sequence: {
    clue: 'Row by row, the numbers go up in equal steps. One is wrong.',
    createTiles(random, tileCount, oddIndex) {
      const firstValue = pickInteger(random, 2, 9);
      const step = pickValue(random, tileCount > SMALL_GRID_TILE_COUNT ? [6, 7, 8, 9] : [3, 4, 5]);
      const error = step > 5 ? pickValue(random, [-2, 2]) : pickValue(random, [-1, 1]);
      return createRange(tileCount).map(index => ({
        kind: 'number',
        value: firstValue + index * step + (index === oddIndex ? error : 0),
      }));
    },
  },
} satisfies Record<string, Pattern>;

export type PatternName = keyof typeof PATTERNS;
