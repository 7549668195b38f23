import { formatCount } from '@/domain/formatting';
import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createGridField, WALL } from '../input/fields';
import { createHeader } from '../listings';
import { createTable, drawHeadings, drawTable, formatCell } from '../scene/grids';
import { isSameCell, layOutGrid, type Cell } from '../scene/layout';
import type { ShapeTone } from '../scene/shapes';

const listing = `${createHeader()}
const int R = 5, C = 6;
string g[R];
int dp[R][C];

int main() {
  for (int r = 0; r < R; r++)
    cin >> g[r];
  dp[0][0] = 1; @start
  for (int r = 0; r < R; r++)
    for (int c = 0; c < C; c++) {
      if (g[r][c] == '#') continue; @wall
      if (r) dp[r][c] += dp[r - 1][c]; @above
      if (c) dp[r][c] += dp[r][c - 1]; @left
    }
  cout << dp[R - 1][C - 1]; @print
  return 0;
}`;

const ROW_COUNT = 5;
const COLUMN_COUNT = 6;
const START = { row: 0, column: 0 };
const END = { row: ROW_COUNT - 1, column: COLUMN_COUNT - 1 };
const GRID = layOutGrid(ROW_COUNT, COLUMN_COUNT, { x: 16, y: 16, width: 296, height: 184 });
const HEADINGS = { rows: createRange(ROW_COUNT), columns: createRange(COLUMN_COUNT) };

function* generateSteps({ walls }: { walls: string[] }): Generator<Step> {
  const table = createTable(ROW_COUNT, COLUMN_COUNT);
  const getCount = ({ row, column }: Cell) => table[row][column] ?? 0;
  const isWall = ({ row, column }: Cell) => walls[row][column] === WALL;

  function createStep(label: string, caption: string, cell: Cell, sources?: Cell[]): Step {
    function getTone(other: Cell): ShapeTone | undefined {
      if (isWall(other)) return 'wall';
      return label === 'print' && isSameCell(other, END) ? 'done' : undefined;
    }
    const focus = { active: sources && cell, sources, getTone };
    return {
      label,
      caption,
      variables: { r: cell.row, c: cell.column, 'dp[r][c]': getCount(cell) },
      shapes: [...drawHeadings(GRID, HEADINGS, cell), ...drawTable(GRID, table, focus)],
    };
  }

  function fillCell(cell: Cell): Step {
    const { row, column } = cell;
    if (isWall(cell))
      return createStep('wall', `${formatCell(cell)} is a wall, so no path goes through it.`, cell);
    const sources = [
      { row: row - 1, column },
      { row, column: column - 1 },
    ].filter(source => source.row >= 0 && source.column >= 0 && !isWall(source));
    const count = sources.reduce((sum, source) => sum + getCount(source), 0);
    table[row][column] = count;
    const arrivals = sources.map(
      source => `${getCount(source)} from ${source.row < row ? 'above' : 'the left'}`
    );
    const caption = `${formatCell(cell)} has ${formatCount(count, 'path')}: ${arrivals.join(' and ') || 'walls block the way in'}.`;
    return createStep(column > 0 ? 'left' : 'above', caption, cell, sources);
  }

  table[0][0] = 1;
  yield createStep(
    'start',
    'Paths go only right or down, and there is 1 way to be at the start.',
    START,
    []
  );
  for (const row of HEADINGS.rows) {
    for (const column of HEADINGS.columns) if (row + column > 0) yield fillCell({ row, column });
  }
  const caption = `The far corner has ${formatCount(getCount(END), 'path')}, counted without walking any.`;
  yield { ...createStep('print', caption, END), output: getCount(END) };
}

export const gridPaths = defineAnimation({
  id: 'grid-paths',
  summary: 'Add the ways from above and the left',
  listing,
  fields: {
    walls: createGridField(
      ['......', '..#...', '......', '....#.', '.#....'],
      [
        { ...START, label: 'Start' },
        { ...END, label: 'End' },
      ]
    ),
  },
  previewIndex: 21,
  generateSteps,
});
