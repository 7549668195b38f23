/** `<cmath>`, where it differs from JavaScript's `Math`. */
import { computeCubeRoot } from './cubeRoot';
import { computeDecimalLogarithm, computeLogarithm } from './logarithm';
import { computePower } from './power';

/** Halves round away from zero. */
function round(value: number): number {
  return value < 0 ? -Math.round(-value) : Math.round(value);
}

function roundToEven(value: number): number {
  return Math.abs(value % 1) === 0.5 ? 2 * Math.round(value / 2) : Math.round(value);
}

/** Exact on the powers of two, which `floor(log2(n))` depends on. */
function computeBinaryLogarithm(value: number): number {
  const result = Math.log2(value);
  const nearest = Math.round(result);
  return 2 ** nearest === value ? nearest : result;
}

const NATIVE_NAMES =
  'abs acos acosh asin asinh atan atan2 atanh ceil cos cosh exp expm1 floor fround hypot imul log1p sin sinh sqrt tan tanh trunc';

export const math = {
  ...Object.fromEntries(NATIVE_NAMES.split(' ').map(name => [name, Math[name as keyof Math]])),
  cbrt: computeCubeRoot,
  log: computeLogarithm,
  round,
  roundToEven,
  pow: computePower,
  log2: computeBinaryLogarithm,
  log10: computeDecimalLogarithm,
};
