/**
 * `cbrt` with glibc's rounding errors, which programs expose: its `(int)cbrt(3375)` is 14.
 * A polynomial estimates the root of the mantissa, and one step of Halley's method refines it.
 */
import { getBinaryExponent } from './logarithm';

/** From the highest power down. */
const ESTIMATE_COEFFICIENTS = [
  -0.14526389938548637, 0.7849323449766392, -1.8346927748361308, 2.4469312256353444,
  -2.114994941673713, 1.508191937815849, 0.35489576504391984,
];

const CUBE_ROOT_OF_2 = 1.2599210498948732;
const CUBE_ROOT_OF_4 = 1.5874010519681996;

/** The cube roots of 2^-2 to 2^2. */
const SCALE_FACTORS = [1 / CUBE_ROOT_OF_4, 1 / CUBE_ROOT_OF_2, 1, CUBE_ROOT_OF_2, CUBE_ROOT_OF_4];

export function computeCubeRoot(value: number): number {
  const magnitude = Math.abs(value);
  if (!(magnitude > 1e-300 && magnitude < 1e300)) return Math.cbrt(value);
  const exponent = getBinaryExponent(magnitude) + 1;
  const mantissa = magnitude / 2 ** exponent;
  let estimate = 0;
  for (const coefficient of ESTIMATE_COEFFICIENTS) estimate = estimate * mantissa + coefficient;
  const cube = estimate * estimate * estimate;
  const root = (estimate * (cube + 2 * mantissa)) / (2 * cube + mantissa);
  return (
    Math.sign(value) * root * SCALE_FACTORS[2 + (exponent % 3)] * 2 ** Math.trunc(exponent / 3)
  );
}
