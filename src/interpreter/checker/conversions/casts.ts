import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import {
  createConstant,
  createPureIntrinsic,
  createSequence,
  markLvalue,
  type Expression,
} from '../../typedTree/expressions';
import { getLeafType, isDerivedFrom, isObjectType } from '../../typedTree/typeQueries';
import { VOID, type PointerType, type QualifiedType, type Type } from '../../typedTree/types';
import type { Checker } from '../checker';
import { castAllocation } from '../library/rawMemory';
import { reinterpret, toValue } from '../values';
import { convertArithmetic } from './arithmetic';
import { findConversion } from './implicit';

function isNumeric(type: Type): boolean {
  return type.kind === 'integer' || type.kind === 'float' || type.kind === 'enum';
}

function areRelated(left: Type, right: Type): boolean {
  return isDerivedFrom(left, right) || isDerivedFrom(right, left);
}

/** Storage is typed, so a pointer can change only to a type that views it the same way. */
function castPointer(checker: Checker, value: Expression, from: PointerType, to: PointerType) {
  const allocation = castAllocation(checker, value, to);
  if (allocation) return allocation;
  const target = getLeafType(to.target);
  const rejectCast = () =>
    rejectUnsupported(value.line, `turning a \`${from.name}\` into a \`${to.name}\``);
  if (from.target === VOID) {
    // The cast certainly restores the original type only if no other type ever became a `void*`.
    checker.finalChecks.push(
      () => [...checker.erasedTypes].every(type => areRelated(type, target)) || rejectCast()
    );
  } else if (target === VOID) {
    checker.erasedTypes.add(getLeafType(from.target));
  } else if (!areRelated(getLeafType(from.target), target)) {
    rejectCast();
  }
  return reinterpret(value, to);
}

/** `(T)value`, `T(value)` and the named casts. */
export function castTo(checker: Checker, operand: Expression, declared: QualifiedType): Expression {
  const { type } = declared;
  const { line } = operand;
  if (type === VOID) return createSequence([operand], createConstant(0, VOID, line));
  if (declared.isReference && operand.isLvalue) {
    if (!areRelated(operand.type, type))
      rejectUnsupported(line, 'a cast to another reference type');
    return markLvalue(reinterpret(operand, type), declared.isConst);
  }
  const conversion = checker.findConversionOperator(operand, type, true);
  if (conversion) return conversion.apply();
  if (isObjectType(type)) return checker.construct(type, [operand], line);
  const value = toValue(checker, operand);
  const from = value.type;
  // A cast reaches a private base class, which an implicit conversion does not.
  const isClassPointer = from.kind === 'pointer' && from.target.kind === 'class';
  if (isClassPointer && type.kind === 'pointer') return castPointer(checker, value, from, type);
  const result =
    isNumeric(from) && isNumeric(type)
      ? convertArithmetic(value, type)
      : findConversion(checker, value, type)?.apply();
  if (result) return result.isLvalue ? createPureIntrinsic('$0', type, line, [result]) : result;
  if (from.kind === 'pointer' && type.kind === 'pointer')
    return castPointer(checker, value, from, type);
  const isAddressCast =
    (from.kind === 'pointer' && type.kind === 'integer' && type.size >= 8) ||
    (from.kind === 'integer' && type.kind === 'pointer');
  if (isAddressCast) rejectUnsupported(line, 'turning an address into a number, or back');
  return reject(line, messages.cannotConvert(from.name, type.name));
}
