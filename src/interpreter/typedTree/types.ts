/** C++ types. Two types are the same when their keys are equal; `name` is for the learner. */
import type { Expression } from './expressions';
import type { ClassType, ClosureType, EnumType, Variable } from './symbols';

type TypeOf<Kind> = { kind: Kind; name: string; key: string };

export type IntegerType = TypeOf<'integer'> & { size: number; isSigned: boolean; rank: number };

export type FloatType = TypeOf<'float'> & { size: number };

/** An iterator into contiguous storage is a pointer that only its name tells apart. */
export type PointerType = TypeOf<'pointer'> & {
  target: Type;
  isConstTarget: boolean;
  isIterator: boolean;
};

/** `length` is a hidden variable for a variable-length array, and absent in `int a[]`. */
export type ArrayType = TypeOf<'array'> & { element: Type; length?: number | Variable };

/** A function, a pointer to one or, with `isWrapper`, a `std::function`. */
export type FunctionType = TypeOf<'function'> & {
  result: QualifiedType;
  parameters: QualifiedType[];
  isWrapper: boolean;
  /** Set when it was written with `*`, so that a further `*` makes a real pointer. */
  isPointer?: boolean;
};

export type LibraryType = TypeOf<'library'> & {
  /** The key of its description in the library table. */
  className: string;
  typeArguments: Type[];
  /** The `N` of `array<T, N>` and `bitset<N>`. */
  count?: number;
  /** For a sorted container, the callback that orders it. */
  ordering?: Expression;
  /** True for an immutable handle such as an iterator, which is copied like a number. */
  isHandle: boolean;
  size: number;
};

/** The name of several functions, which has no type until it is called. */
export type OverloadSetType = TypeOf<'overloadSet'> & {
  call: (values: Expression[], line: number) => Expression;
};

/**
 * `text` is an immutable JavaScript byte string, `list` an untyped `{…}`, and `opaque` any other
 * JavaScript value that only the runtime reads.
 */
export type SimpleType = TypeOf<'void' | 'null' | 'text' | 'list' | 'opaque'>;

export type Type =
  | IntegerType
  | FloatType
  | EnumType
  | PointerType
  | ArrayType
  | FunctionType
  | ClassType
  | LibraryType
  | ClosureType
  | OverloadSetType
  | SimpleType;

/** A type as declared. `isConst` on a reference applies to its target. */
export type QualifiedType = {
  type: Type;
  isConst: boolean;
  isReference: boolean;
  isRvalueReference?: boolean;
};

function createInteger(name: string, size: number, isSigned: boolean, rank: number): IntegerType {
  return { kind: 'integer', name, key: name, size, isSigned, rank };
}

function createFloat(name: string, size: number): FloatType {
  return { kind: 'float', name, key: name, size };
}

export function createSimpleType(kind: SimpleType['kind'], name: string): SimpleType {
  return { kind, name, key: `${kind} ${name}` };
}

export const VOID = createSimpleType('void', 'void');
export const NULL_POINTER = createSimpleType('null', 'nullptr');
export const TEXT = createSimpleType('text', 'string');
export const LIST = createSimpleType('list', '{ }');
export const OPAQUE = createSimpleType('opaque', 'value');

export const BOOL = createInteger('bool', 1, false, 0);
export const CHAR = createInteger('char', 1, true, 1);
export const INT = createInteger('int', 4, true, 3);
export const UNSIGNED_INT = createInteger('unsigned int', 4, false, 3);
export const LONG = createInteger('long', 8, true, 4);
export const UNSIGNED_LONG = createInteger('unsigned long', 8, false, 4);
/** A count or position for the runtime: always a JavaScript number, and -1 for `npos`. */
export const OFFSET: IntegerType = { ...LONG, name: 'int', key: 'offset' };
export const FLOAT = createFloat('float', 4);
export const DOUBLE = createFloat('double', 8);

export const BUILTIN_TYPES: ReadonlyMap<string, Type> = new Map(
  [
    VOID,
    BOOL,
    CHAR,
    createInteger('signed char', 1, true, 1),
    createInteger('unsigned char', 1, false, 1),
    createInteger('short', 2, true, 2),
    createInteger('unsigned short', 2, false, 2),
    INT,
    UNSIGNED_INT,
    LONG,
    UNSIGNED_LONG,
    createInteger('long long', 8, true, 5),
    createInteger('unsigned long long', 8, false, 5),
    createInteger('__int128', 16, true, 6),
    createInteger('unsigned __int128', 16, false, 6),
    FLOAT,
    DOUBLE,
    createFloat('long double', 16),
  ].map(type => [type.name, type])
);

export function getBuiltinType(name: string): Type {
  const type = BUILTIN_TYPES.get(name);
  if (!type) throw new Error(`name ${name} is not a built-in type`);
  return type;
}

export function createPointerType(target: Type, isConstTarget = false): PointerType {
  const prefix = isConstTarget ? 'const ' : '';
  const name = `${prefix}${target.name}*`;
  const key = `(${prefix}${target.key})*`;
  return { kind: 'pointer', name, key, target, isConstTarget, isIterator: false };
}

export function createArrayType(element: Type, length?: number | Variable): ArrayType {
  const dimension = typeof length === 'number' ? `[${length}]` : '[]';
  const name = element.name.replace(/(\[\d*\])*$/, inner => dimension + inner);
  return { kind: 'array', name, key: `(${element.key})${dimension}`, element, length };
}

export function byValue(type: Type): QualifiedType {
  return { type, isConst: false, isReference: false };
}

export function byReference(type: Type, isConst = false): QualifiedType {
  return { type, isConst, isReference: true };
}

export function getQualifiedName({ type, isConst, isReference }: QualifiedType): string {
  return `${isConst && type.kind !== 'pointer' ? 'const ' : ''}${type.name}${isReference ? '&' : ''}`;
}

/** Identifies a parameter for overloading, where `const` counts only on a reference. */
export function getParameterKey(parameter: QualifiedType): string {
  const { type, isConst, isReference, isRvalueReference } = parameter;
  return isReference
    ? `${type.key}${isConst ? ' const' : ''}${isRvalueReference ? '&&' : '&'}`
    : type.key;
}

export function createFunctionType(
  result: QualifiedType,
  parameters: QualifiedType[],
  isWrapper = false
): FunctionType {
  const signature = `${getQualifiedName(result)}(${parameters.map(getQualifiedName).join(', ')})`;
  const key = `${getParameterKey(result)}(${parameters.map(getParameterKey).join()})${isWrapper}`;
  const name = isWrapper ? `function<${signature}>` : signature;
  return { kind: 'function', name, key, result, parameters, isWrapper };
}
