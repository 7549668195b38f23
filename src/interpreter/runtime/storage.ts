/** How C++ values are held in JavaScript. */
import type { Memory } from './memory';

/** A number, BigInt, pointer, function, struct, container or array's storage. */
export type Value = unknown;

/**
 * Holds the elements of an array: a typed array or a plain one, which generated code treats alike.
 * A slot that reads as `undefined` is out of bounds, or in an array with `lazyTraits`, holds an
 * object that has not been created yet.
 */
export type Storage = {
  [index: number]: Value;
  length: number;
  lazyTraits?: Traits;
  /** Set on storage that `new` made: its size in C++, or -1 once it is deleted. */
  heapSize?: number;
};

/** A pointer to a struct's field has the struct as `storage` and the property's name as `index`. */
export type Pointer = {
  readonly storage: Storage;
  readonly index: number;
  /** Caches `storage[index]` in the pointer that `new` returns for one object, until `delete`. */
  object?: Value;
};

export const NULL: Pointer = { storage: Object.freeze([]), index: 0 };

export type TypedStorage =
  Int8Array | Uint8Array | Int16Array | Uint16Array | Int32Array | Uint32Array | Float64Array;

/** Describes a type to the runtime. The generator writes one for each type that needs it. */
export type Traits = {
  memory: Memory;
  name: string;
  size: number;
  /** The estimated JavaScript size of one value, apart from its slot and what it allocates later. */
  hostSize: number;
  /** Identify the type and each of its base classes, for `catch`. */
  typeKeys: string[];
  /** The typed array that can hold the type, if any. */
  TypedArray?: new (length: number) => TypedStorage;
  isObject: boolean;
  /** True when an object may be created at first use, because the program cannot tell. */
  isLazy: boolean;
  /** True when a default-constructed object is all zero bytes. */
  isZeroed: boolean;
  ownsMemory: boolean;
  create: () => Value;
  copy: (value: Value) => Value;
  /** Returns what to store in place of `target`: for an object, `target` itself. */
  assign: (target: Value, source: Value) => Value;
  /** Like `assign`, with the value whose bytes all equal `byte`. */
  fillBytes: (target: Value, byte: number) => Value;
};

export type Comparison = (left: Value, right: Value) => unknown;

export function isTypedStorage(storage: object): storage is TypedStorage {
  return ArrayBuffer.isView(storage);
}

/** A long array is joined from chunks in one step, which leaves no large garbage behind. */
const CHUNK_LENGTH = 16384;

const MAX_TEMPLATE_LENGTH = 64;

/** Short arrays of `undefined` and of zero, by length. They are only ever copied. */
const emptyTemplates: Value[][] = [];
const zeroTemplates: Value[][] = [];

export function createFilledArray(length: number, value: Value): Value[] {
  const templates = value === undefined ? emptyTemplates : Object.is(value, 0) && zeroTemplates;
  if (!templates || length > MAX_TEMPLATE_LENGTH) return repeatValue(length, value);
  return (templates[length] ??= repeatValue(length, value)).concat();
}

/** Returns a copy of `values` with `count` further slots that hold `undefined`. */
export function extendArray(values: Value[], count: number): Value[] {
  return values.concat(emptyTemplates[count] ?? createFilledArray(count, undefined));
}

/** Doubling with `concat` copies natively, several times faster on Hermes than `fill`. */
function repeatValue(length: number, value: Value): Value[] {
  if (length <= 2) return length === 0 ? [] : length === 1 ? [value] : [value, value];
  if (length > CHUNK_LENGTH * 2) {
    const chunks = createFilledArray(
      Math.floor(length / CHUNK_LENGTH),
      createFilledArray(CHUNK_LENGTH, value)
    );
    return createFilledArray(length % CHUNK_LENGTH, value).concat(...chunks);
  }
  let array = [value, value, value, value];
  while (array.length * 2 <= length) array = array.concat(array);
  if (array.length < length) return array.concat(array.slice(0, length - array.length));
  if (array.length > length) array.length = length;
  return array;
}
