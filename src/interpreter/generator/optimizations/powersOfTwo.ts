/** JavaScript divides in floating point, so a mask or a shift is much quicker where it is exact. */
import type { Expression, ExpressionOf } from '../../typedTree/expressions';
import { getRange, joinCode, type Emitter } from '../emitter';
import { isSafe, isWithin, type Range } from './intervals';

const MAX_INT = 2 ** 31 - 1;

function findPowerOfTwo(divisor: Expression): number | undefined {
  const value = divisor.kind === 'constant' ? divisor.value : 0;
  const isPower = typeof value === 'number' && value <= MAX_INT && (value & (value - 1)) === 0;
  return isPower && value >= 1 ? value : undefined;
}

/** `/` or `%` of the number `left`, if it is not negative and `divisor` is a power of two. */
export function emitPowerOfTwoDivision(
  operator: string,
  left: string,
  leftRange: Range,
  divisor: Expression
): string | undefined {
  const power = findPowerOfTwo(divisor);
  if (!power || leftRange[0] < 0) return undefined;
  if (operator === '%') return `(${left}&${power - 1})`;
  return isWithin(leftRange, [0, MAX_INT]) ? `(${left}>>${31 - Math.clz32(power)})` : undefined;
}

/** `x % 2 == 0` and the like, for which the sign of `x` makes no difference. */
export function emitDivisibilityTest(
  emitter: Emitter,
  { operator, operands: [remainder, zero] }: ExpressionOf<'comparison'>
): string | undefined {
  const isTest = (operator === '==' || operator === '!=') && zero.kind === 'constant';
  if (!isTest || zero.value !== 0 || emitter.frame.hoisted.has(remainder)) return undefined;
  if (remainder.kind !== 'arithmetic' || remainder.operator !== '%') return undefined;
  const [dividend, divisor] = remainder.operands;
  const power = findPowerOfTwo(divisor);
  if (!power) return undefined;
  const setup: string[] = [];
  const code = emitter.emitValue(dividend);
  if (isSafe(getRange(emitter, dividend))) return `((${code}&${power - 1})${operator}=0)`;
  const value = emitter.reuse(code, setup);
  const lowBits = `typeof ${value}==="number"?${value}:integers.convertInteger(${value},32,true)`;
  return joinCode(setup, `(((${lowBits})&${power - 1})${operator}=0)`);
}
