/**
 * Formats doubles as glibc does: the exact binary value, rounded half to even. JavaScript's
 * `toFixed` and `toExponential` round ties up and limit their arguments, so they serve every other
 * case and BigInt arithmetic serves the rest.
 */
import { createPadding } from './padding';

/** The lowercase printf conversions: fixed, scientific, general and hexadecimal. */
export type FloatNotation = 'f' | 'e' | 'g' | 'a';

/** `digits` is d.ddd… without its point, to be multiplied by 10^`exponent`. */
type SignificantDigits = { digits: string; exponent: number };

const MAX_NATIVE_PRECISION = 20;
/** `toFixed` switches to exponent notation from here. */
const MAX_NATIVE_FIXED_MAGNITUDE = 1e21;
/** The smallest double, 2^-1074, has this many fraction digits; all later digits are zero. */
const MAX_FRACTION_DIGITS = 1074;
const MANTISSA_BITS = 52;
const doubleView = new DataView(new ArrayBuffer(8));

/**
 * Tells whether `value` prints with a minus sign. JavaScript does not expose the sign of NaN; on
 * x86-64 the NaN from an invalid operation, such as `sqrt(-1)` or `0.0 / 0`, is negative.
 */
export function hasMinusSign(value: number): boolean {
  return !(value > 0 || 1 / value > 0);
}

/** Formats the magnitude of `value`. `keepsPoint` is printf's `#` flag and iostream's `showpoint`. */
export function formatMagnitude(
  value: number,
  notation: FloatNotation,
  precision: number,
  keepsPoint: boolean
): string {
  if (!Number.isFinite(value)) return Number.isNaN(value) ? 'nan' : 'inf';
  const magnitude = Math.abs(value);
  switch (notation) {
    case 'f':
      return formatFixed(magnitude, precision) + (keepsPoint && precision === 0 ? '.' : '');
    case 'e': {
      const { digits, exponent } = roundToSignificantDigits(magnitude, precision + 1);
      return joinAtPoint(digits[0], digits.slice(1), keepsPoint) + formatExponent(exponent);
    }
    case 'g':
      return formatGeneral(magnitude, precision || 1, keepsPoint);
    case 'a':
      return formatHexadecimal(magnitude, keepsPoint);
  }
}

function formatFixed(magnitude: number, precision: number): string {
  if (
    precision <= MAX_NATIVE_PRECISION &&
    magnitude < MAX_NATIVE_FIXED_MAGNITUDE &&
    !isRoundingTie(magnitude, precision)
  ) {
    return magnitude.toFixed(precision);
  }
  const exactPrecision = Math.min(precision, MAX_FRACTION_DIGITS);
  const digits = roundScaled(magnitude, exactPrecision).padStart(exactPrecision + 1, '0');
  const pointIndex = digits.length - exactPrecision;
  const fraction = digits.slice(pointIndex) + createPadding('0', precision - exactPrecision);
  return joinAtPoint(digits.slice(0, pointIndex), fraction, false);
}

function formatGeneral(magnitude: number, precision: number, keepsPoint: boolean): string {
  if (!keepsPoint && magnitude < 1e6 && precision >= 6 && magnitude % 1 === 0) {
    return '' + magnitude;
  }
  const digitCount = keepsPoint ? precision : Math.min(precision, MAX_FRACTION_DIGITS);
  const { digits, exponent } = roundToSignificantDigits(magnitude, digitCount);
  // glibc drops the trailing zeros when rounding alone takes a number out of fixed notation.
  if (keepsPoint && exponent === precision && magnitude < Number(`1e${precision}`)) {
    return '1.' + formatExponent(exponent);
  }
  const isScientific = exponent < -4 || exponent >= precision;
  const integerDigitCount = isScientific ? 1 : exponent + 1;
  const integerPart = integerDigitCount > 0 ? digits.slice(0, integerDigitCount) : '0';
  const fraction =
    integerDigitCount > 0
      ? digits.slice(integerDigitCount)
      : createPadding('0', -integerDigitCount) + digits;
  const mantissa = joinAtPoint(
    integerPart,
    keepsPoint ? fraction : trimZeros(fraction),
    keepsPoint
  );
  return isScientific ? mantissa + formatExponent(exponent) : mantissa;
}

