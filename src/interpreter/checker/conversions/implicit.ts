/** Implicit conversions. Finding one builds nothing, so overload resolution can try many. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import {
  createConstant,
  createExpression,
  createPureIntrinsic,
  markLvalue,
  type Expression,
} from '../../typedTree/expressions';
import {
  getLeafType,
  hasObservableCopy,
  isArithmetic,
  isDerivedFrom,
  isIntegral,
  isLibraryClass,
  isObjectType,
  isSameType,
} from '../../typedTree/typeQueries';
import {
  BOOL,
  byValue,
  DOUBLE,
  FLOAT,
  OFFSET,
  VOID,
  type PointerType,
  type QualifiedType,
  type Type,
} from '../../typedTree/types';
import { checkBaseAccess } from '../access';
import type { Checker } from '../checker';
import { findLibraryConversion, isLibrarySubclass } from '../library/conversions';
import { mayHoldState, reinterpret, toOwned, toReference, toValue } from '../values';
import { convertArithmetic, promoteType } from './arithmetic';
import { CONST_BINDING_PENALTY, Rank, type Conversion } from './ranks';

const TIE_BREAK = 0.1;

export function isNullConstant(value: Expression): boolean {
  const isZero = value.kind === 'constant' && value.value === 0 && value.type.kind === 'integer';
  return isZero || value.type.kind === 'null';
}

function isBaseOf(base: Type, type: Type): boolean {
  return isDerivedFrom(type, base) || isLibrarySubclass(type, base);
}

function bindAsBase(checker: Checker, object: Expression, base: Type): Expression {
  checkBaseAccess(checker, object.type, base, object.line);
  return object;
}

function rankArithmeticConversion(from: Type, to: Type): number | undefined {
  if (to === OFFSET && isIntegral(from)) return Rank.promotion;
  if (!isArithmetic(from) || to.kind === 'enum' || !isArithmetic(to)) return undefined;
  const isPromotion = from === FLOAT ? to === DOUBLE : isSameType(promoteType(from), to);
  return isPromotion ? Rank.promotion : Rank.standard;
}

function rankPointerConversion(value: Expression, to: PointerType): number | undefined {
  const from = value.type;
  if (from.kind !== 'pointer' && from.kind !== 'array') return undefined;
  const target = from.kind === 'array' ? from.element : from.target;
  const isConstTarget = from.kind === 'array' ? value.isConst : from.isConstTarget;
  // g++ still lets a string literal initialize a `char*`.
  if (isConstTarget && !to.isConstTarget && value.kind !== 'bytes') return undefined;
  const tieBreak = isConstTarget === to.isConstTarget ? 0 : TIE_BREAK;
  if (isSameType(target, to.target)) return Rank.exact + tieBreak;
  if (from.kind === 'pointer' && from.isIterator) return undefined;
  if (to.target === VOID) return Rank.standard + TIE_BREAK;
  return isDerivedFrom(target, to.target) ? Rank.standard : undefined;
}

function convertPointer(checker: Checker, pointer: Expression, to: Type): Expression {
  const from = pointer.type;
  if (
    from.kind === 'pointer' &&
    from.target !== VOID &&
    to.kind === 'pointer' &&
    to.target === VOID
  ) {
    checker.erasedTypes.add(getLeafType(from.target));
  }
  if (from.kind === 'pointer' && to.kind === 'pointer')
    checkBaseAccess(checker, from.target, to.target, pointer.line);
  return reinterpret(pointer, to);
}

function isNullable(type: Type): boolean {
  return type.kind === 'pointer'
    ? !type.isIterator
    : type.kind === 'function' || type.kind === 'array';
}

function testForNull(value: Expression): Expression {
  const operands = [value, createConstant(0, value.type, value.line)];
  return createExpression({ kind: 'comparison', operator: '!=' }, BOOL, value.line, operands);
}

function findStandardConversion(
  checker: Checker,
  value: Expression,
  to: Type
): Conversion | undefined {
  const from = value.type;
  if (isSameType(from, to) && from.kind !== 'array' && from.kind !== 'void') {
    return { rank: Rank.exact, apply: () => toValue(checker, value) };
  }
  const arithmeticRank = rankArithmeticConversion(from, to);
  if (arithmeticRank !== undefined) {
    return { rank: arithmeticRank, apply: () => convertArithmetic(toValue(checker, value), to) };
  }
  if (to === BOOL && isNullable(from)) {
    return {
      rank: Rank.standard + 2 * TIE_BREAK,
      apply: () => testForNull(toValue(checker, value)),
    };
  }
  if (isNullable(to) && to.kind !== 'array' && isNullConstant(value)) {
    return { rank: Rank.standard + TIE_BREAK, apply: () => createConstant(0, to, value.line) };
  }
  const pointerRank = to.kind === 'pointer' ? rankPointerConversion(value, to) : undefined;
  if (pointerRank !== undefined) {
    return { rank: pointerRank, apply: () => convertPointer(checker, toValue(checker, value), to) };
  }
  if (isObjectType(to) && isBaseOf(to, from)) {
    // As an lvalue, the object is copied by a receiver that keeps it, which slices it.
    const view = () => createPureIntrinsic('$0', to, value.line, [bindAsBase(checker, value, to)]);
    return { rank: Rank.standard, apply: () => markLvalue(view(), value.isConst) };
  }
  return undefined;
}

/** Finds how `value` becomes a value of type `to`. An object result may still be an lvalue. */
export function findConversion(
  checker: Checker,
  value: Expression,
  to: Type,
  allowsUserDefined = true
): Conversion | undefined {
  if (value.kind === 'list') return checker.findConstruction(to, [value], value.line, 'implicit');
  const conversion =
    findStandardConversion(checker, value, to) ??
    findLibraryConversion(checker, value, to) ??
    (to.kind === 'function' ? checker.findFunctionConversion(value, to) : undefined);
  if (conversion || !allowsUserDefined) return conversion;
  const isConstructible =
    to.kind === 'class' || isLibraryClass(to, 'string') || isLibraryClass(to, 'bitset');
  const userDefined =
    (isConstructible ? checker.findConstruction(to, [value], value.line, 'implicit') : undefined) ??
    checker.findConversionOperator(value, to, false);
  return userDefined && { ...userDefined, rank: Rank.userDefined };
}

