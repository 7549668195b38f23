/** Arithmetic with C++'s results. Values of 32 bits and less are plain JavaScript numbers. */
import type { Expression, ExpressionOf } from '../typedTree/expressions';
import { getIntegerType } from '../typedTree/typeQueries';
import { FLOAT, INT, OFFSET, type Type } from '../typedTree/types';
import { getRange, joinCode, type Emitter } from './emitter';
import { combineTerms, emitTerm, isRingOperator, wrapTerm } from './optimizations/deferredWrapping';
import { computeExactRange, getTypeRange, includesZero, isWithin } from './optimizations/intervals';
import { emitModularMultiplication } from './optimizations/modularMultiplication';
import { emitPowerOfTwoDivision } from './optimizations/powersOfTwo';
import { emitWideSum } from './optimizations/wideSums';
import { isRegisterVariable } from './variables';
import { emitWideOperation, type Operation } from './wideArithmetic';

const NON_COMMUTING_OPERATORS = new Set(['-', '/', '%', '<<', '>>']);

const INT_RANGE = getTypeRange(INT);

function emitNarrowDivision(emitter: Emitter, operation: Operation, wrap: string): string {
  const { operator, left, right, leftRange, rightRange, rightOperand, setup, line } = operation;
  const shortcut = emitPowerOfTwoDivision(operator, left, leftRange, rightOperand);
  if (shortcut) return shortcut;
  if (!includesZero(rightRange)) return `(${left}${operator}${right}${wrap})`;
  const divisor = emitter.reuse(right, setup);
  const dividend = left.length > 40 ? emitter.store(left, setup) : left;
  return `(${divisor}?${dividend}${operator}${divisor}${wrap}:fail.division(${dividend},${emitter.emitErrorArgument(line)}))`;
}

function emitNarrowOperation(emitter: Emitter, operation: Operation, type: Type): string {
  const { operator, left, right, leftRange, rightRange } = operation;
  const { isSigned } = getIntegerType(type);
  const wrap = isSigned ? '|0' : '>>>0';
  if (isRingOperator(operator)) {
    const canOverflow = !isWithin(computeExactRange(operator, leftRange, rightRange), INT_RANGE);
    if (emitter.traceMap && type === INT && canOverflow)
      return `trace.computeInt("${operator}",${left},${right})`;
    const terms = [
      { code: left, range: leftRange },
      { code: right, range: rightRange },
    ];
    return wrapTerm(combineTerms(operator, terms[0], terms[1], type), type).code;
  }
  switch (operator) {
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

/** In `total + f()`, g++ calls `f` before it reads a plain variable, if the operands commute. */
export function emitOrderedOperands(
  emitter: Emitter,
  operator: string,
  [left, right]: Expression[],
  setup: string[]
): string[] {
  const isStable =
    left.kind === 'constant' || (left.kind === 'variable' && isRegisterVariable(left.variable));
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
  const isInteger = type.kind !== 'float' && type !== OFFSET;
  const isWide = isInteger && getIntegerType(type).size > 4;
  const isChain = isInteger && !isWide && isRingOperator(operator) && !expression.hasSideEffects;
  if (isChain && !emitter.traceMap) return wrapTerm(emitTerm(emitter, expression, type), type).code;
  const emitFused = operator === '%' ? emitModularMultiplication : emitWideSum;
  const fused = isWide ? emitFused(emitter, expression) : undefined;
  if (fused) return fused;
  const setup: string[] = [];
  const [left, right] = emitOrderedOperands(emitter, operator, operands, setup);
  if (type === FLOAT) return joinCode(setup, `fround(${left}${operator}${right})`);
  if (type === OFFSET && operator === '/') return joinCode(setup, `math.trunc(${left}/${right})`);
  if (!isInteger) return joinCode(setup, `(${left}${operator}${right})`);
  const [leftRange, rightRange] = operands.map(operand => getRange(emitter, operand));
  const operation = {
    operator,
    left,
    right,
    leftRange,
    rightRange,
    rightOperand: operands[1],
    setup,
    line,
  };
  const code = isWide
    ? emitWideOperation(emitter, operation, type)
    : emitNarrowOperation(emitter, operation, type);
  return joinCode(setup, code);
}
