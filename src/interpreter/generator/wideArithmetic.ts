/** 64-bit and 128-bit arithmetic: inline while the operands are small numbers, else in the runtime. */
import { WIDE_OPERATION_NAMES } from '../runtime/integerArithmetic';
import type { Expression } from '../typedTree/expressions';
import { INT, type Type } from '../typedTree/types';
import { getWideArithmeticName, type Emitter } from './emitter';
import { mayGiveNegativeZero } from './optimizations/deferredWrapping';
import {
  computeExactRange,
  getMagnitude,
  getTypeRange,
  includesZero,
  intersect,
  isSafe,
  isWithin,
  SAFE_RANGE,
  type Range,
} from './optimizations/intervals';
import { emitPowerOfTwoDivision } from './optimizations/powersOfTwo';

/** Operands and their ranges. `setup` runs before `left` and `right` are used. */
export type Operation = {
  operator: string;
  left: string;
  right: string;
  leftRange: Range;
  rightRange: Range;
  rightOperand: Expression;
  setup: string[];
  line: number;
};

/** Inline code, and the tests under which it is right. */
type Plan = { code: string; tests: string[] };

const INT_RANGE = getTypeRange(INT);

/** A factor up to this magnitude leaves the other one a useful share of the exact range. */
const MAX_SMALL_FACTOR = 2 ** 20;

/**
 * Tests that `code` is within `allowed`, as far as `known` does not show it. Comparing is quicker
 * than `typeof`, and a BigInt is outside every safe range.
 */
export function listRangeTests(code: string, known: Range, [min, max]: Range): string[] {
  return [
    ...(known[1] > max ? [`${code}<=${max}`] : []),
    ...(known[0] < min ? [`${code}>=${min}`] : []),
  ];
}

function planDivision({ operator, left, right, leftRange, rightRange, rightOperand }: Operation) {
  const tests = [
    ...listRangeTests(left, leftRange, SAFE_RANGE),
    ...listRangeTests(right, rightRange, SAFE_RANGE),
    ...(includesZero(rightRange) ? [`${right}!==0`] : []),
  ];
  const shortcut = emitPowerOfTwoDivision(operator, left, leftRange, rightOperand);
  if (shortcut) return { code: shortcut, tests };
  // Adding zero turns a -0 into 0.
  if (operator === '%') return { code: `${left}%${right}${leftRange[0] < 0 ? '+0' : ''}`, tests };
  return { code: `(${left}-${left}%${right})/${right}${rightRange[0] < 0 ? '+0' : ''}`, tests };
}

function planBitOperation({ operator, left, right, leftRange, rightRange }: Operation) {
  const code = `${left}${operator}${right}`;
  if (operator === '&' && isWithin(rightRange, [0, INT_RANGE[1]]))
    return { code, tests: listRangeTests(left, leftRange, SAFE_RANGE) };
  const isShift = operator === '<<' || operator === '>>';
  const allowedLeft: Range = operator === '<<' ? [0, 2 ** 22] : INT_RANGE;
  const tests = [
    ...listRangeTests(left, leftRange, allowedLeft),
    ...listRangeTests(right, rightRange, isShift ? [0, 30] : INT_RANGE),
  ];
  return { code: operator === '<<' ? `${left}*(1<<${right})` : code, tests };
}

/** With one small factor, bounding the other one makes a test of the product needless. */
function findFactorRange(otherRange: Range): Range {
  const magnitude = Math.max(getMagnitude(otherRange), 1);
  const limit = Math.floor(SAFE_RANGE[1] / magnitude);
  return magnitude <= MAX_SMALL_FACTOR ? [-limit, limit] : SAFE_RANGE;
}

function planRingOperation(emitter: Emitter, operation: Operation, type: Type): Plan {
  const { operator, left, right, leftRange, rightRange } = operation;
  const isProduct = operator === '*';
  const allowedLeft = isProduct ? findFactorRange(rightRange) : SAFE_RANGE;
  const allowedRight = isProduct ? findFactorRange(leftRange) : SAFE_RANGE;
  const tests = [
    ...listRangeTests(left, leftRange, allowedLeft),
    ...listRangeTests(right, rightRange, allowedRight),
  ];
  const exact = computeExactRange(
    operator,
    intersect(leftRange, allowedLeft),
    intersect(rightRange, allowedRight)
  );
  const code = `${left}${operator}${right}${isProduct && mayGiveNegativeZero(leftRange, rightRange) ? '+0' : ''}`;
  const allowedResult = intersect(getTypeRange(type), SAFE_RANGE);
  if (isWithin(exact, allowedResult)) return { code, tests };
  const result = emitter.createTemporary();
  const [first, ...others] = listRangeTests('', exact, allowedResult);
  return {
    code: result,
    tests: [...tests, `(${result}=${code})${first}`, ...others.map(test => result + test)],
  };
}

function planOperation(emitter: Emitter, operation: Operation, type: Type): Plan {
  const { operator } = operation;
  if (operator === '/' || operator === '%') return planDivision(operation);
  if (operator === '+' || operator === '-' || operator === '*')
    return planRingOperation(emitter, operation, type);
  return planBitOperation(operation);
}

export function emitWideOperation(emitter: Emitter, unshared: Operation, type: Type): string {
  const { operator, leftRange, rightRange, setup, line } = unshared;
  // A plan without tests uses each operand once, except that of `/`.
  const mayNeedNoTest = isSafe(leftRange) && isSafe(rightRange) && operator !== '/';
  const direct = mayNeedNoTest ? planOperation(emitter, unshared, type) : undefined;
  if (direct?.tests.length === 0) return `(${direct.code})`;
  const left = emitter.reuse(unshared.left, setup);
  const right = emitter.reuse(unshared.right, setup);
  const { code, tests } = planOperation(emitter, { ...unshared, left, right }, type);
  if (tests.length === 0) return `(${code})`;
  const name = `${getWideArithmeticName(type)}.${WIDE_OPERATION_NAMES[operator]}`;
  const call = `${name}(${left},${right},${emitter.emitErrorArgument(line)})`;
  return `(${[...new Set(tests)].join('&&')}?${code}:${call})`;
}
