import type { Expression } from '../typedTree/expressions';
import type { Statement, StatementOf } from '../typedTree/statements';
import { getRange, type Emitter } from './emitter';
import { emitTest } from './expressions';
import { emitFuelCheck, emitLoopBody, estimateCost } from './loopBodies';
import { emitChunkedLoop, isInnermost } from './optimizations/chunkedLoops';
import { findCountedLoop, type CountedLoop } from './optimizations/countedLoops';
import { isSafe } from './optimizations/valueRanges';
import { emitProbedValue } from './probes';
import { getVariableName } from './variables';

/** A loop this short, such as one over four directions, is paid for by the code around it. */
const MAX_UNCHECKED_ITERATION_COUNT = 10;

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
  if (!plainLoop) return emitter.emitEffect(step);
  const { counter, direction, stride } = plainLoop;
  return `${getVariableName(counter)}${direction > 0 ? '+=' : '-='}${emitter.emitValue(stride)}`;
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
  const stepCode = step && emitter.emitFullExpression(() => emitStep(emitter, step, plainLoop));
  const next = step && stepCode ? emitProbedValue(emitter, stepCode, step.line, isSynthetic) : '';
  const fuelCheck = isUnchecked ? '' : emitFuelCheck(String(estimateCost(body)), line);
  const iteration = `{${fuelCheck}${emitLoopBody(emitter, body, { breakLabel: label, continueLabel: label }, plainLoop)}}`;
  return loop.isDoWhile
    ? `${label}:do${iteration}while(${test});`
    : `${fastForm}${label}:for(;${test};${next})${iteration}`;
}
