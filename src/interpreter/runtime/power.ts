/**
 * `pow`. glibc's is exact whenever the result is representable, and programs truncate it to an
 * integer. JavaScript engines may be a bit or two off, so whole powers are multiplied out here.
 */
import { getHighHalf } from './logarithm';

/** Below this, the engine's error is less than one half. */
const ROUNDABLE_LIMIT = 2 ** 48;

/** Above this, splitting a factor into halves would overflow. */
const SPLITTABLE_LIMIT = 1e290;

/** Returns `left * right - product` exactly, where `product` is the rounded `left * right`. */
function computeProductError(left: number, right: number, product: number): number {
  const leftHigh = getHighHalf(left);
  const rightHigh = getHighHalf(right);
  const leftLow = left - leftHigh;
  const rightLow = right - rightHigh;
  return (
    leftHigh * rightHigh - product + leftHigh * rightLow + leftLow * rightHigh + leftLow * rightLow
  );
}

/** Squares and multiplies in `high + low`, which holds about 100 bits. `exponent` is at least 1. */
function multiplyOut(base: number, exponent: number): number {
  let high = base;
  let low = 0;
  for (let bit = (1 << (31 - Math.clz32(exponent))) >> 1; bit > 0; bit >>= 1) {
    const square = high * high;
    low = computeProductError(high, high, square) + 2 * high * low;
    high = square;
    if ((exponent & bit) === 0) continue;
    const product = high * base;
    low = computeProductError(high, base, product) + low * base;
    high = product;
  }
  return high + low;
}

export function computePower(base: number, exponent: number): number {
  if (exponent === 2) return base * base;
  if (base === 1) return 1;
  const result = Math.pow(base, exponent);
  if (!(exponent >= 1) || exponent % 1 !== 0 || base % 1 !== 0) return result;
  const magnitude = result < 0 ? -result : result;
  if (magnitude < ROUNDABLE_LIMIT) return Math.round(result);
  return magnitude < SPLITTABLE_LIMIT ? multiplyOut(base, exponent) : result;
}
