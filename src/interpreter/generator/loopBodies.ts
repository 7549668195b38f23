/** A loop's body and its fuel check, which the plain and the chunked form of a loop share. */
import { visitExpressions, type Statement } from '../typedTree/statements';
import { emitWithJumpTargets, getRange, type Emitter, type JumpTargets } from './emitter';
import type { CountedLoop } from './optimizations/countedLoops';
import { intersect, SAFE_RANGE, type Range } from './optimizations/valueRanges';

const NODES_PER_STEP = 50;

/** Counts `cost` steps against the time until the deadline is next polled. */
export function emitFuelCheck(cost: string, line: number): string {
  return `if((fuel-=${cost})<0)fuel=deadline.poll(${line});`;
}

/** The steps of work that one run of `body` counts as. */
export function estimateCost(body: Statement): number {
  let nodeCount = 1;
  visitExpressions(body, () => nodeCount++);
  return Math.ceil(nodeCount / NODES_PER_STEP);
}

/** Inside the body of a `counted` loop, the counter is within `counterRange` and short of its bound. */
export function emitLoopBody(
  emitter: Emitter,
  body: Statement,
  targets: JumpTargets,
  counted?: CountedLoop,
  counterRange: Range = SAFE_RANGE
): string {
  const { assumptions } = emitter.ranges;
  if (counted) {
    const [min, max] = getRange(emitter, counted.bound);
    const gap = counted.isInclusive ? 0 : 1;
    const bounded: Range = counted.direction > 0 ? [-Infinity, max - gap] : [min + gap, Infinity];
    const range = intersect(
      intersect(getRange(emitter, counted.update.operands[0]), bounded),
      counterRange
    );
    if (range[0] <= range[1]) assumptions.set(counted.counter, range);
  }
  const code = emitWithJumpTargets(emitter, targets, () => emitter.emitStatement(body));
  if (counted) assumptions.delete(counted.counter);
  return code;
}
