/**
 * About half of the calls in a branching recursion end in a base case such as `if (n < 2) return n;`.
 * Those statements go before the function's depth and deadline checks, which such calls then skip.
 */
import type { Expression } from '../../typedTree/expressions';
import { getBody, visitOperands, type Statement } from '../../typedTree/statements';
import type { FunctionSymbol, Variable } from '../../typedTree/symbols';
import { isObjectType } from '../../typedTree/typeQueries';
import { isBoxed } from '../variables';

/** True for code that changes and creates nothing, so that it can be evaluated again or elsewhere. */
export function isRepeatable(expression: Expression | undefined): boolean {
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

function needsSetup(parameter: Variable): boolean {
  return isBoxed(parameter) || (isObjectType(parameter.type) && !parameter.isReference);
}

/** Splits the body into its leading base cases and the rest. */
export function splitBaseCases(symbol: FunctionSymbol): [Statement[], Statement] {
  const body = getBody(symbol);
  if (body.kind !== 'block' || symbol.parameters.some(needsSetup)) return [[], body];
  const count = Math.max(
    body.body.findIndex(statement => !isBaseCase(statement)),
    0
  );
  return [body.body.slice(0, count), { ...body, body: body.body.slice(count) }];
}
