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

export type CounterStep = {
  counter: Variable;
  direction: 1 | -1;
  /** What each iteration adds to the counter, or subtracts from it. */
  stride: Expression;
  update: Expression;
};

export type CountedLoop = CounterStep & {
  /** The counter as the condition reads it, possibly converted to a wider type. */
  comparedCounter: Expression;
  isInclusive: boolean;
  bound: Expression;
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

/** Matches a `for` loop's `i += stride` or `i -= stride`, on an integer of at least 32 bits. */
function matchStep({ step }: StatementOf<'loop'>): CounterStep | undefined {
  if (step?.kind !== 'update') return undefined;
  const [target, sum] = step.operands;
  if (target.kind !== 'variable' || target.type.kind !== 'integer' || target.type.size < 4)
    return undefined;
  if (sum.kind !== 'arithmetic' || sum.operands[0].kind !== 'current') return undefined;
  if (sum.operator !== '+' && sum.operator !== '-') return undefined;
  const direction = sum.operator === '+' ? 1 : -1;
  // An unsigned counter really does wrap.
  if (!target.type.isSigned && (target.type.size < 8 || direction < 0)) return undefined;
  return { counter: target.variable, direction, stride: sum.operands[1], update: step };
}

/** The step of a counted loop, or else a step of one, as in `for (i = 2; i * i <= n; i++)`. */
export function findCounterStep(loop: StatementOf<'loop'>): CounterStep | undefined {
  const step = findCountedLoop(loop) ?? matchStep(loop);
  const isUnit = step?.stride.kind === 'constant' && step.stride.value === 1;
  return step && (isUnit || 'bound' in step) ? step : undefined;
}

function analyzeLoop(loop: StatementOf<'loop'>): CountedLoop | undefined {
  const { condition, body } = loop;
  const step = matchStep(loop);
  if (!step || condition?.kind !== 'comparison') return undefined;
  const [comparedCounter, bound] = condition.operands;
  const read = comparedCounter.kind === 'convert' ? comparedCounter.operands[0] : comparedCounter;
  if (read.kind !== 'variable' || read.variable !== step.counter) return undefined;
  if (condition.operator[0] !== (step.direction > 0 ? '<' : '>')) return undefined;
  if (bound.type.kind !== 'integer' || (step.direction < 0 && !bound.type.isSigned))
    return undefined;
  const effects = collectEffects(body);
  visitOperands(condition, expression => noteEffects(effects, expression));
  if (!isUnchangedBy(step.counter, effects)) return undefined;
  return {
    ...step,
    comparedCounter,
    isInclusive: condition.operator.endsWith('='),
    bound,
    effects,
  };
}

const analyzedLoops = new WeakMap<object, CountedLoop | undefined>();

export function findCountedLoop(loop: StatementOf<'loop'>): CountedLoop | undefined {
  if (!analyzedLoops.has(loop))
    analyzedLoops.set(loop, loop.isDoWhile ? undefined : analyzeLoop(loop));
  return analyzedLoops.get(loop);
}
