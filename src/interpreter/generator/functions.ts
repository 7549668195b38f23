import { getBody, type Statement } from '../typedTree/statements';
import type { ClosureType, FunctionSymbol, Variable } from '../typedTree/symbols';
import { hasObservableCopy, isObjectType } from '../typedTree/typeQueries';
import { Frame, getFunctionName, type Emitter } from './emitter';
import { emitFuelCheck, estimateCost } from './loopBodies';
import { emitCopy } from './objects';
import { splitBaseCases } from './optimizations/baseCases';
import { canBorrowParameter } from './optimizations/borrowedParameters';
import { DIRECT_DEPTH_LIMIT } from './optimizations/recursion';
import { emitTracedFunction } from './probes';
import { emitHold, emitRootScope, isHeld } from './scopes';
import { getVariableName, isBoxed } from './variables';

function isCopiedByCallee(symbol: FunctionSymbol, parameter: Variable): boolean {
  const { type, isReference } = parameter;
  return (
    isObjectType(type) &&
    !isReference &&
    !hasObservableCopy(type) &&
    !canBorrowParameter(symbol, parameter)
  );
}

function emitBoxing(variable: Variable): string {
  const name = getVariableName(variable);
  return isBoxed(variable) ? `${name}=[${name}];` : '';
}

function emitBody(emitter: Emitter, symbol: FunctionSymbol, statement: Statement): string {
  const copied = symbol.parameters.filter(parameter => isCopiedByCallee(symbol, parameter));
  const copies = copied.map(parameter => {
    const name = getVariableName(parameter);
    const copy = emitCopy(emitter, parameter.type, name);
    return `${name}=${isHeld(parameter) ? emitHold(parameter, copy) : copy};`;
  });
  const body =
    copies.join('') + emitTracedFunction(emitter, () => emitter.emitStatement(statement));
  // Calls without any loop can still take exponential time.
  const fuelCheck = emitter.recursion.canFanOut(symbol)
    ? emitFuelCheck(emitter, String(estimateCost(statement)), symbol.line)
    : '';
  return (
    fuelCheck +
    symbol.parameters.map(emitBoxing).join('') +
    (copied.some(isHeld) ? emitRootScope(emitter, body) : body)
  );
}

export function emitLocals({ locals }: Frame): string {
  return locals.size > 0 ? `var ${[...locals].join()};` : '';
}

function emitForm(emitter: Emitter, symbol: FunctionSymbol, isResumable: boolean): string {
  const enclosing = emitter.frame;
  const frame = new Frame(symbol, isResumable);
  emitter.frame = frame;
  const isSplit = emitter.recursion.isRecursive(symbol) && !emitter.traceMap;
  const [baseCases, rest] = isSplit ? splitBaseCases(symbol) : [[], getBody(symbol)];
  const opening = baseCases.map(statement => emitter.emitStatement(statement)).join('');
  const body = emitBody(emitter, symbol, rest);
  emitter.frame = enclosing;
  const parameters = [...(symbol.self ? [symbol.self] : []), ...symbol.parameters].map(
    getVariableName
  );
  const name = getFunctionName(symbol, isResumable);
  if (isResumable)
    return `function*${name}(${parameters.join()}){${emitLocals(frame)}${opening}${body}}`;
  if (!emitter.recursion.isRecursive(symbol))
    return `function ${name}(${parameters.join()}){${emitLocals(frame)}${body}}`;
  // A library callback passes no depth, and so starts in the generator form.
  const switchOver = `if(!(depth<${DIRECT_DEPTH_LIMIT}))return callStack.run(${getFunctionName(symbol, true)}(${parameters.join()}),${emitter.emitErrorArgument(symbol.line)});`;
  return `function ${name}(${[...parameters, 'depth'].join()}){${emitLocals(frame)}${opening}${switchOver}${body}}`;
}

export function emitFunction(emitter: Emitter, symbol: FunctionSymbol): string {
  const direct = emitForm(emitter, symbol, false);
  if (!emitter.recursion.isRecursive(symbol)) return direct;
  return `${direct}\n${emitForm(emitter, symbol, true)}${getFunctionName(symbol)}.resumable=${getFunctionName(symbol, true)};`;
}

function emitCaptureCopy(emitter: Emitter, variable: Variable): string {
  const value = getVariableName(variable) + (isBoxed(variable) ? '[0]' : '');
  const { type, isReference } = variable;
  if (type.kind === 'closure' || type.kind === 'function')
    return `(${value}.clone?${value}.clone():${value})`;
  return isReference ? value : emitCopy(emitter, type, value);
}

/** A capture by reference is JavaScript's own. A capture by value is a parameter of a wrapper. */
export function emitLambda(
  emitter: Emitter,
  { instances, captures, isMutable }: ClosureType
): string {
  const values = captures.map(({ value }) => emitter.emitOwned(value));
  const [first, ...others] = instances.map(instance => getFunctionName(instance));
  if (!first) return '0';
  const definitions = instances.map(instance => emitFunction(emitter, instance)).join('');
  if (
    captures.length === 0 &&
    instances.length === 1 &&
    !emitter.recursion.isRecursive(instances[0])
  )
    return `(${definitions})`;
  const parameters = captures.map(({ variable }) => getVariableName(variable));
  const setup =
    captures.map(({ variable }) => emitBoxing(variable)).join('') +
    others.map(name => `${first}.${name}=${name};`).join('');
  const copies = captures.map(({ variable }) => emitCaptureCopy(emitter, variable));
  const clone = isMutable ? `${first}.clone=function(){return create(${copies.join()})};` : '';
  return `(function create(${parameters.join()}){${definitions}${setup}${clone}return ${first}})(${values.join()})`;
}
