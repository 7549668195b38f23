import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader, PRINT_ARRAY, READ_ARRAY } from '../listings';
import {
  createItems,
  drawIndices,
  drawPointers,
  drawSlots,
  formatItems,
  swapItems,
} from '../scene/arrays';
import { layOutRow } from '../scene/layout';
import { drawMovingBox } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int n, a[100];
${READ_ARRAY}
  for (int i = 1; i < n; i++) {
    int key = a[i], j = i; @lift
    while (j > 0 && a[j - 1] > key) {
      a[j] = a[j - 1]; @shift
      j--;
    }
    a[j] = key; @insert
  }
${PRINT_ARRAY}
  return 0;
}`;

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const items = createItems(values);
  const n = items.length;
  const row = layOutRow(n, 96, { height: 54 });
  const liftedRow = layOutRow(n, 26, { height: 54 });

  /** The item at `j` is the key, which hovers over the gap while `isLifted`. */
  function drawScene(sortedCount: number, j?: number, isLifted = false) {
    const boxes = items.map(({ id, value }, index) => {
      if (index === j) return drawMovingBox(id, (isLifted ? liftedRow : row)(j), value, 'active');
      return drawMovingBox(id, row(index), value, index < sortedCount ? 'done' : 'primary');
    });
    return [
      ...drawSlots('a', row, n),
      ...boxes,
      ...drawIndices('a', row, n),
      ...drawPointers(row, { j }),
    ];
  }

  yield {
    label: 'read',
    caption: `${values[0]} is sorted on its own, and the other values join it one by one.`,
    variables: { i: undefined, j: undefined, key: undefined },
    shapes: drawScene(1),
  };

  for (let i = 1; i < n; i++) {
    const key = items[i].value;
    let j = i;
    const createStep = (label: string, caption: string): Step => ({
      label,
      caption,
      variables: { i, j, key },
      shapes: drawScene(i + 1, j, label !== 'insert'),
    });

    yield createStep('lift', `Lift out ${key}, which leaves a gap at index ${i}.`);
    while (j > 0 && items[j - 1].value > key) {
      swapItems(items, j - 1, j);
      j--;
      yield createStep('shift', `${items[j + 1].value} is bigger than ${key}, so it shifts right.`);
    }
    const reason = j === 0 ? 'The gap is at the front' : `${items[j - 1].value} is not bigger`;
    yield createStep('insert', `${reason}, so ${key} drops in at index ${j}.`);
  }

  yield {
    label: 'print',
    caption: 'The sorted part has grown to fill the whole array.',
    shapes: drawScene(n),
    output: formatItems(items),
  };
}

export const insertionSort = defineAnimation({
  id: 'insertion-sort',
  summary: 'Slide each value into place, like cards',
  listing,
  fields: { values: createListField([7, 3, 9, 5, 1, 8]) },
  previewIndex: 7,
  generateSteps,
});
