import { messages } from '../diagnostics/catalogue';
import { failAtRuntime } from '../diagnostics/programError';
import { NULL, type Pointer, type Value } from './storage';

/** An object that `new` made remembers its pointer, so that `delete this` finds the block. */
export type Addressable = { address?: Pointer };

const FIRST_ADDRESS = 0x7ffc00000000;
const ADDRESS_SPACING = 0x10000000;

/** Returns the index in `pointer.storage` of the element `offset` places on, if it exists. */
export function locate(pointer: Pointer, offset: number, line: number): number {
  const { storage } = pointer;
  const index = offset === 0 ? pointer.index : pointer.index + offset;
  // Deleting a block empties it, unless it is a typed array, which cannot shrink.
  const isFound = storage[index] !== undefined;
  if (isFound && Array.isArray(storage)) return index;
  if (storage.heapSize === -1) failAtRuntime(line, messages.deletedPointer());
  if (isFound) return index;
  if (storage === NULL.storage) failAtRuntime(line, messages.nullPointer());
  const { lazyTraits } = storage;
  if (!lazyTraits || !(index >= 0 && index < storage.length)) {
    let length = Array.isArray(storage) || ArrayBuffer.isView(storage) ? storage.length : 1;
    while (!lazyTraits && length > 1 && storage[length - 1] === undefined) length--;
    failAtRuntime(
      line,
      messages.pointerOutOfRange(
        String(typeof index === 'number' ? index : offset),
        storage[0] === undefined && !lazyTraits ? 0 : length
      )
    );
  }
  lazyTraits.memory.materialize(storage, index);
  return index;
}

export function read(pointer: Pointer, offset: number, line: number): Value {
  return pointer.storage[locate(pointer, offset, line)];
}

/** Checks that `count` elements from `first` exist, creating those that are lazy. */
export function checkSpan(first: Pointer, count: number, line: number): void {
  if (count === 0) return;
  if (count < 0) failAtRuntime(line, messages.invalidRange());
  locate(first, 0, line);
  locate(first, count - 1, line);
  if (typeof first.storage[first.index] !== 'object' || !first.storage.lazyTraits) return;
  for (let offset = 1; offset < count; offset++) locate(first, offset, line);
}

export function subtract(left: Pointer, right: Pointer, line: number): number {
  if (left.storage === right.storage && typeof left.index === 'number')
    return left.index - right.index;
  // Contest programs subtract the addresses of two variables to report their memory use on `cerr`.
  if (
    left.storage.length === 1 &&
    right.storage.length === 1 &&
    typeof left.storage[0] === 'number'
  )
    return 0;
  // `this` and the address of a reference know only their object, so its slot has to be found.
  const object = left.storage[left.index];
  const index =
    typeof object === 'object' && Array.isArray(right.storage) ? right.storage.indexOf(object) : -1;
  return index < 0 ? failAtRuntime(line, messages.invalidRange()) : index - right.index;
}

export function createPointers() {
  const addresses = new WeakMap<object, number>();
  let lastAddress = FIRST_ADDRESS;

  function getBaseAddress(target: object): number {
    if (!addresses.has(target)) addresses.set(target, (lastAddress += ADDRESS_SPACING));
    return addresses.get(target) ?? 0;
  }

  /** Invents a stable address. Elements of one array are `elementSize` apart, as in C++. */
  function getAddress({ storage, index }: Pointer, elementSize: number): number {
    if (storage === NULL.storage) return 0;
    const target = storage[index];
    if (
      storage.length === 1 &&
      typeof target === 'object' &&
      target !== null &&
      !('storage' in target)
    )
      return getBaseAddress(target);
    const position = typeof index === 'number' ? index : Object.keys(storage).indexOf(index);
    return getBaseAddress(storage) + position * elementSize;
  }

  return {
    locate,
    read,
    subtract,
    getAddress,

    formatAddress: (pointer: Pointer, elementSize: number) =>
      pointer === NULL ? '0' : `0x${getAddress(pointer, elementSize).toString(16)}`,

    /** The address of an object that is known only by reference. */
    fromObject: (object: Addressable): Pointer => object.address ?? { storage: [object], index: 0 },

    /** One object may be reached through several storages, so the objects themselves decide. */
    isSameObject(left: Pointer, right: Pointer): boolean {
      if (left.storage === right.storage) return left.index === right.index;
      const object = left.storage[left.index];
      return object !== undefined && object === right.storage[right.index];
    },

    compare: (left: Pointer, right: Pointer) =>
      left.storage === right.storage && typeof left.index === 'number'
        ? left.index - right.index
        : getAddress(left, 1) - getAddress(right, 1),
  };
}
