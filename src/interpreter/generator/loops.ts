import type { Expression } from '../typedTree/expressions';
import type { Statement, StatementOf } from '../typedTree/statements';
import type { Emitter } from './emitter';
import { emitTest } from './expressions';
import { emitFuelCheck, emitLoopBody, estimateCost } from './loopBodies';
import { emitChunkedLoop, isInnermost } from './optimizations/chunkedLoops';
import {
  findCountedLoop,
  findCounterStep,
  type CountedLoop,
  type CounterStep,
} from './optimizations/countedLoops';
import { isSafe } from './optimizations/intervals';
import { canUnroll, emitGroupedLoop } from './optimizations/unrolling';
import { emitProbedValue } from './probes';
import { getVariableName, isBoxed } from './variables';

/** A loop this short, such as one over four directions, is paid for by the code around it. */
const MAX_UNCHECKED_ITERATION_COUNT = 10;

/** Like g++, this takes the counter of a `for` loop not to overflow. */
function hasPlainCounter(emitter: Emitter, step: CounterStep): boolean {
  const { counter } = step;
  return (
    !counter.isCaptured &&
    !isBoxed(counter) &&
    emitter.ranges.isMonotonic(step) &&
    isSafe(emitter.ranges.getVariableRange(counter))
  );
}

function emitStep(emitter: Emitter, step: Expression, plainStep: CounterStep | undefined): string {
  if (!plainStep) return emitter.emitEffect(step);
  const { counter, direction, stride } = plainStep;
  return `${getVariableName(counter)}${direction > 0 ? '+=' : '-='}${emitter.emitValue(stride)}`;
}

function isShort(emitter: Emitter, { counter }: CountedLoop, body: Statement): boolean {
  const [min, max] = emitter.ranges.getVariableRange(counter);
  return max - min <= MAX_UNCHECKED_ITERATION_COUNT && isInnermost(body);
}

export function emitLoop(emitter: Emitter, loop: StatementOf<'loop'>): string {
  const { condition, step, body, line, isSynthetic } = loop;
  const counted = findCountedLoop(loop);
  const counterStep = findCounterStep(loop);
  const plainStep = counterStep && hasPlainCounter(emitter, counterStep) ? counterStep : undefined;
  const plainLoop = plainStep && counted;
  const isUnchecked = plainLoop && isShort(emitter, plainLoop, body);
  const fastForm =
    counted && !isUnchecked && !emitter.traceMap ? emitChunkedLoop(emitter, loop, counted) : '';
  const label = emitter.createName('l');
  const test = condition
    ? emitTest(emitter, condition, isSynthetic)
    : emitProbedValue(emitter, 'true', line);
  const stepCode = step && emitter.emitFullExpression(() => emitStep(emitter, step, plainStep));
  const next = step && stepCode ? emitProbedValue(emitter, stepCode, step.line, isSynthetic) : '';
  const bodyCode = emitLoopBody(
    emitter,
    body,
    { breakLabel: label, continueLabel: label },
    plainLoop
  );
  const isGrouped = !isUnchecked && !fastForm && !loop.isDoWhile && !emitter.traceMap;
  if (isGrouped && isInnermost(body) && canUnroll(body))
    return emitGroupedLoop(emitter, loop, label, test, `${bodyCode}${next};`);
  const fuelCheck = isUnchecked ? '' : emitFuelCheck(emitter, String(estimateCost(body)), line);
  return loop.isDoWhile
    ? `${label}:do{${fuelCheck}${bodyCode}}while(${test});`
    : `${fastForm}${label}:for(;${test};${next}){${fuelCheck}${bodyCode}}`;
}
