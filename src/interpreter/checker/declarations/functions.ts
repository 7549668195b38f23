import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { Access, FunctionNode, FunctionTypeNode, TypeNode } from '../../parser/ast';
import type { FunctionSymbol } from '../../typedTree/symbols';
import {
  byValue,
  createPointerType,
  getParameterKey,
  INT,
  type QualifiedType,
} from '../../typedTree/types';
import { UNDEDUCED, type Checker } from '../checker';
import { declareEntity, findQualifierScope } from '../names';
import type { FunctionSet, Overload, Scope } from '../scope';
import { checkFunctionBody } from './functionBodies';
import { checkFreeOperator, isOperatorName } from './signatureRules';

/** An array parameter is a pointer, and its first dimension means nothing. */
export function resolveParameterType(checker: Checker, node: TypeNode): QualifiedType {
  const declared = checker.resolveType(
    node.kind === 'array' ? { ...node, length: undefined } : node
  );
  const { type, isConst, isReference } = declared;
  return type.kind === 'array' && !isReference
    ? byValue(createPointerType(type.element, isConst))
    : declared;
}

export function resolveParameterTypes(
  checker: Checker,
  { parameters }: FunctionTypeNode
): QualifiedType[] {
  return parameters.map(({ type, line }) => {
    const declared = resolveParameterType(checker, type);
    return declared.type.kind === 'void' ? reject(line, messages.voidVariable()) : declared;
  });
}

export function resolveResultType(
  checker: Checker,
  { returnType, parameters }: FunctionTypeNode
): QualifiedType {
  if (returnType.kind === 'auto') return UNDEDUCED;
  // `-> decltype(a + b)` may name the parameters, and the first `return` gives the same type.
  if (returnType.kind === 'decltype') {
    const { operand } = returnType;
    if (operand.kind !== 'name' || parameters.some(({ name }) => name === operand.name.identifier))
      return UNDEDUCED;
  }
  return checker.resolveType(returnType);
}

export function createOverload(
  checker: Checker,
  node: FunctionNode,
  parameterTypes: QualifiedType[],
  access: Access = 'public'
): Overload {
  const { name, line, specifiers, type, role } = node;
  const result = resolveResultType(checker, type);
  if (result.type.kind === 'array' && !result.isReference) reject(line, messages.arrayResult());
  const symbol = checker.createFunction(name.identifier, line, result, parameterTypes);
  symbol.role = role === 'conversion' ? 'ordinary' : role;
  symbol.isSynthetic = checker.scope.isInside(checker.libraryScope);
  symbol.isConst = type.isConstMethod;
  const defaultValues = type.parameters.map(parameter => parameter.defaultValue);
  const firstDefaultIndex = defaultValues.findIndex(value => value !== undefined);
  if (firstDefaultIndex >= 0 && defaultValues.includes(undefined, firstDefaultIndex)) {
    reject(line, messages.defaultArgumentOrder());
  }
  return {
    symbol,
    access,
    isExplicit: specifiers.includes('explicit'),
    defaultValues,
    scope: checker.scope,
  };
}

export function getFunctionSet(
  checker: Checker,
  scope: Scope,
  name: string,
  line: number
): FunctionSet {
  const existing = scope.entities.get(name);
  if (existing?.kind === 'functions') return existing;
  const functions: FunctionSet = { kind: 'functions', overloads: [], templates: [] };
  checker.checkInScope(scope, () => declareEntity(checker, name, functions, line));
  return functions;
}

export function hasSameSignature(left: FunctionSymbol, right: FunctionSymbol): boolean {
  const getKey = ({ name, parameterTypes, isConst, result }: FunctionSymbol) =>
    [
      name,
      isConst,
      name === 'operator type' ? result.type.key : '',
      ...parameterTypes.map(getParameterKey),
    ].join();
  return getKey(left) === getKey(right);
}

/** Checks the body now or, inside a class, once the class is complete. */
export function defineFunction(
  checker: Checker,
  symbol: FunctionSymbol,
  node: FunctionNode,
  scope: Scope
): void {
  if (!node.body) return;
  if (symbol.body || checker.lazyBodies.has(symbol))
    reject(node.line, messages.redefinition(symbol.name));
  const checkBody = () => checkFunctionBody(checker, symbol, node, scope);
  if (scope.isInClassTemplate()) checker.lazyBodies.set(symbol, checkBody);
  else if (checker.deferredBodies) checker.deferredBodies.push(checkBody);
  else checkBody();
}

export function listOverloads(
  checker: Checker,
  scope: Scope,
  { role, name, line }: FunctionNode
): Overload[] {
  if (role === 'constructor' && scope.ownerClass)
    return checker.getClassDetails(scope.ownerClass).constructors;
  return getFunctionSet(checker, scope, name.identifier, line).overloads;
}

/** Operators are found by their operands' types, and prototypes in a block name global functions. */
export function getDeclaringScope(checker: Checker, node: FunctionNode): Scope {
  const isGlobal =
    isOperatorName(node.name.identifier) ||
    node.specifiers.includes('friend') ||
    checker.context.symbol !== checker.entry;
  return isGlobal ? checker.globalScope : checker.scope;
}

/** Declares a function that is not a member, or defines a member outside its class. */
export function declareFunction(checker: Checker, node: FunctionNode): void {
  const { name, line } = node;
  const qualifiedScope = findQualifierScope(checker, name.qualifiers, line);
  const scope = qualifiedScope ?? checker.scope;
  const declared = checker.checkInScope(scope, () =>
    createOverload(checker, node, resolveParameterTypes(checker, node.type))
  );
  const { result } = declared.symbol;
  const isMain = name.identifier === 'main' && scope === checker.globalScope;
  if (isMain && (result.type !== INT || result.isConst)) reject(line, messages.mainResultType());
  if (node.type.isConstMethod && !qualifiedScope?.ownerClass)
    reject(line, messages.constOnFunction());
  const overloads = listOverloads(
    checker,
    qualifiedScope ?? getDeclaringScope(checker, node),
    node
  );
  const existing = overloads.find(({ symbol }) => hasSameSignature(symbol, declared.symbol));
  if (!existing && qualifiedScope)
    reject(line, messages.unknownMember(name.qualifiers[0].identifier, name.identifier));
  if (existing && existing.symbol.result.type.key !== declared.symbol.result.type.key) {
    reject(line, messages.conflictingResult(name.identifier));
  }
  if (isMain && !existing && overloads.length > 0) reject(line, messages.redefinition('main'));
  if (!qualifiedScope) checkFreeOperator(declared.symbol);
  const repeatsDefault = existing?.defaultValues.some(
    (value, index) => value && declared.defaultValues[index]
  );
  if (repeatsDefault && checker.context.symbol === checker.entry)
    reject(line, messages.repeatedDefaultArgument(name.identifier));
  if (!existing) overloads.push(declared);
  else if (declared.defaultValues.some(Boolean)) existing.defaultValues = declared.defaultValues;
  defineFunction(checker, (existing ?? declared).symbol, node, scope);
}
