import { formatCount } from '@/domain/formatting';
import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { createRect, getCentre, getPointAbove } from '../scene/layout';
import {
  drawBox,
  drawLabel,
  drawMovingBox,
  type Rect,
  type Shape,
  type ShapeTone,
} from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int a, b;
  cin >> a >> b; @read
  while (b != 0) {
    int r = a % b; @remainder
    a = b;
    b = r; @replace
  }
  cout << a; @print
  return 0;
}`;

const MIN_NUMBERED_SQUARE_SIZE = 14;

function* generateSteps(input: { a: number; b: number }): Generator<Step> {
  let { a, b } = input;
  const scale = Math.min(296 / a, 178 / b);
  const whole = createRect({ x: 170, y: 108 }, a * scale, b * scale);
  const gap = Math.min(2, scale / 3);
  const insetRect = (rect: Rect) =>
    createRect(getCentre(rect), rect.width - gap, rect.height - gap);
  const squares: { rect: Rect; side: number }[] = [];
  /** The part of the rectangle that no square covers. Its sides are `a` and `b`. */
  let rest = whole;
  let isHorizontal = true;

  function cutSquare() {
    const size = b * scale;
    squares.push({ rect: { ...rest, width: size, height: size }, side: b });
    rest = isHorizontal
      ? { ...rest, x: rest.x + size, width: rest.width - size }
      : { ...rest, y: rest.y + size, height: rest.height - size };
  }

  function createStep(label: string, caption: string, r?: number): Step {
    function getTone(side: number): ShapeTone {
      if (label === 'remainder' && side === b) return 'active';
      return b === 0 && side === a ? 'done' : 'pending';
    }
    const shapes: Shape[] = [
      ...(b === 0 || r === 0 ? [] : [drawMovingBox('rest', insetRect(rest), '', 'primary')]),
      ...squares.map(({ rect, side }, index) => {
        const text = rect.width >= MIN_NUMBERED_SQUARE_SIZE ? side : '';
        return drawBox(`square-${index}`, insetRect(rect), text, getTone(side));
      }),
      drawLabel('width', getPointAbove(whole, 9), input.a, { tone: 'plain', fontSize: 13 }),
      drawLabel('height', { x: whole.x - 11, y: getCentre(whole).y }, input.b, {
        tone: 'plain',
        fontSize: 13,
      }),
    ];
    return { label, caption, variables: { a, b, r }, shapes };
  }

  yield createStep('read', `The GCD is the biggest square tile that exactly covers ${a} × ${b}.`);
  while (b !== 0) {
    const r = a % b;
    const squareCount = Math.floor(a / b);
    createRange(squareCount).forEach(cutSquare);
    const caption = `${a} has room for ${formatCount(squareCount, 'square')} of side ${b}, with ${r} left over.`;
    yield createStep('remainder', caption, r);
    [a, b] = [b, r];
    isHorizontal = !isHorizontal;
    yield createStep(
      'replace',
      r === 0
        ? `Nothing is left over, so squares of side ${a} fit exactly.`
        : `A tile that fits the whole must also fit the ${a} × ${b} piece that is left.`,
      r
    );
  }
  const caption = `${a} divides the side of every square, so the GCD of ${input.a} and ${input.b} is ${a}.`;
  yield { ...createStep('print', caption), output: a };
}

const SIDE_RANGE = { minimum: 1, maximum: 99 };

export const euclidGcd = defineAnimation({
  id: 'euclid-gcd',
  summary: 'Cut off squares until one fits exactly',
  listing,
  fields: {
    a: createIntegerField('First number', 78, SIDE_RANGE),
    b: createIntegerField('Second number', 48, SIDE_RANGE),
  },
  previewIndex: 7,
  generateSteps,
});
