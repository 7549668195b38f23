/**
 * Hermes interprets a loop's test and jump like any other code, and they are a third of the work
 * in a tiny loop. Repeating the body runs them once for several iterations.
 */
import type { Expression } from '../../typedTree/expressions';
import {
  visitExpressions,
  visitStatements,
  type Statement,
  type StatementOf,
} from '../../typedTree/statements';
import { isStreamType } from '../../typedTree/typeQueries';
import type { Emitter } from '../emitter';
import { emitFuelCheck, estimateCost } from '../loopBodies';
import { getVariableName } from '../variables';
import type { CountedLoop } from './countedLoops';
import { multiplyCode } from './linearIndices';

const UNROLL_COUNT = 4;
const MAX_NODE_COUNT = 40;

/** Next to a call or a stream operation, the loop's own work is too small to be worth the code. */
function isCostly(node: Expression): boolean {
  return 'callee' in node || node.operands.some(({ type }) => isStreamType(type));
}

export function canUnroll(body: Statement): boolean {
  let nodeCount = 0;
  let hasContinue = false;
  visitExpressions(body, node => (nodeCount += isCostly(node) ? MAX_NODE_COUNT : 1));
  visitStatements(body, ({ kind }) => (hasContinue ||= kind === 'continue'));
  return nodeCount <= MAX_NODE_COUNT && !hasContinue;
}

/** Runs whole groups of iterations up to `last`, and leaves the rest to the loop that follows. */
export function emitUnrolledLoop(
  emitter: Emitter,
  loop: CountedLoop,
  bodyCode: string,
  step: string,
  last: string
): string {
  const counter = getVariableName(loop.counter);
  const limit = emitter.createLocal();
  const [forward, backward, notPast] = loop.direction > 0 ? ['+', '-', '<='] : ['-', '+', '>='];
  const group = `${bodyCode}${counter}${forward}=${step};`.repeat(UNROLL_COUNT);
  return `for(${limit}=${last}${backward}${multiplyCode(String(UNROLL_COUNT - 1), step)};${counter}${notPast}${limit};){${group}}`;
}

/**
 * A loop with an unknown count keeps its test in each iteration, but checks the deadline only after
 * a whole group. The code around it pays for a loop that ends sooner.
 */
export function emitGroupedLoop(
  emitter: Emitter,
  loop: StatementOf<'loop'>,
  label: string,
  test: string,
  iteration: string
): string {
  const group = new Array<string>(UNROLL_COUNT).fill(iteration).join(`if(!${test})break ${label};`);
  const cost = UNROLL_COUNT * estimateCost(loop.body);
  return `${label}:while(${test}){${group}${emitFuelCheck(emitter, String(cost), loop.line)}}`;
}
