/**
 * The fast form of an innermost counted loop. It evaluates its bound once, and checks the deadline
 * once for a chunk of iterations instead of in each. A guard decides on entry whether the fast form
 * applies; otherwise the ordinary loop runs.
 */
import {
  visitExpressions,
  visitStatements,
  type Statement,
  type StatementOf,
} from '../../typedTree/statements';
import { getIntegerType } from '../../typedTree/typeQueries';
import { getRange, type Emitter } from '../emitter';
import { emitFuelCheck, emitLoopBody, estimateCost } from '../loopBodies';
import { getVariableName } from '../variables';
import { listRangeTests } from '../wideArithmetic';
import type { CountedLoop } from './countedLoops';
import { multiplyCode } from './linearIndices';
import { LoopGuard } from './loopGuards';
import { LoopInvariants } from './loopInvariants';
import { canUnroll, emitUnrolledLoop } from './unrolling';
import { SAFE_RANGE, type Range } from './intervals';

const CHUNK_LENGTH = 4096;

/** With fewer iterations, the guard costs more than it saves. */
const MIN_ITERATION_COUNT = 6;

/** Within this magnitude, even the square of the counter is an exact number. */
const MAX_COUNTER_MAGNITUDE = 2 ** 26;

/** The body is emitted twice, so a large one is left alone. */
const MAX_BODY_COST = 8;

export function isInnermost(body: Statement): boolean {
  let isSimple = true;
  visitStatements(
    body,
    ({ kind }) => (isSimple &&= kind !== 'loop' && kind !== 'label' && kind !== 'goto')
  );
  visitExpressions(body, ({ kind }) => (isSimple &&= kind !== 'lambda'));
  return isSimple;
}

function emitGuardedBody(emitter: Emitter, guard: LoopGuard, emit: () => string): string {
  const { frame } = emitter;
  frame.hoisted = guard.hoisted;
  frame.hoistedRows = guard.hoistedRows;
  const code = emitter.ranges.runInContext({ provenSmall: guard.provenSmall }, emit);
  frame.hoisted = new Map();
  frame.hoistedRows = new Map();
  return code;
}

/** Returns `if (guard) { fast loop } else `, or nothing if the loop does not qualify. */
export function emitChunkedLoop(
  emitter: Emitter,
  { body, line }: StatementOf<'loop'>,
  loop: CountedLoop
): string {
  const { direction, isInclusive, bound, stride, comparedCounter } = loop;
  if (!isInnermost(body) || estimateCost(body) > MAX_BODY_COST || loop.counter.isCaptured)
    return '';
  // The guard and its variables would slow each call of a search, whose loops are short.
  if ([...loop.effects.callees].some(callee => emitter.recursion.isRecursive(callee))) return '';
  const invariants = new LoopInvariants(loop, body);
  const isPlainStride =
    stride.kind === 'constant' || (stride.kind === 'variable' && invariants.isInvariant(stride));
  if (!invariants.isInvariant(bound) || !isPlainStride) return '';

  const counter = getVariableName(loop.counter);
  const step = emitter.emitValue(stride);
  const [last, chunkLast] = [emitter.createLocal(), emitter.createLocal()];
  const [forward, backward, notPast] = direction > 0 ? ['+', '-', '<='] : ['-', '+', '>='];
  const counterRange = emitter.ranges.getVariableRange(loop.counter);
  const isNonNegative = counterRange[0] >= 0 || !getIntegerType(comparedCounter.type).isSigned;
  const allowed: Range = [isNonNegative ? 0 : -MAX_COUNTER_MAGNITUDE, MAX_COUNTER_MAGNITUDE];
  const getSide = (sign: number): Range =>
    sign > 0 ? [SAFE_RANGE[0], allowed[1]] : [allowed[0], SAFE_RANGE[1]];
  const getDistance = (end: string) => (direction > 0 ? `${end}-${counter}` : `${counter}-${end}`);
  const guard = new LoopGuard(emitter, loop, invariants, last);
  const tests = [
    `(${last}=${emitter.emitFullExpression(() => emitter.emitValue(bound))},true)`,
    ...listRangeTests(counter, counterRange, getSide(-direction)),
    ...listRangeTests(last, getRange(emitter, bound), getSide(direction)),
    `${getDistance(isInclusive ? last : `(${last}${backward}=1)`)}>=${MIN_ITERATION_COUNT}`,
    ...listRangeTests(step, getRange(emitter, stride), [1, MAX_COUNTER_MAGNITUDE]),
  ];
  emitter.ranges.runInContext({ usesFacts: false }, () => guard.visitStatement(body));

  const [breakLabel, continueLabel] = [emitter.createName('l'), emitter.createName('l')];
  const bodyCode = emitGuardedBody(emitter, guard, () =>
    emitLoopBody(emitter, body, { breakLabel, continueLabel }, loop, allowed)
  );
  const cost = estimateCost(body);
  const chunk = `${chunkLast}=${counter}${forward}${multiplyCode(String(CHUNK_LENGTH), step)};if(${last}${notPast}${chunkLast})${chunkLast}=${last};`;
  const scale = `${cost === 1 ? '' : `*${cost}`}${step === '1' ? '' : `/${step}`}`;
  const fuelCheck = emitFuelCheck(emitter, `(${getDistance(chunkLast)})${scale}+1`, line);
  const unrolled = canUnroll(body)
    ? emitUnrolledLoop(emitter, loop, bodyCode, step, chunkLast)
    : '';
  const inner = `${unrolled}${continueLabel}:for(;${counter}${notPast}${chunkLast};${counter}${forward}=${step}){${bodyCode}}`;
  return `if(${[...tests, ...guard.tests].join('&&')})${breakLabel}:do{${chunk}${fuelCheck}${inner}}while(${counter}${notPast}${last});else `;
}
