import { createRange } from '@/domain/range';

import { replaceAt } from '../../arrays';
import type { StarRule } from '../../stars';

/** Digits in reading order, with a space between rows. A `.` in `givens` is an empty cell. */
export type Level = { givens: string; solution: string };

export const EMPTY = 0;
export const BOX_HEIGHT = 2;

export type Cell = { value: number; notes: number[] };

export type Puzzle = { size: number; givens: number[]; solution: number[] };

function parseDigits(text: string): number[] {
  return [...text.replaceAll(' ', '')].map(digit => (digit === '.' ? EMPTY : Number(digit)));
}

export function parsePuzzle(level: Level): Puzzle {
  const solution = parseDigits(level.solution);
  return { size: Math.sqrt(solution.length), givens: parseDigits(level.givens), solution };
}

export function createCells(puzzle: Puzzle): Cell[] {
  return puzzle.givens.map(value => ({ value, notes: [] }));
}

export function locateCell(size: number, cellIndex: number) {
  const row = Math.floor(cellIndex / size);
  const column = cellIndex % size;
  const boxWidth = size / BOX_HEIGHT;
  const box = Math.floor(row / BOX_HEIGHT) * BOX_HEIGHT + Math.floor(column / boxWidth);
  return { row, column, box };
}

/** Whether the cells share a row, a column or a box. */
export function arePeers(size: number, firstIndex: number, secondIndex: number): boolean {
  const first = locateCell(size, firstIndex);
  const second = locateCell(size, secondIndex);
  return first.row === second.row || first.column === second.column || first.box === second.box;
}

/** Writes `value` into an unsolved cell. A right value also leaves the notes of the cell's peers. */
export function enterValue(
  puzzle: Puzzle,
  cells: Cell[],
  cellIndex: number,
  value: number
): Cell[] {
  const expectedValue = puzzle.solution[cellIndex];
  if (cells[cellIndex].value === expectedValue || cells[cellIndex].value === value) return cells;
  return cells.map((cell, index) => {
    if (index === cellIndex) return { ...cell, value };
    if (value !== expectedValue || !arePeers(puzzle.size, cellIndex, index)) return cell;
    return { ...cell, notes: cell.notes.filter(note => note !== value) };
  });
}

/** Adds or removes a note in an unsolved cell, and clears its wrong value. */
export function toggleNote(puzzle: Puzzle, cells: Cell[], cellIndex: number, note: number): Cell[] {
  const { value, notes } = cells[cellIndex];
  if (value === puzzle.solution[cellIndex]) return cells;
  const toggledNotes = notes.includes(note)
    ? notes.filter(other => other !== note)
    : [...notes, note];
  return replaceAt(cells, cellIndex, { value: EMPTY, notes: toggledNotes });
}

export function listUnsolvedIndexes(puzzle: Puzzle, cells: Cell[]): number[] {
  return createRange(cells.length).filter(index => cells[index].value !== puzzle.solution[index]);
}

export const STAR_RULE: StarRule = {
  costName: { singular: 'wrong number', plural: 'wrong numbers' },
  threeStarLimit: 0,
  twoStarLimit: 2,
};
