/** Conversions that involve strings and other library classes. */
import { getLibraryClass } from '../../library/classes';
import { C_STRING_CODE, CREATE_STRING_CODE, GET_TEXT_CODE } from '../../library/strings';
import {
  createExpression,
  createPureIntrinsic,
  type Expression,
} from '../../typedTree/expressions';
import { isCharacterType, isLibraryClass } from '../../typedTree/typeQueries';
import { TEXT, type Type } from '../../typedTree/types';
import type { Checker } from '../checker';
import { Rank, type Conversion } from '../conversions/ranks';
import { getDecayedType, toValue } from '../values';

export function isLibrarySubclass(type: Type, base: Type): boolean {
  if (type.kind !== 'library' || base.kind !== 'library') return false;
  return getLibraryClass(type.className).bases?.includes(base.className) ?? false;
}

export function createText(bytes: string, line: number): Expression {
  return createExpression({ kind: 'bytes', bytes }, TEXT, line);
}

export function createString(checker: Checker, text: Expression): Expression {
  return createPureIntrinsic(
    CREATE_STRING_CODE,
    checker.getLibraryType('string', [], text.line),
    text.line,
    [text]
  );
}

export function isCString(value: Expression): boolean {
  const type = getDecayedType(value);
  return type.kind === 'pointer' && !type.isIterator && isCharacterType(type.target);
}

/** A temporary string goes straight back to its text, so `a + b + c` allocates no objects between. */
function toText(checker: Checker, value: Expression): Expression {
  const { line } = value;
  if (value.kind === 'bytes') return createText(value.bytes.split('\0')[0], line);
  if (value.kind === 'intrinsic' && value.template.code === CREATE_STRING_CODE)
    return value.operands[0];
  if (value.kind === 'intrinsic' && value.template.code === C_STRING_CODE) {
    return createPureIntrinsic('strings.cutAtZero($0)', TEXT, line, [
      toText(checker, value.operands[0]),
    ]);
  }
  if (isCString(value))
    return createPureIntrinsic('cstrings.read($0,$line)', TEXT, line, [toValue(checker, value)]);
  return createPureIntrinsic(GET_TEXT_CODE, TEXT, line, [value]);
}

export function findLibraryConversion(
  checker: Checker,
  value: Expression,
  to: Type
): Conversion | undefined {
  if (to === TEXT && (isLibraryClass(value.type, 'string') || isCString(value))) {
    return { rank: Rank.exact, apply: () => toText(checker, value) };
  }
  if (isLibraryClass(to, 'string') && isCString(value)) {
    return { rank: Rank.userDefined, apply: () => createString(checker, toText(checker, value)) };
  }
  return to.kind === 'class' && to.tupleKind ? checker.findTupleConversion(value, to) : undefined;
}
