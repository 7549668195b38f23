/** Calls to functions that the learner declared. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { TemplateArgumentNode } from '../../parser/ast';
import { createExpression, type Expression } from '../../typedTree/expressions';
import type { FunctionSymbol } from '../../typedTree/symbols';
import { UNDEDUCED, type Checker } from '../checker';
import { convertForStorage, toArgument } from '../conversions/implicit';
import type { Conversion } from '../conversions/ranks';
import type { FunctionSet, Overload } from '../scope';
import { followReference, getStoredType } from '../values';
import { findBestMatch, listCandidates, type Match, type UserCandidate } from './overloads';
import type { InstantiableCandidate } from './templates';

export type FunctionMatch = Match<UserCandidate | InstantiableCandidate>;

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
