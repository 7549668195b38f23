/** Builds a new value of a type from arguments in `( )` or `{ }`. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import { createExpression, createSequence, type Expression } from '../../typedTree/expressions';
import type { ClassType } from '../../typedTree/symbols';
import {
  getLeafType,
  isArithmetic,
  isCharacterType,
  isDerivedFrom,
  isLibraryClass,
} from '../../typedTree/typeQueries';
import { BOOL, type Type } from '../../typedTree/types';
import { checkAccess } from '../access';
import { createArguments, noteCall } from '../calls/functionCalls';
import { findBestMatch, listCandidates } from '../calls/overloads';
import type { Checker } from '../checker';
import { foldConversion } from '../constantFolding';
import { findTupleConstruction } from '../library/tuples';
import { bindOnce, createDefault, toOwned } from '../values';
import { convertTo, findConversion } from './implicit';
import { Rank, type Conversion } from './ranks';

/** An `implicit` construction, as in `T x = value`, cannot use an `explicit` constructor. */
export type ConstructionStyle = 'implicit' | 'explicit';

export function rejectIncompleteType(checker: Checker, type: Type, line: number): void {
  const leafType = getLeafType(type);
  if (leafType.kind === 'void') reject(line, messages.voidVariable());
  if (leafType.kind !== 'class') return;
  if (!leafType.isComplete) reject(line, messages.incompleteType(leafType.name));
  if (checker.getClassDetails(leafType).isAbstract)
    reject(line, messages.abstractClass(leafType.name));
}

export function isDefaultConstructible(type: Type): boolean {
  const leafType = getLeafType(type);
  if (leafType.kind !== 'class' || leafType.defaultConstructor) return true;
  return (
    leafType.constructors.length === 0 &&
    leafType.bases.every(isDefaultConstructible) &&
    leafType.fields.every(
      field => field.defaultValues || (!field.isReference && isDefaultConstructible(field.type))
    )
  );
}

/** Creates a value that has no initializer. */
export function constructDefault(checker: Checker, type: Type, line: number, isZeroed: boolean) {
  const leafType = getLeafType(type);
  rejectIncompleteType(checker, type, line);
  if (leafType.kind !== 'class') return createDefault(type, line, isZeroed);
  if (!isDefaultConstructible(leafType)) reject(line, messages.noDefaultConstructor(leafType.name));
  const { constructors, scope } = checker.getClassDetails(leafType);
  const overload = constructors.find(({ symbol }) => symbol === leafType.defaultConstructor);
  if (overload) checkAccess(checker, scope, overload.access, `${leafType.name}()`, line);
  if (leafType.defaultConstructor) noteCall(checker, leafType.defaultConstructor, line);
  if (type.kind !== 'class' || !type.defaultConstructor) return createDefault(type, line, isZeroed);
  return createExpression({ kind: 'construct', callee: type.defaultConstructor }, type, line);
}

/** Inside `{ }`, g++ rejects a constant that the target type cannot hold exactly. */
export function findListElementConversion(checker: Checker, value: Expression, type: Type) {
  const conversion = findConversion(checker, value, type);
  if (!conversion || value.kind !== 'constant' || type.kind !== 'integer') return conversion;
  const isNarrowing =
    value.type.kind === 'float' ||
    (isArithmetic(value.type) && foldConversion(value.value, value.type, type) !== value.value);
  const rejectNarrowing = () =>
    reject(value.line, messages.narrowing(String(value.value), type === BOOL ? 'bool' : type.name));
  return isNarrowing ? { rank: conversion.rank, apply: rejectNarrowing } : conversion;
}

export function findConstructorCall(
  checker: Checker,
  type: ClassType,
  values: Expression[],
  line: number,
  isConversion: boolean
): Conversion | undefined {
  const { constructors, scope } = checker.getClassDetails(type);
  const overloads = constructors.filter(
    ({ isExplicit, symbol }) => !(isConversion && isExplicit) && symbol !== type.copyConstructor
  );
  const match = findBestMatch(checker, listCandidates(overloads), values, line, !isConversion);
  if (!match) return undefined;
  const apply = () => {
    const { overload } = match.candidate;
    checkAccess(checker, scope, overload.access, type.name, line);
    noteCall(checker, overload.symbol, line);
    const operands = createArguments(checker, overload, match.conversions);
    return createExpression({ kind: 'construct', callee: overload.symbol }, type, line, operands);
  };
  return { rank: Rank.userDefined, apply };
}

