import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { drawTable, type Table, type TableFocus } from '../scene/grids';
import { layOutGrid, type GridLayout } from '../scene/layout';

const listing = `${createHeader()}
int t[30][30];

int main() {
  int n;
  cin >> n; @read
  for (int r = 0; r < n; r++)
    for (int c = 0; c <= r; c++)
      if (c == 0 || c == r)
        t[r][c] = 1; @edge
      else
        t[r][c] = t[r - 1][c - 1] @add
                + t[r - 1][c];
  for (int c = 0; c < n; c++)
    cout << t[n - 1][c] << " "; @print
  return 0;
}`;

function* generateSteps({ n }: { n: number }): Generator<Step> {
  const squareGrid = layOutGrid(n, n, { x: 0, y: 0, width: 320, height: 200 });
  const grid: GridLayout = ({ row, column }) =>
    squareGrid({ row, column: column + (n - 1 - row) / 2 });
  const table: Table = createRange(n).map(row => Array.from({ length: row + 1 }));

  function createStep(label: string, caption: string, focus: TableFocus = {}): Step {
    const { active } = focus;
    const value = active && table[active.row][active.column];
    const variables = { n, r: active?.row, c: active?.column, 't[r][c]': value };
    return { label, caption, variables, shapes: drawTable(grid, table, focus) };
  }

  yield createStep('read', 'Each number counts the ways down to it from the top.');
  for (let row = 0; row < n; row++) {
    for (let column = 0; column <= row; column++) {
      const active = { row, column };
      if (column === 0 || column === row) {
        table[row][column] = 1;
        yield createStep('edge', `Only one way leads to the edge of row ${row}, so it is 1.`, {
          active,
        });
        continue;
      }
      const sources = [column - 1, column].map(other => ({ row: row - 1, column: other }));
      const [left, right] = sources.map(source => table[source.row][source.column] ?? 0);
      table[row][column] = left + right;
      const caption = `Every way here passes one of the two above: ${left} + ${right} = ${left + right}.`;
      yield createStep('add', caption, { active, sources });
    }
  }
  yield {
    ...createStep(
      'print',
      `Row ${n - 1} also counts the ways to choose from a group of ${n - 1}.`,
      {
        getTone: ({ row }) => (row === n - 1 ? 'done' : undefined),
      }
    ),
    output: table[n - 1].join(' '),
  };
}

export const pascalTriangle = defineAnimation({
  id: 'pascal-triangle',
  summary: 'Add the two numbers above',
  listing,
  fields: { n: createIntegerField('Rows', 6, { minimum: 1, maximum: 9 }) },
  previewIndex: 18,
  generateSteps,
});
