/**
 * `a + b - c` on signed 64-bit integers that may be BigInts. Testing that each term is small makes
 * the whole sum exact, so no partial sum needs a test of its own.
 */
import type { Expression } from '../../typedTree/expressions';
import { getIntegerType } from '../../typedTree/typeQueries';
import { getRange, getWideArithmeticName, joinCode, type Emitter } from '../emitter';
import { listRangeTests } from '../wideArithmetic';
import { isSafe, SMALL_RANGE } from './intervals';

/** The sum of this many values within SMALL_RANGE is exact. */
const MAX_TERM_COUNT = 7;

type Term = { operator: string; value: Expression };

function listTerms(emitter: Emitter, sum: Expression, maxCount: number): Term[] {
  const isSum = sum.kind === 'arithmetic' && (sum.operator === '+' || sum.operator === '-');
  if (!isSum || maxCount === 1 || isSafe(getRange(emitter, sum)) || emitter.frame.hoisted.has(sum))
    return [{ operator: '', value: sum }];
  return [
    ...listTerms(emitter, sum.operands[0], maxCount - 1),
    { operator: sum.operator, value: sum.operands[1] },
  ];
}

export function emitWideSum(emitter: Emitter, sum: Expression): string | undefined {
  const isEligible = getIntegerType(sum.type).isSigned && !sum.hasSideEffects;
  const terms = isEligible ? listTerms(emitter, sum, MAX_TERM_COUNT) : [];
  if (terms.length < 2) return undefined;
  const setup: string[] = [];
  const codes = terms.map(({ value }) => emitter.reuse(emitter.emitValue(value), setup));
  const tests = codes.flatMap((code, index) =>
    listRangeTests(code, getRange(emitter, terms[index].value), SMALL_RANGE)
  );
  const fast = codes.map((code, index) => terms[index].operator + code).join('');
  const arithmetic = getWideArithmeticName(sum.type);
  const slow = codes.reduce(
    (left, right, index) =>
      `${arithmetic}.${terms[index].operator === '+' ? 'add' : 'subtract'}(${left},${right})`
  );
  return joinCode(setup, `(${[...new Set(tests)].join('&&') || 'true'}?${fast}:${slow})`);
}
