/** `<cmath>`, where it differs from JavaScript's `Math`. */
import { computeLogarithm } from './logarithm';
import { computePower } from './power';

/** Halves round away from zero. */
function round(value: number): number {
  return value < 0 ? -Math.round(-value) : Math.round(value);
}

function roundToEven(value: number): number {
  return Math.abs(value % 1) === 0.5 ? 2 * Math.round(value / 2) : Math.round(value);
}

/** Makes `inverse` exact on the whole powers that `floor(log2(n))` and the like depend on. */
function snapToInteger(inverse: (value: number) => number, power: (value: number) => number) {
  return (value: number) => {
    const result = inverse(value);
    const nearest = Math.round(result);
    return power(nearest) === value ? nearest : result;
  };
}

const NATIVE_NAMES =
  'abs acos acosh asin asinh atan atan2 atanh cbrt ceil cos cosh exp expm1 floor fround hypot imul log1p sin sinh sqrt tan tanh trunc';

export const math = {
  ...Object.fromEntries(NATIVE_NAMES.split(' ').map(name => [name, Math[name as keyof Math]])),
  log: computeLogarithm,
  round,
  roundToEven,
  pow: computePower,
  log2: snapToInteger(Math.log2, exponent => 2 ** exponent),
  log10: snapToInteger(Math.log10, exponent => computePower(10, exponent)),
};
