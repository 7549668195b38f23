/** Arithmetic with C++'s results. Values of 32 bits and less are plain JavaScript numbers. */
import { WIDE_OPERATION_NAMES } from '../runtime/integerArithmetic';
import type { Expression, ExpressionOf } from '../typedTree/expressions';
import { getIntegerType } from '../typedTree/typeQueries';
import { FLOAT, INT, OFFSET, type Type } from '../typedTree/types';
import { getRange, getWideArithmeticName, joinCode, type Emitter } from './emitter';
import { emitModularMultiplication } from './optimizations/modularMultiplication';
import {
  computeExactRange,
  getTypeRange,
  isSafe,
  isWithin,
  SAFE_RANGE,
  type Range,
} from './optimizations/valueRanges';
import { emitWideSum } from './optimizations/wideSums';
import { isPrivateVariable } from './variables';

/** Operands and their ranges. `setup` runs before `left` and `right` are used. */
type Operation = {
  operator: string;
  left: string;
  right: string;
  leftRange: Range;
  rightRange: Range;
  setup: string[];
  line: number;
};

const NON_COMMUTING_OPERATORS = new Set(['-', '/', '%', '<<', '>>']);

const INT_RANGE = getTypeRange(INT);

function includesZero([min, max]: Range): boolean {
  return min <= 0 && max >= 0;
}

function emitNarrowDivision(
  emitter: Emitter,
  { operator, left, right, rightRange, setup, line }: Operation,
  wrap: string
) {
  if (!includesZero(rightRange)) return `(${left}${operator}${right}${wrap})`;
  const divisor = emitter.reuse(right, setup);
  const dividend = left.length > 40 ? emitter.store(left, setup) : left;
  return `(${divisor}!==0?${dividend}${operator}${divisor}${wrap}:fail.division(${dividend},${line}))`;
}

function emitNarrowOperation(emitter: Emitter, operation: Operation, type: Type): string {
  const { operator, left, right, leftRange, rightRange } = operation;
  const { isSigned } = getIntegerType(type);
  const wrap = isSigned ? '|0' : '>>>0';
  const exact = computeExactRange(operator, leftRange, rightRange);
  const canOverflow = !isWithin(exact, getTypeRange(type));
  if (emitter.traceMap && type === INT && canOverflow && '+-*'.includes(operator)) {
    return `trace.computeInt("${operator}",${left},${right})`;
  }
  const isNonNegative = leftRange[0] >= 0 && rightRange[0] >= 0;
  switch (operator) {
    case '+':
    case '-':
      return `(${left}${operator}${right}${canOverflow ? wrap : ''})`;
    case '*':
      // `|0` is exact only below 2^53. It also turns the -0 of `0 * -1` into 0.
      if (!isSafe(exact))
        return isSigned ? `imul(${left},${right})` : `(imul(${left},${right})>>>0)`;
      return `(${left}*${right}${canOverflow || !isNonNegative ? wrap : ''})`;
    case '/':
      return emitNarrowDivision(emitter, operation, wrap);
    case '%':
      return emitNarrowDivision(emitter, operation, leftRange[0] >= 0 ? '' : wrap);
    case '>>':
      return `(${left}${isSigned ? '>>' : '>>>'}${right})`;
    default:
      return isSigned ? `(${left}${operator}${right})` : `((${left}${operator}${right})>>>0)`;
  }
}

/** The code for two numbers, and the tests under which it is right. Undefined if there is none. */
function planNumberOperation(
  emitter: Emitter,
  operation: Operation,
  type: Type
): { code: string; tests: string[] } | undefined {
  const { operator, left, right, rightRange } = operation;
  const clamp = ([min, max]: Range): Range => [
    Math.max(min, SAFE_RANGE[0]),
    Math.min(max, SAFE_RANGE[1]),
  ];
  const leftRange = clamp(operation.leftRange);
  if (operator === '/' || operator === '%') {
    const tests = includesZero(rightRange) ? [`${right}!==0`] : [];
    const code = operator === '%' ? `${left}%${right}` : `(${left}-${left}%${right})/${right}`;
    return { code: leftRange[0] >= 0 && rightRange[0] >= 0 ? code : `${code}+0`, tests };
  }
  if (operator === '&' && isWithin(rightRange, [0, INT_RANGE[1]]))
    return { code: `${left}&${right}`, tests: [] };
  if ('&|^'.includes(operator) || operator === '>>') {
    if (operator === '>>' && !isWithin(rightRange, [0, 31])) return undefined;
    const testInt = (code: string, range: Range) =>
      isWithin(range, INT_RANGE) ? [] : [`(${code}|0)===${code}`];
    return {
      code: `${left}${operator}${right}`,
      tests: [...testInt(left, leftRange), ...testInt(right, rightRange)],
    };
  }
  if (operator === '<<') return undefined;
  const [min, max] = computeExactRange(operator, leftRange, clamp(rightRange));
  const [allowedMin, allowedMax] = clamp(getTypeRange(type));
  const code = `${left}${operator}${right}${operator === '*' && !(leftRange[0] >= 0 && rightRange[0] >= 0) ? '+0' : ''}`;
  const limits = [
    ...(max > allowedMax ? [`<=${allowedMax}`] : []),
    ...(min < allowedMin ? [`>=${allowedMin}`] : []),
  ];
  if (limits.length === 0) return { code, tests: [] };
  const result = emitter.createTemporary();
  return {
    code: result,
    tests: limits.map((limit, index) => (index === 0 ? `(${result}=${code})` : result) + limit),
  };
}

