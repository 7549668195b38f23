/** Initializes arrays and plain structs from `{ }`, where inner braces may be left out. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { createConstant, createExpression, type Expression } from '../../typedTree/expressions';
import type { ClassType, Field } from '../../typedTree/symbols';
import { getLeafCount, getLeafType, isCharacterType } from '../../typedTree/typeQueries';
import { CHAR, createArrayType, type ArrayType, type Type } from '../../typedTree/types';
import type { Checker } from '../checker';
import { foldConversion } from '../constantFolding';
import { toOwned } from '../values';
import { constructDefault, findListElementConversion } from './construction';
import { convertForStorage } from './implicit';
import { Rank, type Conversion } from './ranks';

type Cursor = {
  items: Expression[];
  index: number;
  line: number;
  designators?: (string | undefined)[];
};
type Build = () => Expression;
type Leaf = { index: number; build: Build };

function openList(list: Expression): Cursor {
  return {
    items: list.operands,
    index: 0,
    line: list.line,
    designators: list.kind === 'list' ? list.designators : undefined,
  };
}

function isExhausted(cursor: Cursor): boolean {
  return cursor.index >= cursor.items.length;
}

export function isCharacterArrayLiteral(type: Type, value: Expression | undefined): boolean {
  return type.kind === 'array' && isCharacterType(type.element) && value?.kind === 'bytes';
}

/** Returns the number of elements that the literal fills, its terminator included. */
function planCharacters(
  type: ArrayType,
  literal: Expression,
  start: number,
  leaves: Leaf[]
): number {
  const bytes = literal.kind === 'bytes' ? literal.bytes : '';
  if (typeof type.length === 'number' && bytes.length >= type.length) {
    reject(literal.line, messages.stringTooLong(bytes.length, type.length));
  }
  for (let index = 0; index < bytes.length; index++) {
    const code = foldConversion(bytes.charCodeAt(index), CHAR, type.element);
    leaves.push({
      index: start + index,
      build: () => createConstant(code, type.element, literal.line),
    });
  }
  return bytes.length + 1;
}

/** Takes the elements of `type` from `cursor`. Returns their count, or undefined on a mismatch. */
function planElements(
  checker: Checker,
  type: ArrayType,
  cursor: Cursor,
  start: number,
  leaves: Leaf[]
) {
  if (isCharacterArrayLiteral(type, cursor.items[cursor.index])) {
    return planCharacters(type, cursor.items[cursor.index++], start, leaves);
  }
  const { element } = type;
  const capacity = typeof type.length === 'number' ? type.length : Infinity;
  const stride = getLeafCount(element);
  let count = 0;
  for (; count < capacity && !isExhausted(cursor); count++) {
    if (count > 0 && !stride)
      rejectUnsupported(cursor.line, 'several rows for an array of variable size');
    const index = start + count * (stride ?? 0);
    const cursorIndex = cursor.index;
    if (element.kind === 'array') {
      const inner = enterBraces(cursor);
      if (planElements(checker, element, inner, index, leaves) === undefined) return undefined;
      if (inner !== cursor && !isExhausted(inner))
        reject(inner.line, messages.tooManyValues(element.name));
    } else {
      const build = planValue(checker, element, cursor);
      if (!build) return undefined;
      leaves.push({ index, build });
    }
    if (cursor.index === cursorIndex) return undefined;
  }
  return count;
}

function enterBraces(cursor: Cursor): Cursor {
  return cursor.items[cursor.index].kind === 'list'
    ? openList(cursor.items[cursor.index++])
    : cursor;
}

function planArray(checker: Checker, type: ArrayType, cursor: Cursor): Build | undefined {
  const leaves: Leaf[] = [];
  const count = planElements(checker, type, cursor, 0, leaves);
  if (count === undefined) return undefined;
  const sizedType = type.length === undefined ? createArrayType(type.element, count) : type;
  return () => {
    const { line } = cursor;
    if (leaves.length !== getLeafCount(sizedType))
      constructDefault(checker, getLeafType(type), line, true);
    const leafIndices = leaves.map(leaf => leaf.index);
    const operands = leaves.map(leaf => leaf.build());
    return createExpression({ kind: 'arrayValue', leafIndices }, sizedType, line, operands);
  };
}

function planField(
  checker: Checker,
  owner: ClassType,
  field: Field,
  cursor: Cursor
): Build | undefined {
  const isSkipped = (cursor.designators?.[cursor.index] ?? field.name) !== field.name;
  if (isSkipped || isExhausted(cursor))
    return () => checker.checkFieldDefault(owner, field, cursor.line, true);
  if (!field.isReference) return planValue(checker, field.type, cursor);
  const value = cursor.items[cursor.index++];
  return () => convertForStorage(checker, value, field);
}

function planStruct(checker: Checker, type: ClassType, cursor: Cursor): Build | undefined {
  const builds: Build[] = [];
  for (const field of type.fields) {
    const build = planField(checker, type, field, cursor);
    if (!build) return undefined;
    builds.push(build);
  }
  return () =>
    createExpression(
      { kind: 'aggregate' },
      type,
      cursor.line,
      builds.map(build => build())
    );
}

/** Takes one value of `type` from `cursor`: a single item, or several if its braces are left out. */
function planValue(checker: Checker, type: Type, cursor: Cursor): Build | undefined {
  const item = cursor.items[cursor.index];
  const conversion = findListElementConversion(checker, item, type);
  if (conversion) {
    cursor.index++;
    return () => toOwned(conversion.apply());
  }
  if (item.kind === 'list') return undefined;
  if (type.kind === 'array') return planArray(checker, type, cursor);
  const isAggregate = type.kind === 'class' && checker.getClassDetails(type).isAggregate;
  return isAggregate ? planStruct(checker, type, cursor) : undefined;
}

export function findAggregateInitialization(
  checker: Checker,
  type: ArrayType | ClassType,
  list: Expression
): Conversion | undefined {
  const cursor = openList(list);
  const apply =
    type.kind === 'array' ? planArray(checker, type, cursor) : planStruct(checker, type, cursor);
  if (apply && !isExhausted(cursor) && type.kind === 'array') {
    reject(list.line, messages.tooManyValues(type.name));
  }
  return apply && isExhausted(cursor) ? { rank: Rank.userDefined, apply } : undefined;
}
