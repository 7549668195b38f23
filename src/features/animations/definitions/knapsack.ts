import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField, createListField } from '../input/fields';
import { createHeader } from '../listings';
import { createTable, drawHeadings, drawTable, type TableFocus } from '../scene/grids';
import { isSameCell, layOutGrid, type Cell } from '../scene/layout';
import { drawLabel } from '../scene/shapes';

const listing = `${createHeader('algorithm')}
int w[21], v[21], dp[21][101];

int main() {
  int n, cap;
  cin >> n >> cap;
  for (int i = 1; i <= n; i++)
    cin >> w[i] >> v[i]; @read
  for (int i = 1; i <= n; i++)
    for (int c = 0; c <= cap; c++) {
      dp[i][c] = dp[i - 1][c]; @skip
      if (w[i] <= c)
        dp[i][c] = max(dp[i][c], @choose
          dp[i - 1][c - w[i]] + v[i]);
    }
  cout << dp[n][cap]; @print
  return 0;
}`;

type Input = { weights: number[]; values: number[]; capacity: number };

function* generateSteps({ weights, values, capacity }: Input): Generator<Step> {
  const n = weights.length;
  const grid = layOutGrid(n + 1, capacity + 1, { x: 48, y: 30, width: 272, height: 170 });
  const table = createTable(n + 1, capacity + 1);
  const getBest = ({ row, column }: Cell) => table[row][column] ?? 0;
  const headings = {
    rows: ['none', ...weights.map((weight, index) => `w${weight} v${values[index]}`)],
    columns: createRange(capacity + 1),
  };
  table[0].fill(0);

  function createStep(label: string, caption: string, focus: TableFocus = {}): Step {
    const { row: i, column: c } = focus.active ?? {};
    const titlePoint = { x: 184, y: grid({ row: 0, column: 0 }).y - 23 };
    return {
      label,
      caption,
      variables: { i, c, 'w[i]': i && weights[i - 1], 'v[i]': i && values[i - 1] },
      shapes: [
        drawLabel('title', titlePoint, 'room in the bag'),
        ...drawHeadings(grid, headings, focus.active),
        ...drawTable(grid, table, focus),
      ],
    };
  }

  function fillCell(active: Cell): Step {
    const { row, column } = active;
    const [weight, value] = [weights[row - 1], values[row - 1]];
    const above = { row: row - 1, column };
    const skipped = getBest(above);
    if (weight > column) {
      table[row][column] = skipped;
      const caption = `Weight ${weight} does not fit in ${column}, so the best is still ${skipped}.`;
      return createStep('skip', caption, { active, sources: [above] });
    }
    const rest = { row: row - 1, column: column - weight };
    const taken = getBest(rest) + value;
    const isTaken = taken > skipped;
    table[row][column] = Math.max(taken, skipped);
    const caption = `Taking it gives ${getBest(rest)} + ${value} = ${taken} and leaving it gives ${skipped}, so ${isTaken ? 'take' : 'leave'} it.`;
    return createStep('choose', caption, {
      active,
      sources: isTaken ? [rest, above] : [above, rest],
    });
  }

  yield createStep(
    'read',
    'Each row adds one item, and each cell is the best value for that much room.'
  );
  for (let row = 1; row <= n; row++) {
    for (let column = 0; column <= capacity; column++) yield fillCell({ row, column });
  }

  const takenCells: Cell[] = [];
  for (let row = n, column = capacity; row > 0; row--) {
    if (table[row][column] === table[row - 1][column]) continue;
    takenCells.unshift({ row, column });
    column -= weights[row - 1];
  }
  const best = getBest({ row: n, column: capacity });
  const caption =
    takenCells.length > 0
      ? `The best bag is worth ${best}, from taking ${takenCells.map(({ row }) => `v${values[row - 1]}`).join(' + ')}.`
      : 'No item fits, so the best bag is worth 0.';
  yield {
    ...createStep('print', caption, {
      getTone: cell => (takenCells.some(other => isSameCell(cell, other)) ? 'done' : undefined),
    }),
    output: best,
  };
}

const ITEM_OPTIONS = { range: { minimum: 1, maximum: 9 }, maxLength: 5 };

export const knapsack = defineAnimation<Input>({
  id: 'knapsack',
  summary: 'Take it or leave it, for the best bag',
  listing,
  fields: {
    weights: createListField([2, 3, 4, 1], { label: 'Weights', ...ITEM_OPTIONS }),
    values: createListField([3, 4, 6, 2], { label: 'Values', ...ITEM_OPTIONS }),
    capacity: createIntegerField('Room in the bag', 6, { minimum: 1, maximum: 10 }),
  },
  findErrors: ({ weights, values }) =>
    weights.length === values.length
      ? {}
      : { values: `Give one value for each weight: ${weights.length}, not ${values.length}.` },
  formatStdin: ({ weights, values, capacity }) =>
    [
      `${weights.length} ${capacity}`,
      ...weights.map((weight, index) => `${weight} ${values[index]}`),
    ].join('\n'),
  previewIndex: 21,
  generateSteps,
});