/** Computes inline while everything is a number, and in the runtime otherwise. */
function emitWideOperation(emitter: Emitter, unshared: Operation, type: Type): string {
  const { operator, leftRange, rightRange, setup, line } = unshared;
  const areNumbers = isSafe(leftRange) && isSafe(rightRange);
  const callRuntime = ({ left, right }: Operation) =>
    `${getWideArithmeticName(type)}.${WIDE_OPERATION_NAMES[operator]}(${left},${right},${line})`;
  const direct =
    areNumbers && operator !== '/' ? planNumberOperation(emitter, unshared, type) : undefined;
  if (direct?.tests.length === 0) return `(${direct.code})`;
  const operation = {
    ...unshared,
    left: emitter.reuse(unshared.left, setup),
    right: emitter.reuse(unshared.right, setup),
  };
  const plan = planNumberOperation(emitter, operation, type);
  if (!plan) return callRuntime(operation);
  const testNumber = (code: string, range: Range) =>
    isSafe(range) ? [] : [`typeof ${code}==="number"`];
  const tests = new Set([
    ...testNumber(operation.left, leftRange),
    ...testNumber(operation.right, rightRange),
    ...plan.tests,
  ]);
  return tests.size === 0
    ? `(${plan.code})`
    : `(${[...tests].join('&&')}?${plan.code}:${callRuntime(operation)})`;
}

/** In `total + f()`, g++ calls `f` before it reads a plain variable, if the operands commute. */
export function emitOrderedOperands(
  emitter: Emitter,
  operator: string,
  [left, right]: Expression[],
  setup: string[]
): string[] {
  const isStable =
    left.kind === 'constant' || (left.kind === 'variable' && isPrivateVariable(left.variable));
  const leftCode = emitter.emitValue(left);
  const rightCode = emitter.emitValue(right);
  if (
    left.kind === 'variable' &&
    right.hasSideEffects &&
    !isStable &&
    !NON_COMMUTING_OPERATORS.has(operator)
  ) {
    return [leftCode, emitter.store(rightCode, setup)];
  }
  // A division tests its divisor first, so the dividend must already be computed.
  const isOrderAtRisk =
    (operator === '/' || operator === '%' || left.kind === 'variable') &&
    !isStable &&
    (left.hasSideEffects || right.hasSideEffects);
  return [isOrderAtRisk ? emitter.store(leftCode, setup) : leftCode, rightCode];
}

export function emitArithmetic(emitter: Emitter, expression: ExpressionOf<'arithmetic'>): string {
  const { operator, operands, type, line } = expression;
  const isWide = type.kind !== 'float' && type !== OFFSET && getIntegerType(type).size > 4;
  const emitFused = operator === '%' ? emitModularMultiplication : emitWideSum;
  const fused = isWide ? emitFused(emitter, expression) : undefined;
  if (fused) return fused;
  const setup: string[] = [];
  const [left, right] = emitOrderedOperands(emitter, operator, operands, setup);
  if (type === FLOAT) return joinCode(setup, `fround(${left}${operator}${right})`);
  if (type === OFFSET && operator === '/') return joinCode(setup, `math.trunc(${left}/${right})`);
  if (type.kind === 'float' || type === OFFSET)
    return joinCode(setup, `(${left}${operator}${right})`);
  const [leftRange, rightRange] = operands.map(operand => getRange(emitter, operand));
  const operation = { operator, left, right, leftRange, rightRange, setup, line };
  const code = isWide
    ? emitWideOperation(emitter, operation, type)
    : emitNarrowOperation(emitter, operation, type);
  return joinCode(setup, code);
}