function findCopy(checker: Checker, type: Type, values: Expression[]): Conversion | undefined {
  if (values.length !== 1 || !isDerivedFrom(values[0].type, type)) return undefined;
  const conversion = findConversion(checker, values[0], type);
  return conversion && { rank: conversion.rank, apply: () => toOwned(conversion.apply()) };
}

/** `values` are the arguments in `( )`, or one `list` expression for `{ }`. */
export function findConstruction(
  checker: Checker,
  type: Type,
  values: Expression[],
  line: number,
  style: ConstructionStyle
): Conversion | undefined {
  const list = values.length === 1 && values[0].kind === 'list' ? values[0] : undefined;
  const items = list ? list.operands : values;
  const isConversion = style === 'implicit' && !list;
  if (type.kind === 'text' || type.kind === 'opaque' || type.kind === 'void') return undefined;
  if (
    list?.kind === 'list' &&
    list.designators &&
    !(type.kind === 'class' && checker.getClassDetails(type).isAggregate)
  )
    return undefined;
  if (items.length === 0 && type.kind !== 'array') {
    return { rank: Rank.standard, apply: () => constructDefault(checker, type, line, true) };
  }
  if (type.kind === 'array') return list && checker.findAggregateInitialization(type, list);
  const copy = findCopy(checker, type, items);
  if (copy) return copy;
  if (type.kind === 'library')
    return checker.findLibraryConstruction(type, items, line, list, style);
  if (type.kind !== 'class') {
    if (items.length > 1 || items[0].kind === 'list') return undefined;
    return list
      ? findListElementConversion(checker, items[0], type)
      : findConversion(checker, items[0], type);
  }
  if (!type.isComplete) return undefined;
  if (type.tupleKind) return findTupleConstruction(checker, type, items, line, list !== undefined);
  const { isAggregate, isAbstract } = checker.getClassDetails(type);
  if (isAggregate) return list && checker.findAggregateInitialization(type, list);
  if (isAbstract) return undefined;
  const takesList = type.constructors.some(
    ({ parameterTypes: [first] }) => first && isLibraryClass(first.type, 'initializer_list')
  );
  // Unlike arguments, the values in braces are evaluated from the left.
  const findOrderedCall = () => {
    const effects: Expression[] = [];
    const isOrdered = list && items.filter(item => item.hasSideEffects).length > 1;
    const bound = items.map(item =>
      isOrdered && item.kind !== 'list' && item.hasSideEffects
        ? bindOnce(checker, item, effects)
        : item
    );
    const call = findConstructorCall(checker, type, bound, line, isConversion);
    return call && { rank: call.rank, apply: () => createSequence(effects, call.apply()) };
  };
  const findListCall = () => list && findConstructorCall(checker, type, [list], line, true);
  return (takesList ? findListCall() : undefined) ?? findOrderedCall() ?? findListCall();
}

/** Like `findConstruction`, for `T x(…)`, `T(…)` and `new T(…)`, where failure is an error. */
export function construct(checker: Checker, type: Type, values: Expression[], line: number) {
  rejectIncompleteType(checker, type, line);
  const construction = findConstruction(checker, type, values, line, 'explicit');
  if (construction) return construction.apply();
  if (values[0]?.kind === 'list') {
    // A value that no element can hold is a more exact cause than the list as a whole.
    const leafType = getLeafType(type);
    const hasNumbers =
      type.kind === 'array' && isArithmetic(leafType) && !isCharacterType(leafType);
    for (const item of hasNumbers ? values[0].operands : [])
      if (item.kind !== 'list') convertTo(checker, item, leafType);
    reject(line, messages.listMismatch(type.name));
  }
  const typeNames = values.map(value => value.type.name);
  return reject(line, messages.noMatchingConstructor(type.name, typeNames));
}
