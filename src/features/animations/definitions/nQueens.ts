import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { drawHeadings, formatCell } from '../scene/grids';
import { getCentre, isSameCell, layOutGrid, type Cell } from '../scene/layout';
import {
  drawBox,
  drawLabel,
  drawLine,
  type MarkerShape,
  type Shape,
  type ShapeTone,
} from '../scene/shapes';

const listing = `${createHeader('cstdlib')}
int n, col[20];

bool isSafe(int r, int c) {
  for (int q = 0; q < r; q++)
    if (col[q] == c ||
        abs(col[q] - c) == r - q)
      return false; @attacked
  return true;
}

bool solve(int r) {
  if (r == n) return true;
  for (int c = 0; c < n; c++)
    if (isSafe(r, c)) {
      col[r] = c; @safe
      if (solve(r + 1)) return true;
    }
  return false; @backtrack
}

int main() {
  cin >> n; @read
  if (!solve(0)) cout << -1; @missing
  else for (int r = 0; r < n; r++)
    cout << col[r] << " "; @print
  return 0;
}`;

const CROWN_PATH = 'm-8 5 l-3 -12 l6.5 5 l4.5 -8 l4.5 8 l6.5 -5 l-3 12 z m0 1.5 h16 v3 h-16 z';

function* generateSteps({ n }: { n: number }): Generator<Step> {
  const grid = layOutGrid(n, n, { x: 66, y: 15, width: 196, height: 185 });
  const indices = createRange(n);
  const columns: number[] = [];
  let tries = 0;

  /** The row of the first queen above `cell` that attacks it, or -1. */
  function findAttacker({ row, column }: Cell): number {
    return columns
      .slice(0, row)
      .findIndex((other, q) => other === column || Math.abs(other - column) === row - q);
  }

  function drawSquare(cell: Cell, isSolved: boolean, triedCell?: Cell): Shape[] {
    const id = `cell-${cell.row}-${cell.column}`;
    const drawBackground = (tone: ShapeTone) => drawBox(id, grid(cell), '', tone);
    if (columns[cell.row] === cell.column)
      return [drawBackground(isSolved ? 'visited' : 'pending')];
    if (cell.row < columns.length || findAttacker(cell) < 0) return [drawBackground('plain')];
    const mark = isSameCell(cell, triedCell) ? '' : '×';
    return [
      drawBackground('rejected'),
      drawLabel(`${id}-mark`, getCentre(grid(cell)), mark, { tone: 'rejected' }),
    ];
  }

  function drawQueen(cell: Cell, tone: ShapeTone): MarkerShape {
    const position = getCentre(grid(cell));
    const id = `queen-${cell.row}`;
    return { kind: 'marker', id, ...position, path: CROWN_PATH, text: '', textOffset: 0, tone };
  }

  function createStep(label: string, caption: string, cell?: Cell): Step {
    const isSolved = label === 'print';
    const shapes = [
      ...indices.flatMap(row =>
        indices.flatMap(column => drawSquare({ row, column }, isSolved, cell))
      ),
      ...drawHeadings(grid, { rows: indices, columns: indices }, cell),
      ...columns.map((column, row) => drawQueen({ row, column }, isSolved ? 'done' : 'primary')),
    ];
    if (cell && label === 'attacked') {
      const row = findAttacker(cell);
      const attacker = getCentre(grid({ row, column: columns[row] }));
      shapes.push(
        drawLine('attack', attacker, getCentre(grid(cell)), 'rejected'),
        drawQueen(cell, 'rejected')
      );
    }
    return { label, caption, variables: { n, r: cell?.row, c: cell?.column, tries }, shapes };
  }

  function* solveRow(row: number): Generator<Step, boolean> {
    if (row === n) return true;
    for (const column of indices) {
      const cell = { row, column };
      const attacker = findAttacker(cell);
      tries++;
      if (attacker >= 0) {
        const line = columns[attacker] === column ? 'down its column' : 'along a diagonal';
        yield createStep(
          'attacked',
          `The queen in row ${attacker} attacks ${formatCell(cell)} ${line}.`,
          cell
        );
        continue;
      }
      columns.push(column);
      yield createStep('safe', `Nothing attacks ${formatCell(cell)}, so a queen goes there.`, cell);
      if (yield* solveRow(row + 1)) return true;
      columns.pop();
    }
    if (row > 0) {
      yield createStep(
        'backtrack',
        `Row ${row} has no square left, so the queen in row ${row - 1} must move on.`
      );
    }
    return false;
  }

  yield createStep(
    'read',
    `Put a queen in each row of a ${n} × ${n} board, so that none attacks another.`
  );
  if (yield* solveRow(0)) {
    const caption = 'Every row has a queen, and no two share a column or a diagonal.';
    yield { ...createStep('print', caption), output: columns.join(' ') };
  } else {
    yield {
      ...createStep('missing', `Every choice failed, so ${n} queens cannot fit.`),
      output: -1,
    };
  }
}

export const nQueens = defineAnimation({
  id: 'n-queens',
  summary: 'Try, get stuck, and backtrack',
  listing,
  fields: { n: createIntegerField('Queens', 4, { minimum: 1, maximum: 6 }) },
  previewIndex: 31,
  generateSteps,
});
