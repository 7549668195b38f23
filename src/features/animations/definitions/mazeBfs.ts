import { formatCount } from '@/domain/formatting';

import { defineAnimation, type Step } from '../defineAnimation';
import { createGridField, WALL } from '../input/fields';
import { createHeader, MAZE_GLOBALS } from '../listings';
import {
  createTable,
  drawCellList,
  drawMaze,
  formatCell,
  getNeighbours,
  MAZE_GRID,
  MAZE_SIZE,
} from '../scene/grids';
import { getCentre, isSameCell, type Cell } from '../scene/layout';
import { drawLabel, type ShapeTone } from '../scene/shapes';

const listing = `${createHeader('queue')}
${MAZE_GLOBALS}
int main() {
  for (int r = 0; r < N; r++)
    cin >> g[r];
  int dist[N][N] = {};
  queue<pair<int, int>> q;
  q.push({0, 0}); @start
  g[0][0] = '*';
  while (!q.empty()) {
    int r = q.front().first;
    int c = q.front().second;
    q.pop(); @pop
    if (r == N - 1 && c == N - 1) {
      cout << dist[r][c]; @found
      return 0;
    }
    for (int d = 0; d < 4; d++) {
      int y = r + dr[d], x = c + dc[d];
      if (!isOpen(y, x)) continue;
      g[y][x] = '*';
      dist[y][x] = dist[r][c] + 1;
      q.push({y, x}); @push
    }
  }
  cout << -1; @missing
  return 0;
}`;

const START = { row: 0, column: 0 };
const EXIT = { row: MAZE_SIZE - 1, column: MAZE_SIZE - 1 };

/** A cell, with the route that first reached it. */
type Visit = Cell & { earlierCells: Cell[] };

function* generateSteps({ maze }: { maze: string[] }): Generator<Step> {
  const distances = createTable(MAZE_SIZE, MAZE_SIZE);
  const queue: Visit[] = [{ ...START, earlierCells: [] }];
  distances[0][0] = 0;

  function createStep(label: string, caption: string, current?: Visit, added?: Cell): Step {
    const route = label === 'found' && current ? [...current.earlierCells, current] : [];
    function getTone(cell: Cell): ShapeTone {
      if (maze[cell.row][cell.column] === WALL) return 'wall';
      if (route.some(other => isSameCell(cell, other))) return 'done';
      if (isSameCell(cell, current)) return 'source';
      if (queue.some(other => isSameCell(cell, other))) return 'pending';
      return distances[cell.row][cell.column] === undefined ? 'plain' : 'visited';
    }
    const exitText = distances[EXIT.row][EXIT.column] === undefined ? 'exit' : '';
    const shapes = [
      ...drawMaze(distances, { active: added, sources: added && current && [current], getTone }),
      drawLabel('exit', getCentre(MAZE_GRID(EXIT)), exitText, { tone: 'done' }),
      ...drawCellList('queue', queue),
    ];
    const variables = {
      r: current?.row,
      c: current?.column,
      dist: current?.earlierCells.length,
      'q.size()': queue.length,
    };
    return { label, caption, variables, shapes };
  }

  yield createStep('start', 'The start is 0 moves away, and it is the first square in the queue.');
  for (let current = queue.shift(); current; current = queue.shift()) {
    const distance = current.earlierCells.length;
    if (isSameCell(current, EXIT)) {
      const caption = `Nearer squares always come first, so ${distance} moves is the shortest way out.`;
      yield { ...createStep('found', caption, current), output: distance };
      return;
    }
    const moves = formatCount(distance, 'move');
    yield createStep(
      'pop',
      `${formatCell(current)} is first in the queue, ${moves} from the start.`,
      current
    );
    for (const cell of getNeighbours(current)) {
      const { row, column } = cell;
      if (maze[row][column] === WALL || distances[row][column] !== undefined) continue;
      distances[row][column] = distance + 1;
      queue.push({ ...cell, earlierCells: [...current.earlierCells, current] });
      const caption = `${formatCell(cell)} is new, so it gets ${distance} + 1 = ${distance + 1} and joins the queue.`;
      yield createStep('push', caption, current, cell);
    }
  }
  yield {
    ...createStep('missing', 'The queue is empty, so there is no way to the exit.'),
    output: -1,
  };
}

export const mazeBfs = defineAnimation({
  id: 'maze-bfs',
  summary: 'Spread out to find the shortest way',
  listing,
  fields: {
    maze: createGridField(
      ['...#..', '.#...#', '.#.#..', '...##.', '#.#...', '....#.'],
      [
        { ...START, label: 'Start' },
        { ...EXIT, label: 'Exit' },
      ]
    ),
  },
  previewIndex: 24,
  generateSteps,
});
