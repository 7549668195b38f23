/** Recognises `for (…; i < bound; i += step)`, which the other loop optimisations build on. */
import {
  collectEffects,
  holdsForCallTree,
  noteEffects,
  writesOnlyLocals,
  type Effects,
} from '../../typedTree/effects';
import type { Expression } from '../../typedTree/expressions';
import { visitOperands, type StatementOf } from '../../typedTree/statements';
import type { Variable } from '../../typedTree/symbols';
import { isBoxed, isPrivateVariable } from '../variables';

export type CountedLoop = {
  counter: Variable;
  /** The counter as the condition reads it, possibly converted to a wider type. */
  comparedCounter: Expression;
  direction: 1 | -1;
  isInclusive: boolean;
  bound: Expression;
  /** What each iteration adds to the counter, or subtracts from it. */
  stride: Expression;
  update: Expression;
  /** The effects of the body and the condition. */
  effects: Effects;
};

/** True when the functions that are called change only their own variables. */
export function makesOnlyHarmlessCalls({ callees, hasIndirectCall }: Effects): boolean {
  return (
    !hasIndirectCall && [...callees].every(callee => holdsForCallTree(callee, writesOnlyLocals))
  );
}

/** True when nothing with these effects can change the variable. */
export function isUnchangedBy(variable: Variable, effects: Effects): boolean {
  if (effects.writtenVariables.has(variable) || isBoxed(variable)) return false;
  return isPrivateVariable(variable) || makesOnlyHarmlessCalls(effects);
}

function analyzeLoop({ condition, step, body }: StatementOf<'loop'>): CountedLoop | undefined {
  if (condition?.kind !== 'comparison' || step?.kind !== 'update') return undefined;
  const [comparedCounter, bound] = condition.operands;
  const read = comparedCounter.kind === 'convert' ? comparedCounter.operands[0] : comparedCounter;
  const [target, sum] = step.operands;
  if (read.kind !== 'variable' || target.kind !== 'variable' || read.variable !== target.variable)
    return undefined;
  if (read.type.kind !== 'integer' || bound.type.kind !== 'integer' || read.type.size < 4)
    return undefined;
  if (sum.kind !== 'arithmetic' || sum.operands[0].kind !== 'current') return undefined;
  const direction = condition.operator[0] === '<' ? 1 : -1;
  if (!/^[<>]/.test(condition.operator) || sum.operator !== (direction > 0 ? '+' : '-'))
    return undefined;
  // An unsigned counter really does wrap below zero.
  if (direction < 0 && !bound.type.isSigned) return undefined;
  if (!read.type.isSigned && read.type.size < 8) return undefined;
  const effects = collectEffects(body);
  visitOperands(condition, expression => noteEffects(effects, expression));
  if (!isUnchangedBy(read.variable, effects)) return undefined;
  const isInclusive = condition.operator.endsWith('=');
  return {
    counter: read.variable,
    comparedCounter,
    direction,
    isInclusive,
    bound,
    stride: sum.operands[1],
    update: step,
    effects,
  };
}

const analyzedLoops = new WeakMap<object, CountedLoop | undefined>();

export function findCountedLoop(loop: StatementOf<'loop'>): CountedLoop | undefined {
  if (!analyzedLoops.has(loop))
    analyzedLoops.set(loop, loop.isDoWhile ? undefined : analyzeLoop(loop));
  return analyzedLoops.get(loop);
}
