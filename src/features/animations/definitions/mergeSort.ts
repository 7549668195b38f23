import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader, PRINT_ARRAY, READ_ARRAY } from '../listings';
import {
  createItems,
  drawIndices,
  drawPointers,
  drawRowName,
  drawSlots,
  drawSpan,
  formatItems,
  type Item,
} from '../scene/arrays';
import { layOutRow } from '../scene/layout';
import { drawMovingBox, type ShapeTone } from '../scene/shapes';

const listing = `${createHeader()}
int n, a[100], t[100];

void mergeSort(int l, int r) {
  if (l == r) return;
  int m = (l + r) / 2; @split
  mergeSort(l, m);
  mergeSort(m + 1, r);
  int i = l, j = m + 1; @merge
  for (int k = l; k <= r; k++)
    if (j > r || (i <= m && a[i] <= a[j]))
      t[k] = a[i++]; @left
    else
      t[k] = a[j++]; @right
  for (int k = l; k <= r; k++)
    a[k] = t[k]; @copy
}

int main() {
${READ_ARRAY}
  mergeSort(0, n - 1);
${PRINT_ARRAY}
  return 0;
}`;

type Call = { l: number; m: number; r: number; i?: number; j?: number };

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const items = createItems(values);
  const n = items.length;
  const row = layOutRow(n, 40, { left: 14 });
  const mergedRow = layOutRow(n, 150, { left: 14 });
  const calls: Call[] = [];
  let merged: Item[] = [];

  function getTone(index: number, label: string): ShapeTone {
    if (label === 'read') return 'primary';
    if (label === 'print') return 'done';
    const { l, m, r } = calls[calls.length - 1];
    if (index < l || index > r) return 'plain';
    return label === 'copy' ? 'done' : index <= m ? 'pending' : 'source';
  }

  function createStep(label: string, caption: string): Step {
    const { l = 0, m = 0, r = 0, i, j } = calls[calls.length - 1] ?? {};
    const spans = calls.map((call, depth) => {
      const span = { first: call.l, last: call.r, y: 2 + 8 * depth };
      return drawSpan(`call-${depth}`, row, span, depth === calls.length - 1 ? 'primary' : 'wall');
    });
    const boxes = items.map((item, index) => {
      const offset = merged.indexOf(item);
      if (offset < 0) return drawMovingBox(item.id, row(index), item.value, getTone(index, label));
      const tone = offset === merged.length - 1 ? 'active' : 'done';
      return drawMovingBox(item.id, mergedRow(l + offset), item.value, tone);
    });
    const shapes = [
      ...spans,
      ...drawSlots('a', row, n),
      ...drawSlots('t', mergedRow, n),
      drawRowName('a', row),
      drawRowName('t', mergedRow),
      ...drawIndices('a', row, n),
      ...drawPointers(row, {
        i: i !== undefined && i <= m ? i : undefined,
        j: j !== undefined && j <= r ? j : undefined,
      }),
      ...boxes,
    ];
    return {
      label,
      caption,
      variables: calls.length > 0 ? { l, m, r, i, j } : { l: undefined },
      shapes,
    };
  }

  function* mergeHalves(call: Call): Generator<Step> {
    const { l, m, r } = call;
    let [i, j] = [l, m + 1];
    Object.assign(call, { i, j });
    yield createStep(
      'merge',
      `Both halves of ${l} to ${r} are sorted, so each starts with its smallest.`
    );
    while (i <= m || j <= r) {
      const isLeft = j > r || (i <= m && items[i].value <= items[j].value);
      const reason =
        i <= m && j <= r
          ? `The halves start with ${items[i].value} and ${items[j].value}`
          : `The ${isLeft ? 'right' : 'left'} half is used up`;
      const item = items[isLeft ? i++ : j++];
      merged.push(item);
      Object.assign(call, { i, j });
      yield createStep(isLeft ? 'left' : 'right', `${reason}, so ${item.value} goes next.`);
    }
    items.splice(l, merged.length, ...merged);
    merged = [];
    yield createStep('copy', `Copy back, and indices ${l} to ${r} are now in order.`);
  }

  function* sortRange(l: number, r: number): Generator<Step> {
    if (l === r) return;
    const call = { l, m: Math.floor((l + r) / 2), r };
    calls.push(call);
    yield createStep('split', `Split indices ${l} to ${r} into two halves, after index ${call.m}.`);
    yield* sortRange(l, call.m);
    yield* sortRange(call.m + 1, r);
    yield* mergeHalves(call);
    calls.pop();
  }

  yield createStep('read', 'One value is always sorted, so split right down and merge back up.');
  yield* sortRange(0, n - 1);
  yield {
    ...createStep('print', 'Every part has been merged, so the array is sorted.'),
    output: formatItems(items),
  };
}

export const mergeSort = defineAnimation({
  id: 'merge-sort',
  summary: 'Split in half, then zip together',
  listing,
  fields: { values: createListField([8, 3, 6, 1, 7, 2, 9, 4]) },
  previewIndex: 40,
  generateSteps,
});
