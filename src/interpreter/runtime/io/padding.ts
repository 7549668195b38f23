import { MAX_OUTPUT_BYTES } from './outputBuffer';

/** Longer padding cannot change the kept output, and `setw(2e9)` must not exhaust host memory. */
const MAX_PADDING_LENGTH = 2 * MAX_OUTPUT_BYTES;

/** `internal` pads between a number's sign or base prefix and its digits. */
export type Alignment = 'left' | 'right' | 'internal';

/** Returns `count` copies of `character`, or none if `count` is negative. */
export function createPadding(character: string, count: number): string {
  return count > 0 ? character.repeat(Math.min(count, MAX_PADDING_LENGTH)) : '';
}

/** Joins `prefix` and `body`, padded with `fill` to at least `width` bytes. */
export function padField(
  prefix: string,
  body: string,
  width: number,
  fill: string,
  alignment: Alignment
): string {
  const padding = createPadding(fill, width - prefix.length - body.length);
  if (alignment === 'left') return prefix + body + padding;
  return alignment === 'right' ? padding + prefix + body : prefix + padding + body;
}
