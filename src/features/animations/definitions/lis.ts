import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader, READ_ARRAY } from '../listings';
import {
  drawCells,
  drawIndices,
  drawPointers,
  drawRowName,
  drawSlots,
  type ToneSelector,
} from '../scene/arrays';
import { getPointAbove, layOutRow } from '../scene/layout';
import { drawArrow, type Shape, type ShapeTone } from '../scene/shapes';

const listing = `${createHeader('algorithm')}
int main() {
  int n, a[100], dp[100], best = 0;
${READ_ARRAY}
  for (int i = 0; i < n; i++) {
    dp[i] = 1; @start
    for (int j = 0; j < i; j++)
      if (a[j] < a[i]) @compare
        dp[i] = max(dp[i], dp[j] + 1); @extend
    best = max(best, dp[i]);
  }
  cout << best; @print
  return 0;
}`;

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const n = values.length;
  const row = layOutRow(n, 68, { left: 20 });
  const lengthRow = layOutRow(n, 116, { left: 20 });
  /** For each index, the indices of the longest increasing subsequence that ends there. */
  const chains: number[][] = [];
  let bestChain: number[] = [];

  function drawHop(from: number, to: number, tone: ShapeTone): Shape {
    const [start, end] = [from, to].map(index => getPointAbove(row(index), 3));
    return drawArrow(`hop-${tone}-${from}`, start, end, tone, 10 + 4.5 * (to - from));
  }

  function createStep(label: string, caption: string, i?: number, j?: number): Step {
    const chain = i === undefined ? bestChain : chains[i];
    const getTone: ToneSelector = index => {
      if (index === i) return 'active';
      if (index === j) return label === 'compare' ? 'rejected' : 'source';
      if (!chain.includes(index)) return 'plain';
      return label === 'print' ? 'done' : 'visited';
    };
    const isRejected = j !== undefined && !chain.includes(j);
    const shapes = [
      ...chain.slice(1).map((index, position) => drawHop(chain[position], index, 'done')),
      ...(isRejected && i && label === 'extend' ? [drawHop(j, i, 'source')] : []),
      ...drawCells('a', row, values, getTone),
      ...drawSlots('dp', lengthRow, n),
      ...drawCells(
        'dp',
        lengthRow,
        chains.map(({ length }) => length),
        getTone
      ),
      drawRowName('a', row),
      drawRowName('dp', lengthRow),
      ...drawIndices('dp', lengthRow, n),
      ...drawPointers(lengthRow, { j, i }),
    ];
    const length = i === undefined ? undefined : chain.length;
    return { label, caption, variables: { i, j, 'dp[i]': length, best: bestChain.length }, shapes };
  }

  yield createStep(
    'read',
    'dp[i] will be the length of the longest rising chain that ends at a[i].'
  );
  for (const [i, value] of values.entries()) {
    chains.push([i]);
    yield createStep('start', `${value} on its own is a chain of length 1.`, i);
    for (let j = 0; j < i; j++) {
      if (values[j] >= value) {
        yield createStep(
          'compare',
          `${values[j]} is not smaller than ${value}, so ${value} cannot follow it.`,
          i,
          j
        );
        continue;
      }
      const isLonger = chains[j].length + 1 > chains[i].length;
      if (isLonger) chains[i] = [...chains[j], i];
      const verdict = isLonger ? 'its longest yet' : 'which is no longer than before';
      const caption = `After ${values[j]}, ${value} makes a chain of ${chains[j].length + 1}, ${verdict}.`;
      yield createStep('extend', caption, i, j);
    }
    if (chains[i].length > bestChain.length) bestChain = chains[i];
  }
  const caption = `The biggest dp value is ${bestChain.length}, so no rising chain is longer than this one.`;
  yield { ...createStep('print', caption), output: bestChain.length };
}

export const lis = defineAnimation({
  id: 'lis',
  summary: 'Extend the best chain so far',
  listing,
  fields: { values: createListField([3, 8, 4, 1, 6, 2, 9]) },
  previewIndex: 29,
  generateSteps,
});
