/** Array indices that follow a loop's counter, as code. */

/** `factor * counter + offset`. Both are code, and `factor` is '0' for an invariant. */
export type LinearIndex = { factor: string; offset: string };

export function addCode(left: string, operator: string, right: string): string {
  if (right === '0') return left;
  const subtrahend = operator === '+' && /^\(0-(\w+)\)$/.exec(right)?.[1];
  if (subtrahend) return `(${left}-${subtrahend})`;
  return left === '0' && operator === '+' ? right : `(${left}${operator}${right})`;
}

export function multiplyCode(left: string, right: string): string {
  if (left === '0' || right === '1') return left;
  return left === '1' ? right : `(${left}*${right})`;
}

export function evaluateAt({ factor, offset }: LinearIndex, counter: string): string {
  if (factor === '0') return offset;
  return factor === '(0-1)'
    ? addCode(offset, '-', counter)
    : addCode(multiplyCode(factor, counter), '+', offset);
}
