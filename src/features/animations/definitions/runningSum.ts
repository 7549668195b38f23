import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader, formatOperand } from '../listings';
import { drawCells, drawIndices, drawPointers } from '../scene/arrays';
import { getPointAbove, layOutRow } from '../scene/layout';
import { drawLabel, drawLine, drawMovingBox, SCENE_WIDTH, type Shape } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int n, x;
  cin >> n;
  int sum = 0; @start
  for (int i = 0; i < n; i++) {
    cin >> x; @read
    sum += x; @add
  }
  cout << sum; @print
  return 0;
}`;

const CHART = { top: 16, height: 108 };

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const row = layOutRow(values.length, 136, { height: 28 });
  const sums = [0];
  for (const value of values) sums.push(sums[sums.length - 1] + value);
  const highest = Math.max(1, ...sums);
  const scale = CHART.height / (highest - Math.min(...sums));
  const getY = (sum: number) => CHART.top + (highest - sum) * scale;

  /** A waterfall chart: each block starts at the sum that the one before it reached. */
  function drawBlock(index: number, isActive: boolean): Shape[] {
    const y = getY(Math.max(sums[index], sums[index + 1]));
    const rect = { ...row(index), y, height: Math.max(2, Math.abs(values[index]) * scale) };
    const tone = isActive ? 'active' : values[index] < 0 ? 'source' : 'primary';
    const level = getY(sums[index + 1]);
    const next = row(Math.min(index + 1, values.length - 1));
    return [
      drawLine(
        `level-${index}`,
        { x: rect.x, y: level },
        { x: next.x + next.width, y: level },
        'muted',
        { thickness: 0.75 }
      ),
      drawMovingBox(`block-${index}`, rect, '', tone, { origin: row(index) }),
      drawLabel(`sum-${index}`, getPointAbove(rect, 8), sums[index + 1], {
        tone: 'plain',
        fontSize: 10,
      }),
    ];
  }

  function createStep(label: string, caption: string, addedCount: number, i?: number): Step {
    const y = getY(0);
    const shapes = [
      drawLine('baseline', { x: 0, y }, { x: SCENE_WIDTH, y }, 'empty', { thickness: 1 }),
      ...drawCells('x', row, values, index =>
        index === i ? 'active' : index < addedCount ? 'visited' : 'plain'
      ),
      ...values.slice(0, addedCount).flatMap((_, index) => drawBlock(index, index === i)),
      ...drawIndices('x', row, values.length),
      ...drawPointers(row, { i }),
    ];
    const x = i === undefined ? undefined : values[i];
    return { label, caption, variables: { i, x, sum: sums[addedCount] }, shapes };
  }

  yield createStep('start', 'sum starts at 0, because nothing has been added yet.', 0);
  for (const [i, x] of values.entries()) {
    yield createStep('read', `Read the next number, ${x}, into x.`, i, i);
    yield createStep(
      'add',
      `sum becomes ${sums[i]} + ${formatOperand(x)} = ${sums[i + 1]}.`,
      i + 1,
      i
    );
  }
  const total = sums[values.length];
  yield {
    ...createStep(
      'print',
      `One variable remembered everything so far, and the total is ${total}.`,
      values.length
    ),
    output: total,
  };
}

export const runningSum = defineAnimation({
  id: 'running-sum',
  summary: 'One variable keeps the total',
  listing,
  fields: { values: createListField([6, 9, -4, 7, 12, -5, 8]) },
  previewIndex: 14,
  generateSteps,
});
