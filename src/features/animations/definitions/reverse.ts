import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader, PRINT_ARRAY, READ_ARRAY } from '../listings';
import { createItems, drawIndices, drawPointers, formatItems, swapItems } from '../scene/arrays';
import { getPointAbove, layOutRow } from '../scene/layout';
import { drawLine, drawMovingBox } from '../scene/shapes';

const listing = `${createHeader('algorithm')}
int main() {
  int n, a[100];
${READ_ARRAY}
  int l = 0, r = n - 1; @start
  while (l < r) {
    swap(a[l], a[r]); @swap
    l++;
    r--; @advance
  }
${PRINT_ARRAY}
  return 0;
}`;

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const items = createItems(values);
  const n = items.length;
  const row = layOutRow(n, 100, { height: 48 });
  let l = 0;
  let r = n - 1;

  function createStep(label: string, caption: string): Step {
    const isFinished = label === 'print';
    const arcs = createRange(Math.floor(n / 2)).map(index => {
      const [from, to] = [index, n - 1 - index].map(end => getPointAbove(row(end), 4));
      const tone = index < l ? 'visited' : index === l ? 'active' : 'empty';
      return drawLine(`pair-${index}`, from, to, tone, { arcHeight: 0.28 * (to.x - from.x) });
    });
    const boxes = items.map(({ id, value }, index) => {
      const isDone = isFinished || index < l || index > r;
      const tone = isDone ? 'done' : index === l || index === r ? 'active' : 'primary';
      return drawMovingBox(id, row(index), value, tone, { arcHeight: index > n / 2 - 1 ? 80 : 40 });
    });
    const pointers = drawPointers(row, isFinished ? {} : { l, r });
    const shapes = [...arcs, ...boxes, ...drawIndices('a', row, n), ...pointers];
    return {
      label,
      caption,
      variables: { l, r, 'a[l]': items[l].value, 'a[r]': items[r].value },
      shapes,
    };
  }

  yield createStep('start', `Each value has a mirror partner, so l starts at 0 and r at ${r}.`);
  while (l < r) {
    swapItems(items, l, r);
    yield createStep('swap', `${items[r].value} and ${items[l].value} are partners, so they swap.`);
    l++;
    r--;
    yield createStep('advance', `Both pointers step inwards, to ${l} and ${r}.`);
  }
  const caption = `The pointers have ${l === r ? 'met' : 'crossed'}, and going on would swap everything back.`;
  yield { ...createStep('print', caption), output: formatItems(items) };
}

export const reverse = defineAnimation({
  id: 'reverse',
  summary: 'Two pointers meet in the middle',
  listing,
  fields: { values: createListField([1, 2, 3, 5, 8, 13, 21]) },
  previewIndex: 2,
  generateSteps,
});
