import { messages } from '../diagnostics/catalogue';
import { failAtRuntime } from '../diagnostics/programError';
import { HOST_OBJECT_BYTES, HOST_SLOT_BYTES } from './census';
import type { Memory } from './memory';
import type { Addressable } from './pointers';
import { NULL, type Pointer, type Storage, type Traits, type Value } from './storage';

/** A block is an array, a pointer and often an object. Its slots are estimated from its C++ size. */
const HOST_BLOCK_BYTES = 3 * HOST_OBJECT_BYTES;

/** `new` and `delete`. A block counts until it is deleted, even if the program loses its pointer. */
export class Heap {
  constructor(private readonly memory: Memory) {}

  adoptValue(value: Value, traits: Traits): Pointer {
    this.memory.reserve(traits.size, HOST_BLOCK_BYTES);
    const pointer = this.adoptArray([value], traits);
    if (traits.isObject) (value as Addressable).address = pointer;
    return pointer;
  }

  adoptArray(storage: Storage, traits: Traits): Pointer {
    storage.heapSize = storage.length * traits.size;
    this.count(storage, 1);
    if (traits.ownsMemory || storage.lazyTraits) this.memory.lastingRoots.add(storage);
    return { storage, index: 0 };
  }

  /** Returns the block that `pointer` came from `new` with. A null pointer's block is empty. */
  getBlock(pointer: Pointer, line: number): Storage {
    const { storage, index } = pointer;
    if (pointer === NULL) return storage;
    if (storage.heapSize === -1) failAtRuntime(line, messages.doubleDelete());
    if (storage.heapSize === undefined || index !== 0)
      failAtRuntime(line, messages.invalidDelete());
    return storage;
  }

  release(pointer: Pointer, line: number): void {
    if (pointer === NULL) return;
    const storage = this.getBlock(pointer, line);
    this.count(storage, -1);
    this.memory.lastingRoots.delete(storage);
    storage.heapSize = -1;
    // Emptying the block sends every later access down the error path.
    if (Array.isArray(storage)) storage.length = 0;
  }

  private count(storage: Storage, sign: number): void {
    const { heapSize = 0, length } = storage;
    this.memory.countedBytes += sign * heapSize;
    this.memory.countedHostBytes +=
      sign *
      (HOST_BLOCK_BYTES +
        Math.max(heapSize, Array.isArray(storage) ? length * HOST_SLOT_BYTES : 0));
  }
}
