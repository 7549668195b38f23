import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { MAX_INSTANTIATION_DEPTH } from '../../limits';
import type { CaptureNode, LambdaNode } from '../../parser/ast';
import { createName } from '../../parser/names';
import { createExpression, type Expression } from '../../typedTree/expressions';
import type { ClosureType, FunctionSymbol } from '../../typedTree/symbols';
import { getParameterKey, type QualifiedType } from '../../typedTree/types';
import { containsAuto, deduceAuto } from '../calls/templates';
import type { Checker, LambdaContext } from '../checker';
import { convertForStorage } from '../conversions/implicit';
import { checkFunctionBody } from '../declarations/functionBodies';
import { resolveParameterType, resolveResultType } from '../declarations/functions';
import { Scope } from '../scope';
import { getDecayedType } from '../values';
import { checkName } from './variables';

/** Declares `[name = value]` in `scope`, and checks that any other captured name exists. */
function checkCapture(
  checker: Checker,
  capture: CaptureNode,
  closure: ClosureType,
  scope: Scope,
  line: number
) {
  const { name, isReference } = capture;
  if (!capture.value) {
    checkName(checker, createName(name, line));
    return;
  }
  const value = checker.checkExpression(capture.value);
  const declared = {
    type: getDecayedType(value),
    isConst: !closure.isMutable && !isReference,
    isReference,
  };
  // No owner: only this lambda can see the name, so it needs no capturing.
  const variable = { ...checker.createVariable(name, declared), owner: undefined };
  closure.captures.push({ variable, value: convertForStorage(checker, value, declared) });
  scope.entities.set(name, { kind: 'variable', variable });
}

function deduceParameterTypes(
  checker: Checker,
  node: LambdaNode,
  values: Expression[],
  line: number
) {
  const { parameters } = node.type;
  return parameters.map((parameter, index): QualifiedType => {
    if (!containsAuto(parameter.type)) return resolveParameterType(checker, parameter.type);
    if (values.length !== parameters.length) {
      reject(line, messages.wrongArgumentCount('lambda', parameters.length, values.length));
    }
    return (
      deduceAuto(checker, parameter.type, values[index]) ?? reject(line, messages.cannotDeduce())
    );
  });
}

export function checkLambda(checker: Checker, node: LambdaNode): Expression {
  const scope = new Scope(checker.scope);
  const instancesByKey = new Map<string, FunctionSymbol>();
  const isGeneric = node.type.parameters.some(({ type }) => containsAuto(type));

  function selectInstance(values: Expression[], line: number): FunctionSymbol {
    if (!isGeneric && closure.instances.length > 0) return closure.instances[0];
    const parameterTypes = checker.checkInScope(scope, () =>
      deduceParameterTypes(checker, node, values, line)
    );
    const key = parameterTypes.map(getParameterKey).join();
    const existing = instancesByKey.get(key);
    if (existing) return existing;
    if (instancesByKey.size > MAX_INSTANTIATION_DEPTH)
      rejectUnsupported(line, 'deeply recursive templates');
    const result = checker.checkInScope(scope, () => resolveResultType(checker, node.type));
    const symbol = checker.createFunction('lambda', node.line, result, parameterTypes);
    symbol.role = 'lambda';
    symbol.isSynthetic =
      lambda.enclosing.symbol.isSynthetic && lambda.enclosing.symbol !== checker.entry;
    instancesByKey.set(key, symbol);
    closure.instances.push(symbol);
    checkFunctionBody(checker, symbol, node, scope, lambda);
    return symbol;
  }

  const closure: ClosureType = {
    kind: 'closure',
    name: 'lambda',
    key: `closure ${checker.createId()}`,
    instances: [],
    captures: [],
    isMutable: node.isMutable,
    listDefaultValues: givenCount =>
      node.type.parameters
        .slice(givenCount)
        .flatMap(({ defaultValue }) =>
          defaultValue
            ? checker.checkInScope(scope, () => checker.checkExpression(defaultValue))
            : []
        ),
    selectInstance,
  };
  const lambda: LambdaContext = { node, closure, enclosing: checker.context, copies: new Map() };
  for (const capture of node.captures) checkCapture(checker, capture, closure, scope, node.line);
  if (!isGeneric) selectInstance([], node.line);
  return createExpression({ kind: 'lambda', closure }, closure, node.line);
}
