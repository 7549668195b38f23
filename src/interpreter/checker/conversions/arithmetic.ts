import { createConstant, createExpression, type Expression } from '../../typedTree/expressions';
import { getIntegerType, isSameType } from '../../typedTree/typeQueries';
import { getBuiltinType, INT, type Type } from '../../typedTree/types';
import { foldConversion } from '../constantFolding';

/** Integer promotion: every type narrower than `int` computes as `int`. */
export function promoteType(type: Type): Type {
  if (type.kind === 'float') return type;
  const integerType = getIntegerType(type);
  return integerType.rank < INT.rank ? INT : integerType;
}

/** The usual arithmetic conversions: the type in which a binary operator computes. */
export function findCommonType(leftType: Type, rightType: Type): Type {
  const left = promoteType(leftType);
  const right = promoteType(rightType);
  if (left.kind === 'float') return right.kind === 'float' && right.size > left.size ? right : left;
  if (left.kind !== 'integer' || right.kind !== 'integer') return right;
  if (left.isSigned === right.isSigned) return left.rank >= right.rank ? left : right;
  const [signed, unsigned] = left.isSigned ? [left, right] : [right, left];
  if (unsigned.rank >= signed.rank) return unsigned;
  return signed.size > unsigned.size ? signed : getBuiltinType(`unsigned ${signed.name}`);
}

/** Converts between integer, enum and floating types. */
export function convertArithmetic(value: Expression, type: Type): Expression {
  if (isSameType(value.type, type)) return value;
  if (value.kind === 'constant') {
    return createConstant(foldConversion(value.value, value.type, type), type, value.line);
  }
  return createExpression({ kind: 'convert' }, type, value.line, [value]);
}
