/**
 * Hermes interprets a loop's test and jump like any other code, and they are a third of the work
 * in a tiny loop. Repeating the body runs them once for several iterations.
 */
import { visitExpressions, visitStatements, type Statement } from '../../typedTree/statements';
import type { Emitter } from '../emitter';
import { getVariableName } from '../variables';
import type { CountedLoop } from './countedLoops';

const UNROLL_COUNT = 4;
const MAX_NODE_COUNT = 40;

export function canUnroll(body: Statement): boolean {
  let nodeCount = 0;
  let hasContinue = false;
  visitExpressions(body, () => nodeCount++);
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
  return `for(${limit}=${last}${backward}${UNROLL_COUNT - 1}*${step};${counter}${notPast}${limit};){${group}}`;
}
