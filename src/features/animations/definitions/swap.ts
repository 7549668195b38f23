import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { createRect, getPointAbove, getPointBelow } from '../scene/layout';
import { drawArrow, drawBox, drawLabel, drawMovingBox, type Shape } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int a, b;
  cin >> a >> b; @read
  int temp = a; @temp
  a = b; @a
  b = temp; @b
  cout << a << " " << b; @print
  return 0;
}`;

const RECTS = {
  a: createRect({ x: 66, y: 54 }, 84, 60),
  b: createRect({ x: 254, y: 54 }, 84, 60),
  temp: createRect({ x: 160, y: 148 }, 84, 60),
};

type Name = keyof typeof RECTS;

const NAME_LABELS = [
  drawLabel('name-a', getPointAbove(RECTS.a, 12), 'a', { fontSize: 16, tone: 'plain' }),
  drawLabel('name-b', getPointAbove(RECTS.b, 12), 'b', { fontSize: 16, tone: 'plain' }),
  drawLabel('name-temp', getPointBelow(RECTS.temp, 12), 'temp', { fontSize: 16, tone: 'plain' }),
];

const ARROWS = {
  temp: drawArrow('copy', { x: 66, y: 92 }, { x: 110, y: 148 }, 'plain', -12),
  a: drawArrow('copy', { x: 204, y: 54 }, { x: 116, y: 54 }, 'plain'),
  b: drawArrow('copy', { x: 210, y: 148 }, { x: 254, y: 92 }, 'plain', -12),
};

function* generateSteps({ a, b }: { a: number; b: number }): Generator<Step> {
  const variables: Partial<Record<Name, number>> = { a, b, temp: undefined };
  /** A copy keeps the colour of the value that it came from. */
  const boxes = {
    a: drawBox('a', RECTS.a, a, 'primary'),
    b: drawBox('b', RECTS.b, b, 'active'),
    temp: drawBox('temp', RECTS.temp, '', 'empty'),
  };

  function createStep(label: string, caption: string, extraShapes: Shape[] = []): Step {
    const shapes = [...NAME_LABELS, ...extraShapes, ...Object.values(boxes)];
    return { label, caption, variables: { ...variables }, shapes };
  }

  function copyValue(from: Name, to: Name, caption: string): Step {
    const { text, tone } = boxes[from];
    const overwritten = { ...boxes[to], text: '' };
    variables[to] = variables[from];
    boxes[to] = drawMovingBox(`copy-${to}`, RECTS[to], text, tone, { origin: RECTS[from] });
    return createStep(to, caption, [ARROWS[to], overwritten]);
  }

  yield createStep(
    'read',
    `Copying b straight into a would lose the ${a}, so a spare box is needed.`
  );
  yield copyValue('a', 'temp', `temp keeps a safe copy of ${a}.`);
  yield copyValue('b', 'a', `Now a can be overwritten with ${b}.`);
  yield copyValue('temp', 'b', `b takes the saved ${a} from temp.`);
  yield {
    ...createStep('print', `a is ${variables.a} and b is ${variables.b}, so they have swapped.`),
    output: `${variables.a} ${variables.b}`,
  };
}

export const swap = defineAnimation({
  id: 'swap',
  summary: 'Why a third box is needed',
  listing,
  fields: { a: createIntegerField('a', 7), b: createIntegerField('b', 42) },
  previewIndex: 1,
  generateSteps,
});
