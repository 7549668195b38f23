import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { drawIndices, drawPointers } from '../scene/arrays';
import { getPointAbove, layOutRow } from '../scene/layout';
import { drawBox, drawLabel, drawMovingBox, type Shape, type ShapeTone } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int n, f[47];
  cin >> n;
  f[1] = f[2] = 1; @start
  for (int i = 3; i <= n; i++)
    f[i] = f[i - 1] + f[i - 2]; @add
  cout << f[n]; @print
  return 0;
}`;

const CHART = { top: 16, height: 148 };

function* generateSteps({ n }: { n: number }): Generator<Step> {
  const f = [0, 1, 1];
  while (f.length <= n) f.push(f[f.length - 1] + f[f.length - 2]);
  const row = layOutRow(n, CHART.top, { height: CHART.height });
  const scale = CHART.height / Math.max(4, f[n]);

  function getBar(i: number) {
    const height = Math.max(2, f[i] * scale);
    return { ...row(i - 1), y: CHART.top + CHART.height - height, height };
  }

  /** Copies of the two bars before bar `i` slide over and stack up to its height. */
  function drawStackedBar(i: number): Shape[] {
    const [lower, upper] = [getBar(i - 1), getBar(i - 2)];
    const { x, y } = getBar(i);
    return [
      drawMovingBox(`lower-${i}`, { ...lower, x }, '', 'active', { origin: lower }),
      drawMovingBox(`upper-${i}`, { ...upper, x, y }, '', 'source', { origin: upper }),
      drawLabel('sum', getPointAbove(getBar(i), 8), f[i], { tone: 'plain', fontSize: 13 }),
    ];
  }

  function drawBar(i: number, tone: ShapeTone): Shape {
    return drawBox(`bar-${i}`, getBar(i), f[i], tone, { isTextAbove: true });
  }

  function drawScene(barCount: number, getTone: (i: number) => ShapeTone): Shape[] {
    const bars = Array.from({ length: barCount }, (_, index) =>
      drawBar(index + 1, getTone(index + 1))
    );
    return [...bars, ...drawIndices('f', row, n, 1)];
  }

  yield {
    label: 'start',
    caption: 'The first two numbers are both 1, and each new one adds the two before it.',
    shapes: drawScene(2, () => 'primary'),
  };
  for (let i = 3; i <= n; i++) {
    yield {
      label: 'add',
      caption: `f[${i}] is the two numbers before it together: ${f[i - 1]} + ${f[i - 2]} = ${f[i]}.`,
      variables: { i, 'f[i-2]': f[i - 2], 'f[i-1]': f[i - 1], 'f[i]': f[i] },
      shapes: [
        ...drawScene(i - 1, other =>
          other === i - 1 ? 'active' : other === i - 2 ? 'source' : 'primary'
        ),
        ...drawStackedBar(i),
        ...drawPointers(row, { i: i - 1 }),
      ],
    };
  }
  yield {
    label: 'print',
    caption: `f[${n}] is ${f[n]}, and each number was worked out only once.`,
    shapes: drawScene(n, i => (i === n ? 'done' : 'primary')),
    output: f[n],
  };
}

export const fibonacci = defineAnimation({
  id: 'fibonacci',
  summary: 'Each number stacks the last two',
  listing,
  fields: { n: createIntegerField('How many numbers', 8, { minimum: 3, maximum: 12 }) },
  previewIndex: 6,
  generateSteps,
});
