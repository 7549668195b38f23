/** A loop's body and its fuel check, which the plain and the chunked form of a loop share. */
import { visitExpressions, type Statement } from '../typedTree/statements';
import { emitWithJumpTargets, getRange, type Emitter, type JumpTargets } from './emitter';
import type { CountedLoop } from './optimizations/countedLoops';
import { intersect, SAFE_RANGE, type Range } from './optimizations/intervals';

const NODES_PER_STEP = 50;

/** Counts `cost` steps against the time until the deadline is next polled. */
export function emitFuelCheck(emitter: Emitter, cost: string, line: number): string {
  return `if((fuel-=${cost})<0)fuel=deadline.poll(${emitter.emitErrorArgument(line)});`;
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
  const emit = () => emitWithJumpTargets(emitter, targets, () => emitter.emitStatement(body));
  if (!counted) return emit();
  const [min, max] = getRange(emitter, counted.bound);
  const gap = counted.isInclusive ? 0 : 1;
  const bounded: Range = counted.direction > 0 ? [-Infinity, max - gap] : [min + gap, Infinity];
  const assumptions = new Map(emitter.ranges.context.assumptions);
  assumptions.set(counted.counter, intersect(bounded, counterRange));
  return emitter.ranges.runInContext({ assumptions }, emit);
}
