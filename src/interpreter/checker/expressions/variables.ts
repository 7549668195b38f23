/** Names used as values. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { NameNode } from '../../parser/ast';
import { createConstant, createExpression, type Expression } from '../../typedTree/expressions';
import type { ClassType, Variable } from '../../typedTree/symbols';
import { isDerivedFrom } from '../../typedTree/typeQueries';
import { checkAccess, getOutermostContext } from '../access';
import { createOverloadSet, referToFunction } from '../calls/callbacks';
import type { Checker, FunctionContext } from '../checker';
import { checkLibraryValue } from '../library/constants';
import { lookUpName, rejectAmbiguousName } from '../names';
import type { FunctionSet, Lookup } from '../scope';
import { referToVariable, toOwned } from '../values';
import { referToMember } from './members';

/** Returns the variable that stands for `variable` in `context`, capturing it in each lambda between. */
export function captureVariable(
  checker: Checker,
  context: FunctionContext,
  variable: Variable,
  line: number
): Variable {
  const { lambda, symbol } = context;
  if (
    !variable.owner ||
    variable.owner === symbol ||
    lambda?.closure.instances.includes(variable.owner)
  )
    return variable;
  const capture = lambda?.node.captures.find(({ name }) => name === variable.name);
  if (!lambda || (!capture && !lambda.node.defaultCapture))
    reject(line, messages.notCaptured(variable.name));
  const outer = captureVariable(checker, lambda.enclosing, variable, line);
  if (capture ? capture.isReference : lambda.node.defaultCapture === '&') {
    outer.isCaptured = true;
    return outer;
  }
  const existingCopy = lambda.copies.get(outer);
  if (existingCopy) return existingCopy;
  const { type } = outer;
  const isConst = outer.isConst || !lambda.closure.isMutable;
  const copy = {
    ...checker.createVariable(outer.name, { type, isConst, isReference: false }),
    owner: symbol,
    isCaptured: true,
  };
  const source = referToVariable(outer, line);
  const value =
    type.kind === 'array'
      ? createExpression({ kind: 'copy' }, type, line, [source])
      : toOwned(source);
  lambda.copies.set(outer, copy);
  lambda.closure.captures.push({ variable: copy, value });
  return copy;
}

/** Returns `*this`, if there is one and it is an `ownerClass`. */
export function findSelf(
  checker: Checker,
  line: number,
  ownerClass?: ClassType
): Expression | undefined {
  const { self } = getOutermostContext(checker.context).symbol;
  if (!self || (ownerClass && !isDerivedFrom(self.type, ownerClass))) return undefined;
  return referToVariable(self, line);
}

export function checkVariableUse(checker: Checker, variable: Variable, line: number): Expression {
  const { constant, owner } = variable;
  if (constant !== undefined && owner && owner !== checker.context.symbol) {
    return createConstant(constant, variable.type, line);
  }
  if (checker.undefinedVariables.has(variable)) {
    checker.finalChecks.push(() => {
      if (checker.undefinedVariables.has(variable))
        reject(line, messages.undefinedVariable(variable.name));
    });
  }
  return referToVariable(captureVariable(checker, checker.context, variable, line), line);
}

function checkFunctionName(
  checker: Checker,
  name: NameNode,
  functions: FunctionSet,
  { scope }: Lookup
) {
  const { overloads, templates } = functions;
  const { identifier, line } = name;
  if (overloads.some(({ symbol }) => !symbol.isStatic)) {
    if (name.qualifiers.length > 0) rejectUnsupported(line, 'pointers to members');
    reject(line, messages.methodNotCalled(identifier));
  }
  if (overloads.length === 1 && templates.length === 0) {
    checkAccess(checker, scope, overloads[0].access, identifier, line);
    return referToFunction(checker, overloads[0].symbol, line);
  }
  return createOverloadSet(identifier, line, (values, callLine) =>
    checker.callNamedFunction(name, functions, values, callLine)
  );
}

export function checkName(checker: Checker, name: NameNode): Expression {
  const { identifier, line } = name;
  const lookup = lookUpName(checker, name);
  if (!lookup) return checkLibraryValue(checker, name);
  const { entity, scope } = lookup;
  if (entity.kind === 'functions') return checkFunctionName(checker, name, entity, lookup);
  rejectAmbiguousName(checker, name, lookup);
  switch (entity.kind) {
    case 'variable':
      checkAccess(checker, scope, entity.access ?? 'public', identifier, line);
      return checkVariableUse(checker, entity.variable, line);
    case 'constant':
      return { ...entity.value, line };
    case 'field': {
      const self =
        findSelf(checker, line, scope.ownerClass) ??
        reject(line, messages.memberWithoutObject(identifier));
      return referToMember(checker, self, lookup, name);
    }
    default:
      return reject(line, messages.typeAsValue());
  }
}
