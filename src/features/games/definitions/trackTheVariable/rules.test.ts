import { createSeeds, listLevelCases } from '../../../../../tests/games/levelCases';
import { LEVELS } from './levels';
import { checkAnswer, computeValues, createAnswer, createPuzzle, formatStatement } from './rules';

/** Follows the statements as the learner reads them. */
function solvePuzzle({ initialValues, statements }) {
  const values = [...initialValues];
  for (const text of statements.map(formatStatement)) {
    const [first, second] = text.match(/\b[a-e]\b/g).map(name => 'abcde'.indexOf(name));
    if (text.startsWith('swap')) [values[first], values[second]] = [values[second], values[first]];
    else values[first] = values[second];
  }
  return values;
}

describe.each(listLevelCases(LEVELS))('level %i', (_, level) => {
  const puzzles = createSeeds(60).map(seed => createPuzzle(level, seed));

  test('following the statements confirms every box at the first check', () => {
    for (const puzzle of puzzles) {
      const answer = checkAnswer(puzzle, { ...createAnswer(puzzle), values: solvePuzzle(puzzle) });
      expect([answer.confirmedIndexes.length, answer.wrongCheckCount]).toEqual([level.boxCount, 0]);
    }
  });

  test('the final values differ from the initial ones', () => {
    for (const puzzle of puzzles) expect(computeValues(puzzle)).not.toEqual(puzzle.initialValues);
  });
});

test('a wrong check keeps the right boxes and empties the others', () => {
  const puzzle = { initialValues: [4, 5, 6], statements: [{ kind: 'swap', target: 0, source: 1 }] };
  expect(checkAnswer(puzzle, { ...createAnswer(puzzle), values: [4, 5, 6] })).toEqual({
    values: [undefined, undefined, 6],
    confirmedIndexes: [2],
    wrongCheckCount: 1,
  });
});
