/**
 * 32-bit `+`, `-` and `*` give the same low bits whenever their operands are wrapped. So a chain
 * such as `x * 10 + c - 48` is wrapped once, at its end, as long as every step stays exact.
 */
import type { Expression } from '../../typedTree/expressions';
import { INT, type Type } from '../../typedTree/types';
import { getRange, isAtomic, type Emitter } from '../emitter';
import { getVariableName, isBoxed } from '../variables';
import {
  computeExactRange,
  getTypeRange,
  includesZero,
  isSafe,
  isWithin,
  type Range,
} from './intervals';

/** Code whose value is right modulo 2^32, and lies in `range`, which may exceed the type's. */
export type Term = { code: string; range: Range; mayBeNegativeZero?: boolean };

/** The square of anything smaller fits an `int`. */
const SQUARE_ROOT_LIMIT = 46341;

export function isRingOperator(operator: string): boolean {
  return operator === '+' || operator === '-' || operator === '*';
}

export function wrapTerm(term: Term, type: Type): Term {
  const typeRange = getTypeRange(type);
  const isInRange = isWithin(term.range, typeRange);
  if (isInRange && !term.mayBeNegativeZero) return term;
  const code = `(${term.code}${typeRange[0] < 0 ? '|0' : '>>>0'})`;
  return { code, range: isInRange ? term.range : typeRange };
}

/** `imul` is a call, which the `i * i` of trial division avoids while `i` is small. */
function multiplyLargeTerms(left: Term, right: Term): Term {
  const { code } = left;
  const call = `imul(${code},${right.code})`;
  const isSquare = code === right.code && isAtomic(code) && left.range[0] >= 0;
  return {
    code: isSquare ? `(${code}<${SQUARE_ROOT_LIMIT}?${code}*${code}:${call})` : call,
    range: getTypeRange(INT),
  };
}

export function combineTerms(operator: string, first: Term, second: Term, type: Type): Term {
  const isExact = isSafe(computeExactRange(operator, first.range, second.range));
  const [left, right] = isExact ? [first, second] : [wrapTerm(first, type), wrapTerm(second, type)];
  const range = computeExactRange(operator, left.range, right.range);
  if (!isSafe(range)) return multiplyLargeTerms(left, right);
  const mayBeNegativeZero =
    left.mayBeNegativeZero ||
    right.mayBeNegativeZero ||
    (operator === '*' && mayGiveNegativeZero(left.range, right.range));
  return { code: `(${left.code}${operator}${right.code})`, range, mayBeNegativeZero };
}

/** True when the product may be JavaScript's -0, as `0 * -1` is. */
export function mayGiveNegativeZero(left: Range, right: Range): boolean {
  return (includesZero(left) && right[0] < 0) || (includesZero(right) && left[0] < 0);
}

/** Emits an operand of `type`, which has 32 bits and no side effects. */
export function emitTerm(emitter: Emitter, expression: Expression, type: Type): Term {
  const { operands } = expression;
  const isChained = expression.kind === 'arithmetic' && isRingOperator(expression.operator);
  if (!isChained || expression.type !== type || emitter.frame.hoisted.has(expression))
    return { code: emitter.emitValue(expression), range: getRange(emitter, expression) };
  const left = emitTerm(emitter, operands[0], type);
  return combineTerms(expression.operator, left, emitTerm(emitter, operands[1], type), type);
}

/** Emits an `int` index such as `i + j` or `count++` without wrapping it, if it has such a form. */
export function emitUnwrappedIndex(emitter: Emitter, index: Expression): string | undefined {
  if (index.type !== INT || emitter.traceMap || emitter.frame.hoisted.has(index)) return undefined;
  if (index.kind === 'arithmetic' && index.operator !== '*' && !index.hasSideEffects)
    return emitTerm(emitter, index, INT).code;
  if (index.kind !== 'update') return undefined;
  const [target, sum] = index.operands;
  if (target.kind !== 'variable' || isBoxed(target.variable) || sum.kind !== 'arithmetic')
    return undefined;
  const [current, step] = sum.operands;
  const isUnitStep = current.kind === 'current' && step.kind === 'constant' && step.value === 1;
  if (!isUnitStep || (sum.operator !== '+' && sum.operator !== '-')) return undefined;
  const [name, operator] = [getVariableName(target.variable), sum.operator.repeat(2)];
  return index.isPostfix ? `(${name}${operator})` : `(${operator}${name})`;
}