/** Finds how `value` binds to a reference, or is read for a `declared` that is not one. */
export function findBinding(
  checker: Checker,
  value: Expression,
  declared: QualifiedType,
  allowsUserDefined = true
): Conversion | undefined {
  const { type, isConst, isRvalueReference } = declared;
  if (!declared.isReference) return findConversion(checker, value, type, allowsUserDefined);
  if (value.isLvalue && isBaseOf(type, value.type)) {
    if (isRvalueReference || (value.isConst && !isConst)) return undefined;
    const rank = isSameType(type, value.type) ? Rank.exact : Rank.standard;
    const tieBreak = isConst && !value.isConst ? CONST_BINDING_PENALTY : 0;
    return { rank: rank + tieBreak, apply: () => bindAsBase(checker, value, type) };
  }
  if (!isConst && !isRvalueReference) return undefined;
  const conversion = findConversion(checker, value, type, allowsUserDefined);
  return conversion && isConst
    ? { ...conversion, rank: conversion.rank + CONST_BINDING_PENALTY }
    : conversion;
}

function rejectConversion(value: Expression, declared: QualifiedType): never {
  const { type, line } = value;
  if (type === VOID) reject(line, messages.voidValue());
  if (value.kind === 'list') reject(line, messages.listMismatch(declared.type.name));
  if (declared.isReference && isSameType(type, declared.type))
    reject(line, messages.referenceNeedsVariable());
  if (value.kind === 'bytes' && isArithmetic(declared.type)) {
    reject(line, messages.stringAsNumber(declared.type.name));
  }
  return reject(line, messages.cannotConvert(type.name, declared.type.name));
}

function bind(checker: Checker, value: Expression, declared: QualifiedType): Expression {
  return (findBinding(checker, value, declared) ?? rejectConversion(value, declared)).apply();
}

export function convertTo(checker: Checker, value: Expression, type: Type): Expression {
  return bind(checker, value, byValue(type));
}

/** Returns what a variable, field or result of type `declared` stores when given `value`. */
export function convertForStorage(checker: Checker, value: Expression, declared: QualifiedType) {
  const bound = bind(checker, value, declared);
  return declared.isReference ? toReference(checker, bound) : toOwned(bound);
}

/** An object passed by value is copied by the callee, which often can skip that, unless it shows. */
export function toArgument(
  checker: Checker,
  bound: Expression,
  parameter: QualifiedType
): Expression {
  if (parameter.isReference) return toReference(checker, bound);
  return hasObservableCopy(parameter.type) || mayHoldState(bound.type) ? toOwned(bound) : bound;
}

/** Converts as a condition does, where an `explicit operator bool` and a stream also qualify. */
export function convertToCondition(checker: Checker, value: Expression): Expression {
  const conversion =
    findConversion(checker, value, BOOL) ?? checker.findConversionOperator(value, BOOL, true);
  if (value.type === VOID) reject(value.line, messages.voidValue());
  return (conversion ?? reject(value.line, messages.notCondition(value.type.name))).apply();
}
