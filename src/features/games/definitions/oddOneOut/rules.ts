import { createRandom, pickInteger, shuffleValues } from '@/domain/random';
import { createRange } from '@/domain/range';

import type { StarRule } from '../../stars';
import { PATTERNS, type PatternName, type Tile } from './patterns';

export type Level = {
  columnCount: number;
  rowCount: number;
  /** One for each round. */
  patterns: PatternName[];
};

export type Round = {
  clue: string;
  tiles: Tile[];
  oddIndex: number;
  /** The tiles that a hint rules out. */
  hintIndexes: number[];
};

const HINT_FRACTION = 2 / 3;

export function createRounds(level: Level, seed: string): Round[] {
  const random = createRandom(seed);
  const tileCount = level.columnCount * level.rowCount;
  return level.patterns.map(name => {
    const { clue, createTiles } = PATTERNS[name];
    const oddIndex = pickInteger(random, 0, tileCount - 1);
    const otherIndexes = createRange(tileCount).filter(index => index !== oddIndex);
    return {
      clue,
      oddIndex,
      tiles: createTiles(random, tileCount, oddIndex),
      hintIndexes: shuffleValues(random, otherIndexes).slice(0, tileCount * HINT_FRACTION),
    };
  });
}

export const STAR_RULE: StarRule = {
  costName: { singular: 'wrong tap', plural: 'wrong taps' },
  threeStarLimit: 0,
  twoStarLimit: 3,
};
