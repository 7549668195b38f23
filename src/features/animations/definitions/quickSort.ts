import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader, PRINT_ARRAY, READ_ARRAY } from '../listings';
import { createItems, drawBars, formatItems, swapItems, type ToneSelector } from '../scene/arrays';

const listing = `${createHeader('algorithm')}
int n, a[100];

void quickSort(int l, int r) {
  if (l >= r) return; @single
  int pivot = a[r], i = l; @pivot
  for (int j = l; j < r; j++)
    if (a[j] < pivot) @compare
      swap(a[i++], a[j]); @swap
  swap(a[i], a[r]); @settle
  quickSort(l, i - 1);
  quickSort(i + 1, r);
}

int main() {
${READ_ARRAY}
  quickSort(0, n - 1);
${PRINT_ARRAY}
  return 0;
}`;

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const items = createItems(values);
  const settledIndices = new Set<number>();

  function* sortRange(l: number, r: number): Generator<Step> {
    if (l > r) return;
    const pivotItem = items[r];
    const pivot = pivotItem.value;
    let i = l;

    function createStep(label: string, caption: string, j?: number, activeIndex = j): Step {
      const getTone: ToneSelector = index => {
        if (settledIndices.has(index)) return 'done';
        if (index < l || index > r) return 'plain';
        if (items[index] === pivotItem) return 'source';
        return index === activeIndex ? 'active' : index < i ? 'pending' : 'primary';
      };
      const variables = l === r ? { l, r } : { l, r, pivot, i, j };
      return {
        label,
        caption,
        variables,
        shapes: drawBars(items, getTone, l === r ? {} : { i, j }),
      };
    }

    if (l === r) {
      settledIndices.add(l);
      yield createStep('single', `${pivot} is alone in its part, so it is already in place.`);
      return;
    }

    yield createStep('pivot', `For indices ${l} to ${r}, the pivot is the last value, ${pivot}.`);
    for (let j = l; j < r; j++) {
      const { value } = items[j];
      if (value < pivot) {
        swapItems(items, i++, j);
        const caption = `${value} is smaller than the pivot ${pivot}, so it joins the left part.`;
        yield createStep('swap', caption, j, i - 1);
      } else {
        yield createStep(
          'compare',
          `${value} is not smaller than the pivot ${pivot}, so it stays.`,
          j
        );
      }
    }
    swapItems(items, i, r);
    settledIndices.add(i);
    yield createStep(
      'settle',
      `All smaller values are on its left, so ${pivot} belongs at index ${i}.`
    );
    yield* sortRange(l, i - 1);
    yield* sortRange(i + 1, r);
  }

  yield {
    label: 'read',
    caption: 'Pick a pivot, move smaller values to its left, then repeat on each side.',
    shapes: drawBars(items, () => 'primary'),
  };
  yield* sortRange(0, items.length - 1);
  yield {
    label: 'print',
    caption: 'Every value has found its place, so the array is sorted.',
    shapes: drawBars(items, () => 'done'),
    output: formatItems(items),
  };
}

export const quickSort = defineAnimation({
  id: 'quick-sort',
  summary: 'Divide the values around a pivot',
  listing,
  fields: { values: createListField([13, 4, 18, 7, 2, 16, 5, 20, 10]) },
  previewIndex: 10,
  generateSteps,
});
