import { formatCount } from '@/domain/formatting';
import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { layOutGrid } from '../scene/layout';
import { drawBox, drawLine, drawMovingBox, type Shape } from '../scene/shapes';

const listing = `${createHeader()}
bool crossed[1001];

int main() {
  int n;
  cin >> n; @read
  for (int p = 2; p * p <= n; p++) { @stop
    if (crossed[p]) continue; @check
    for (int m = p * p; m <= n; m += p)
      crossed[m] = true; @cross
  }
  for (int i = 2; i <= n; i++)
    if (!crossed[i]) cout << i << " "; @print
  return 0;
}`;

const COLUMN_COUNT = 10;

function* generateSteps({ n }: { n: number }): Generator<Step> {
  const area = { x: 0, y: 0, width: 320, height: 200 };
  const grid = layOutGrid(Math.ceil(n / COLUMN_COUNT), COLUMN_COUNT, area);
  const getRect = (value: number) =>
    grid({ row: Math.floor((value - 1) / COLUMN_COUNT), column: (value - 1) % COLUMN_COUNT });
  const numbers = createRange(n - 1).map(index => index + 2);
  const crossed = new Set<number>();

  function drawNumber(value: number, provenLimit: number, p?: number): Shape[] {
    const rect = getRect(value);
    if (!crossed.has(value)) {
      const tone = value > provenLimit ? 'primary' : value === p ? 'source' : 'done';
      return [drawBox(`number-${value}`, rect, value, tone)];
    }
    const from = { x: rect.x + 5, y: rect.y + rect.height - 4 };
    const to = { x: rect.x + rect.width - 5, y: rect.y + 4 };
    return [
      drawBox(`number-${value}`, rect, value, 'muted'),
      drawLine(`cross-${value}`, from, to, 'muted', { thickness: 0.75 }),
    ];
  }

  function createStep(label: string, caption: string, p?: number, m?: number): Step {
    const provenLimit = label === 'print' ? n : label === 'stop' && p ? p - 1 : (p ?? 1);
    const shapes = numbers.flatMap(value => drawNumber(value, provenLimit, p));
    if (m !== undefined) shapes.push(drawMovingBox('multiple', getRect(m), m, 'active'));
    return { label, caption, variables: { n, p, m }, shapes };
  }

  yield createStep('read', `Any number from 2 to ${n} may be prime until it is crossed out.`);
  let p = 2;
  for (; p * p <= n; p++) {
    if (crossed.has(p)) {
      yield createStep('check', `${p} is crossed out, and so are all its multiples already.`, p);
      continue;
    }
    yield createStep('check', `No smaller prime crossed out ${p}, so ${p} is prime.`, p);
    for (let m = p * p; m <= n; m += p) {
      crossed.add(m);
      yield createStep('cross', `${m} is ${p} × ${m / p}, so it is not prime.`, p, m);
    }
  }
  yield createStep(
    'stop',
    `${p} × ${p} is more than ${n}, so there is nothing left to cross out.`,
    p
  );

  const primes = numbers.filter(value => !crossed.has(value));
  const caption = `Whatever is left is prime: ${formatCount(primes.length, 'number')} up to ${n}.`;
  yield { ...createStep('print', caption), output: primes.join(' ') };
}

export const sieve = defineAnimation({
  id: 'sieve',
  summary: 'Cross out multiples to leave the primes',
  listing,
  fields: { n: createIntegerField('Find primes up to', 50, { minimum: 2, maximum: 100 }) },
  previewIndex: 49,
  generateSteps,
});