function formatHexadecimal(magnitude: number, keepsPoint: boolean): string {
  const { mantissa, binaryExponent } = decomposeDouble(magnitude);
  const digits = mantissa.toString(16).padStart(MANTISSA_BITS / 4 + 1, '0');
  const exponent = magnitude === 0 ? 0 : binaryExponent + MANTISSA_BITS;
  const significand = joinAtPoint(digits[0], trimZeros(digits.slice(1)), keepsPoint);
  return `0x${significand}p${exponent < 0 ? '' : '+'}${exponent}`;
}

function roundToSignificantDigits(magnitude: number, digitCount: number): SignificantDigits {
  if (magnitude === 0) return { digits: createPadding('0', digitCount), exponent: 0 };
  if (digitCount <= MAX_NATIVE_PRECISION) {
    const text = magnitude.toExponential(digitCount - 1);
    const markerIndex = text.indexOf('e');
    const exponent = +text.slice(markerIndex + 1);
    const fractionDigitCount = digitCount - 1 - exponent;
    const mayBeTie =
      fractionDigitCount >= 0 ? isRoundingTie(magnitude, fractionDigitCount) : magnitude % 5 === 0;
    if (!mayBeTie) return { digits: text[0] + text.slice(2, markerIndex), exponent };
  }

  // A double has as many decimal fraction digits as binary ones, so this scaling does not round.
  const exactScale = Math.max(0, -decomposeDouble(magnitude).binaryExponent);
  const exactDigits = roundScaled(magnitude, exactScale);
  const exponent = exactDigits.length - exactScale - 1;
  if (digitCount >= exactDigits.length) {
    return { digits: exactDigits + createPadding('0', digitCount - exactDigits.length), exponent };
  }
  const digits = roundScaled(magnitude, digitCount - 1 - exponent);
  // Rounding 9.99… up gains a digit.
  return { digits: digits.slice(0, digitCount), exponent: exponent + digits.length - digitCount };
}

/** A double lies halfway between two n-digit fractions only as an odd multiple of 2^-(n + 1). */
function isRoundingTie(magnitude: number, fractionDigitCount: number): boolean {
  return (magnitude * Math.pow(2, fractionDigitCount + 1)) % 2 === 1;
}

/** Returns the decimal digits of `magnitude` × 10^`scale`, rounded half to even. */
function roundScaled(magnitude: number, scale: number): string {
  const { mantissa, binaryExponent } = decomposeDouble(magnitude);
  const numerator = multiplyByPowers(mantissa, binaryExponent, scale);
  const denominator = multiplyByPowers(1n, -binaryExponent, -scale);
  const quotient = numerator / denominator;
  const doubledRemainder = (numerator % denominator) * 2n;
  const roundsUp =
    doubledRemainder > denominator || (doubledRemainder === denominator && quotient % 2n === 1n);
  return (roundsUp ? quotient + 1n : quotient).toString();
}

/** Returns `value` × 2^`binaryExponent` × 10^`decimalExponent`, omitting negative exponents. */
function multiplyByPowers(value: bigint, binaryExponent: number, decimalExponent: number): bigint {
  const powerOfTen = BigInt('1' + createPadding('0', decimalExponent));
  return (value << BigInt(Math.max(0, binaryExponent))) * powerOfTen;
}

/** Returns integers such that `magnitude` = `mantissa` × 2^`binaryExponent`. */
function decomposeDouble(magnitude: number): { mantissa: bigint; binaryExponent: number } {
  doubleView.setFloat64(0, magnitude);
  const highWord = doubleView.getUint32(0);
  const biasedExponent = highWord >>> 20;
  const highMantissa = (highWord & 0xfffff) | (biasedExponent === 0 ? 0 : 0x100000);
  return {
    mantissa: (BigInt(highMantissa) << 32n) + BigInt(doubleView.getUint32(4)),
    binaryExponent: Math.max(biasedExponent, 1) - 1023 - MANTISSA_BITS,
  };
}

function joinAtPoint(integerPart: string, fraction: string, keepsPoint: boolean): string {
  return fraction !== '' || keepsPoint ? integerPart + '.' + fraction : integerPart;
}

function trimZeros(fraction: string): string {
  let length = fraction.length;
  while (length > 0 && fraction[length - 1] === '0') length--;
  return fraction.slice(0, length);
}

function formatExponent(exponent: number): string {
  const magnitude = Math.abs(exponent);
  return (exponent < 0 ? 'e-' : 'e+') + (magnitude < 10 ? '0' : '') + magnitude;
}
