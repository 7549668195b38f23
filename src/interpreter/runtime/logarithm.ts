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
