import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader, PRINT_ARRAY, READ_ARRAY } from '../listings';
import { createItems, drawBars, formatItems, swapItems } from '../scene/arrays';

const listing = `${createHeader('algorithm')}
int main() {
  int n, a[100];
${READ_ARRAY}
  for (int i = 0; i < n - 1; i++) {
    int low = i; @start
    for (int j = i + 1; j < n; j++)
      if (a[j] < a[low]) @compare
        low = j; @remember
    swap(a[i], a[low]); @swap
  }
${PRINT_ARRAY}
  return 0;
}`;

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const items = createItems(values);

  function createStep(label: string, caption: string, i: number, low: number, j?: number): Step {
    const sortedCount = label === 'swap' ? i + 1 : i;
    const shapes = drawBars(
      items,
      index => {
        if (index < sortedCount) return 'done';
        return index === low ? 'source' : index === j ? 'active' : 'primary';
      },
      { low, j }
    );
    return { label, caption, variables: { i, j, low, 'a[low]': items[low].value }, shapes };
  }

  yield {
    label: 'read',
    caption: 'Each round finds the smallest value that is left and puts it next.',
    shapes: drawBars(items, () => 'primary'),
  };

  for (let i = 0; i < items.length - 1; i++) {
    let low = i;
    yield createStep('start', `${items[i].value} is the smallest so far in this round.`, i, low);
    for (let j = i + 1; j < items.length; j++) {
      const [value, lowest] = [items[j].value, items[low].value];
      if (value < lowest) {
        low = j;
        yield createStep(
          'remember',
          `${value} is smaller than ${lowest}, so remember it.`,
          i,
          j,
          j
        );
      } else {
        yield createStep('compare', `${value} is not smaller than ${lowest}.`, i, low, j);
      }
    }
    swapItems(items, i, low);
    const action = low === i ? 'stays at' : 'swaps into';
    yield createStep(
      'swap',
      `${items[i].value} is the smallest left, so it ${action} index ${i}.`,
      i,
      low
    );
  }

  yield {
    label: 'print',
    caption: `Only the biggest value, ${Math.max(...values)}, is left, so the array is sorted.`,
    shapes: drawBars(items, () => 'done'),
    output: formatItems(items),
  };
}

export const selectionSort = defineAnimation({
  id: 'selection-sort',
  summary: 'Pick the smallest, again and again',
  listing,
  fields: { values: createListField([14, 6, -4, 19, 2, 11, -8]) },
  previewIndex: 19,
  generateSteps,
});
