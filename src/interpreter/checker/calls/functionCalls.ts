/** Calls to functions that the learner declared. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { Access, TemplateArgumentNode } from '../../parser/ast';
import { createExpression, type Expression } from '../../typedTree/expressions';
import type { FunctionSymbol } from '../../typedTree/symbols';
import { isDerivedFrom } from '../../typedTree/typeQueries';
import { UNDEDUCED, type Checker, type FunctionContext } from '../checker';
import { convertForStorage, toArgument } from '../conversions/implicit';
import type { Conversion } from '../conversions/ranks';
import type { FunctionSet, Overload, Scope } from '../scope';
import { followReference, getStoredType } from '../values';
import { findBestMatch, listCandidates, type Match, type UserCandidate } from './overloads';
import type { InstantiableCandidate } from './templates';

export type FunctionMatch = Match<UserCandidate | InstantiableCandidate>;

/** Returns the context of the named function that contains the current lambda, if any. */
export function getOutermostContext(context: FunctionContext): FunctionContext {
  return context.lambda ? getOutermostContext(context.lambda.enclosing) : context;
}

/** `scope` is that of the class which declares the member `name`. */
export function checkAccess(
  checker: Checker,
  scope: Scope,
  access: Access,
  name: string,
  line: number
) {
  const owner = scope.ownerClass;
  if (access === 'public' || !owner) return;
  const { friendNames } = checker.getClassDetails(owner);
  const { symbol } = getOutermostContext(checker.context);
  if (friendNames.has(symbol.name)) return;
  for (let current: Scope | undefined = checker.scope; current; current = current.parent) {
    const accessor = current.ownerClass;
    if (!accessor) continue;
    if (accessor === owner || friendNames.has(accessor.name)) return;
    if (access === 'protected' && isDerivedFrom(accessor, owner)) return;
  }
  reject(line, messages.inaccessibleMember(name, owner.name, access));
}

export function checkLazyBody(checker: Checker, symbol: FunctionSymbol): void {
  const checkBody = checker.lazyBodies.get(symbol);
  checker.lazyBodies.delete(symbol);
  checkBody?.();
}

/** Requires that `symbol` has a body by the end of the program. */
export function noteCall(checker: Checker, symbol: FunctionSymbol, line: number): void {
  if (symbol.body) return;
  if (symbol.result === UNDEDUCED) checkLazyBody(checker, symbol);
  else checker.requestedBodies.push(symbol);
  checker.finalChecks.push(() => {
    if (!symbol.body) reject(line, messages.missingBody(symbol.name));
  });
}

/** Converts the arguments and appends the default values. */
export function createArguments(checker: Checker, overload: Overload, conversions: Conversion[]) {
  return overload.symbol.parameterTypes.map((parameter, index) => {
    const defaultValue = overload.defaultValues[index];
    if (index < conversions.length || !defaultValue) {
      return toArgument(checker, conversions[index].apply(), parameter);
    }
    const value = checker.checkInScope(overload.scope, () => checker.checkExpression(defaultValue));
    return convertForStorage(checker, value, parameter);
  });
}

export function createCall(
  callee: FunctionSymbol,
  operands: Expression[],
  line: number,
  isVirtual = false
) {
  if (callee.result === UNDEDUCED) reject(line, messages.undeducedResult(callee.name));
  const type = getStoredType(callee.result);
  const call = createExpression({ kind: 'call', callee, isVirtual }, type, line, operands);
  return followReference(call, callee.result);
}

export function listFunctionCandidates(
  checker: Checker,
  functions: FunctionSet,
  values: Expression[],
  templateArguments?: TemplateArgumentNode[]
) {
  return [
    ...(templateArguments ? [] : listCandidates(functions.overloads)),
    ...checker.listTemplateCandidates(functions.templates, values, templateArguments ?? []),
  ];
}

export function matchFunction(
  checker: Checker,
  functions: FunctionSet,
  values: Expression[],
  line: number,
  allowsUserDefined = true
) {
  const candidates = listFunctionCandidates(checker, functions, values);
  return findBestMatch(checker, candidates, values, line, allowsUserDefined);
}

export function getMatchedOverload({ candidate }: FunctionMatch, line: number): Overload {
  return 'overload' in candidate ? candidate.overload : candidate.instantiate(line);
}

/** Calls the function that `match` chose, which needs no object. */
export function callFunction(checker: Checker, match: FunctionMatch, line: number): Expression {
  const overload = getMatchedOverload(match, line);
  noteCall(checker, overload.symbol, line);
  return createCall(overload.symbol, createArguments(checker, overload, match.conversions), line);
}
