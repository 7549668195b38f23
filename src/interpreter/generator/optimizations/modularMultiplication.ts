/**
 * `(a * b + c) % m` on 64-bit integers. The product usually passes 2^53 although the result does
 * not, and going through BigInt is about nine times slower than splitting the multiplication.
 */
import type { Expression } from '../../typedTree/expressions';
import { getRange, getWideArithmeticName, type Emitter } from '../emitter';
import { computeExactRange, isSafe } from './intervals';

function isOperation(expression: Expression, operator: string): boolean {
  return expression.kind === 'arithmetic' && expression.operator === operator;
}

export function emitModularMultiplication(
  emitter: Emitter,
  remainder: Expression
): string | undefined {
  const [dividend, divisor] = remainder.operands;
  const terms = isOperation(dividend, '+') ? dividend.operands : [dividend];
  const product = terms.find(term => isOperation(term, '*'));
  if (!product || dividend.hasSideEffects) return undefined;
  const [left, right] = product.operands;
  if (isSafe(computeExactRange('*', getRange(emitter, left), getRange(emitter, right))))
    return undefined;
  const addends = terms.filter(term => term !== product);
  const [leftCode, rightCode, divisorCode, addendCode = '0'] = emitter.emitOperands([
    left,
    right,
    divisor,
    ...addends,
  ]);
  return `${getWideArithmeticName(remainder.type)}.multiplyModulo(${leftCode},${rightCode},${addendCode},${divisorCode},${remainder.line})`;
}
