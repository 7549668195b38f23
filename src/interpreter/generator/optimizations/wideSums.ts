/**
 * `a + b - c` on 64-bit integers that may be BigInts. One test that every term is a number replaces
 * the test of each partial sum, and one temporary holds the running total.
 */
import type { Expression } from '../../typedTree/expressions';
import { getIntegerType } from '../../typedTree/typeQueries';
import { getRange, getWideArithmeticName, joinCode, type Emitter } from '../emitter';
import { isSafe } from './valueRanges';

/** Squaring tests both signs at once. The limit is just under (2^53)². */
const MAX_SQUARE = '8e31';

type Term = { operator: string; value: Expression };

function listTerms(emitter: Emitter, sum: Expression): Term[] {
  const isSum = sum.kind === 'arithmetic' && (sum.operator === '+' || sum.operator === '-');
  if (!isSum || isSafe(getRange(emitter, sum)) || emitter.frame.hoisted.has(sum))
    return [{ operator: '', value: sum }];
  return [
    ...listTerms(emitter, sum.operands[0]),
    { operator: sum.operator, value: sum.operands[1] },
  ];
}

export function emitWideSum(emitter: Emitter, sum: Expression): string | undefined {
  const terms =
    getIntegerType(sum.type).isSigned && !sum.hasSideEffects ? listTerms(emitter, sum) : [];
  if (terms.length < 2 || terms.length > 8) return undefined;
  const setup: string[] = [];
  const codes = terms.map(({ value }) => emitter.reuse(emitter.emitValue(value), setup));
  const tests = new Set(
    codes
      .filter((_, index) => !isSafe(getRange(emitter, terms[index].value)))
      .map(code => `typeof ${code}==="number"`)
  );
  const total = emitter.createTemporary();
  const additions = terms
    .slice(1)
    .map(
      ({ operator }, index) =>
        `(${total}=${index === 0 ? codes[0] : total}${operator}${codes[index + 1]})*${total}<${MAX_SQUARE}`
    );
  const arithmetic = getWideArithmeticName(sum.type);
  const slow = codes.reduce(
    (left, right, index) =>
      `${arithmetic}.${terms[index].operator === '+' ? 'add' : 'subtract'}(${left},${right})`
  );
  return joinCode(setup, `(${[...tests, ...additions].join('&&')}?${total}:${slow})`);
}
