/**
 * The natural logarithm, rounded as well as glibc's. Engines differ in the last bit, and programs
 * turn that into whole numbers, as in `ceil(log(27) / log(3))`.
 */

/** ln 2, split so that multiplying the high part by an exponent is exact. */
const LN2_HIGH = 0.6931471803691238;
const LN2_LOW = 1.9082149292705877e-10;

/** Multiplying by this splits a double into two halves whose products are exact. */
const SPLITTER = 2 ** 27 + 1;

export function getHighHalf(value: number): number {
  const scaled = value * SPLITTER;
  return scaled - (scaled - value);
}

export function computeLogarithm(value: number): number {
  if (!(value > 1e-300 && value < 1e300)) return Math.log(value);
  const exponent = Math.round(Math.log2(value));
  const mantissa = value / 2 ** exponent;
  // ln(mantissa) = 2 atanh(s), where s = (mantissa - 1) / (mantissa + 1) = high + low.
  const difference = mantissa - 1;
  const high = getHighHalf(difference / (mantissa + 1));
  const differenceHigh = getHighHalf(difference);
  const remainder =
    difference - 2 * high - high * differenceHigh - high * (difference - differenceHigh);
  const low = remainder / (mantissa + 1);
  const ratio = high + low;
  const square = ratio * ratio;
  let series = 0;
  for (let denominator = 25; denominator >= 3; denominator -= 2)
    series = (series + 1 / denominator) * square;
  const scaledExponent = exponent * LN2_HIGH;
  const head = scaledExponent + 2 * high;
  const headError = scaledExponent - head + 2 * high;
  return head + (headError + exponent * LN2_LOW + 2 * low + 2 * ratio * series);
}

/** The largest whole `n` with 2^n <= `value`. */
export function getBinaryExponent(value: number): number {
  const nearest = Math.round(Math.log2(value));
  return 2 ** nearest > value ? nearest - 1 : nearest;
}

/** log10(2), split like ln 2. */
const LOG10_2_HIGH = 0.30102999566361177;
const LOG10_2_LOW = 3.694239077158931e-13;

/** Rounds at the same steps as glibc's, which decides `(int)log10(n)` just below a power of ten. */
export function computeDecimalLogarithm(value: number): number {
  if (!(value > 1e-300 && value < 1e300)) return Math.log10(value);
  const floorExponent = getBinaryExponent(value);
  const exponent = floorExponent < 0 ? floorExponent + 1 : floorExponent;
  const tail = exponent * LOG10_2_LOW + Math.LOG10E * computeLogarithm(value / 2 ** exponent);
  return tail + exponent * LOG10_2_HIGH;
}
