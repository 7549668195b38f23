/**
 * About half of the calls in a branching recursion end in a base case such as `if (n < 2) return n;`.
 * Those statements go before the function's depth and deadline checks, which such calls then skip.
 * A small one is also tested at the recursive call, which saves making it.
 */
import type { Expression } from '../../typedTree/expressions';
import {
  getBody,
  listChildStatements,
  visitOperands,
  type Statement,
} from '../../typedTree/statements';
import type { FunctionSymbol } from '../../typedTree/symbols';
import { isObjectType } from '../../typedTree/typeQueries';
import { joinCode, type Emitter } from '../emitter';
import { isBoxed } from '../variables';

/** True for code that gives the same result when the generator form evaluates it again. */
function isRepeatable(expression: Expression | undefined): boolean {
  let usesObjects = false;
  if (expression)
    visitOperands(
      expression,
      ({ type, isLvalue }) => (usesObjects ||= isObjectType(type) && !isLvalue)
    );
  return !usesObjects && !expression?.hasSideEffects;
}

function isBaseCase(statement: Statement): boolean {
  if (statement.kind !== 'if' || statement.whenFalse || statement.whenTrue.kind !== 'block')
    return false;
  const [first] = statement.whenTrue.body;
  return first?.kind === 'return' && isRepeatable(statement.condition) && isRepeatable(first.value);
}

/** Splits the body into its leading base cases and the rest. */
export function splitBaseCases(symbol: FunctionSymbol): [Statement[], Statement] {
  const body = getBody(symbol);
  const needsSetup = symbol.parameters.some(
    parameter => isBoxed(parameter) || (isObjectType(parameter.type) && !parameter.isReference)
  );
  if (body.kind !== 'block' || needsSetup) return [[], body];
  const count = Math.max(
    body.body.findIndex(statement => !isBaseCase(statement)),
    0
  );
  return [body.body.slice(0, count), { ...body, body: body.body.slice(count) }];
}

const MAX_INLINED_NODE_COUNT = 12;

/** Tests a function's own small base case where it calls itself, and makes the call only if that fails. */
export function emitInlinedBaseCase(
  emitter: Emitter,
  callee: FunctionSymbol,
  values: string[],
  emitCall: (values: string[]) => string
): string {
  const { frame } = emitter;
  const [baseCase] =
    callee === frame.symbol && !callee.self && !emitter.traceMap ? splitBaseCases(callee)[0] : [];
  const exit = baseCase?.kind === 'if' ? listChildStatements(baseCase.whenTrue)[0] : undefined;
  if (baseCase?.kind !== 'if' || exit?.kind !== 'return') return emitCall(values);
  const nodes: Expression[] = [];
  for (const root of exit.value ? [baseCase.condition, exit.value] : [baseCase.condition])
    visitOperands(root, node => nodes.push(node));
  if (nodes.length > MAX_INLINED_NODE_COUNT) return emitCall(values);

  const setup: string[] = [];
  const names = values.map(value => emitter.reuse(value, setup));
  const { hoisted } = frame;
  const { assumptions } = emitter.ranges;
  frame.hoisted = new Map();
  emitter.ranges.assumptions = new Map();
  for (const node of nodes) {
    const index = node.kind === 'variable' ? callee.parameters.indexOf(node.variable) : -1;
    if (index >= 0) frame.hoisted.set(node, names[index]);
  }
  const code = `(${emitter.emitCondition(baseCase.condition)}?${exit.value ? emitter.emitValue(exit.value) : '0'}:${emitCall(names)})`;
  frame.hoisted = hoisted;
  emitter.ranges.assumptions = assumptions;
  return joinCode(setup, code);
}
