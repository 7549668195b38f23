/** `memset`, `memcpy` and `malloc`, which count bytes although storage here holds typed values. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import {
  createConstant,
  createIntrinsic,
  createPureIntrinsic,
  type Expression,
} from '../../typedTree/expressions';
import { containsType, getLeafType, getSize, isSameType } from '../../typedTree/typeQueries';
import {
  createPointerType,
  INT,
  OFFSET,
  VOID,
  type PointerType,
  type Type,
} from '../../typedTree/types';
import { requireArgumentCount } from '../calls/overloads';
import type { Checker } from '../checker';
import { isDefaultConstructible } from '../conversions/construction';
import { convertTo } from '../conversions/implicit';
import { allocateArray } from '../expressions/heap';
import { createArithmetic } from '../expressions/operators';
import { createTraits, toValue } from '../values';
import type { SpecialForm } from './specialForms';

/** Stands for `malloc` until a cast gives the memory a type. */
const UNTYPED_ALLOCATION = 'fail.untypedAllocation($line)';

function requirePlainData(type: Type, name: string, line: number): void {
  const isPolymorphic = containsType(
    type,
    part => part.kind === 'class' && part.virtualFunctions.size > 0
  );
  // An all-zero `vector` is an empty one, which programs rely on to clear adjacency lists.
  const isOpaque = (part: Type) =>
    part.kind === 'library' && !(name === 'memset' && part.className === 'vector');
  if (type === VOID || containsType(type, isOpaque) || isPolymorphic)
    rejectUnsupported(line, `\`${name}\` on a \`${type.name}\``);
}

function getPointee(pointer: Expression, name: string): Type {
  const { type, line } = pointer;
  if (type.kind !== 'pointer')
    reject(line, messages.wrongArgumentType(name, 1, 'array', type.name));
  const leafType = getLeafType(type.target);
  requirePlainData(leafType, name, line);
  return leafType;
}

export const lowerMemset: SpecialForm = (checker, values, line, name) => {
  requireArgumentCount(name, values, 3);
  const target = toValue(checker, values[0]);
  const traits = createTraits(getPointee(target, 'memset'), line);
  const operands = [
    target,
    convertTo(checker, values[1], INT),
    convertTo(checker, values[2], OFFSET),
    traits,
  ];
  return createIntrinsic('bytes.fill($0,$1,$2,$3,$line)', VOID, line, operands);
};

/** `memcpy`, `memmove` and `memcmp`. */
export const lowerBlockOperation: SpecialForm = (checker, values, line, name) => {
  requireArgumentCount(name, values, 3);
  const [target, source] = values.map(value => toValue(checker, value));
  const type = getPointee(target, name.identifier);
  if (!isSameType(type, getPointee(source, name.identifier)))
    rejectUnsupported(line, `\`${name.identifier}\` between different types`);
  const operands = [
    target,
    source,
    convertTo(checker, values[2], OFFSET),
    createTraits(type, line),
  ];
  if (name.identifier !== 'memcmp')
    return createIntrinsic('bytes.copy($0,$1,$2,$3,$line)', VOID, line, operands);
  if (type.kind !== 'integer') rejectUnsupported(line, `\`memcmp\` on a \`${type.name}\``);
  return createPureIntrinsic('bytes.compare($0,$1,$2,$3,$line)', INT, line, operands);
};

export const lowerAllocation: SpecialForm = (checker, values, line, name) => {
  requireArgumentCount(name, values, name.identifier === 'calloc' ? 2 : 1);
  const factors = values.map(value => convertTo(checker, value, OFFSET));
  const byteCount = factors.reduce((product, factor) =>
    createArithmetic('*', product, factor, line)
  );
  return createIntrinsic(UNTYPED_ALLOCATION, createPointerType(VOID), line, [byteCount]);
};

/** Lowers `(T*)malloc(n)` to `new T[n / sizeof(T)]`. */
export function castAllocation(
  checker: Checker,
  value: Expression,
  { target }: PointerType
): Expression | undefined {
  const { line } = value;
  if (value.kind !== 'intrinsic' || value.template.code !== UNTYPED_ALLOCATION) return undefined;
  requirePlainData(target, 'malloc', line);
  if (!isDefaultConstructible(target))
    rejectUnsupported(line, `\`malloc\` for a \`${target.name}\``);
  const length = createArithmetic(
    '/',
    value.operands[0],
    createConstant(getSize(target), OFFSET, line),
    line
  );
  return allocateArray(checker, target, length, []);
}

export const lowerFree: SpecialForm = (checker, values, line, name) => {
  requireArgumentCount(name, values, 1);
  return createIntrinsic('heap.release($0,$line)', VOID, line, [
    convertTo(checker, values[0], createPointerType(VOID)),
  ]);
};
