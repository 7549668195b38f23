import { defineAnimation, type Step } from '../defineAnimation';
import { createListField, createTargetField } from '../input/fields';
import { createHeader, READ_ARRAY } from '../listings';
import { createItems } from '../scene/arrays';
import { drawSearch } from '../scene/search';
import type { ShapeTone } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int n, a[100], x;
${READ_ARRAY}
  cin >> x; @target
  for (int i = 0; i < n; i++)
    if (a[i] == x) { @compare
      cout << i; @found
      return 0;
    }
  cout << -1; @missing
  return 0;
}`;

function* generateSteps({ values, x }: { values: number[]; x: number }): Generator<Step> {
  const items = createItems(values);

  function createStep(label: string, caption: string, i: number, tone: ShapeTone): Step {
    const probeIndex = i >= 0 && i < values.length ? i : undefined;
    const shapes = drawSearch(items, {
      target: x,
      probeIndex,
      getTone: index => (index < i ? 'muted' : index === i ? tone : 'primary'),
      pointers: { i: probeIndex },
    });
    return { label, caption, variables: { x, i: probeIndex, 'a[i]': values[i] }, shapes };
  }

  yield createStep('target', `${x} could be anywhere, so check each value in turn.`, -1, 'primary');
  for (const [i, value] of values.entries()) {
    if (value === x) {
      yield createStep('compare', `Index ${i} holds ${value}, which is a match.`, i, 'active');
      yield {
        ...createStep('found', `The first ${x} is at index ${i}, so stop.`, i, 'done'),
        output: i,
      };
      return;
    }
    yield createStep('compare', `Index ${i} holds ${value}, not ${x}, so move on.`, i, 'active');
  }
  const caption = `Every value has been checked and none is ${x}, so print -1.`;
  yield { ...createStep('missing', caption, values.length, 'muted'), output: -1 };
}

export const linearSearch = defineAnimation({
  id: 'linear-search',
  summary: 'Check every value in turn',
  listing,
  fields: { values: createListField([12, 5, 31, -4, 18, 7, 26]), x: createTargetField(7) },
  previewIndex: 3,
  generateSteps,
});
