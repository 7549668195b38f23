import { messages } from '../diagnostics/catalogue';
import { failAtRuntime } from '../diagnostics/programError';
import { HOST_OBJECT_BYTES, HOST_SLOT_BYTES } from './census';
import type { Memory } from './memory';
import type { Addressable } from './pointers';
import {
  createFilledArray,
  isTypedStorage,
  NULL,
  type Pointer,
  type Storage,
  type Traits,
  type Value,
} from './storage';

/** A block is an array, a pointer and often an object. Its slots are estimated from its C++ size. */
const HOST_BLOCK_BYTES = 3 * HOST_OBJECT_BYTES;

const MAX_PLAIN_HOST_BYTES = 16 * 1024 * 1024;

/** `new` and `delete`. A block counts until it is deleted, even if the program loses its pointer. */
export class Heap {
  constructor(private readonly memory: Memory) {}

  adoptValue(value: Value, traits: Traits): Pointer {
    const storage: Storage = [value];
    this.memory.reserve(traits.size, HOST_BLOCK_BYTES);
    this.addBlock(storage, traits.size, traits.ownsMemory);
    if (!traits.isObject) return { storage, index: 0 };
    return ((value as Addressable).address = { storage, index: 0, object: value });
  }

  /** `isZeroed` is true when `elements` had no initializer. */
  adoptArray(elements: Storage, traits: Traits, isZeroed?: boolean): Pointer {
    const storage = this.makeReleasable(elements, isZeroed);
    if (traits.isObject && storage.length === 1)
      return this.adoptValue(storage[0] ?? this.memory.materialize(storage, 0), traits);
    this.addBlock(storage, storage.length * traits.size, !traits.TypedArray);
    return { storage, index: 0 };
  }

  /** Returns the block that `pointer` came from `new` with. A null pointer's block is empty. */
  getBlock(pointer: Pointer, line: number): Storage {
    const { storage, index } = pointer;
    if (pointer === NULL) return storage;
    const { heapSize } = storage;
    if (heapSize === -1) failAtRuntime(line, messages.doubleDelete());
    if (heapSize === undefined || index !== 0) failAtRuntime(line, messages.invalidDelete());
    return storage;
  }

  release(pointer: Pointer, line: number): void {
    if (pointer === NULL) return;
    const storage = this.getBlock(pointer, line);
    const address = (storage[0] as Addressable | undefined)?.address;
    this.count(storage, storage.heapSize ?? 0, -1);
    this.memory.lastingRoots.delete(storage);
    storage.heapSize = -1;
    // Emptying the block sends every later access down the error path.
    if (address) address.object = undefined;
    if (Array.isArray(storage)) storage.length = 0;
  }

  /** Only a plain array can be emptied on `delete`, so one replaces a typed array while there is room. */
  private makeReleasable(storage: Storage, isZeroed?: boolean): Storage {
    const hostBytes = storage.length * HOST_SLOT_BYTES;
    if (!isTypedStorage(storage) || this.memory.countedHostBytes + hostBytes > MAX_PLAIN_HOST_BYTES)
      return storage;
    this.memory.reserve(0, hostBytes);
    return isZeroed ? createFilledArray(storage.length, 0) : Array.prototype.slice.call(storage);
  }

  private addBlock(storage: Storage, size: number, isRoot: boolean): void {
    storage.heapSize = size;
    this.count(storage, size, 1);
    if (isRoot) this.memory.lastingRoots.add(storage);
  }

  private count(storage: Storage, size: number, sign: number): void {
    const { memory } = this;
    const slotBytes = Array.isArray(storage) ? storage.length * HOST_SLOT_BYTES : 0;
    memory.countedBytes += sign * size;
    memory.countedHostBytes += sign * (HOST_BLOCK_BYTES + (size > slotBytes ? size : slotBytes));
  }
}
