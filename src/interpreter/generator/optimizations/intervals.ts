/** Arithmetic on ranges of integers. A bound past 2^53 is approximate. */
import { getIntegerType } from '../../typedTree/typeQueries';
import { BOOL, OFFSET, type Type } from '../../typedTree/types';

export type Range = readonly [min: number, max: number];

export const SAFE_RANGE: Range = [-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];

/** Nearly every `long long` is within this range, which leaves room to add several exactly. */
export const SMALL_RANGE: Range = [-(2 ** 50), 2 ** 50];

export const UNBOUNDED: Range = [-Infinity, Infinity];

const typeRanges = new WeakMap<Type, Range>();

export function getTypeRange(type: Type): Range {
  let range = typeRanges.get(type);
  if (!range) typeRanges.set(type, (range = computeTypeRange(type)));
  return range;
}

function computeTypeRange(type: Type): Range {
  if (type === BOOL) return [0, 1];
  if (type === OFFSET) return SAFE_RANGE;
  if (type.kind !== 'integer' && type.kind !== 'enum') return UNBOUNDED;
  const { size, isSigned } = getIntegerType(type);
  const count = 2 ** (size * 8);
  return isSigned ? [-count / 2, count / 2 - 1] : [0, count - 1];
}

export function isWithin(inner: Range, outer: Range): boolean {
  return inner[0] >= outer[0] && inner[1] <= outer[1];
}

export function includesZero([min, max]: Range): boolean {
  return min <= 0 && max >= 0;
}

/** True when the value is certainly an exact JavaScript number. */
export function isSafe(range: Range): boolean {
  return isWithin(range, SAFE_RANGE);
}

export function getMagnitude([min, max]: Range): number {
  return Math.max(-min, max);
}

export function intersect(left: Range, right: Range): Range {
  return [Math.max(left[0], right[0]), Math.min(left[1], right[1])];
}

export function unite(ranges: Range[]): Range {
  return ranges.reduce(
    (union, [min, max]) => [Math.min(union[0], min), Math.max(union[1], max)],
    [Infinity, -Infinity]
  );
}

/** The range of the mathematical result, before any wrapping. */
export function computeExactRange(operator: string, left: Range, right: Range): Range {
  const isNonNegative = left[0] >= 0;
  switch (operator) {
    case '+':
      return [left[0] + right[0], left[1] + right[1]];
    case '-':
      return [left[0] - right[1], left[1] - right[0]];
    case '*': {
      const products = [
        left[0] * right[0],
        left[0] * right[1],
        left[1] * right[0],
        left[1] * right[1],
      ];
      return [Math.min(...products), Math.max(...products)];
    }
    case '/': {
      const limit = Math.ceil(getMagnitude(left) / Math.max(right[0], 1));
      return [isNonNegative && right[0] >= 0 ? 0 : -limit, limit];
    }
    case '%': {
      const limit = Math.min(getMagnitude(left), getMagnitude(right) - 1);
      return [isNonNegative ? 0 : -limit, limit];
    }
    case '&':
      return isNonNegative || right[0] >= 0
        ? [0, Math.min(isNonNegative ? left[1] : Infinity, right[0] >= 0 ? right[1] : Infinity)]
        : UNBOUNDED;
    case '|':
    case '^': {
      const limit = 2 * Math.max(left[1], right[1]);
      return isNonNegative && right[0] >= 0 ? [0, limit] : UNBOUNDED;
    }
    case '<<':
      return isNonNegative && isWithin(right, [0, 31]) ? [0, left[1] * 2 ** right[1]] : UNBOUNDED;
    case '>>':
      return [Math.min(left[0], 0), Math.max(left[1], 0)];
    default:
      return UNBOUNDED;
  }
}
