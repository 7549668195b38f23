/**
 * A call costs Hermes as much as ten simple operations. A small function that only tests and
 * returns, such as `isInside` or `lowbit`, becomes a conditional expression at the call. A recursive
 * call gets the function's first base case in that form, and is made only if that does not apply.
 */
import type { Expression } from '../../typedTree/expressions';
import {
  getBody,
  listChildStatements,
  visitOperands,
  type Statement,
} from '../../typedTree/statements';
import type { FunctionSymbol } from '../../typedTree/symbols';
import { hasObservableCopy, isObjectType } from '../../typedTree/typeQueries';
import { joinCode, type Emitter } from '../emitter';
import { isBoxed } from '../variables';
import { isRepeatable, splitBaseCases } from './baseCases';

const MAX_FUNCTION_NODE_COUNT = 40;
const MAX_BASE_CASE_NODE_COUNT = 12;

/** `if (condition) return value;`, or without a condition, a plain `return`. */
type Exit = { condition?: Expression; value?: Expression };

type Inlining = { exits: Exit[]; nodes: Expression[] };

function findReturn(statement: Statement): Exit | undefined {
  if (statement.kind === 'block') return statement.body[0] && findReturn(statement.body[0]);
  return statement.kind === 'return' ? { value: statement.value } : undefined;
}

/** Returns the exits that `statements` consist of, unless they do anything else. */
function listExits([first, ...rest]: Statement[]): Exit[] | undefined {
  if (!first) return [];
  if (first.kind === 'block') return listExits([...first.body, ...rest]);
  const exit = findReturn(first.kind === 'if' ? first.whenTrue : first);
  if (!exit || first.kind !== 'if') return exit && [exit];
  const later = listExits(first.whenFalse ? [first.whenFalse, ...rest] : rest);
  return later && [{ ...exit, condition: first.condition }, ...later];
}

function planInlining(statements: Statement[], maxNodeCount: number): Inlining | undefined {
  const exits = statements.length <= maxNodeCount ? listExits(statements) : undefined;
  const roots = exits?.flatMap(({ condition, value }) => [condition ?? [], value ?? []].flat());
  if (!exits?.length || !roots?.every(isRepeatable)) return undefined;
  const nodes: Expression[] = [];
  for (const root of roots) visitOperands(root, node => nodes.push(node));
  const isSimple = nodes.every(({ kind }) => kind !== 'lambda');
  return isSimple && nodes.length <= maxNodeCount ? { exits, nodes } : undefined;
}

const wholeInlinings = new WeakMap<FunctionSymbol, Inlining | undefined>();

function planWholeInlining(callee: FunctionSymbol): Inlining | undefined {
  const { parameters, result, role } = callee;
  const hasPlainParameters = parameters.every(
    parameter =>
      !isBoxed(parameter) && (parameter.isReference || !hasObservableCopy(parameter.type))
  );
  if (role !== 'ordinary' || !hasPlainParameters || isObjectType(result.type)) return undefined;
  const plan = planInlining(listChildStatements(getBody(callee)), MAX_FUNCTION_NODE_COUNT);
  return plan?.exits.some(({ condition }) => !condition) ? plan : undefined;
}

function findInlining({ frame, traceMap }: Emitter, callee: FunctionSymbol): Inlining | undefined {
  if (traceMap) return undefined;
  if (callee === frame.symbol)
    return planInlining(splitBaseCases(callee)[0].slice(0, 1), MAX_BASE_CASE_NODE_COUNT);
  if (!wholeInlinings.has(callee)) wholeInlinings.set(callee, planWholeInlining(callee));
  return wholeInlinings.get(callee);
}

/** `values` is the code for the object and the arguments. `emitCall` emits what is not inlined. */
export function emitInlinedCall(
  emitter: Emitter,
  callee: FunctionSymbol,
  values: string[],
  emitResult: (result: Expression) => string,
  emitCall: (values: string[]) => string
): string {
  const inlining = findInlining(emitter, callee);
  if (!inlining) return emitCall(values);
  const { frame, ranges } = emitter;
  const setup: string[] = [];
  const names = values.map(value => emitter.reuse(value, setup));
  const parameters = callee.self ? [callee.self, ...callee.parameters] : callee.parameters;
  const { hoisted } = frame;
  frame.hoisted = new Map();
  for (const node of inlining.nodes) {
    const index = node.kind === 'variable' ? parameters.indexOf(node.variable) : -1;
    if (index >= 0) frame.hoisted.set(node, names[index]);
  }
  const emitExits = ([exit, ...later]: Exit[]): string => {
    if (!exit) return emitCall(names);
    const test = exit.condition && emitter.emitCondition(exit.condition);
    const result = exit.value ? emitResult(exit.value) : '0';
    return test ? `(${test}?${result}:${emitExits(later)})` : result;
  };
  const code = ranges.runInContext({ assumptions: new Map() }, () => emitExits(inlining.exits));
  frame.hoisted = hoisted;
  return joinCode(setup, code);
}
