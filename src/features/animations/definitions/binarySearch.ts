import { defineAnimation, type Step } from '../defineAnimation';
import { createListField, createTargetField } from '../input/fields';
import { createHeader, READ_ARRAY } from '../listings';
import { createItems, type ToneSelector } from '../scene/arrays';
import { drawSearch } from '../scene/search';

const listing = `${createHeader('algorithm')}
int main() {
  int n, a[100], x;
${READ_ARRAY}
  cin >> x; @target
  sort(a, a + n); @sort
  int lo = 0, hi = n - 1;
  while (lo <= hi) {
    int mid = (lo + hi) / 2; @middle
    if (a[mid] == x) {
      cout << mid; @found
      return 0;
    }
    if (a[mid] < x) lo = mid + 1; @right
    else hi = mid - 1; @left
  }
  cout << -1; @missing
  return 0;
}`;

function* generateSteps({ values, x }: { values: number[]; x: number }): Generator<Step> {
  const items = createItems(values);
  let lo = 0;
  let hi = items.length - 1;

  function createStep(label: string, caption: string, mid?: number): Step {
    const getTone: ToneSelector = index => {
      if (index < lo || index > hi) return 'muted';
      if (index !== mid) return 'primary';
      return label === 'found' ? 'done' : 'active';
    };
    const range = label === 'target' ? {} : { lo, mid, hi };
    const pointers = lo <= hi ? range : {};
    const shapes = drawSearch(items, { target: x, probeIndex: mid, getTone, pointers });
    return { label, caption, variables: { x, ...range }, shapes };
  }

  yield createStep('target', `Binary search needs the values in order, so it sorts them first.`);
  items.sort((first, second) => first.value - second.value);
  yield createStep(
    'sort',
    `Now that they are sorted, ${x} could be anywhere from index 0 to ${hi}.`
  );

  while (lo <= hi) {
    const mid = Math.floor((lo + hi) / 2);
    const { value } = items[mid];
    yield createStep(
      'middle',
      `The middle of ${lo} to ${hi} is index ${mid}, which holds ${value}.`,
      mid
    );
    if (value === x) {
      yield {
        ...createStep('found', `That is a match, so ${x} is at index ${mid}.`, mid),
        output: mid,
      };
      return;
    }
    if (value < x) {
      lo = mid + 1;
      yield createStep(
        'right',
        `${value} is smaller than ${x}, and so is everything to its left.`,
        mid
      );
    } else {
      hi = mid - 1;
      yield createStep(
        'left',
        `${value} is bigger than ${x}, and so is everything to its right.`,
        mid
      );
    }
  }
  yield { ...createStep('missing', `No index is left, so ${x} is not in the array.`), output: -1 };
}

const valuesField = createListField([23, 4, 42, 15, 8, 57, 31, 16, 64]);

export const binarySearch = defineAnimation({
  id: 'binary-search',
  summary: 'Halve the sorted values each time',
  listing,
  fields: {
    values: { ...valuesField, hint: `${valuesField.hint}. Binary search sorts them first.` },
    x: createTargetField(31),
  },
  previewIndex: 4,
  generateSteps,
});
