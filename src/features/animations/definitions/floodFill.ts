import { formatCount } from '@/domain/formatting';

import { defineAnimation, type Step } from '../defineAnimation';
import { createGridField, WALL } from '../input/fields';
import { createHeader, MAZE_GLOBALS } from '../listings';
import {
  createTable,
  drawBoxArrow,
  drawCellList,
  drawMaze,
  formatCell,
  getNeighbours,
  MAZE_GRID,
  MAZE_SIZE,
} from '../scene/grids';
import { isSameCell, type Cell } from '../scene/layout';
import type { ShapeTone } from '../scene/shapes';

const listing = `${createHeader()}
${MAZE_GLOBALS}
int area = 0;

void paint(int r, int c) {
  g[r][c] = '*'; @paint
  area++;
  for (int d = 0; d < 4; d++)
    if (isOpen(r + dr[d], c + dc[d]))
      paint(r + dr[d], c + dc[d]);
} @return

int main() {
  for (int r = 0; r < N; r++)
    cin >> g[r]; @read
  paint(2, 2);
  cout << area; @print
  return 0;
}`;

const START = { row: 2, column: 2 };

function* generateSteps({ maze }: { maze: string[] }): Generator<Step> {
  const order = createTable(MAZE_SIZE, MAZE_SIZE);
  /** Innermost call first. */
  const calls: Cell[] = [];
  let area = 0;

  function createStep(label: string, caption: string): Step {
    const current: Cell | undefined = calls[0];
    function getTone(cell: Cell): ShapeTone {
      if (maze[cell.row][cell.column] === WALL) return 'wall';
      if (isSameCell(cell, label === 'read' ? START : current)) return 'active';
      if (calls.some(call => isSameCell(cell, call))) return 'pending';
      return order[cell.row][cell.column] === undefined ? 'plain' : 'done';
    }
    const trail = calls
      .slice(1)
      .map((caller, index) =>
        drawBoxArrow(
          `trail-${formatCell(caller)}`,
          MAZE_GRID(caller),
          MAZE_GRID(calls[index]),
          'plain'
        )
      );
    return {
      label,
      caption,
      variables: { r: current?.row, c: current?.column, area, calls: calls.length },
      shapes: [...drawMaze(order, { getTone }), ...trail, ...drawCellList('call stack', calls)],
    };
  }

  function* paintCell(cell: Cell): Generator<Step> {
    order[cell.row][cell.column] = ++area;
    calls.unshift(cell);
    yield createStep(
      'paint',
      `Paint ${formatCell(cell)}, then try down, right, up and left from it.`
    );
    for (const neighbour of getNeighbours(cell)) {
      const { row, column } = neighbour;
      if (maze[row][column] !== WALL && order[row][column] === undefined)
        yield* paintCell(neighbour);
    }
    calls.shift();
    const destination = calls.length > 0 ? formatCell(calls[0]) : 'main';
    yield createStep(
      'return',
      `${formatCell(cell)} has no unpainted neighbour, so go back to ${destination}.`
    );
  }

  yield createStep('read', `The paint starts at ${formatCell(START)} and cannot cross a wall.`);
  yield* paintCell(START);
  const caption = `Every call has returned, and the paint covers ${formatCount(area, 'square')}.`;
  yield { ...createStep('print', caption), output: area };
}

export const floodFill = defineAnimation({
  id: 'flood-fill',
  summary: 'Go deep, then back up',
  listing,
  fields: {
    maze: createGridField(
      ['..#...', '.#..#.', '#....#', '..#..#', '.#..#.', '#.##..'],
      [{ ...START, label: 'Start' }]
    ),
  },
  previewIndex: 17,
  generateSteps,
});
