import { formatCount } from '@/domain/formatting';
import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createListField, MAX_ARRAY_LENGTH } from '../input/fields';
import { createHeader } from '../listings';
import { createItems, drawSlots, formatItems, type Item } from '../scene/arrays';
import { getPointBelow, layOutRow } from '../scene/layout';
import { drawBox, drawLabel, drawMovingBox, type Shape } from '../scene/shapes';

const listing = `${createHeader()}
// Adding 99 makes room for negatives.
int cnt[199];

int main() {
  int n, x;
  cin >> n; @read
  for (int i = 0; i < n; i++) {
    cin >> x;
    cnt[x + 99]++; @count
  }
  for (x = -99; x <= 99; x++) @scan
    for (int k = 0; k < cnt[x + 99]; k++)
      cout << x << " "; @print
  return 0; @end
}`;

const PILE_BOTTOM = 154;
const PILE_HEIGHT = 104;

/** Every value from the lowest to the highest if they fit, and otherwise those that occur. */
function chooseCounterValues(values: number[]): number[] {
  const lowest = Math.min(...values);
  const spread = Math.max(...values) - lowest + 1;
  if (spread <= MAX_ARRAY_LENGTH) return createRange(spread).map(offset => lowest + offset);
  return [...new Set(values)].sort((first, second) => first - second);
}

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const items = createItems(values);
  const counterValues = chooseCounterValues(values);
  const row = layOutRow(items.length, 4, { height: 32, maxPitch: 40 });
  const counterRow = layOutRow(counterValues.length, PILE_BOTTOM + 2, { height: 24 });
  const piles = counterValues.map((): Item[] => []);
  const printed: Item[] = [];
  const tallestCount = Math.max(...values.map(x => values.filter(other => other === x).length));
  const pitch = Math.min(32, PILE_HEIGHT / tallestCount);

  function drawItem(item: Item, index: number, isActive: boolean): Shape {
    const counterIndex = counterValues.indexOf(item.value);
    const level = piles[counterIndex].indexOf(item);
    if (printed.includes(item)) {
      const tone = isActive ? 'active' : 'done';
      return drawMovingBox(item.id, row(printed.indexOf(item)), item.value, tone);
    }
    const y = PILE_BOTTOM - pitch * (level + 1);
    const rect = level < 0 ? row(index) : { ...counterRow(counterIndex), y, height: pitch - 2 };
    return drawMovingBox(item.id, rect, item.value, isActive ? 'active' : 'primary');
  }

  function createStep(label: string, caption: string, x?: number, active?: Item): Step {
    const counters = counterValues.flatMap((value, index) => [
      drawBox(
        `counter-${value}`,
        counterRow(index),
        piles[index].length,
        value === x ? 'source' : 'plain'
      ),
      drawLabel(`value-${value}`, getPointBelow(counterRow(index), 10), value),
    ]);
    const shapes = [
      ...drawSlots('a', row, items.length),
      ...counters,
      ...items.map((item, index) => drawItem(item, index, item === active)),
    ];
    const count = x === undefined ? undefined : piles[counterValues.indexOf(x)].length;
    return { label, caption, variables: { n: items.length, x, 'cnt[x+99]': count }, shapes };
  }

  yield createStep('read', 'Each value has its own counter, and every counter starts at 0.');
  for (const item of items) {
    const x = item.value;
    const count = piles[counterValues.indexOf(x)].push(item);
    yield createStep('count', `Read ${x}, so the counter for ${x} goes up to ${count}.`, x, item);
  }
  for (const [index, x] of counterValues.entries()) {
    const pile = piles[index];
    if (pile.length === 0) yield createStep('scan', `${x} was never counted, so skip it.`, x);
    for (const item of [...pile].reverse()) {
      printed.push(item);
      const caption = `${x} was counted ${formatCount(pile.length, 'time')}, so print ${x}.`;
      yield createStep('print', caption, x, item);
    }
  }
  yield {
    ...createStep('end', 'The counters are in order, so no two values were ever compared.'),
    output: formatItems(printed),
  };
}

export const countingSort = defineAnimation({
  id: 'counting-sort',
  summary: 'Tally the values, then read them out',
  listing,
  fields: { values: createListField([4, 1, 6, 2, 4, 1, 5, 4]) },
  previewIndex: 6,
  generateSteps,
});
