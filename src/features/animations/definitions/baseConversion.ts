import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { getCentre, getPointBelow, layOutRow } from '../scene/layout';
import { drawSlots } from '../scene/arrays';
import { drawBox, drawLabel, drawMovingBox, type Shape } from '../scene/shapes';

const listing = `${createHeader('string')}
int main() {
  string digits = "0123456789ABCDEF";
  string s = "";
  int n, base;
  cin >> n >> base; @read
  do {
    int r = n % base; @remainder
    s = digits[r] + s; @prepend
    n /= base;
  } while (n > 0);
  cout << s; @print
  return 0;
}`;

const DIGITS = '0123456789ABCDEF';

function* generateSteps(input: { n: number; base: number }): Generator<Step> {
  const { base } = input;
  const digitCount = input.n.toString(base).length;
  const pitch = Math.min(34, 144 / digitCount);
  const top = (146 - pitch * digitCount) / 2;
  const resultRow = layOutRow(digitCount, 152, { height: 30, maxPitch: 40 });
  const dividends: number[] = [];
  let { n } = input;
  let s = '';

  function drawDivision(dividend: number, index: number, isFinished: boolean): Shape[] {
    const rect = { x: 228, y: top + pitch * index, width: 32, height: pitch - 3 };
    const r = dividend % base;
    const isCurrent = !isFinished && index === dividends.length - 1;
    const text = `${dividend} ÷ ${base} = ${Math.floor(dividend / base)}, remainder`;
    const digitRect = index < s.length ? resultRow(digitCount - 1 - index) : rect;
    return [
      drawLabel(`division-${index}`, { x: 220, y: getCentre(rect).y }, text, {
        anchor: 'end',
        fontSize: 13,
        tone: isCurrent ? 'plain' : undefined,
      }),
      drawBox(`remainder-${index}`, rect, r, 'pending'),
      drawMovingBox(
        `digit-${index}`,
        digitRect,
        index < s.length ? DIGITS[r] : r,
        isCurrent ? 'active' : 'done'
      ),
    ];
  }

  function createStep(label: string, caption: string, r?: number): Step {
    const placeValues = Array.from({ length: digitCount }, (_, index) =>
      drawLabel(
        `weight-${index}`,
        getPointBelow(resultRow(index), 10),
        `×${base ** (digitCount - 1 - index)}`
      )
    );
    const shapes = [
      ...drawSlots('s', resultRow, digitCount),
      ...placeValues,
      ...(label === 'read'
        ? [drawBox('n', { x: 115, y: 45, width: 90, height: 54 }, n, 'primary')]
        : []),
      ...dividends.flatMap((dividend, index) => drawDivision(dividend, index, label === 'print')),
    ];
    return { label, caption, variables: { n, base, r, s: s || '""' }, shapes };
  }

  yield createStep(
    'read',
    `Dividing ${n} by ${base} again and again gives its digits, last one first.`
  );
  do {
    const r = n % base;
    dividends.push(n);
    yield createStep('remainder', `Putting ${n} into groups of ${base} leaves ${r} over.`, r);
    const weight = base ** s.length;
    s = DIGITS[r] + s;
    const digit = r < 10 ? r : `${r}, written ${DIGITS[r]},`;
    yield createStep('prepend', `That ${digit} counts the ${weight}s, so it goes at the front.`, r);
    n = Math.floor(n / base);
  } while (n > 0);
  yield {
    ...createStep('print', `n has reached 0, so ${input.n} is ${s} in base ${base}.`),
    output: s,
  };
}

export const baseConversion = defineAnimation({
  id: 'base-conversion',
  summary: 'Remainders become digits',
  listing,
  fields: {
    n: createIntegerField('Number', 45, { minimum: 0, maximum: 255 }),
    base: createIntegerField('Base', 2, { minimum: 2, maximum: 16 }),
  },
  previewIndex: 10,
  generateSteps,
});
