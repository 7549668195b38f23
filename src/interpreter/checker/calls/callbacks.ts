/** Function values: calling one, and turning any callable into one with a given signature. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import {
  createConstant,
  createExpression,
  createPureIntrinsic,
  type Expression,
} from '../../typedTree/expressions';
import type { ClosureType, FunctionSymbol } from '../../typedTree/symbols';
import {
  hasObservableCopy,
  isArithmetic,
  isObjectType,
  isSameType,
} from '../../typedTree/typeQueries';
import {
  byValue,
  createFunctionType,
  type FunctionType,
  type QualifiedType,
} from '../../typedTree/types';
import { UNDEDUCED, type Checker } from '../checker';
import { toArgument } from '../conversions/implicit';
import { Rank, type Conversion } from '../conversions/ranks';
import { callFunctionObject, findStandardOrdering, isFunctionObject } from '../library/orderings';
import {
  followReference,
  getStoredType,
  mayHoldState,
  referToVariable,
  reinterpret,
  rejectStreamWithoutArrows,
  toOwned,
  toValue,
} from '../values';
import { noteCall } from './functionCalls';
import { callMethod, findMethods } from './methods';
import { findBestMatch, rejectCall } from './overloads';
import { synthesizeBody } from './synthesizedBodies';

type Signature = Pick<FunctionType, 'result' | 'parameters'>;

export function referToFunction(
  checker: Checker,
  symbol: FunctionSymbol,
  line: number
): Expression {
  symbol.isAddressTaken = true;
  noteCall(checker, symbol, line);
  const type = createFunctionType(symbol.result, symbol.parameterTypes);
  return createExpression({ kind: 'function', symbol }, type, line);
}

function callWithSignature(
  checker: Checker,
  callable: Expression,
  signature: Signature,
  values: Expression[],
  line: number,
  callee?: FunctionSymbol
) {
  const { parameters, result } = signature;
  const name = (callable.kind === 'variable' && callable.variable.name) || 'this function';
  const candidates = [
    { name, parameterTypes: parameters, requiredCount: parameters.length, priority: 0 },
  ];
  const match =
    findBestMatch(checker, candidates, values, line) ??
    rejectCall(checker, name, candidates, values, line);
  if (result === UNDEDUCED) reject(line, messages.undeducedResult(name));
  const operands = match.conversions.map((conversion, index) =>
    toArgument(checker, conversion.apply(), parameters[index])
  );
  const call = createExpression({ kind: 'callValue', callee }, getStoredType(result), line, [
    toValue(checker, callable),
    ...operands,
  ]);
  return followReference(call, result);
}

/** Calls a function pointer, lambda or function object. */
export function callValue(
  checker: Checker,
  callable: Expression,
  values: Expression[],
  line: number
): Expression {
  const { type } = callable;
  if (type.kind === 'overloadSet') return type.call(values, line);
  if (type.kind === 'function') return callWithSignature(checker, callable, type, values, line);
  if (type.kind === 'closure') {
    const allValues = [...values, ...type.listDefaultValues(values.length)];
    const instance = type.selectInstance(allValues, line);
    const signature = { result: instance.result, parameters: instance.parameterTypes };
    return callWithSignature(checker, callable, signature, allValues, line, instance);
  }
  if (isFunctionObject(type)) return callFunctionObject(checker, type, values, line);
  const methods = findMethods(checker, type, 'operator()');
  if (methods) return callMethod(checker, methods.functions, callable, values, line);
  rejectStreamWithoutArrows(callable, line);
  if (isArithmetic(type) && callable.kind !== 'variable' && values.length === 1)
    reject(line, messages.missingMultiplication());
  return reject(
    line,
    messages.notCallable(callable.kind === 'variable' ? callable.variable.name : type.name)
  );
}

/** True when a caller that passes `given` follows the convention of a callee that takes `taken`. */
function isPassedAlike(given: QualifiedType, taken: QualifiedType): boolean {
  if (!isSameType(given.type, taken.type)) return false;
  if (!isObjectType(given.type) || hasObservableCopy(given.type))
    return given.isReference === taken.isReference;
  return !taken.isReference || taken.isConst || (given.isReference && !given.isConst);
}

function hasSameConvention(callee: Signature, to: Signature): boolean {
  return (
    isSameType(callee.result.type, to.result.type) &&
    callee.result.isReference === to.result.isReference &&
    callee.parameters.length === to.parameters.length &&
    to.parameters.every((parameter, index) => isPassedAlike(parameter, callee.parameters[index]))
  );
}

/** Wraps `callable` in a lambda with the signature of `to`. */
function createAdapter(checker: Checker, callable: Expression, to: FunctionType): Expression {
  const { line } = callable;
  const symbol = checker.createFunction('', line, to.result, to.parameters);
  symbol.role = 'lambda';
  symbol.isAddressTaken = true;
  const variable = { ...checker.createVariable('', byValue(callable.type)), owner: symbol };
  const closure: ClosureType = {
    kind: 'closure',
    name: to.name,
    key: `closure ${symbol.id}`,
    instances: [symbol],
    captures: [{ variable, value: toOwned(callable) }],
    isMutable: callable.type.kind === 'class' || mayHoldState(callable.type),
    listDefaultValues: () => [],
    selectInstance: () => symbol,
  };
  synthesizeBody(checker, symbol, values =>
    callValue(checker, referToVariable(variable, line), values, line)
  );
  return createExpression({ kind: 'lambda', closure }, to, line);
}

function convertCallable(checker: Checker, callable: Expression, to: FunctionType): Expression {
  const { type, line } = callable;
  const ordering = findStandardOrdering(checker, type, to, line);
  if (ordering) return ordering;
  if (type.kind === 'function' && hasSameConvention(type, to)) return reinterpret(callable, to);
  const instance =
    type.kind === 'closure' && type.instances.length === 1 ? type.instances[0] : undefined;
  if (
    !instance ||
    !hasSameConvention({ result: instance.result, parameters: instance.parameterTypes }, to)
  ) {
    return createAdapter(checker, callable, to);
  }
  instance.isAddressTaken = true;
  return createPureIntrinsic('$0', to, line, [toOwned(callable)]);
}

export function findFunctionConversion(
  checker: Checker,
  value: Expression,
  to: FunctionType
): Conversion | undefined {
  const { type } = value;
  const isPlainFunction = type.kind === 'closure' || type.kind === 'overloadSet';
  const isCallableObject =
    type.kind === 'function' ||
    isFunctionObject(type) ||
    !!findMethods(checker, type, 'operator()');
  if (!isPlainFunction && !(isCallableObject && to.isWrapper)) return undefined;
  return { rank: Rank.standard, apply: () => convertCallable(checker, value, to) };
}

/** The value of a name that denotes several functions, as in `transform(…, ::toupper)`. */
export function createOverloadSet(
  name: string,
  line: number,
  call: (values: Expression[], line: number) => Expression
) {
  if (name.startsWith('operator')) rejectUnsupported(line, 'an operator used as a value');
  return createConstant(
    0,
    { kind: 'overloadSet', name: `${name}()`, key: `overloads ${name}`, call },
    line
  );
}
