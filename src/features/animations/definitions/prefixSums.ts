import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField, createListField, MAX_ARRAY_LENGTH } from '../input/fields';
import { createHeader, formatOperand } from '../listings';
import { drawCells, drawIndices, drawPointers, drawRowName, drawSpan } from '../scene/arrays';
import { drawBoxArrow, drawTable } from '../scene/grids';
import { layOutRow, type RowLayout } from '../scene/layout';
import { drawFormula, type Shape, type ShapeTone } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int n, l, r, a[101], s[101];
  cin >> n;
  for (int i = 1; i <= n; i++)
    cin >> a[i];
  s[0] = 0; @start
  for (int i = 1; i <= n; i++)
    s[i] = s[i - 1] + a[i]; @add
  cin >> l >> r; @query
  cout << s[r] - s[l - 1]; @print
  return 0;
}`;

type Input = { values: number[]; l: number; r: number };

function* generateSteps({ values, l, r }: Input): Generator<Step> {
  const n = values.length;
  const valueRow = layOutRow(n + 1, 52, { left: 14, height: 36 });
  const sumRow = layOutRow(n + 1, 108, { left: 14, height: 36 });
  const shiftedValueRow: RowLayout = index => valueRow(index + 1);
  const sums = [0];

  function drawRows(
    getValueTone: (i: number) => ShapeTone,
    i?: number,
    marked: number[] = []
  ): Shape[] {
    const table = [createRange(n + 1).map(index => sums[index])];
    const focus = i ? { active: { row: 0, column: i }, sources: [{ row: 0, column: i - 1 }] } : {};
    return [
      ...drawCells('a', shiftedValueRow, values, index => getValueTone(index + 1)),
      ...drawTable(({ column }) => sumRow(column), table, {
        ...focus,
        getTone: ({ column }) =>
          column === marked[0] ? 'pending' : column === marked[1] ? 'rejected' : undefined,
      }),
      drawRowName('a', valueRow),
      drawRowName('s', sumRow),
      ...drawIndices('s', sumRow, n + 1),
    ];
  }

  yield {
    label: 'start',
    caption: 's[i] will hold the total of the first i values, so s[0] is 0.',
    variables: { i: undefined, 's[i]': undefined },
    shapes: drawRows(() => 'plain'),
  };

  for (let i = 1; i <= n; i++) {
    sums.push(sums[i - 1] + values[i - 1]);
    const sum = `${sums[i - 1]} + ${formatOperand(values[i - 1])} = ${sums[i]}`;
    yield {
      label: 'add',
      caption: `s[${i}] is the total so far plus one more value: ${sum}.`,
      variables: { i, 's[i]': sums[i] },
      shapes: [
        ...drawRows(index => (index === i ? 'source' : index < i ? 'visited' : 'plain'), i),
        drawSpan('included', valueRow, { first: 1, last: i, y: 41 }, 'primary'),
        drawBoxArrow('value-arrow', valueRow(i), sumRow(i), 'plain'),
        ...drawPointers(sumRow, { i }),
      ],
    };
  }

  const queryShapes = [
    drawSpan('included', valueRow, { first: 1, last: r, y: 41 }, 'primary'),
    ...drawPointers(sumRow, { l, r }),
  ];
  yield {
    label: 'query',
    caption: `To total a[${l}] to a[${r}], start with s[${r}] = ${sums[r]}, which covers a[1] to a[${r}].`,
    variables: { l, r },
    shapes: [
      ...drawRows(index => (index <= r ? 'pending' : 'plain'), undefined, [r]),
      ...queryShapes,
    ],
  };

  const total = sums[r] - sums[l - 1];
  yield {
    label: 'print',
    caption: `Take away s[${l - 1}] = ${sums[l - 1]}, the part before a[${l}], to leave ${total}.`,
    variables: { l, r },
    shapes: [
      ...drawRows(index => (index < l ? 'rejected' : index <= r ? 'done' : 'plain'), undefined, [
        r,
        l - 1,
      ]),
      ...queryShapes,
      drawFormula(18, `${sums[r]} - ${formatOperand(sums[l - 1])} = ${total}`),
    ],
    output: total,
  };
}

const INDEX_RANGE = { minimum: 1, maximum: MAX_ARRAY_LENGTH };

export const prefixSums = defineAnimation<Input>({
  id: 'prefix-sums',
  summary: 'Any range’s total in one subtraction',
  listing,
  fields: {
    values: createListField([3, 1, 4, -2, 5, 9, 2]),
    l: createIntegerField('Total from index', 3, INDEX_RANGE),
    r: createIntegerField('To index', 6, INDEX_RANGE),
  },
  findErrors({ values: { length }, l, r }) {
    if (r > length) return { r: `“${r}” is past the end. Use 1 to ${length}.` };
    return l > r ? { l: `“${l}” comes after ${r}. Use 1 to ${r}.` } : {};
  },
  previewIndex: 4,
  generateSteps,
});
