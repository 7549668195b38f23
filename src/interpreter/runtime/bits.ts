/** g++'s bit-counting built-ins, for non-negative integers. */
import type { IntegerValue } from './io';

export function countOnes(value: IntegerValue): number {
  if (value > 0xffffffff) return value.toString(2).replace(/0/g, '').length;
  let count = 0;
  for (let rest = Number(value) | 0; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** The number of bits up to the highest one. */
export function getLength(value: IntegerValue): number {
  return value > 0xffffffff ? value.toString(2).length : 32 - Math.clz32(Number(value));
}

export function countTrailingZeros(value: IntegerValue, countForZero: number): number {
  if (value === 0) return countForZero;
  if (typeof value === 'number' && (value | 0) !== 0) return 31 - Math.clz32(value & -value);
  const digits = value.toString(2);
  return digits.length - 1 - digits.lastIndexOf('1');
}
