import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField, createListField, MAX_ARRAY_LENGTH } from '../input/fields';
import { createHeader, PRINT_ARRAY, READ_ARRAY } from '../listings';
import {
  createItems,
  drawIndices,
  drawItems,
  drawPointers,
  drawSlots,
  formatItems,
  type Item,
} from '../scene/arrays';
import { layOutRow } from '../scene/layout';
import { drawMovingBox, type ShapeTone } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int n, a[100], x, p, q;
${READ_ARRAY}
  cin >> x >> p >> q; @request
  // Insert x at index p.
  for (int i = n; i > p; i--)
    a[i] = a[i - 1]; @right
  a[p] = x; @insert
  n++;
  // Delete the value at index q.
  n--; @delete
  for (int i = q; i < n; i++)
    a[i] = a[i + 1]; @left
${PRINT_ARRAY}
  return 0;
}`;

type Input = { values: number[]; x: number; p: number; q: number };

function* generateSteps({ values, x, p, q }: Input): Generator<Step> {
  const cells: (Item | undefined)[] = [...createItems(values), undefined];
  const row = layOutRow(cells.length, 96, { height: 50 });
  const upperRow = layOutRow(cells.length, 26, { height: 50 });
  const inserted = { id: 'inserted', value: x };
  /** The item that is about to enter the array, or has left it. */
  let hovering: { item: Item; index: number; tone: ShapeTone } | undefined = {
    item: inserted,
    index: p,
    tone: 'source',
  };
  let n = values.length;

  function createStep(label: string, caption: string, i?: number): Step {
    const shapes = [
      ...drawSlots('a', row, cells.length),
      ...drawItems(row, cells, index => {
        if (label === 'print') return 'done';
        return index === i ? 'active' : cells[index] === inserted ? 'source' : 'primary';
      }),
      ...(hovering
        ? [
            drawMovingBox(
              hovering.item.id,
              upperRow(hovering.index),
              hovering.item.value,
              hovering.tone
            ),
          ]
        : []),
      ...drawIndices('a', row, cells.length),
      ...drawPointers(row, { i }),
    ];
    return { label, caption, variables: { n, x, p, q, i }, shapes };
  }

  function moveItem(from: number, to: number) {
    [cells[to], cells[from]] = [cells[from], undefined];
    return cells[to]?.value;
  }

  yield createStep(
    'request',
    `To insert ${x} at index ${p}, everything from there on must make room.`
  );
  for (let i = n; i > p; i--) {
    yield createStep(
      'right',
      `${moveItem(i - 1, i)} moves right, last one first, so nothing is overwritten.`,
      i
    );
  }
  cells[p] = inserted;
  hovering = undefined;
  n++;
  yield createStep('insert', `${x} goes into the gap at index ${p}, and n grows to ${n}.`);

  const deleted = cells[q] ?? inserted;
  hovering = { item: deleted, index: q, tone: 'rejected' };
  cells[q] = undefined;
  n--;
  yield createStep(
    'delete',
    `Now delete the ${deleted.value} at index ${q}, so n shrinks to ${n}.`
  );
  for (let i = q; i < n; i++) {
    yield createStep('left', `${moveItem(i + 1, i)} moves left to close the gap.`, i);
  }
  hovering = undefined;
  yield {
    ...createStep('print', 'An array has no gaps, so each change moves all the values after it.'),
    output: formatItems(cells.filter(cell => cell !== undefined)),
  };
}

const INDEX_RANGE = { minimum: 0, maximum: MAX_ARRAY_LENGTH };

export const insertDelete = defineAnimation<Input>({
  id: 'insert-delete',
  summary: 'Make room, then close the gap',
  listing,
  fields: {
    values: createListField([4, 8, 15, 16, 23, 42]),
    x: createIntegerField('Insert', 11),
    p: createIntegerField('At index', 2, INDEX_RANGE),
    q: createIntegerField('Delete index', 1, INDEX_RANGE),
  },
  findErrors({ values: { length }, p, q }) {
    const formatError = (index: number) => `“${index}” is past the end. Use 0 to ${length}.`;
    return { ...(p > length && { p: formatError(p) }), ...(q > length && { q: formatError(q) }) };
  },
  previewIndex: 4,
  generateSteps,
});
