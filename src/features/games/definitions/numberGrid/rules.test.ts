import { listLevelCases } from '../../../../../tests/games/levelCases';
import { listForcedEntries, listSolutions } from '../../../../../tests/games/numberGridSolver';
import { LEVELS } from './levels';
import { arePeers, createCells, EMPTY, enterValue, parsePuzzle, toggleNote } from './rules';

describe.each(listLevelCases(LEVELS))('level %i', (_, level) => {
  const puzzle = parsePuzzle(level);

  test('the stored solution is the only one', () => {
    expect(listSolutions(puzzle.size, puzzle.givens)).toEqual([puzzle.solution]);
  });

  test('forced entries alone fill the grid, with no wrong number', () => {
    let cells = createCells(puzzle);
    while (cells.some(cell => cell.value === EMPTY)) {
      const [entry] = listForcedEntries(
        puzzle.size,
        cells.map(cell => cell.value)
      );
      cells = enterValue(puzzle, cells, entry.cellIndex, entry.value);
    }
    expect(cells.map(cell => cell.value)).toEqual(puzzle.solution);
  });
});

const puzzle = parsePuzzle({ givens: '1... .... .... ....', solution: '1234 3412 2143 4321' });

test('a box of the 6 × 6 grid is three cells wide and two high', () => {
  expect([8, 9, 13].map(cellIndex => arePeers(6, 0, cellIndex))).toEqual([true, false, false]);
});

test('enterValue leaves a given unchanged', () => {
  const cells = createCells(puzzle);
  expect(enterValue(puzzle, cells, 0, 2)).toBe(cells);
});

test('a right value leaves the notes of its peers only', () => {
  const notedCells = [2, 15].reduce(
    (cells, index) => toggleNote(puzzle, cells, index, 2),
    createCells(puzzle)
  );
  const cells = enterValue(puzzle, notedCells, 1, 2);
  expect([cells[2].notes, cells[15].notes]).toEqual([[], [2]]);
});

test('toggleNote removes a note that is present', () => {
  const cells = toggleNote(puzzle, createCells(puzzle), 1, 3);
  expect(toggleNote(puzzle, cells, 1, 3)[1].notes).toEqual([]);
});
