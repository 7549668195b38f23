import type { Expression } from '../typedTree/expressions';
import { visitExpressions, type Statement, type StatementOf } from '../typedTree/statements';
import { getRange } from './arithmetic';
import { getVariableName, type Emitter, type JumpTargets } from './emitter';
import { emitEffect, emitFullExpression, emitValue } from './expressions';
import { emitChunkedLoop, isInnermost } from './optimizations/chunkedLoops';
import { findCountedLoop, type CountedLoop } from './optimizations/countedLoops';
import { intersect, isSafe, SAFE_RANGE, type Range } from './optimizations/valueRanges';
import { emitProbedValue } from './probes';
import { emitStatement, emitTest, emitWithJumpTargets } from './statements';

const NODES_PER_STEP = 50;

/** A loop this short, such as one over four directions, is paid for by the code around it. */
const MAX_UNCHECKED_ITERATION_COUNT = 10;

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
  const code = emitWithJumpTargets(emitter, targets, () => emitStatement(emitter, body));
  if (counted) assumptions.delete(counted.counter);
  return code;
}

/** Like g++, this takes a counter that moves towards its bound not to overflow. */
function hasPlainCounter(emitter: Emitter, loop: CountedLoop): boolean {
  const { counter, update } = loop;
  return (
    !counter.isCaptured &&
    emitter.ranges.isMonotonic(loop) &&
    isSafe(getRange(emitter, update.operands[0]))
  );
}

function emitStep(emitter: Emitter, step: Expression, plainLoop: CountedLoop | undefined): string {
  if (!plainLoop) return emitEffect(emitter, step);
  const { counter, direction, stride } = plainLoop;
  return `${getVariableName(counter)}${direction > 0 ? '+=' : '-='}${emitValue(emitter, stride)}`;
}

function isShort(emitter: Emitter, { update }: CountedLoop, body: Statement): boolean {
  const [min, max] = getRange(emitter, update.operands[0]);
  return max - min <= MAX_UNCHECKED_ITERATION_COUNT && isInnermost(body);
}

export function emitLoop(emitter: Emitter, loop: StatementOf<'loop'>): string {
  const { condition, step, body, line, isSynthetic } = loop;
  const counted = findCountedLoop(loop);
  const plainLoop = counted && hasPlainCounter(emitter, counted) ? counted : undefined;
  const isUnchecked = plainLoop && isShort(emitter, plainLoop, body);
  const fastForm =
    counted && !isUnchecked && !emitter.traceMap ? emitChunkedLoop(emitter, loop, counted) : '';
  const label = emitter.createName('l');
  const test = condition
    ? emitTest(emitter, condition, isSynthetic)
    : emitProbedValue(emitter, 'true', line);
  const stepCode = step && emitFullExpression(emitter, () => emitStep(emitter, step, plainLoop));
  const next = step && stepCode ? emitProbedValue(emitter, stepCode, step.line, isSynthetic) : '';
  const fuelCheck = isUnchecked ? '' : emitFuelCheck(String(estimateCost(body)), line);
  const iteration = `{${fuelCheck}${emitLoopBody(emitter, body, { breakLabel: label, continueLabel: label }, plainLoop)}}`;
  return loop.isDoWhile
    ? `${label}:do${iteration}while(${test});`
    : `${fastForm}${label}:for(;${test};${next})${iteration}`;
}
