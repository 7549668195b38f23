import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { drawRowName, drawSlots } from '../scene/arrays';
import { layOutRow } from '../scene/layout';
import { drawFormula, drawMovingBox, type Shape } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int n, sum = 0;
  cin >> n; @read
  while (n > 0) {
    int digit = n % 10; @take
    sum += digit; @add
    n /= 10; @drop
  }
  cout << sum; @print
  return 0;
}`;

function* generateSteps(input: { n: number }): Generator<Step> {
  const digits = [...String(input.n)];
  const rowOptions = { left: 16, height: 48 };
  const numberRow = layOutRow(digits.length, 16, rowOptions);
  const takenRow = layOutRow(digits.length, 100, rowOptions);
  const taken: number[] = [];
  let { n } = input;
  let sum = 0;

  function createStep(label: string, caption: string, digit?: number): Step {
    const remaining = n === 0 ? ['0'] : [...String(n)];
    const isTaking = label === 'take' || label === 'add';
    // The digits of n are right-aligned, so that dividing by 10 slides them one column along.
    const numberBoxes = remaining.map((text, index) => {
      const rect = numberRow(digits.length - remaining.length + index);
      const tone =
        n === 0 ? 'plain' : isTaking && index === remaining.length - 1 ? 'source' : 'primary';
      return drawMovingBox(`digit-${index}`, rect, text, tone);
    });
    const takenBoxes = taken.map((value, index): Shape => {
      const tone = isTaking && index === taken.length - 1 ? 'active' : 'done';
      return drawMovingBox(`taken-${index}`, takenRow(index), value, tone, {
        origin: numberRow(digits.length - 1),
      });
    });
    const added = label === 'take' ? taken.slice(0, -1) : taken;
    const shapes = [
      ...drawSlots('n', numberRow, digits.length),
      ...drawSlots('taken', takenRow, digits.length),
      drawRowName('n', numberRow),
      ...numberBoxes,
      ...takenBoxes,
      drawFormula(178, added.length > 1 ? `${added.join(' + ')} = ${sum}` : `sum = ${sum}`),
    ];
    return { label, caption, variables: { n, digit, sum }, shapes };
  }

  yield createStep(
    'read',
    `To add up the digits of ${n}, take them off one at a time from the right.`
  );
  while (n > 0) {
    const digit = n % 10;
    taken.push(digit);
    yield createStep('take', `${n} % 10 is ${digit}, the last digit.`, digit);
    sum += digit;
    yield createStep('add', `sum becomes ${sum - digit} + ${digit} = ${sum}.`, digit);
    const before = n;
    n = Math.floor(n / 10);
    yield createStep(
      'drop',
      `${before} / 10 is ${n}, because whole-number division drops the ${digit}.`,
      digit
    );
  }
  yield {
    ...createStep('print', `n is 0, so no digits are left and they add up to ${sum}.`),
    output: sum,
  };
}

export const takingDigits = defineAnimation({
  id: 'taking-digits',
  summary: 'Peel off the last digit each time',
  listing,
  fields: { n: createIntegerField('Number', 40725, { minimum: 0, maximum: 99_999_999 }) },
  previewIndex: 4,
  generateSteps,
});
