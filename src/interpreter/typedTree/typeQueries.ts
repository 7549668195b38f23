import type { ClassType, Field } from './symbols';
import { CHAR, INT, type IntegerType, type LibraryType, type Type } from './types';

const POINTER_SIZE = 8;
const FUNCTION_WRAPPER_SIZE = 32;

export function isSameType(left: Type, right: Type): boolean {
  return left.key === right.key;
}

/** An integer type or an unscoped enum: usable as an index, and with `%` or `&`. */
export function isIntegral(type: Type): boolean {
  return type.kind === 'integer' || (type.kind === 'enum' && !type.isScoped);
}

export function isArithmetic(type: Type): boolean {
  return type.kind === 'float' || isIntegral(type);
}

/** A type whose values are mutable JavaScript objects, so that copying one takes work. */
export function isObjectType(type: Type): boolean {
  return type.kind === 'class' || (type.kind === 'library' && !type.isHandle);
}

export function isLibraryClass(type: Type, className: string): type is LibraryType {
  return type.kind === 'library' && type.className === className;
}

export function isStreamType(type: Type): boolean {
  return type.kind === 'library' && type.className.endsWith('stream');
}

export function isCharacterType(type: Type): boolean {
  return type.kind === 'integer' && type.rank === CHAR.rank;
}

/** The integer type that represents `type`, which is an integer type or an enum. */
export function getIntegerType(type: Type): IntegerType {
  if (type.kind === 'enum') return type.underlying;
  return type.kind === 'integer' ? type : INT;
}

/** Arrays are stored flat, so `int[3][4]` has 12 leaves of type `int`. */
export function getLeafType(type: Type): Type {
  return type.kind === 'array' ? getLeafType(type.element) : type;
}

/** Returns undefined if a dimension is not a constant. */
export function getLeafCount(type: Type): number | undefined {
  if (type.kind !== 'array') return 1;
  const innerCount = getLeafCount(type.element);
  if (typeof type.length !== 'number' || innerCount === undefined) return undefined;
  return type.length * innerCount;
}

/** `sizeof`, and 0 for an array whose length is not a constant. */
export function getSize(type: Type): number {
  if (type.kind === 'array') return (getLeafCount(type) ?? 0) * getSize(getLeafType(type));
  if (type.kind === 'enum') return type.underlying.size;
  if (type.kind === 'function' && type.isWrapper) return FUNCTION_WRAPPER_SIZE;
  return 'size' in type ? type.size : POINTER_SIZE;
}

export function getAlignment(type: Type): number {
  if (type.kind === 'array') return getAlignment(type.element);
  if (type.kind === 'class') return type.alignment;
  if (isLibraryClass(type, 'array')) return getAlignment(type.typeArguments[0]);
  return type.kind === 'integer' || type.kind === 'float' || type.kind === 'enum'
    ? getSize(type)
    : POINTER_SIZE;
}

/** Inherited fields first, as they are laid out. */
export function listAllFields(type: ClassType): Field[] {
  return [...type.bases.flatMap(listAllFields), ...type.fields];
}

export function isDerivedFrom(type: Type, base: Type): boolean {
  if (isSameType(type, base)) return true;
  return type.kind === 'class' && type.bases.some(parent => isDerivedFrom(parent, base));
}

/** Tests `type` and every type stored directly inside it: bases, fields and array elements. */
export function containsType(type: Type, matches: (part: Type) => boolean): boolean {
  if (matches(type)) return true;
  if (type.kind === 'array') return containsType(type.element, matches);
  return (
    type.kind === 'class' &&
    (type.bases.some(base => containsType(base, matches)) ||
      type.fields.some(field => !field.isReference && containsType(field.type, matches)))
  );
}

/** True when the end of a value's lifetime runs the learner's code. */
export function needsDestructor(type: Type): boolean {
  const leafType = getLeafType(type);
  return leafType.kind === 'class' && leafType.destructor !== undefined;
}

/** True when a copy runs the learner's code, then or at its end, so none may be added or dropped. */
export function hasObservableCopy(type: Type): boolean {
  return containsType(
    type,
    part => part.kind === 'class' && !!(part.copyConstructor || part.destructor)
  );
}

/** True when a value can own memory beyond its `sizeof`. */
export function ownsMemory(type: Type): boolean {
  return containsType(type, part => part.kind === 'library' && !part.isHandle);
}
