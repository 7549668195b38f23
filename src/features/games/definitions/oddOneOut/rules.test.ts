import { createRange } from '@/domain/range';

import { createSeeds, listLevelCases } from '../../../../../tests/games/levelCases';
import { LEVELS } from './levels';
import { mirrorSprite, rotateSprite, TURN_COUNT } from './patterns';
import { createRounds } from './rules';

const areEqual = values => values.every(value => value === values[0]);
const areIdentical = entries => areEqual(entries.map(({ tile }) => JSON.stringify(tile)));
const getLeastRotation = pixels =>
  createRange(4)
    .map(turnCount => String(rotateSprite(pixels, turnCount)))
    .sort()[0];

/** Whether tiles, each with its grid index, all follow the clue of a pattern. */
const PREDICATES = {
  shape: areIdentical,
  direction: areIdentical,
  sprite: areIdentical,
  dots: entries => areEqual(entries.map(({ tile }) => tile.pixels.filter(Boolean).length)),
  symmetry: entries =>
    entries.every(({ tile }) => String(tile.pixels) === String(mirrorSprite(tile.pixels))),
  mirror: entries => areEqual(entries.map(({ tile }) => getLeastRotation(tile.pixels))),
  twins: entries =>
    [...Map.groupBy(entries, ({ tile }) => JSON.stringify(tile)).values()].every(
      group => group.length === 2
    ),
  turning: entries =>
    createRange(TURN_COUNT).some(step =>
      areEqual(entries.map(({ tile, index }) => (tile.turn + index * step) % TURN_COUNT))
    ),
  sequence: entries =>
    createRange(20).some(step =>
      areEqual(entries.map(({ tile, index }) => tile.value - index * step))
    ),
};

/** The indexes of the tiles whose removal leaves tiles that follow the pattern. */
function listOddIndexes(patternName, tiles) {
  const entries = tiles.map((tile, index) => ({ tile, index }));
  return createRange(tiles.length).filter(index =>
    PREDICATES[patternName](entries.toSpliced(index, 1))
  );
}

describe.each(listLevelCases(LEVELS))('level %i', (levelNumber, level) => {
  const seeds = [`odd-one-out:${levelNumber}`, ...createSeeds(8)];
  const rounds = seeds.flatMap(seed =>
    createRounds(level, seed).map((round, index) => ({
      ...round,
      patternName: level.patterns[index],
    }))
  );

  test('exactly one tile breaks the pattern, and it is the answer', () => {
    for (const round of rounds)
      expect(listOddIndexes(round.patternName, round.tiles)).toEqual([round.oddIndex]);
  });

  test('every round fills the grid', () => {
    for (const round of rounds)
      expect(round.tiles).toHaveLength(level.columnCount * level.rowCount);
  });

  test('a hint never rules out the answer', () => {
    for (const round of rounds) expect(round.hintIndexes).not.toContain(round.oddIndex);
  });
});
