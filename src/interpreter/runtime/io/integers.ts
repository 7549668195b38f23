/** A C++ integer: a number while its magnitude is below 2^53, a BigInt from there on. */
export type IntegerValue = number | bigint;

export type IntegerBitCount = 8 | 16 | 32 | 64;

export const MAX_SAFE_BIGINT = 9007199254740991n;
export const MIN_SAFE_BIGINT = -MAX_SAFE_BIGINT;

/**
 * Returns `value` as a number if that is exact. The range is tested on the BigInt, because Hermes
 * 0.12 converts a BigInt from 2^63 to 2^64 to a negative number.
 */
export function normalizeInteger(value: bigint): IntegerValue {
  return value <= MAX_SAFE_BIGINT && value >= MIN_SAFE_BIGINT ? Number(value) : value;
}

/** Reduces `value` modulo 2^`bitCount` into the range of the integer type. */
export function convertInteger(
  value: IntegerValue,
  bitCount: number,
  isSigned: boolean
): IntegerValue {
  if (typeof value === 'number') {
    if (bitCount < 64) {
      const shift = 32 - bitCount;
      return isSigned ? (value << shift) >> shift : (value << shift) >>> shift;
    }
    if (isSigned || value >= 0) return value;
  }
  const modulus = 1n << BigInt(bitCount);
  const residue = BigInt(value) & (modulus - 1n);
  return normalizeInteger(isSigned && residue >= modulus >> 1n ? residue - modulus : residue);
}

/** Returns the limit of the integer type that `value` exceeds, or undefined if `value` is in range. */
export function findExceededLimit(
  value: IntegerValue,
  bitCount: IntegerBitCount,
  isSigned: boolean
): IntegerValue | undefined {
  if (typeof value === 'number' && convertInteger(value, bitCount, isSigned) === value) {
    return undefined;
  }
  const maximum = (1n << BigInt(isSigned ? bitCount - 1 : bitCount)) - 1n;
  const minimum = isSigned ? -maximum - 1n : 0n;
  const exactValue = BigInt(value);
  if (exactValue > maximum) return normalizeInteger(maximum);
  // As in strtoul, an unsigned type accepts a minus sign if the magnitude fits.
  if (!isSigned) return -exactValue > maximum ? normalizeInteger(maximum) : undefined;
  return exactValue < minimum ? normalizeInteger(minimum) : undefined;
}
