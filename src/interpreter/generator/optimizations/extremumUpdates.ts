/**
 * `dp[j] = min(dp[j], x)` is the inner step of most dynamic programming. Where a loop's guard has
 * located the element, it is written only when it changes.
 */
import type { Expression } from '../../typedTree/expressions';
import { joinCode, type Emitter } from '../emitter';

/** The code's value is not that of the assignment, so use it only as a statement. */
export function emitExtremumUpdate(
  emitter: Emitter,
  { operands: [target, value] }: Expression
): string | undefined {
  const { hoisted } = emitter.frame;
  const location = hoisted.get(target);
  const operator =
    value.kind === 'intrinsic' && !value.hasSideEffects
      ? value.template.selectsSecondIf
      : undefined;
  if (!location || !operator || hoisted.get(value.operands[0]) !== location) return undefined;
  const setup: string[] = [];
  const candidate = emitter.reuse(emitter.emitValue(value.operands[1]), setup);
  return joinCode(setup, `(${location}${operator}${candidate}&&(${location}=${candidate}))`);
}
