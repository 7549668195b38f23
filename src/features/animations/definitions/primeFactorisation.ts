import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { createRect, getCentre } from '../scene/layout';
import { drawFormula, drawLine, drawMovingBox, type Shape, type ShapeTone } from '../scene/shapes';

const listing = `${createHeader()}
int main() {
  int n, p = 2;
  cin >> n; @read
  while (p * p <= n) { @stop
    if (n % p == 0) {
      cout << p << " ";
      n /= p; @divide
    } else {
      p++; @next
    }
  }
  cout << n; @print
  return 0;
}`;

function countPrimeFactors(n: number, divisor = 2): number {
  if (n === 1) return 0;
  return n % divisor === 0
    ? 1 + countPrimeFactors(n / divisor, divisor)
    : countPrimeFactors(n, divisor + 1);
}

function* generateSteps(input: { n: number }): Generator<Step> {
  // The level below the last prime holds the divisors that fail.
  const levelCount = countPrimeFactors(input.n) + 1;
  const rowPitch = Math.min(46, 176 / levelCount);
  const columnPitch = Math.min(40, 250 / levelCount);
  const firstX = 160 - (columnPitch * (levelCount - 3)) / 2;
  const quotients = [input.n];
  const factors: number[] = [];
  let { n } = input;
  let p = 2;

  const getNode = (level: number, isLeaf: boolean) =>
    createRect(
      { x: firstX + columnPitch * (isLeaf ? level - 2 : level), y: rowPitch * (level + 0.5) },
      Math.min(46, columnPitch * 1.4),
      Math.min(30, rowPitch - 3)
    );

  function drawNode(level: number, isLeaf: boolean, value: number, tone: ShapeTone): Shape {
    const id = `${isLeaf ? 'leaf' : 'quotient'}-${level}`;
    const origin = getNode(Math.max(0, level - 1), false);
    return drawMovingBox(id, getNode(level, isLeaf), value, tone, { isRound: true, origin });
  }

  function createStep(label: string, caption: string, failedDivisor?: number): Step {
    const depth = factors.length;
    const branches = factors.flatMap((_, level) =>
      [true, false].map(isLeaf => {
        const [from, to] = [getNode(level, false), getNode(level + 1, isLeaf)].map(getCentre);
        return drawLine(`branch-${level}-${isLeaf}`, from, to, 'wall');
      })
    );
    const lastTone = label === 'stop' || label === 'print' ? 'done' : 'active';
    const shapes = [
      ...branches,
      ...factors.map((factor, level) => drawNode(level + 1, true, factor, 'done')),
      ...quotients.map((value, level) =>
        drawNode(level, false, value, level === depth ? lastTone : 'plain')
      ),
      ...(failedDivisor ? [drawNode(depth + 1, true, failedDivisor, 'rejected')] : []),
      drawFormula(190, depth > 0 ? `${input.n} = ${[...factors, n].join(' × ')}` : ''),
    ];
    return { label, caption, variables: { n, p }, shapes };
  }

  yield createStep('read', `Split ${n} into primes, trying the smallest divisor first.`);
  while (p * p <= n) {
    if (n % p === 0) {
      factors.push(p);
      n /= p;
      quotients.push(n);
      yield createStep('divide', `${n * p} is ${p} × ${n}, so take out the prime ${p}.`);
    } else {
      const divisor = p++;
      yield createStep(
        'next',
        `${n} ÷ ${divisor} leaves ${n % divisor} over, so try ${p} next.`,
        divisor
      );
    }
  }
  yield createStep('stop', `${p} × ${p} is more than ${n}, so ${n} cannot be split and is prime.`);
  const caption =
    factors.length > 0
      ? `Every branch ends in a prime, and together they multiply to ${input.n}.`
      : `${n} is its own only prime factor.`;
  yield { ...createStep('print', caption), output: [...factors, n].join(' ') };
}

export const primeFactorisation = defineAnimation({
  id: 'prime-factorisation',
  summary: 'Grow a tree of prime factors',
  listing,
  fields: { n: createIntegerField('Number', 140, { minimum: 2, maximum: 999 }) },
  previewIndex: 7,
  generateSteps,
});
