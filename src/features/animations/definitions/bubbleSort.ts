import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader, PRINT_ARRAY, READ_ARRAY } from '../listings';
import { createItems, drawBars, formatItems, swapItems } from '../scene/arrays';

const listing = `${createHeader('algorithm')}
int main() {
  int n, a[100];
${READ_ARRAY}
  for (int i = 0; i < n - 1; i++)
    for (int j = 0; j < n - 1 - i; j++)
      if (a[j] > a[j + 1]) @compare
        swap(a[j], a[j + 1]); @swap
${PRINT_ARRAY}
  return 0;
}`;

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const items = createItems(values);
  const n = items.length;
  const counts = { swaps: 0, compares: 0 };

  yield {
    label: 'read',
    caption: `Each pass carries the biggest value to the end, starting with ${Math.max(...values)}.`,
    variables: { i: undefined, j: undefined, ...counts },
    shapes: drawBars(items, () => 'primary'),
  };

  for (let i = 0; i < n - 1; i++) {
    for (let j = 0; j < n - 1 - i; j++) {
      const [left, right] = [items[j].value, items[j + 1].value];
      const isSwapped = left > right;
      counts.compares++;
      if (isSwapped) {
        swapItems(items, j, j + 1);
        counts.swaps++;
      }
      const decision = isSwapped
        ? `${left} is bigger than ${right}, so they swap`
        : `${left} is not bigger than ${right}, so they stay`;
      const isEndOfPass = j === n - 2 - i;
      yield {
        label: isSwapped ? 'swap' : 'compare',
        caption: `${decision}${isEndOfPass ? `, and ${items[j + 1].value} is in its final place` : ''}.`,
        variables: { i, j, ...counts },
        shapes: drawBars(
          items,
          index =>
            index >= n - i ? 'done' : index === j || index === j + 1 ? 'active' : 'primary',
          { j }
        ),
      };
    }
  }

  yield {
    label: 'print',
    caption: 'No value is bigger than the next one, so the array is sorted.',
    variables: counts,
    shapes: drawBars(items, () => 'done'),
    output: formatItems(items),
  };
}

export const bubbleSort = defineAnimation({
  id: 'bubble-sort',
  summary: 'Swap neighbours until all are in order',
  listing,
  fields: { values: createListField([5, 12, 3, 20, 8, 1, 14, 9]) },
  previewIndex: 14,
  generateSteps,
});
