import type { Expression } from '../typedTree/expressions';
import { visitExpressions, type Statement, type StatementOf } from '../typedTree/statements';
import { getVariableName, type Emitter } from './emitter';
import { emitEffect, emitFullExpression, emitValue } from './expressions';
import { findCountedLoop, type CountedLoop } from './optimizations/countedLoops';
import { emitChunkedLoop } from './optimizations/chunkedLoops';
import { isSafe } from './optimizations/valueRanges';
import { emitProbedValue } from './probes';
import { emitStatement, emitTest, emitWithJumpTargets } from './statements';
import { getRange } from './arithmetic';

const NODES_PER_STEP = 50;

/** Counts `cost` steps against the time until the deadline is next polled. */
export function emitFuelCheck(cost: string, line: number): string {
  return `if(${cost === '1' ? '--fuel' : `(fuel-=${cost})`}<0)fuel=deadline.poll(${line});`;
}

/** The steps of work that one run of `body` counts as. */
export function estimateCost(body: Statement): number {
  let nodeCount = 1;
  visitExpressions(body, () => nodeCount++);
  return Math.ceil(nodeCount / NODES_PER_STEP);
}

/** Like g++, this takes a counter that moves towards its bound not to overflow. */
export function emitCounterStep(
  emitter: Emitter,
  { counter, direction, stride }: CountedLoop
): string {
  return `${getVariableName(counter)}${direction > 0 ? '+=' : '-='}${emitValue(emitter, stride)}`;
}

export function hasPlainCounter(emitter: Emitter, loop: CountedLoop): boolean {
  return emitter.ranges.isMonotonic(loop) && isSafe(getRange(emitter, loop.update.operands[0]));
}

function emitStep(emitter: Emitter, loop: StatementOf<'loop'>, step: Expression): string {
  const counted = findCountedLoop(loop);
  const isPlain = counted && hasPlainCounter(emitter, counted);
  const code = emitFullExpression(emitter, () =>
    isPlain ? emitCounterStep(emitter, counted) : emitEffect(emitter, step)
  );
  return emitProbedValue(emitter, code, step.line, loop.isSynthetic);
}

export function emitLoop(emitter: Emitter, loop: StatementOf<'loop'>): string {
  const { condition, step, body, line, isSynthetic } = loop;
  const chunked = emitter.traceMap ? undefined : emitChunkedLoop(emitter, loop);
  if (chunked) return chunked;
  const label = emitter.createName('l');
  const test = condition
    ? emitTest(emitter, condition, isSynthetic)
    : emitProbedValue(emitter, 'true', line);
  const next = step ? emitStep(emitter, loop, step) : '';
  const bodyCode = emitWithJumpTargets(emitter, { breakLabel: label, continueLabel: label }, () =>
    emitStatement(emitter, body)
  );
  const iteration = `{${emitFuelCheck(String(estimateCost(body)), line)}${bodyCode}}`;
  return loop.isDoWhile
    ? `${label}:do${iteration}while(${test});`
    : `${label}:for(;${test};${next})${iteration}`;
}
